import { act, renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DeviceContext } from '@/services/device/DeviceContext';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { useHeaderCollapse } from './useHeaderCollapse';

function renderHeaderCollapse({ isKeyboardVisible = false } = {}) {
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  const clock = createFakeClock('2027-01-12T12:00:00Z');
  const device = createFakeDevice({ clock });
  const { result } = renderHook(useHeaderCollapse, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  return { result, clock };
}

describe('useHeaderCollapse', () => {
  it('collapses while the keyboard is open', () => {
    const { result } = renderHeaderCollapse({ isKeyboardVisible: true });

    expect(result.current.isCollapsed).toBe(true);
  });

  it('expands when the user scrolls back to the bottom', () => {
    const { result, clock } = renderHeaderCollapse();
    act(() => result.current.handleScrolledChange(true));
    clock.advance(1000);

    act(() => result.current.handleScrolledChange(false));

    expect(result.current.isCollapsed).toBe(false);
  });

  it('stays collapsed when its own resize brings the bottom into view', () => {
    const { result, clock } = renderHeaderCollapse();
    act(() => result.current.handleScrolledChange(true));
    clock.advance(150);

    act(() => result.current.handleScrolledChange(false));

    expect(result.current.isCollapsed).toBe(true);
  });

  it('expands on request while the chat is scrolled', () => {
    const { result } = renderHeaderCollapse();
    act(() => result.current.handleScrolledChange(true));

    act(() => result.current.expandHeader());

    expect(result.current.isCollapsed).toBe(false);
  });
});
