import type { TextRange } from '@/utils/text/TextRange';

/** The range covers "@Display Name", including the "@". */
export interface Mention extends TextRange {
  userId: string;
}

/** Composer text with its mentions, which are disjoint and ordered by `start`. */
export interface MentionDraft {
  text: string;
  mentions: Mention[];
}

export interface MentionCandidate {
  id: string;
  displayName: string;
}

export const EMPTY_DRAFT: MentionDraft = { text: '', mentions: [] };
