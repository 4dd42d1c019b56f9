import type { ReactElement } from 'react';

import { UserAvatar } from '@/components/profile/UserAvatar';
import { useMembers } from '@/hooks/workspaces/useMembers';

interface MemberAvatarProps {
  userId: string;
  size?: number;
}

export function MemberAvatar({ userId, size }: MemberAvatarProps): ReactElement {
  const { getDisplayName, getMember } = useMembers();
  return (
    <UserAvatar
      id={userId}
      name={getDisplayName(userId)}
      avatarKey={getMember(userId).avatarKey}
      size={size}
    />
  );
}
