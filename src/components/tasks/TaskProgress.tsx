import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/design/palette';
import { maxFontScale } from '@/design/textStyles';
import type { TaskStatus } from '@/services/api/generated';

import { useStyles } from './TaskProgress.styles';

interface TaskProgressProps {
  taskId: string;
  percent: number;
  /** `canceled` and `declined` turn the bar grey. */
  status?: TaskStatus;
  /** `thin` omits the percentage. */
  variant?: 'labeled' | 'thin';
}

function getBarColor(percent: number, status: TaskStatus | undefined): ColorName {
  if (status === 'canceled' || status === 'declined') {
    return 'outline';
  }
  return percent === 100 ? 'success' : 'accent';
}

export function TaskProgress({
  taskId,
  percent,
  status,
  variant = 'labeled',
}: TaskProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ProgressBar
        percent={percent}
        color={getBarColor(percent, status)}
        recyclingKey={taskId}
        style={styles[variant]}
      />
      {variant === 'labeled' && (
        <Text
          aria-hidden
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.percent}
        >
          {`${percent}%`}
        </Text>
      )}
    </View>
  );
}
