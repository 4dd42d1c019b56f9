import { createContext } from 'react';

import type { Member } from '@/services/api/generated';
import { useRequiredContext } from '@/utils/useRequiredContext';

export interface MemberDirectory {
  /** The current members, the user included, sorted by name. */
  activeMembers: Member[];
  /** Also covers removed members. A deleted or unknown user gets a name that can be shown. */
  getMember: (userId: string) => Member;
  getDisplayName: (userId: string) => string;
  /** The members are not loaded yet, which is also the case after `error`. */
  isLoading: boolean;
  /** Why the first load failed. */
  error: Error | null;
  retry: () => void;
}

export const MemberDirectoryContext = createContext<MemberDirectory | null>(null);

export function useMembers(): MemberDirectory {
  return useRequiredContext(MemberDirectoryContext, 'MemberDirectoryContext');
}
