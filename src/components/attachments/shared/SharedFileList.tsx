import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { useFileActions } from '@/hooks/attachments/useFileActions';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { useSenderLabel } from '@/hooks/chats/useSenderLabel';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Message } from '@/services/api/generated';
import { hasAttachment, type AttachmentMessage } from '@/utils/attachments/attachmentRules';
import { formatFileSize } from '@/utils/text/formatFileSize';
import { formatDate } from '@/utils/time/formatDate';

import { DownloadSwitch } from '../DownloadSwitch';
import { getFileIcon } from '../getFileIcon';
import { useStyles } from './SharedFileList.styles';

export function SharedFileList({ list }: { list: PagedList<Message> }): ReactElement {
  return (
    <List
      data={list.items.filter(hasAttachment)}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <SharedFileRow message={item} />}
      paging={list}
      onRefresh={list.refresh}
    />
  );
}

function SharedFileRow({ message }: { message: AttachmentMessage }): ReactElement {
  const { attachment, senderId, createdAt } = message;
  const styles = useStyles();
  const { openFile, shareFile } = useFileActions();
  const senderLabel = useSenderLabel()(senderId);
  const dateLabel = formatDate(createdAt, useTimeContext());
  return (
    <ListRow
      title={attachment.fileName}
      subtitle={`${formatFileSize(attachment.sizeBytes)} · ${senderLabel} · ${dateLabel}`}
      leading={
        <Avatar tint="orange" icon={getFileIcon(attachment.mime)} shape="square" size={44} />
      }
      onPress={() => openFile(message)}
      action={
        <View style={styles.action}>
          <DownloadSwitch message={message}>
            <IconButton
              icon={Share2}
              label={`Share ${attachment.fileName}`}
              iconSize="md"
              color="textSecondary"
              onPress={() => shareFile(message)}
            />
          </DownloadSwitch>
        </View>
      }
    />
  );
}
