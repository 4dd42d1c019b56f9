import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import type { Conversation } from '@/services/api/generated';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';

export interface MessageSheetProps extends SheetVisibilityProps {
  message: DisplayedMessage;
  conversation: Conversation;
}
