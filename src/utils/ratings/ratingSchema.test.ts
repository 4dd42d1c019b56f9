import { ratingSchema } from './ratingSchema';

it('trims the comment', () => {
  expect(ratingSchema.validate({ stars: 4, comment: ' Clear numbers.\n' })).toEqual({
    value: { stars: 4, comment: 'Clear numbers.' },
  });
});

it.each([
  ['an empty comment', ''],
  ['a blank comment', ' \n'],
  ['a comment of 500 emoji', '🎉'.repeat(500)],
])('accepts %s', (_, comment) => {
  expect(ratingSchema.validate({ stars: 5, comment }).error).toBeUndefined();
});

it('rejects a comment of 501 characters', () => {
  const { error } = ratingSchema.validate({ stars: 5, comment: 'a'.repeat(501) });

  expect(error?.message).toBe('Use 500 characters or fewer.');
});

it('rejects a rating without stars', () => {
  const { error } = ratingSchema.validate({ stars: 0, comment: '' });

  expect(error?.message).toBe('Tap a star first.');
});
