import type { AccessibilityProps } from 'react-native';

import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import type { SendState } from '@/utils/messages/sendState';

export interface BubbleContentProps {
  message: DisplayedMessage;
  /** Present for the user's own messages. */
  sendState: SendState | undefined;
  /** A sender's name, the Forwarded label or a quote is above the content. */
  hasHeader: boolean;
  /** The screen reader's equivalents of the swipe and the long press. */
  accessibilityProps: AccessibilityProps;
  /** Opens the message's actions. A control inside the bubble has to pass its long press on. */
  onLongPress: () => void;
}
