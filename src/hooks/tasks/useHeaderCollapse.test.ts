import { act, renderHook } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { useHeaderCollapse } from './useHeaderCollapse';

describe('useHeaderCollapse with the keyboard open', () => {
  beforeEach(() => {
    jest.mocked(useKeyboardState).mockReturnValue(true);
  });

  it('is collapsed', () => {
    const { result } = renderHook(useHeaderCollapse);

    expect(result.current.isCollapsed).toBe(true);
  });

  it('dismisses the keyboard in order to expand', () => {
    const { result } = renderHook(useHeaderCollapse);

    act(() => result.current.expandHeader());

    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
  });
});
