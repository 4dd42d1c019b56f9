import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useFeedCommands } from '@/hooks/feed/useFeedCommands';
import { useOpenTarget } from '@/hooks/links/useOpenTarget';
import { useTask } from '@/hooks/tasks/useTask';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { FeedItem } from '@/services/api/generated';
import { describeFeedChange, formatFeedAction, getFeedEvent } from '@/utils/feed/feedLabels';
import { getFirstName } from '@/utils/text/names';
import { formatFeedAge } from '@/utils/time/formatFeedAge';
import { formatTime } from '@/utils/time/formatTime';

import { ActorAvatar } from './ActorAvatar';
import { useStyles } from './FeedCard.styles';
import { FeedCardChange } from './FeedCardChange';
import { FeedCardFooter } from './FeedCardFooter';

export const FeedCard = memo(function FeedCard({ feedItem }: { feedItem: FeedItem }): ReactElement {
  const { actorId, taskId, createdAt, readAt } = feedItem;
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const timeContext = useTimeContext();
  const { getDisplayName } = useMembers();
  const { markRead } = useFeedCommands();
  const task = useTask(taskId ?? '');
  const actorName = getFirstName(getDisplayName(actorId));
  const action = formatFeedAction(feedItem);
  // A direct chat has no title: it is named after the partner, who is the actor.
  const title = task?.title ?? feedItem.title ?? `Chat with ${getDisplayName(actorId)}`;
  const accessibleName = [
    `${actorName} ${action}: ${title}`,
    describeFeedChange(feedItem, timeContext, getDisplayName),
    formatTime(createdAt, timeContext),
    !readAt && 'unread',
  ]
    .filter(Boolean)
    .join(', ');

  function openItem(): void {
    markRead(feedItem);
    openTarget(feedItem);
  }

  return (
    // The whole card accepts touches. A screen reader finds the summary and the footer's controls.
    <Card onPress={openItem} accessible={false} role="none" tabIndex={-1}>
      <Pressable aria-label={accessibleName} onPress={openItem} style={styles.summary}>
        <ActorAvatar feedItem={feedItem} />
        <View style={styles.content}>
          <View style={styles.header}>
            <Text variant="callout" color="textSecondary" style={styles.action}>
              <Text weight="semibold" color="text">
                {actorName}
              </Text>
              {` ${action}`}
            </Text>
            <View style={styles.age}>
              <Text
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {formatFeedAge(createdAt, timeContext)}
              </Text>
              {!readAt && <View style={styles.unreadDot} />}
            </View>
          </View>
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <FeedCardChange feedItem={feedItem} task={task} />
        </View>
      </Pressable>
      {task && <FeedCardFooter feedEvent={getFeedEvent(feedItem)} task={task} />}
    </Card>
  );
});
