import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import type { Task } from '@/services/api/generated';
import { countCodePoints } from '@/utils/text/codePoints';

import { TaskStatusTag } from '../TaskStatusTag';
import { useStyles } from './TaskTitle.styles';

/** About two lines beside the status, at the default text size. */
const maxHeadlineLength = 40;

/** A long title is smaller, and takes the full width with the status below it. */
export function TaskTitle({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale.compact);
  const isLong = countCodePoints(task.title) * fontScale > maxHeadlineLength;
  return (
    <View style={isLong ? styles.column : styles.row}>
      <Text
        role="heading"
        variant={isLong ? 'title' : 'headline'}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={!isLong && styles.title}
      >
        {task.title}
      </Text>
      <View style={isLong ? styles.statusBelow : styles.statusBeside}>
        <TaskStatusTag status={task.status} />
      </View>
    </View>
  );
}
