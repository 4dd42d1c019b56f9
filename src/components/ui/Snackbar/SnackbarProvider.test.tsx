import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DeviceContext } from '@/services/device/DeviceContext';

import { createFakeClock } from '../../../../dev/fakes/createFakeClock';
import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

function renderProvider(clock) {
  return renderHook(useSnackbar, {
    wrapper: ({ children }) => (
      <DeviceContext value={{ clock }}>
        <SnackbarProvider>{children}</SnackbarProvider>
      </DeviceContext>
    ),
  });
}

function showSnackbars(...snackbars) {
  const clock = createFakeClock(0);
  const { result } = renderProvider(clock);
  const hideFunctions = [];
  act(() => void hideFunctions.push(...snackbars.map(result.current.showSnackbar)));
  return { clock, hideFunctions };
}

it('hides a snackbar after durationMs', () => {
  const { clock } = showSnackbars({ message: 'Copied', durationMs: 1000 });

  act(() => clock.advance(1000));

  expect(screen.queryByRole('status')).toBeNull();
});

it('cancels the timer of a snackbar on unmount', () => {
  const cancelTimer = jest.fn();
  const { result, unmount } = renderProvider({ startTimer: () => cancelTimer });
  act(() => void result.current.showSnackbar({ message: 'Copied' }));

  unmount();

  expect(cancelTimer).toHaveBeenCalledTimes(1);
});

it('shows only the newest snackbar', () => {
  showSnackbars({ message: 'Rated' }, { message: 'Copied' });

  expect(screen.getByRole('status')).toHaveTextContent('Copied');
});

it('shows a covered snackbar again when the newer one expires', () => {
  const { clock } = showSnackbars(
    { message: 'Rated', durationMs: Infinity },
    { message: 'Copied' },
  );

  act(() => clock.advance(60_000));

  expect(screen.getByRole('status')).toHaveTextContent('Rated');
});

it('hides a snackbar through the returned function', () => {
  const { hideFunctions } = showSnackbars({ message: 'Rated', durationMs: Infinity });

  act(hideFunctions[0]);

  expect(screen.queryByRole('status')).toBeNull();
});

it('runs a pressed action', () => {
  const onPress = jest.fn();
  showSnackbars({ message: 'Rated', actions: [{ label: 'Undo', onPress }] });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hides a snackbar whose action is pressed', () => {
  showSnackbars({ message: 'Rated', actions: [{ label: 'Undo', onPress: jest.fn() }] });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByRole('status')).toBeNull();
});

it('announces the message and its actions', () => {
  showSnackbars({ message: 'Archived', actions: [{ label: 'Undo', onPress: jest.fn() }] });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Archived. Undo');
});
