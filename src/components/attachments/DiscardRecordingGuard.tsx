import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';

/** While it is mounted, leaving the screen asks first. */
export function DiscardRecordingGuard(): ReactElement {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));
  return (
    <ConfirmationSheet
      isOpen={leaveAction !== undefined}
      onClose={() => setLeaveAction(undefined)}
      title="Discard this recording?"
      description="It hasn’t been sent."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
    />
  );
}
