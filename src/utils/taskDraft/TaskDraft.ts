import type { MentionCandidate, MentionDraft } from '@/utils/mentions/MentionDraft';
import type { TextRange } from '@/utils/text/TextRange';

/** What the user chose with a picker or a chip, as opposed to what the text says. */
export interface TaskChoices {
  assigneeId: string | null;
  watcherIds: string[];
  /** A typed deadline takes precedence over this one. */
  deadlineUtc: string | null;
  /** A deadline phrase that stays in the title, because the user dismissed its chip. */
  ignoredPhrase: string | null;
}

export const emptyTaskChoices: TaskChoices = {
  assigneeId: null,
  watcherIds: [],
  deadlineUtc: null,
  ignoredPhrase: null,
};

/** The state of task mode, where one text holds the title and the description. */
export interface TaskDraft extends MentionDraft, TaskChoices {}

/** The state of the Task composer. `title` is the text as typed, with its deadline phrase. */
export interface TaskForm extends TaskChoices {
  title: string;
  description: string;
}

export interface DraftContext {
  now: number;
  /** The creator's profile timezone. */
  timezone: string;
  creatorId: string;
  /** The default assignee, in a direct chat. */
  partnerId?: string;
  /** The users whom a typed "@name" can refer to. */
  participants: readonly MentionCandidate[];
}

/** The task that a draft or a form describes. It has not been validated. */
export interface ResolvedTask {
  title: string;
  description: string;
  assigneeId: string | null;
  watcherIds: string[];
  deadlineUtc: string | null;
  /** The phrase in the typed text that `deadlineUtc` comes from. */
  deadlineRange: TextRange | null;
}

export interface ValidTask extends ResolvedTask {
  assigneeId: string;
}
