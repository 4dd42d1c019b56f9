import { formatTabSeparatedText, parseTabSeparatedText } from './tabSeparatedText';

it.each([
  ['CRLF and a trailing line break', 'a\tb\r\nc\td\r\n', ['a|b', 'c|d']],
  ['LF without a trailing line break', 'a\tb\nc\td', ['a|b', 'c|d']],
  ['CR', 'a\rb', ['a', 'b']],
  ['empty cells and rows', '\ta\t\n\nb\n', ['|a|', '', 'b']],
  ['a quoted line break and tab', '"one\r\ntwo"\t"a\tb"\r\n', ['one\ntwo|a\tb']],
  ['escaped quotes', '"say ""hi"""\tb', ['say "hi"|b']],
  ['quotes that belong to the text', '"Hi"\t"Hi" she said\t27"', ['"Hi"|"Hi" she said|27"']],
  ['a quote that never closes', '"a\tb\nc', ['"a|b', 'c']],
  ['commas and spaces', ' 1,200.50 ', [' 1,200.50 ']],
])('parses %s', (_, text, expectedRows) => {
  expect(parseTabSeparatedText(text).map((row) => row.join('|'))).toEqual(expectedRows);
});

it('parses its own output to the same cells', () => {
  const rows = [['"Hi"', 'one\ntwo', '', '27"', 'a\tb']];

  expect(parseTabSeparatedText(formatTabSeparatedText(rows))).toEqual(rows);
});
