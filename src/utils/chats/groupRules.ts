import Joi from 'joi';

import type { Conversation, Member } from '@/services/api/generated';
import { limitCodePoints } from '@/utils/text/limitCodePoints';
import { LIMITS } from '@/utils/text/limits';

export interface GroupFields {
  name: string;
  /** The participants other than the creator. */
  userIds: string[];
}

export const groupLimitMessage = `A group can have up to ${LIMITS.maxGroupSize} people.`;

export const groupSchema = Joi.object<GroupFields>({
  name: Joi.string()
    .trim()
    .custom(limitCodePoints(LIMITS.maxGroupNameLength))
    .messages({
      'string.empty': 'Give the group a name.',
      'string.max': `Use ${LIMITS.maxGroupNameLength} characters or fewer.`,
    }),
  userIds: Joi.array()
    .min(LIMITS.minGroupSize - 1)
    .max(LIMITS.maxGroupSize - 1)
    .messages({ 'array.min': 'Choose at least two people.', 'array.max': groupLimitMessage }),
});

/** Reports whether `participant` may remove other participants from `group`. */
export function canRemoveParticipants(group: Conversation, participant: Member): boolean {
  return group.createdBy === participant.userId || participant.role === 'admin';
}
