import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useDevice } from '@/services/device/DeviceContext';

import { DiscardRecordingGuard } from '../DiscardRecordingGuard';
import { useStyles } from './VideoReview.styles';

interface VideoReviewProps {
  uri: string;
  onRetake: () => void;
  onSend: () => void;
}

export function VideoReview({ uri, onRetake, onSend }: VideoReviewProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayback } = useDevice();
  const { showSnackbar } = useSnackbar();
  return (
    <>
      <View style={styles.fill}>
        <VideoPlayback
          uri={uri}
          onError={() => showSnackbar({ message: 'We can’t play this recording.' })}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label="Retake"
          variant="secondary"
          size="large"
          onPress={onRetake}
          style={styles.action}
        />
        <Button label="Send video" size="large" onPress={onSend} style={styles.action} />
      </View>
      <DiscardRecordingGuard />
    </>
  );
}
