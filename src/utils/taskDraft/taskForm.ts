import { parseTaskInput } from '@/utils/taskInput/parseTaskInput';

import { findTypedPhrase, resolveTaskDraft } from './resolveTaskDraft';
import {
  emptyTaskChoices,
  type ResolvedTask,
  type TaskDraft,
  type DraftContext,
  type TaskForm,
} from './TaskDraft';
import { getIgnoredPhraseAfterEdit } from './taskDraftEdits';

interface TaskFields {
  title: string;
  description?: string;
  assigneeId: string | null;
  watcherIds: string[];
  deadlineUtc?: string | null;
}

function getTitleDraft(form: TaskForm): TaskDraft {
  return { ...form, text: form.title, mentions: [] };
}

/** The first line of `text` becomes the title, with its deadline phrase still in it. */
export function createFormFromText(text: string, { now, timezone }: DraftContext): TaskForm {
  const options = { now, timeZone: timezone, ignoreDeadline: true };
  const { title, description } = parseTaskInput(text, options);
  return { ...emptyTaskChoices, title, description };
}

/** The title is final, so a phrase that ends it is not read as a deadline. */
export function createFormFromTask(task: TaskFields, context: DraftContext): TaskForm {
  const { title, description = '', assigneeId, watcherIds, deadlineUtc = null } = task;
  const form = { title, description, assigneeId, watcherIds, deadlineUtc, ignoredPhrase: null };
  return { ...form, ignoredPhrase: findTypedPhrase(getTitleDraft(form), context) };
}

/** The form has its own description field, so an overlong title stays whole and is refused. */
export function resolveTaskForm(form: TaskForm, context: DraftContext): ResolvedTask {
  const task = resolveTaskDraft(getTitleDraft(form), context);
  const isOverlong = task.description !== '';
  const title = isOverlong ? form.title.slice(0, task.deadlineRange?.start).trim() : task.title;
  return { ...task, title, description: form.description.trim() };
}

/** Of several pasted lines, all but the first move to the start of the description. */
export function setFormTitle(form: TaskForm, text: string): TaskForm {
  const [title = '', ...otherLines] = text.replace(/^\s*\n/, '').split(/\r?\n/);
  const description = [otherLines.join('\n').trim(), form.description].filter(Boolean).join('\n');
  return { ...form, title, description, ignoredPhrase: getIgnoredPhraseAfterEdit(form, title) };
}

/** Applies `pickDeadline` or `dismissDeadline` to a form. */
export function editFormDeadline(form: TaskForm, edit: (draft: TaskDraft) => TaskDraft): TaskForm {
  const { text, deadlineUtc, ignoredPhrase } = edit(getTitleDraft(form));
  return { ...form, title: text, deadlineUtc, ignoredPhrase };
}

export function hasFormText({ title, description }: TaskForm): boolean {
  return `${title}${description}`.trim() !== '';
}

/** A picker lists only current members, so the user could not deselect a former one. */
export function removeFormerMembers(
  form: TaskForm,
  isMember: (userId: string) => boolean,
): TaskForm {
  const assigneeId = form.assigneeId !== null && isMember(form.assigneeId) ? form.assigneeId : null;
  return { ...form, assigneeId, watcherIds: form.watcherIds.filter(isMember) };
}
