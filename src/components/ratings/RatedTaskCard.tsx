import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import type { RatedTask } from '@/hooks/ratings/useRatedTasks';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import { formatDayLabel } from '@/utils/time/formatDate';

import { useStyles } from './RatedTaskCard.styles';
import { ScoreLabel } from './ScoreLabel';

export function RatedTaskCard({ task }: { task: RatedTask }): ReactElement {
  const { rating } = task;
  const styles = useStyles();
  const navigation = useStackNavigation();
  const timeContext = useTimeContext();
  const { getDisplayName } = useMembers();
  const isRater = rating.raterId === useUserId();
  const otherUserId = isRater ? task.assigneeId : rating.raterId;
  return (
    <Card onPress={() => navigation.navigate('Task', { taskId: task.id })} style={styles.card}>
      <MemberAvatar userId={otherUserId} />
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.name}>
            {isRater ? 'To ' : 'From '}
            <Text weight="semibold" color="text">
              {getDisplayName(otherUserId)}
            </Text>
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatDayLabel(rating.createdAt, timeContext)}
          </Text>
        </View>
        <Text weight="semibold">{task.title}</Text>
        <ScoreLabel stars={rating.stars} />
        {Boolean(rating.comment) && <Text variant="callout">{`“${rating.comment}”`}</Text>}
      </View>
    </Card>
  );
}
