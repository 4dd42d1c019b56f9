import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLinkStore } from './usePendingLink';

/** Calls `onToken` once for each sign-in link that opens the app. */
export function useSignInLink(onToken: (token: string) => void): void {
  const store = useLinkStore();
  const token = useStore(store, (state) => state.signInToken);
  useEffect(() => {
    if (token) {
      store.setState({ signInToken: undefined });
      onToken(token);
    }
  }, [store, token, onToken]);
}
