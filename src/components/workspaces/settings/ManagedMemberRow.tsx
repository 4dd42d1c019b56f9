import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { Tag } from '@/components/ui/Tag';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useUserId } from '@/hooks/session/useUserServices';
import { useRemoveMember, useSetMemberRole } from '@/hooks/workspaces/useMemberWrites';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Member } from '@/services/api/generated';

import { MemberRow } from '../MemberRow';
import { RowMenu } from './RowMenu';

/** Below this width in dp, a name has too little room beside both the tag and the menu. */
const minWidthForInlineTag = 360;

export function ManagedMemberRow({ member }: { member: Member }): ReactElement {
  const isCurrentUser = useUserId() === member.userId;
  const { width } = useScaledWindowSize();
  return (
    <MemberRow
      userId={member.userId}
      trailing={member.role === 'admin' && <Tag label="Admin" />}
      isStacked={width < minWidthForInlineTag}
      // The key keeps a recycled row from inheriting another member's sheet or request.
      action={!isCurrentUser && <MemberMenu key={member.userId} member={member} />}
    />
  );
}

function MemberMenu({ member }: { member: Member }): ReactElement {
  const { mutate: saveRole, isPending } = useSetMemberRole();
  const [isRemoving, setIsRemoving] = useState(false);
  const isAdmin = member.role === 'admin';
  return (
    <>
      <RowMenu
        title={member.displayName}
        subtitle={member.email}
        isPending={isPending}
        items={[
          {
            label: isAdmin ? 'Remove admin role' : 'Make admin',
            icon: isAdmin ? ShieldOff : ShieldCheck,
            onPress: () => saveRole({ ...member, role: isAdmin ? 'member' : 'admin' }),
          },
          {
            label: 'Remove from workspace',
            icon: UserMinus,
            isDestructive: true,
            onPress: () => setIsRemoving(true),
          },
        ]}
      />
      {isRemoving && <RemoveMemberSheet member={member} onClose={() => setIsRemoving(false)} />}
    </>
  );
}

function RemoveMemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { mutate: removeMember, isPending, error } = useRemoveMember(member);
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      onClose={onClose}
      icon={UserMinus}
      title={`Remove ${member.displayName}?`}
      description="They lose access at once. Their messages stay, and their unfinished tasks go back to the people who sent them."
      confirmLabel="Remove"
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={removeMember}
    />
  );
}
