import { useState } from 'react';

import type { TextInputProps } from '@/components/ui/TextInput';
import { applyTextEdit } from '@/utils/mentions/applyTextEdit';
import { filterMentionCandidates } from '@/utils/mentions/filterMentionCandidates';
import { findMentionQuery } from '@/utils/mentions/findMentionQuery';
import { insertMention } from '@/utils/mentions/insertMention';
import type { MentionCandidate, MentionDraft } from '@/utils/mentions/MentionDraft';
import type { TextRange } from '@/utils/text/TextRange';

const maxSuggestionCount = 20;

interface MentionSuggestions {
  /** The candidates that match the "@" query before the cursor. */
  suggestions: MentionCandidate[];
  acceptSuggestion: (candidate: MentionCandidate) => void;
  inputProps: Pick<TextInputProps, 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

export function useMentionSuggestions(
  content: MentionDraft,
  setContent: (content: MentionDraft) => void,
  candidates: readonly MentionCandidate[],
): MentionSuggestions {
  const [cursor, setCursor] = useState<number>();
  // Set only until the input's next event: a controlled selection overrides the typed caret.
  const [selection, setSelection] = useState<TextRange>();
  const query = findMentionQuery(content, cursor ?? content.text.length);

  function acceptSuggestion(candidate: MentionCandidate): void {
    if (query) {
      const insertion = insertMention(content, query, candidate);
      setContent(insertion.draft);
      setSelection({ start: insertion.cursor, end: insertion.cursor });
    }
  }

  return {
    suggestions: query
      ? filterMentionCandidates(candidates, query.text).slice(0, maxSuggestionCount)
      : [],
    acceptSuggestion,
    inputProps: {
      selection,
      onChangeText: (text) => {
        setContent(applyTextEdit(content, text));
        setSelection(undefined);
      },
      onSelectionChange: ({ nativeEvent }) => {
        setCursor(nativeEvent.selection.end);
        setSelection(undefined);
      },
    },
  };
}
