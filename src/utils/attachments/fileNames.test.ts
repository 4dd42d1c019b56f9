import { getStorableFileName } from './fileNames';

it.each([
  ['Größe रिपोर्ट 50%.pdf', 'Größe रिपोर्ट 50%.pdf'],
  ['../a\\b.txt', '.._a_b.txt'],
  ['..', '_'],
  [`${'é'.repeat(200)}.pdf`, `${'é'.repeat(125)}.pdf`],
])('stores %s as %s', (fileName, expected) => {
  expect(getStorableFileName(fileName)).toBe(expected);
});
