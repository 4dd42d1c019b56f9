import { findEmojis } from './findEmojis';

it.each([
  [' Sandwich ', '🥪'],
  ['popper party', '🎉'],
  ['tada', '🎉'],
  ['🚀', '🚀'],
  ['qqq', undefined],
])('ranks first for %j: %s', (query, expected) => {
  expect(findEmojis(query)[0]?.emoji).toBe(expected);
});
