import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DarkScreen } from '@/components/attachments/DarkScreen';
import { RemovedMediaState } from '@/components/attachments/viewer/RemovedMediaState';
import { ViewerHeader } from '@/components/attachments/viewer/ViewerHeader';
import { ViewerStatus } from '@/components/attachments/viewer/ViewerStatus';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { useRemovedMessageIds } from '@/hooks/attachments/useRemovedMessageIds';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { ScreenProps } from '@/navigation/routes';
import { useDevice } from '@/services/device/DeviceContext';

import { useStyles } from './VideoViewerScreen.styles';

export function VideoViewerScreen({ route }: ScreenProps<'VideoViewer'>): ReactElement {
  const { message } = route.params;
  const attachmentId = message.attachment.id;
  const styles = useStyles();
  const { VideoPlayback } = useDevice();
  const { files, transfers } = useUserServices();
  const isRemoved = useRemovedMessageIds([message]).includes(message.id);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  // A query would be refetched by each catch-up, and the new URL would restart the video.
  const {
    data: uri,
    isError,
    mutate: resolveUri,
  } = useMutation({
    mutationFn: async (id: string) =>
      files.findUri({ ...message.attachment, message }) ?? transfers.fetchDownloadUrl(id),
    onMutate: () => setHasPlaybackFailed(false),
  });

  useEffect(() => resolveUri(attachmentId), [resolveUri, attachmentId]);

  const player =
    uri && !hasPlaybackFailed ? (
      <VideoPlayback uri={uri} onError={() => setHasPlaybackFailed(true)} />
    ) : (
      <ViewerStatus
        noun="video"
        hasFailed={isError || hasPlaybackFailed}
        onRetry={() => resolveUri(attachmentId)}
      />
    );

  return (
    <DarkScreen header={<ViewerHeader message={message} isRemoved={isRemoved} />}>
      <ConnectionBanner />
      <View style={styles.viewport}>{isRemoved ? <RemovedMediaState noun="video" /> : player}</View>
    </DarkScreen>
  );
}
