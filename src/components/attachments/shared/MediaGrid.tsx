import type { ReactElement } from 'react';
import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { Pressable } from '@/components/ui/Pressable';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useOpenMedia } from '@/hooks/attachments/useOpenMedia';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { useSenderLabel } from '@/hooks/chats/useSenderLabel';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Message } from '@/services/api/generated';
import { hasAttachment } from '@/utils/attachments/attachmentRules';
import { formatDate } from '@/utils/time/formatDate';

import { AttachmentCover } from '../AttachmentCover';
import { columnCount, useStyles } from './MediaGrid.styles';

export function MediaGrid({ list }: { list: PagedList<Message> }): ReactElement {
  const styles = useStyles();
  const openMedia = useOpenMedia();
  const getSenderLabel = useSenderLabel();
  const timeContext = useTimeContext();
  return (
    <List
      data={list.items.filter(hasAttachment)}
      numColumns={columnCount}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <Pressable
            aria-label={`${item.kind === 'video' ? 'Video' : 'Photo'}, ${getSenderLabel(item.senderId)}, ${formatDate(item.createdAt, timeContext)}`}
            onPress={() => openMedia(item, list.items)}
            style={styles.tile}
          >
            <AttachmentCover message={item} />
          </Pressable>
        </View>
      )}
      contentContainerStyle={styles.grid}
      paging={list}
      onRefresh={list.refresh}
    />
  );
}

export function MediaGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.grid, styles.skeletonGrid]}>
      {Array.from({ length: 3 * columnCount }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <View style={styles.tile} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
