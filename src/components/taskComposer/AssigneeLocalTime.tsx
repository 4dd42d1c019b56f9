import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getFirstName } from '@/utils/text/names';
import { getZonedDeadline } from '@/utils/time/formatDeadline';

import { useStyles } from './AssigneeLocalTime.styles';

interface AssigneeLocalTimeProps {
  assigneeId: string;
  deadlineUtc: string;
}

/** The deadline on the assignee's clock, if that differs from the user's. */
export function AssigneeLocalTime({
  assigneeId,
  deadlineUtc,
}: AssigneeLocalTimeProps): ReactElement | null {
  const styles = useStyles();
  const isCurrentUser = useUserId() === assigneeId;
  const { displayName, timezone } = useMembers().getMember(assigneeId);
  const deadline = getZonedDeadline(deadlineUtc, timezone, useTimeContext());
  if (isCurrentUser || !deadline.hasDifferentOffset) {
    return null;
  }
  const color = deadline.isNight ? 'mention' : 'textSecondary';
  return (
    <View style={styles.row}>
      {deadline.isNight ? (
        <Icon icon={Moon} size="xs" color={color} fill={color} label="At night" />
      ) : (
        <Icon icon={Globe} size="xs" color={color} />
      )}
      <Text variant="footnote" color={color} numberOfLines={2} style={styles.label}>
        {`${deadline.label} for ${getFirstName(displayName)}`}
      </Text>
    </View>
  );
}
