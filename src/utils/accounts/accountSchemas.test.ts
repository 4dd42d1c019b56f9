import { signUpSchema } from './accountSchemas';

const validValues = { displayName: 'Ada', email: 'ada@example.com', password: 'long enough' };

it('trims the name, normalizes the email and keeps the password as typed', () => {
  const values = { displayName: ' Ada ', email: ' Ada@Example.com ', password: ' long enough ' };

  expect(signUpSchema.validate(values)).toEqual({
    value: { ...validValues, password: ' long enough ' },
  });
});

it.each([
  [{ displayName: '😀'.repeat(60) }, undefined],
  [{ displayName: 'a'.repeat(61) }, 'string.max'],
  [{ displayName: '  ' }, 'string.empty'],
  [{ email: 'ada@example' }, 'string.email'],
  [{ password: '😀'.repeat(7) }, 'string.min'],
  [{ password: 'ä'.repeat(36) }, undefined],
  [{ password: 'ä'.repeat(37) }, 'string.max'],
])('validates %j with the error type %s', (changes, expected) => {
  const { error } = signUpSchema.validate({ ...validValues, ...changes });

  expect(error?.details[0]?.type).toBe(expected);
});
