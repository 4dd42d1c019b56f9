import { useRef, useState, type ReactElement } from 'react';

import { PromptForm, type PromptOptions } from './PromptForm';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface PromptSheetProps extends SheetVisibilityProps, PromptOptions {
  title: string;
  initialValue?: string;
}

/**
 * Asks for one text value. Text that was typed before the backdrop, a swipe or the back button
 * closed the sheet is restored when it reopens; the cancel button discards it.
 */
export function PromptSheet({
  isOpen,
  onClose,
  title,
  initialValue = '',
  onSubmit,
  ...options
}: PromptSheetProps): ReactElement {
  const textRef = useRef(initialValue);
  const [draft, setDraft] = useState<string>();

  function saveDraftAndClose(): void {
    setDraft(textRef.current === initialValue ? undefined : textRef.current);
    onClose();
  }

  function discardDraftAndClose(): void {
    setDraft(undefined);
    onClose();
  }

  function submitValue(value: string): void {
    setDraft(undefined);
    onSubmit(value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={saveDraftAndClose} title={title}>
      <PromptForm
        onTextChange={(text) => {
          textRef.current = text;
        }}
        initialText={draft ?? initialValue}
        onSubmit={submitValue}
        onCancel={discardDraftAndClose}
        {...options}
      />
    </Sheet>
  );
}
