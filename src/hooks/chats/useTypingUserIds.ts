import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRow } from '@/hooks/cache/useTable';
import { useUserServices } from '@/hooks/session/useUserServices';

export function useTypingUserIds(conversationId: string): string[] {
  const { typing } = useUserServices();
  const existsOnServer = useRow('conversations', conversationId) !== undefined;

  useEffect(
    () => (existsOnServer ? typing.watchConversation(conversationId) : undefined),
    [typing, conversationId, existsOnServer],
  );

  return useStore(
    typing.store,
    useShallow(({ typists }) =>
      typists
        .filter((typist) => typist.conversationId === conversationId)
        .map((typist) => typist.userId),
    ),
  );
}
