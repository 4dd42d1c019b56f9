import { useStore } from 'zustand';

import { useUnsentEntries } from '@/hooks/outbox/useUnsentEntries';
import { countDrafts } from '@/services/session/drafts';
import { formatCount } from '@/utils/text/formatCount';

import { useUserServices } from './useUserServices';

/** Returns a sentence that names what a sign-out would delete, if anything. */
export function useSignOutWarning(): string | undefined {
  const entryCount = useUnsentEntries().length;
  const { drafts, whiteboardDrafts } = useUserServices();
  const draftCount = useStore(drafts, countDrafts) + whiteboardDrafts.listTargets().length;
  const labels = [
    entryCount > 0 && formatCount(entryCount, 'unsent item'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ].filter(Boolean);
  return labels.length > 0 ? `${labels.join(' and ')} on this phone will be deleted.` : undefined;
}
