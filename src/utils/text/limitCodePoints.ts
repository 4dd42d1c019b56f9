import type Joi from 'joi';

import { countCodePoints } from './codePoints';

/** Replaces joi's `max`, which counts UTF-16 units. It reports the same `string.max` error. */
export function limitCodePoints(limit: number): Joi.CustomValidator<string> {
  return (text, helpers) => (countCodePoints(text) > limit ? helpers.error('string.max') : text);
}
