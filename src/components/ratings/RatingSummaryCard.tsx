import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useRatedTasks } from '@/hooks/ratings/useRatedTasks';
import { useRatingStatistics } from '@/hooks/ratings/useRatingStatistics';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { RatingStatistics } from '@/services/api/generated';
import { getOnTimePercent } from '@/utils/ratings/statistics';
import { formatInteger } from '@/utils/text/formatCount';
import { getFirstName } from '@/utils/text/names';

import { RatingOverview, RatingOverviewSkeleton } from './RatingOverview';
import { useStyles } from './RatingSummaryCard.styles';

const recentCommentCount = 2;

function formatTotals(statistics: RatingStatistics): string {
  const onTimePercent = getOnTimePercent(statistics);
  return [
    statistics.ratingCount > 0 && `${formatInteger(statistics.ratingCount)} rated`,
    onTimePercent !== undefined && `${onTimePercent}% on time`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Summarizes the ratings that the user received, and opens the ratings screen. */
export function RatingSummaryCard(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { data: statistics, error } = useRatingStatistics();
  return (
    <Card onPress={() => navigation.navigate('Ratings')} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headerLabels}>
          <Text variant="footnote" weight="semibold" color="textSecondary">
            Your ratings
          </Text>
          <Text variant="callout" color="textSecondary">
            {statistics && formatTotals(statistics)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </View>
      <SummaryContent statistics={statistics} error={error} />
    </Card>
  );
}

interface SummaryContentProps {
  statistics: RatingStatistics | undefined;
  error: Error | null;
}

function SummaryContent({ statistics, error }: SummaryContentProps): ReactElement {
  if (!statistics) {
    return error ? (
      <SummaryNotice icon={CloudOff} text={getErrorMessage(error)} />
    ) : (
      <RatingOverviewSkeleton />
    );
  }
  if (statistics.ratingCount === 0) {
    return <SummaryNotice icon={Star} text="Ratings of the tasks you complete appear here." />;
  }
  return (
    <>
      <RatingOverview statistics={statistics} />
      <RecentComments />
    </>
  );
}

function SummaryNotice({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <IconCircle icon={icon} size={44} />
      <Text variant="callout" color="textSecondary" style={styles.noticeText}>
        {text}
      </Text>
    </View>
  );
}

function RecentComments(): ReactElement | null {
  const styles = useStyles();
  const { getDisplayName } = useMembers();
  const commentedTasks = useRatedTasks('received').items.filter((task) => task.rating.comment);
  if (commentedTasks.length === 0) {
    return null;
  }
  return (
    <View style={styles.comments}>
      {commentedTasks.slice(0, recentCommentCount).map(({ id, rating }) => (
        <Text key={id} variant="footnote" color="textSecondary" numberOfLines={1}>
          <Text weight="semibold" color="text">
            {getFirstName(getDisplayName(rating.raterId))}
          </Text>
          {` “${rating.comment}”`}
        </Text>
      ))}
    </View>
  );
}
