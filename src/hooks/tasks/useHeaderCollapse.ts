import { useCallback, useRef, useState } from 'react';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { durationsMs } from '@/design/motion';
import { useDevice } from '@/services/device/DeviceContext';

/** Covers the header's animation and the scroll events that follow it. */
const resizeDurationMs = 2 * durationsMs.normal;

interface HeaderCollapse {
  isCollapsed: boolean;
  expandHeader: () => void;
  handleScrolledChange: (isAwayFromBottom: boolean) => void;
}

/** Collapses the task header while the keyboard is open or the chat is scrolled. */
export function useHeaderCollapse(): HeaderCollapse {
  const { clock } = useDevice();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isScrolled, setIsScrolled] = useState(false);
  const collapsedAtRef = useRef(0);

  // Collapsing enlarges the chat, which can bring its end into view. Expanding in response would
  // make the first messages of a short chat unreachable.
  const handleScrolledChange = useCallback(
    (isAwayFromBottom: boolean) => {
      if (isAwayFromBottom) {
        collapsedAtRef.current = clock.getNow();
        setIsScrolled(true);
      } else if (clock.getNow() - collapsedAtRef.current >= resizeDurationMs) {
        setIsScrolled(false);
      }
    },
    [clock],
  );

  function expandHeader(): void {
    setIsScrolled(false);
    void KeyboardController.dismiss();
  }

  return { isCollapsed: isKeyboardVisible || isScrolled, expandHeader, handleScrolledChange };
}
