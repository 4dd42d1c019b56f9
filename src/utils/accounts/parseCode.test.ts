import { parseCode } from './parseCode';

it.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '482', '48', '48'],
  ['a typed space', '482', '482 ', '482'],
  ['a seventh digit', '482913', '4829137', '482913'],
  ['spaced digits', '', ' 48 29 13\n', '482913'],
  ['a code with a hyphen', '', '482-913', '482913'],
  ['a pasted sentence', '', 'Within 15 minutes: 482913', '482913'],
  ['a code pasted after typed digits', '77', '77482 913', '482913'],
  ['a code that replaces its own first digits', '48', '482913', '482913'],
  ['full-width digits', '', '４８２９１３', '482913'],
  ['Arabic-Indic digits', '', '٤٨٢۹۱۳', '482913'],
])('reads %s', (_, previousCode, text, expected) => {
  expect(parseCode(text, previousCode)).toBe(expected);
});
