/** What the user typed in a conversation and has not sent. */
export interface ConversationDraft {
  text: string;
}

export interface Drafts {
  /** By conversation id. */
  conversations: Record<string, ConversationDraft>;
  /** By task id. */
  ratingComments: Record<string, string | undefined>;
}

export const emptyDrafts: Drafts = { conversations: {}, ratingComments: {} };
