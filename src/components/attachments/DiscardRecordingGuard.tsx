import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** While it is mounted, leaving the screen asks first. */
export function DiscardRecordingGuard(): ReactElement {
  const { isLeavePending, cancelLeave, leaveScreen } = useLeaveGuard(true);
  return (
    <ConfirmationSheet
      isOpen={isLeavePending}
      onClose={cancelLeave}
      icon={Trash}
      title="Discard this recording?"
      description="It hasn’t been sent."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={leaveScreen}
    />
  );
}
