import { useState } from 'react';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

interface HeaderCollapse {
  isCollapsed: boolean;
  expandHeader: () => void;
  setIsScrolled: (isAwayFromBottom: boolean) => void;
}

/** Collapses the task header while the keyboard is open or the chat is scrolled. */
export function useHeaderCollapse(): HeaderCollapse {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isScrolled, setIsScrolled] = useState(false);

  function expandHeader(): void {
    setIsScrolled(false);
    void KeyboardController.dismiss();
  }

  return { isCollapsed: isKeyboardVisible || isScrolled, expandHeader, setIsScrolled };
}
