import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { buttonHeights } from '@/components/ui/Button.styles';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getHitSlop, minRegularWidth } from '@/design/sizes';
import { textStyles } from '@/design/textStyles';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { getDeadlineOptions, type DeadlineOption } from '@/utils/taskDraft/getDeadlineOptions';

import { AssigneeLocalTime } from './AssigneeLocalTime';
import { useStyles } from './DeadlineField.styles';
import { DeadlinePicker } from './DeadlinePicker';

interface DeadlineFieldProps {
  deadlineUtc: string | null;
  assigneeId: string | null;
  error: string | undefined;
  onSelect: (deadlineUtc: string) => void;
  onDismiss: () => void;
}

/** The deadline presets. The selected one shows its time, and opens the picker to adjust it. */
export function DeadlineField({
  deadlineUtc,
  assigneeId,
  error,
  onSelect,
  onDismiss,
}: DeadlineFieldProps): ReactElement {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const isNarrow = useScaledWindowSize().width < minRegularWidth;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useMemo(
    () => getDeadlineOptions(deadlineUtc, timeContext),
    [deadlineUtc, timeContext],
  );

  function renderChip(option: DeadlineOption): ReactElement {
    const isSelected = option.deadlineUtc === deadlineUtc;
    return (
      <Chip
        key={option.deadlineUtc}
        label={option.label}
        isSelected={isSelected}
        isCompact={isNarrow}
        onPress={() => (isSelected ? setIsPickerOpen(true) : onSelect(option.deadlineUtc))}
        style={[styles.chip, isNarrow && styles.growing]}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <View style={styles.labelRow}>
          <SectionLabel style={styles.label}>Deadline</SectionLabel>
          {deadlineUtc && (
            <Pressable
              aria-label="Remove deadline"
              hitSlop={getHitSlop(textStyles.footnote.lineHeight)}
              onPress={() => onDismiss()}
            >
              <Text variant="footnote" weight="semibold" color="primaryText">
                Remove
              </Text>
            </Pressable>
          )}
        </View>
        {deadlineUtc && assigneeId && (
          <AssigneeLocalTime assigneeId={assigneeId} deadlineUtc={deadlineUtc} />
        )}
      </View>
      <View style={styles.chips}>
        {options.slice(0, -1).map(renderChip)}
        {/* The calendar button wraps together with the last chip, never alone. */}
        <View style={[styles.lastChipGroup, isNarrow && styles.growing]}>
          {options.slice(-1).map(renderChip)}
          <IconButton
            icon={Calendar}
            label="Pick date and time"
            variant="outlined"
            size={buttonHeights.small}
            iconSize="sm"
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </View>
      <FieldError message={error} />
      {isPickerOpen && (
        <DeadlinePicker
          deadlineUtc={deadlineUtc}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
