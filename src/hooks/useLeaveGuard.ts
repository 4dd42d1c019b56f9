import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveGuard {
  /** An attempt to leave is waiting for `leaveScreen` or `cancelLeave`. */
  isLeavePending: boolean;
  cancelLeave: () => void;
  /** Continues the waiting attempt, or else goes back. */
  leaveScreen: () => void;
}

/** While `isActive`, intercepts the Back button, Android's back action and the iOS swipe. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const isConfirmedRef = useRef(false);

  usePreventRemove(isActive, ({ data }) =>
    isConfirmedRef.current ? navigation.dispatch(data.action) : setLeaveAction(data.action),
  );

  return {
    isLeavePending: leaveAction !== undefined,
    cancelLeave: () => setLeaveAction(undefined),
    leaveScreen: () => {
      isConfirmedRef.current = true;
      if (leaveAction) {
        navigation.dispatch(leaveAction);
      } else {
        navigation.goBack();
      }
    },
  };
}
