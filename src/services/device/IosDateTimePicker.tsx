import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/design/themes';
import { resolveTimezone } from '@/utils/time/timezoneAliases';

import type { DateTimePickerProps } from './DeviceServices';
import { useStyles } from './IosDateTimePicker.styles';

/**
 * The picker is in a `Modal` so that the pan gesture of an enclosing bottom sheet cannot capture
 * drags on its wheels. UIDatePicker follows the device's hour format by itself.
 */
export function IosDateTimePicker({
  value,
  minimumDate,
  timezone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);
  // UIDatePicker shows `minimumDate` in place of an earlier value, and emits no change for that.
  const displayedValue = selectedValue < minimumDate ? minimumDate : selectedValue;

  return (
    <Modal transparent animationType="fade" onShow={Keyboard.dismiss} onRequestClose={onCancel}>
      <View collapsable={false} style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable style={styles.dismissArea} accessible={false} onPress={() => onCancel()} />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <Button title="Cancel" color={colors.textSecondary} onPress={() => onCancel()} />
            <Button
              title="Done"
              color={colors.primaryText}
              onPress={() => onConfirm(displayedValue)}
            />
          </View>
          <NativeDateTimePicker
            style={styles.picker}
            accessibilityLabel="Date and time"
            mode="datetime"
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            value={displayedValue}
            minimumDate={minimumDate}
            timeZoneName={resolveTimezone(timezone)}
            onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          />
        </View>
      </View>
    </Modal>
  );
}
