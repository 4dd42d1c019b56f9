import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useLeaveWorkspace } from '@/hooks/workspaces/useWorkspaceWrites';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Workspace } from '@/services/api/generated';

import { MemberPickerSheet } from './MemberPickerSheet';

interface LeaveWorkspaceSheetProps {
  workspace: Workspace;
  onClose: () => void;
}

/** The last admin of a workspace with other members names a successor first. */
export function LeaveWorkspaceSheet({
  workspace,
  onClose,
}: LeaveWorkspaceSheetProps): ReactElement {
  const userId = useUserId();
  const { activeMembers, getDisplayName, isLoading } = useMembers();
  const { mutate: leaveWorkspace, isPending, error } = useLeaveWorkspace();
  const [successorId, setSuccessorId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const otherMembers = activeMembers.filter((member) => member.userId !== userId);
  const isLastAdmin = otherMembers.length > 0 && otherMembers.every(({ role }) => role !== 'admin');

  if (isLastAdmin && !successorId) {
    return (
      <>
        <ConfirmationSheet
          isOpen
          onClose={onClose}
          icon={ShieldCheck}
          title="Name a new admin first"
          description={`You’re the only admin of ${workspace.name}. Choose who takes over when you leave.`}
          confirmLabel="Choose an admin"
          onConfirm={() => setIsPickerOpen(true)}
        />
        <MemberPickerSheet
          title="New admin"
          excludedIds={[userId]}
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          onSelect={setSuccessorId}
        />
      </>
    );
  }

  const effectText =
    otherMembers.length === 0 && !isLoading
      ? 'You’re its only member, so nobody will be able to open it again.'
      : 'Your unfinished tasks go back to the people who sent them. To return, you need a new invitation.';
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      onClose={onClose}
      icon={DoorOpen}
      title={`Leave ${workspace.name}?`}
      description={
        successorId ? `${getDisplayName(successorId)} becomes admin. ${effectText}` : effectText
      }
      confirmLabel="Leave"
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => leaveWorkspace({ successorId })}
    />
  );
}
