import Joi from 'joi';

import { countCodePoints } from '@/utils/text/codePoints';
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
    .custom((comment: string, helpers) =>
      countCodePoints(comment) > LIMITS.maxRatingCommentLength
        ? helpers.message({ custom: `Use ${LIMITS.maxRatingCommentLength} characters or fewer.` })
        : comment,
    ),
});
