import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from './IosDateTimePicker';

const props = {
  value: new Date('2027-01-13T17:00:00Z'),
  minimumDate: new Date('2027-01-12T14:41:00Z'),
  timezone: 'Europe/Berlin',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

it('shows the picker in the given timezone', () => {
  render(<IosDateTimePicker {...props} />);

  expect(screen.getByLabelText('Date and time')).toHaveProp('timeZoneName', 'Europe/Berlin');
});

it('confirms the selected value on Done', () => {
  const selectedValue = new Date('2027-01-15T08:30:00Z');
  render(<IosDateTimePicker {...props} />);

  fireEvent(screen.getByLabelText('Date and time'), 'change', {
    nativeEvent: { timestamp: selectedValue.getTime(), utcOffset: 60 },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([[selectedValue]]);
});

it('confirms minimumDate when value is earlier', () => {
  render(<IosDateTimePicker {...props} value={new Date('2027-01-01T12:00:00Z')} />);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([[props.minimumDate]]);
});

it('cancels on Cancel', () => {
  render(<IosDateTimePicker {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('cancels on the escape gesture, which needs a native view around the picker', () => {
  render(<IosDateTimePicker {...props} />);
  const container = screen.root.find((node) => node.props.onAccessibilityEscape);
  expect(container.props.collapsable).toBe(false);

  fireEvent(container, 'accessibilityEscape');

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
