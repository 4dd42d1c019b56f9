import { useEffect, useRef, type RefObject } from 'react';

import type { TextInputHandle } from '@/components/ui/TextInput';
import type { ConversationDraft } from '@/services/session/drafts';

interface InputFocus {
  inputRef: RefObject<TextInputHandle | null>;
  focusInput: () => void;
}

/** Focuses the input when a reply or an edit starts. A restored one leaves the keyboard closed. */
export function useInputFocus({ edit, replyTo }: ConversationDraft): InputFocus {
  const inputRef = useRef<TextInputHandle>(null);
  const quote = edit?.original ?? replyTo;
  const restoredQuoteRef = useRef(quote);

  useEffect(() => {
    if (quote && quote !== restoredQuoteRef.current) {
      inputRef.current?.focus();
    }
  }, [quote]);

  return { inputRef, focusInput: () => inputRef.current?.focus() };
}
