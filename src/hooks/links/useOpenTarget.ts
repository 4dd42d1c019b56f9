import { useCallback } from 'react';

import type { NotificationTarget } from '@/services/api/generated';

import { useLinkStore } from './usePendingLink';

/** Returns a function that opens a task or conversation, in any of the user's workspaces. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const store = useLinkStore();
  return useCallback((target) => store.setState({ link: { type: 'target', target } }), [store]);
}
