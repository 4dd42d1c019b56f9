import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { formatLocalTime } from '@/utils/time/formatTime';

import { MemberAvatar } from './MemberAvatar';

type MemberRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
  userId: string;
};

/** A member's avatar, name and local time. */
export function MemberRow({ userId, ...rowProps }: MemberRowProps): ReactElement {
  const { displayName, timezone } = useMembers().getMember(userId);
  const isCurrentUser = useUserId() === userId;
  const timeContext = useTimeContext();
  return (
    <ListRow
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      subtitle={formatLocalTime(timezone, timeContext)}
      leading={<MemberAvatar userId={userId} />}
      {...rowProps}
    />
  );
}
