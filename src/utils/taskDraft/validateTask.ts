import Joi from 'joi';

import { formatInteger } from '@/utils/text/formatCount';
import { limitCodePoints } from '@/utils/text/limitCodePoints';
import { LIMITS } from '@/utils/text/limits';

import type { ResolvedTask, ValidTask } from './TaskDraft';

const { maxTaskTitleLength, maxTaskDescriptionLength, maxWatcherCount } = LIMITS;

interface ValidationContext {
  now: number;
  /** The deadline of the task that is being edited, which stays valid after it has passed. */
  currentDeadlineUtc?: string;
}

interface TaskValidation {
  validTask: ValidTask | null;
  /** The message to show beside each invalid field. */
  errors: Partial<Record<keyof ResolvedTask, string>>;
}

function rejectPastDeadline(utc: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  const { now, currentDeadlineUtc } = helpers.prefs.context as ValidationContext;
  return Date.parse(utc) > now || utc === currentDeadlineUtc ? utc : helpers.error('any.invalid');
}

const taskSchema = Joi.object<ValidTask>({
  title: Joi.string()
    .custom(limitCodePoints(maxTaskTitleLength))
    .messages({
      'string.empty': 'Give the task a title.',
      'string.max': `A title can have up to ${maxTaskTitleLength} characters. Put the rest in the description.`,
    }),
  description: Joi.string()
    .allow('')
    .custom(limitCodePoints(maxTaskDescriptionLength))
    .messages({
      '*': `A description can have up to ${formatInteger(maxTaskDescriptionLength)} characters.`,
    }),
  assigneeId: Joi.string().messages({ '*': 'Choose who is responsible.' }),
  watcherIds: Joi.array()
    .max(maxWatcherCount)
    .messages({ '*': `A task can have up to ${maxWatcherCount} watchers.` }),
  deadlineUtc: Joi.string()
    .allow(null)
    .custom(rejectPastDeadline)
    .messages({ '*': 'That time has already passed. Pick a new deadline.' }),
}).unknown();

export function validateTask(task: ResolvedTask, context: ValidationContext): TaskValidation {
  const { value, error } = taskSchema.validate(task, { abortEarly: false, context });
  if (!error) {
    return { validTask: value, errors: {} };
  }
  const errors = Object.fromEntries(error.details.map(({ path, message }) => [path[0], message]));
  return { validTask: null, errors };
}
