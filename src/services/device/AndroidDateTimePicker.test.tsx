import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const selectedDate = new Date('2027-01-15T17:00:00Z');
const selectedTime = new Date('2027-01-15T08:30:00Z');
const props = {
  value: new Date('2027-01-13T17:00:00Z'),
  minimumDate: new Date('2027-01-12T14:41:00Z'),
  timezone: 'Europe/Berlin',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return openDialog.mock.lastCall![0];
}

function selectValue(value: Date) {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 60 } };
  getOpenDialog().onValueChange!(event, value);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
});

it('opens the date dialog in the given timezone', () => {
  expect(getOpenDialog()).toMatchObject({
    mode: 'date',
    value: props.value,
    minimumDate: props.minimumDate,
    timeZoneName: 'Europe/Berlin',
  });
});

it("opens the time dialog on the selected date, in the device's hour format", () => {
  selectValue(selectedDate);

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: selectedDate,
    timeZoneName: 'Europe/Berlin',
    is24Hour: false,
  });
});

it('confirms the result of the time dialog', () => {
  selectValue(selectedDate);
  selectValue(selectedTime);

  expect(props.onConfirm.mock.calls).toEqual([[selectedTime]]);
});

it('cancels when the time dialog is dismissed', () => {
  selectValue(selectedDate);

  getOpenDialog().onDismiss!();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when props change', () => {
  screen.rerender(
    <AndroidDateTimePicker {...props} minimumDate={selectedDate} onCancel={jest.fn()} />,
  );

  expect(openDialog).toHaveBeenCalledTimes(1);
});
