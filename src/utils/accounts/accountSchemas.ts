import Joi from 'joi';

import { countCodePoints, countUtf8Bytes } from '@/utils/text/codePoints';
import { isValidEmail, normalizeEmail } from '@/utils/text/emails';
import { limitCodePoints } from '@/utils/text/limitCodePoints';
import { LIMITS } from '@/utils/text/limits';

const { maxDisplayNameLength, minPasswordLength, maxPasswordBytes } = LIMITS;

const email = Joi.string()
  .trim()
  .custom((text: string, helpers) =>
    isValidEmail(text) ? normalizeEmail(text) : helpers.error('string.email'),
  )
  .messages({
    'string.empty': 'Enter your email.',
    'string.email': 'That doesn’t look like an email address.',
  });

const displayName = Joi.string()
  .trim()
  .custom(limitCodePoints(maxDisplayNameLength))
  .messages({
    'string.empty': 'Enter your name.',
    'string.max': `Use ${maxDisplayNameLength} characters or fewer.`,
  });

function checkPasswordLength(text: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  if (countCodePoints(text) < minPasswordLength) {
    return helpers.error('string.min');
  }
  return countUtf8Bytes(text) > maxPasswordBytes ? helpers.error('string.max') : text;
}

const newPassword = Joi.string()
  .custom(checkPasswordLength)
  .messages({
    'string.empty': 'Choose a password.',
    'string.min': `Use at least ${minPasswordLength} characters.`,
    'string.max': `That’s too long. Use up to ${maxPasswordBytes} plain characters; accents and emoji count as several.`,
  });

export const emailSchema = Joi.object<{ email: string }>({ email });

export const nameSchema = Joi.object<{ displayName: string }>({ displayName });

export const signInSchema = Joi.object<{ email: string; password: string }>({
  email,
  password: Joi.string().messages({ 'string.empty': 'Enter your password.' }),
});

export const signUpSchema = Joi.object<{ displayName: string; email: string; password: string }>({
  displayName,
  email,
  password: newPassword,
});

export const passwordSchema = Joi.object<{ currentPassword?: string; password: string }>({
  currentPassword: Joi.string().messages({ 'string.empty': 'Enter your current password.' }),
  password: newPassword,
});
