import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import { resolveTimezone } from '@/utils/time/timezoneAliases';

import type { DateTimePickerProps } from './DeviceServices';
import { localization } from './localization';

/**
 * Android has no combined picker, so this opens the date dialog and then the time dialog. The time
 * dialog has no minimum: on the day of `minimumDate`, the result can be earlier than it.
 */
export function AndroidDateTimePicker({
  value,
  minimumDate,
  timezone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  // A change of props must not reopen a dialog, which would discard the user's selection.
  const [initialOptions] = useState({
    value,
    minimumDate,
    timeZoneName: resolveTimezone(timezone),
  });
  const confirmSelection = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    const options = {
      ...initialOptions,
      is24Hour: localization.uses24HourClock(),
      onDismiss: () => cancelSelection(),
      // A dialog fails to open only when the app has no activity.
      onError: () => cancelSelection(),
    };

    function openTimeDialog(selectedDate: Date): void {
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        value: selectedDate,
        onValueChange: (_event, selectedTime) => confirmSelection(selectedTime),
      });
    }

    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      onValueChange: (_event, selectedDate) => openTimeDialog(selectedDate),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, [initialOptions]);

  return null;
}
