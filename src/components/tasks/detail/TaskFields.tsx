import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Deadline, Task } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { isOverdue } from '@/utils/tasks/taskRules';
import { formatDeadline } from '@/utils/time/formatDeadline';

import { CreatorZoneTooltip } from './CreatorZoneTooltip';
import { useStyles } from './TaskFields.styles';

const iconSize = 32;

/** The responsible person and the deadline. */
export function TaskFields({ task }: { task: Task }): ReactElement {
  const { assigneeId, deadlineUtc, deadlineZone } = task;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { getDisplayName } = useMembers();
  const { now } = useTimeContext();
  const assigneeName = assigneeId === useUserId() ? 'You' : getDisplayName(assigneeId);

  return (
    <View style={styles.fields}>
      <View accessible style={[styles.field, !hasLargeText && styles.firstColumn]}>
        <MemberAvatar userId={assigneeId} size={iconSize} />
        <FieldText label="Responsible" value={assigneeName} />
      </View>
      {deadlineUtc && deadlineZone ? (
        <DeadlineField
          deadline={{ utc: deadlineUtc, zone: deadlineZone }}
          isAlert={isOverdue(task, now)}
        />
      ) : (
        <View accessible style={styles.field}>
          <IconCircle icon={Clock} size={iconSize} tone="neutral" />
          <FieldText label="Deadline" value="None" />
        </View>
      )}
    </View>
  );
}

interface DeadlineFieldProps {
  deadline: Deadline;
  isAlert: boolean;
}

function DeadlineField({ deadline, isAlert }: DeadlineFieldProps): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);
  const label = isAlert ? 'Overdue, your time' : 'Deadline, your time';
  const value = formatDeadline(deadline.utc, useTimeContext());

  function showTooltip(): void {
    playHaptic();
    setIsTooltipVisible(true);
  }

  return (
    <>
      <Pressable
        aria-label={`${label}: ${value}`}
        accessibilityActions={[
          { name: 'showCreatorZone', label: 'Show in the creator’s time zone' },
        ]}
        onAccessibilityAction={showTooltip}
        onLongPress={showTooltip}
        onPress={() => setIsTooltipVisible(!isTooltipVisible)}
        hitSlop={getHitSlop(iconSize)}
        style={styles.field}
      >
        <IconCircle
          icon={isAlert ? CircleAlert : Clock}
          size={iconSize}
          tone={isAlert ? 'danger' : 'neutral'}
        />
        <FieldText label={label} value={value} isAlert={isAlert} />
      </Pressable>
      {isTooltipVisible && (
        <CreatorZoneTooltip deadline={deadline} onTimeout={() => setIsTooltipVisible(false)} />
      )}
    </>
  );
}

interface FieldTextProps {
  label: string;
  value: string;
  isAlert?: boolean;
}

function FieldText({ label, value, isAlert }: FieldTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.texts}>
      <Text
        variant="caption"
        color={isAlert ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {label}
      </Text>
      <Text
        variant="callout"
        weight="semibold"
        color={isAlert ? 'danger' : 'text'}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {value}
      </Text>
    </View>
  );
}
