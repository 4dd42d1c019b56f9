import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';

import type { LinkStore } from '@/services/links/linkStore';
import type { AppLink } from '@/utils/links/parseLink';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const LinkStoreContext = createContext<LinkStore | null>(null);

export function useLinkStore(): LinkStore {
  return useRequiredContext(LinkStoreContext, 'LinkStoreContext');
}

/** Returns the link that is not opened yet. */
export function usePendingLink(): { link?: AppLink; clearLink: () => void } {
  const store = useLinkStore();
  const link = useStore(store, (state) => state.link);
  const clearLink = useCallback(() => store.setState({ link: undefined }), [store]);
  return { link, clearLink };
}
