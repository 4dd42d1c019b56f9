import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Timestamp } from '@/components/messages/MessageRow/Timestamp';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { darkTheme, ThemeContext } from '@/design/themes';
import { useOpenMedia } from '@/hooks/attachments/useOpenMedia';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { MessageHistory } from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';
import { getThumbnailSize } from '@/utils/attachments/mediaLayout';

import { AttachmentCover } from '../AttachmentCover';
import { DownloadSwitch } from '../DownloadSwitch';
import type { AttachmentContentProps } from './AttachmentContentProps';
import { CancelTransferButton } from './CancelTransferButton';
import { horizontalOverhang, useStyles } from './MediaContent.styles';

/** A photo or a video's poster. Its size is known before the image loads, so no row is resized. */
export function MediaContent(props: AttachmentContentProps): ReactElement {
  const { message, width, hasHeader, onLongPress, onCancelUpload } = props;
  const styles = useStyles();
  const { queryClient } = useUserServices();
  const openMedia = useOpenMedia();
  const isVideo = message.kind === 'video';
  const size = getThumbnailSize(message.attachment, width + 2 * horizontalOverhang);

  function openViewer(): void {
    const history = queryClient.getQueryData<MessageHistory>(
      queryKeys.history(message.conversationId),
    );
    openMedia(message, history?.messages ?? []);
  }

  return (
    <View
      style={[
        styles.frame,
        hasHeader && styles.belowHeader,
        { minWidth: size.width, height: size.height },
      ]}
    >
      <Pressable
        aria-label={isVideo ? 'Play video' : 'View photo'}
        onPress={openViewer}
        onLongPress={onLongPress}
        style={StyleSheet.absoluteFill}
      >
        <AttachmentCover message={message} />
      </Pressable>
      <ThemeContext value={darkTheme}>
        {onCancelUpload && (
          <CancelTransferButton attachmentId={message.attachment.id} onPress={onCancelUpload} />
        )}
        {isVideo && !onCancelUpload && (
          <DownloadSwitch message={message}>
            <View style={styles.playBadge}>
              <Icon icon={Play} size="lg" color="onMedia" fill="onMedia" />
            </View>
          </DownloadSwitch>
        )}
        <Timestamp {...props} style={styles.timestamp} />
      </ThemeContext>
    </View>
  );
}
