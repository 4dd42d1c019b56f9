import { createContext } from 'react';

import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { useRequiredContext } from '@/utils/useRequiredContext';

export type MessageSheetName = 'actions' | 'emoji' | 'reactions' | 'info' | 'forward' | 'delete';

/** What a message row can ask of its conversation. Every function keeps its identity. */
export interface MessageInteractions {
  openSheet: (name: MessageSheetName, messageId: string) => void;
  openMember: (userId: string) => void;
  showMessage: (messageId: string) => void;
  startReply: (message: DisplayedMessage) => void;
}

export const MessageInteractionsContext = createContext<MessageInteractions | null>(null);

export function useMessageInteractions(): MessageInteractions {
  return useRequiredContext(MessageInteractionsContext, 'MessageInteractionsContext');
}
