import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Timestamp } from '@/components/messages/MessageRow/Timestamp';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useFileActions } from '@/hooks/attachments/useFileActions';
import { useTransferPercent } from '@/hooks/attachments/useTransferPercent';
import { useUserServices } from '@/hooks/session/useUserServices';
import { formatFileDetails } from '@/utils/attachments/attachmentRules';

import { getFileIcon } from '../getFileIcon';
import type { AttachmentContentProps } from './AttachmentContentProps';
import { CancelTransferButton } from './CancelTransferButton';
import { useStyles } from './FileContent.styles';

export function FileContent(props: AttachmentContentProps): ReactElement {
  const { message, sendState, width, onLongPress, onCancelUpload } = props;
  const { attachment } = message;
  const styles = useStyles();
  const { transfers } = useUserServices();
  const { openFile } = useFileActions();
  const percent = useTransferPercent(attachment.id);
  const isTransferring = percent !== undefined && !message.pending?.failure;
  const details = formatFileDetails(attachment);
  const labels = (
    <View style={styles.labels}>
      <Text variant="callout" weight="semibold" numberOfLines={3}>
        {attachment.fileName}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {isTransferring ? `${details} · ${percent}%` : details}
      </Text>
    </View>
  );

  return (
    <View style={{ width }}>
      {onCancelUpload || isTransferring ? (
        <View style={styles.card}>
          <CancelTransferButton
            attachmentId={attachment.id}
            label={onCancelUpload ? undefined : 'Cancel download'}
            onPress={onCancelUpload ?? (() => transfers.cancelDownload(attachment.id))}
          />
          {labels}
        </View>
      ) : (
        <Pressable
          aria-label={`Open ${attachment.fileName}`}
          accessibilityHint={details}
          onPress={() => openFile(message)}
          onLongPress={onLongPress}
          style={styles.card}
        >
          <View style={[styles.tile, sendState && styles.outgoingTile]}>
            <Icon icon={getFileIcon(attachment.mime)} color="primaryText" />
          </View>
          {labels}
        </Pressable>
      )}
      <Timestamp {...props} />
    </View>
  );
}
