import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import type { Task } from '@/services/api/generated';
import { formatCompletion } from '@/utils/tasks/taskLabels';

import { useStyles } from './RateSheet.styles';

interface RateSheetHeadingProps {
  task: Task;
  /** The user whose avatar is shown. */
  userId: string;
  title: string;
}

export function RateSheetHeading({ task, userId, title }: RateSheetHeadingProps): ReactElement {
  const styles = useStyles();
  const completion = formatCompletion(task);
  return (
    <View style={styles.heading}>
      <MemberAvatar userId={userId} size={56} />
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center">
        {completion ? `${task.title} · ${completion.toLowerCase()}` : task.title}
      </Text>
    </View>
  );
}
