import { useState, type ReactElement } from 'react';

import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useDevice } from '@/services/device/DeviceContext';
import { getDefaultDeadline } from '@/utils/time/deadlinePresets';
import { toInstant, toTimestamp, toWallClock } from '@/utils/time/wallClock';

interface DeadlinePickerProps {
  deadlineUtc: string | null;
  onSelect: (deadlineUtc: string) => void;
  onClose: () => void;
}

/** The native date and time picker, in the profile's timezone. It opens when mounted. */
export function DeadlinePicker({
  deadlineUtc,
  onSelect,
  onClose,
}: DeadlinePickerProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const timeContext = useTimeContext();
  const { now, timezone } = timeContext;
  const [dateProps] = useState(() => ({
    minimumDate: new Date(now),
    value: new Date(
      deadlineUtc && Date.parse(deadlineUtc) > now
        ? deadlineUtc
        : getDefaultDeadline(toWallClock(now, timezone), timeContext),
    ),
  }));

  function confirmDate(date: Date): void {
    onClose();
    // The round trip drops the seconds, and takes the first of a time that occurs twice.
    onSelect(toTimestamp(toInstant(toWallClock(date.getTime(), timezone), timezone)));
  }

  return (
    <DateTimePicker {...dateProps} timezone={timezone} onConfirm={confirmDate} onCancel={onClose} />
  );
}
