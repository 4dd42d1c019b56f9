import Joi from 'joi';

import { limitCodePoints } from '@/utils/text/limitCodePoints';
import { LIMITS } from '@/utils/text/limits';

import { scores } from './scores';

export interface RatingValues {
  /** 0 until a star is selected. */
  stars: number;
  comment: string;
}

export const ratingSchema = Joi.object<RatingValues>({
  stars: Joi.valid(...scores).messages({ 'any.only': 'Tap a star first.' }),
  comment: Joi.string()
    .trim()
    .allow('')
    .custom(limitCodePoints(LIMITS.maxRatingCommentLength))
    .messages({ 'string.max': `Use ${LIMITS.maxRatingCommentLength} characters or fewer.` }),
});
