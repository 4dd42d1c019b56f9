import { useState, type ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/device/DeviceServices';

/** A test types an ISO 8601 timestamp into "Date and time", then presses "Confirm date and time". */
export function FakeDateTimePicker({
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [timestamp, setTimestamp] = useState(value.toISOString());
  return (
    <View>
      <TextInput aria-label="Date and time" value={timestamp} onChangeText={setTimestamp} />
      <Button title="Cancel" aria-label="Cancel date and time" onPress={onCancel} />
      <Button
        title="Confirm"
        aria-label="Confirm date and time"
        onPress={() => onConfirm(new Date(timestamp))}
      />
    </View>
  );
}
