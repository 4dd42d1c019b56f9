import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { useMembers } from '@/hooks/workspaces/useMembers';

interface MemberAvatarProps {
  userId: string;
  size?: number;
}

export function MemberAvatar({ userId, size }: MemberAvatarProps): ReactElement {
  const { getDisplayName } = useMembers();
  return <Avatar id={userId} name={getDisplayName(userId)} size={size} />;
}
