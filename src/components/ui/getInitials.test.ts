import { getInitials } from './getInitials';

it.each([
  ['Marcus Reed', 'MR'],
  ['  lena  van der berg ', 'LB'],
  ['Ops', 'O'],
  ['e\u0301mile Zola', 'ÉZ'],
  ['иван петров', 'ИП'],
  ['𠮷田 太郎', '𠮷太'],
  ['प्रिया नायर', 'प्रिना'],
  ['محمد علي', 'م'],
  ['🚀 Launch (team)', 'LT'],
  ['👩🏽‍💻🎉', '👩🏽‍💻'],
  ['🇩🇪🇫🇷', '🇩🇪'],
  ['---', '?'],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('returns one initial for maxCount=1', () => {
  expect(getInitials('Marcus Reed', 1)).toBe('M');
});
