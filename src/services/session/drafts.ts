import type { StoreApi } from 'zustand';

import type { MessageQuote } from '@/services/api/generated';
import { EMPTY_DRAFT, type MentionDraft } from '@/utils/mentions/MentionDraft';
import { emptyTaskChoices, type TaskDraft, type TaskForm } from '@/utils/taskDraft/TaskDraft';

interface MessageEdit extends MentionDraft {
  original: MessageQuote;
}

/** What the user typed in a conversation and has not sent. */
export interface ConversationDraft extends TaskDraft {
  isTaskMode: boolean;
  replyTo?: MessageQuote;
  /** While it is set, the composer shows its text, and the rest of the draft is kept unchanged. */
  edit?: MessageEdit;
}

export interface Drafts {
  /** By conversation id. */
  conversations: Record<string, ConversationDraft>;
  /** Task composer forms that were changed and not sent, by what the composer was opened for. */
  taskForms: Record<string, TaskForm>;
  /** By task id. */
  ratingComments: Record<string, string | undefined>;
}

export const emptyDrafts: Drafts = { conversations: {}, taskForms: {}, ratingComments: {} };

const emptyConversationDraft: ConversationDraft = {
  ...EMPTY_DRAFT,
  ...emptyTaskChoices,
  isTaskMode: false,
};

/** Returns a copy of `record` with `key` set to `value`, or without `key` if `value` is null. */
function replaceEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  const otherEntries = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries(value === null ? otherEntries : [...otherEntries, [key, value]]);
}

export function selectConversationDraft(drafts: Drafts, conversationId: string): ConversationDraft {
  return drafts.conversations[conversationId] ?? emptyConversationDraft;
}

/** A draft that is left without text and without a mode is deleted, with its task choices. */
export function updateConversationDraft(
  store: StoreApi<Drafts>,
  conversationId: string,
  changes: Partial<ConversationDraft>,
): void {
  store.setState((drafts) => {
    const draft = { ...selectConversationDraft(drafts, conversationId), ...changes };
    const isEmpty = draft.text === '' && !draft.isTaskMode && !draft.replyTo && !draft.edit;
    return {
      conversations: replaceEntry(drafts.conversations, conversationId, isEmpty ? null : draft),
    };
  });
}

export function deleteConversationDraft(store: StoreApi<Drafts>, conversationId: string): void {
  store.setState(({ conversations }) => ({
    conversations: replaceEntry(conversations, conversationId, null),
  }));
}

/** A null `form` deletes the stored one. */
export function storeTaskForm(store: StoreApi<Drafts>, key: string, form: TaskForm | null): void {
  store.setState(({ taskForms }) => ({ taskForms: replaceEntry(taskForms, key, form) }));
}

export function listDraftKeys({ conversations, taskForms, ratingComments }: Drafts): string[] {
  return [conversations, taskForms, ratingComments].flatMap((record) => Object.keys(record));
}

/** Counts the drafts that hold typed text. */
export function countDrafts({ conversations, taskForms, ratingComments }: Drafts): number {
  const texts = [
    ...Object.values(conversations).map(({ text, edit }) => text || edit?.text),
    ...Object.values(taskForms).map(({ title, description }) => title || description),
    ...Object.values(ratingComments),
  ];
  return texts.filter((text) => text?.trim()).length;
}

export function deleteDrafts(store: StoreApi<Drafts>, keys: string[]): void {
  function omitKeys<Value>(record: Record<string, Value>): Record<string, Value> {
    return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
  }

  if (keys.length === 0) {
    return;
  }
  store.setState((drafts): Drafts => ({
    conversations: omitKeys(drafts.conversations),
    taskForms: omitKeys(drafts.taskForms),
    ratingComments: omitKeys(drafts.ratingComments),
  }));
}
