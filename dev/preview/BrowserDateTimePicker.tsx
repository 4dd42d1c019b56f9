import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';
import { textStyles } from '@/design/textStyles';
import { useTheme } from '@/design/themes';
import type { DateTimePickerProps } from '@/services/device/DeviceServices';
import { toInstant, toWallClock } from '@/utils/time/wallClock';

/** Returns `yyyy-MM-ddTHH:mm`, the format of a datetime-local input. */
function formatInputValue(date: Date, timezone: string): string {
  const utcInstant = toInstant(toWallClock(date.getTime(), timezone), 'UTC');
  return new Date(utcInstant).toISOString().slice(0, 16);
}

function parseInputValue(inputValue: string, timezone: string): Date {
  return new Date(toInstant(toWallClock(`${inputValue}Z`, 'UTC'), timezone));
}

export function BrowserDateTimePicker({
  value,
  minimumDate,
  timezone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [initialValue] = useState(formatInputValue(value, timezone));
  const [inputValue, setInputValue] = useState(initialValue);

  return (
    <Sheet isOpen title="Pick a date and time" onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        defaultValue={initialValue}
        min={formatInputValue(minimumDate, timezone)}
        max="9999-12-31T23:59"
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          padding: spacing.lg,
          border: 'none',
          borderRadius: radius.control,
          backgroundColor: colors.surfaceMuted,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: textStyles.body.fontFamily,
          fontSize: textStyles.body.fontSize,
        }}
      />
      <Button
        label="Done"
        isDisabled={inputValue === ''}
        onPress={() => onConfirm(parseInputValue(inputValue, timezone))}
      />
    </Sheet>
  );
}
