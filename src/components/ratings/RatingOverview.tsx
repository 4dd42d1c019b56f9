import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { radius } from '@/design/radius';
import { maxFontScale } from '@/design/textStyles';
import type { RatingStatistics } from '@/services/api/generated';
import { formatAverage, maxStars, scores } from '@/utils/ratings/scores';
import { formatCount } from '@/utils/text/formatCount';

import { useStyles } from './RatingOverview.styles';
import { StarDisplay } from './StarDisplay';

/** The average and the distribution. `statistics` must cover at least one rating. */
export function RatingOverview({ statistics }: { statistics: RatingStatistics }): ReactElement {
  const styles = useStyles();
  const { averageStars = 0, distribution, ratingCount } = statistics;
  const bars = distribution.map((count, index) => ({ stars: index + 1, count })).reverse();
  const description = [
    `Average ${formatAverage(averageStars)} out of ${maxStars}`,
    ...bars.map(({ stars, count }) => `${formatCount(stars, 'star')}: ${count}`),
  ].join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.overview}>
      <View style={styles.average}>
        <Text weight="bold" maxFontSizeMultiplier={maxFontScale.compact} style={styles.averageText}>
          {formatAverage(averageStars)}
        </Text>
        <StarDisplay value={averageStars} size={14} />
      </View>
      <View aria-hidden style={styles.distribution}>
        {bars.map(({ stars, count }) => (
          <View key={stars} style={styles.barRow}>
            <Text variant="caption" color="textSecondary" style={styles.barLabel}>
              {stars}
            </Text>
            <ProgressBar percent={(count / ratingCount) * 100} color="star" style={styles.bar} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function RatingOverviewSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.overview}>
      <Skeleton width={74} height={62} borderRadius={radius.inset} />
      <View style={styles.skeletonBars}>
        {scores.map((stars) => (
          <Skeleton key={stars} height={6} />
        ))}
      </View>
    </SkeletonGroup>
  );
}
