import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { RatingStatistics } from '@/services/api/generated';
import { getOnTimePercent } from '@/utils/ratings/statistics';
import { formatCount, formatInteger } from '@/utils/text/formatCount';

import { useStyles } from './PerformanceCards.styles';
import { RatingOverview } from './RatingOverview';
import { TrendChart } from './TrendChart';

/** Shows each figure for which `statistics` has data. */
export function PerformanceCards({ statistics }: { statistics: RatingStatistics }): ReactElement {
  const styles = useStyles();
  const { ratingCount, months, onTimeTaskCount, deadlineTaskCount } = statistics;
  const onTimePercent = getOnTimePercent(statistics);
  return (
    <>
      {ratingCount > 0 && (
        <FigureCard title="Average" detail={formatCount(ratingCount, 'rating')}>
          <RatingOverview statistics={statistics} />
        </FigureCard>
      )}
      {months.some((month) => month.ratingCount > 0) && (
        <FigureCard title="Last six months" detail="Average by month">
          <TrendChart months={months} />
        </FigureCard>
      )}
      {onTimePercent !== undefined && (
        <FigureCard
          title="On time"
          detail={`${formatInteger(onTimeTaskCount)} of ${formatCount(deadlineTaskCount, 'deadline')} met`}
        >
          <View style={styles.onTimeRow}>
            <Text variant="headline">{`${onTimePercent}%`}</Text>
            <ProgressBar
              label="On time"
              percent={onTimePercent}
              color="success"
              style={styles.onTimeBar}
            />
          </View>
        </FigureCard>
      )}
    </>
  );
}

interface FigureCardProps {
  title: string;
  detail: string;
  children: ReactNode;
}

function FigureCard({ title, detail, children }: FigureCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="footnote" weight="semibold" color="textSecondary">
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}
