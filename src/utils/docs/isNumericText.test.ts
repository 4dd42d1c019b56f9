import { isNumericText } from './isNumericText';

it.each([
  ...['420', ' 7 ', '-5', '−5', '+3', '.5', '3,', '1e6', '12k', '(120)'],
  ...['1,234.50', '1.234,50', '1 234', '1\u202f234,5', '1’000', '1,23,456'],
  ...['$1,200', '-$5', '$-5', '12 €', '45%', '4,5 %'],
])('recognizes "%s"', (text) => {
  expect(isNumericText(text)).toBe(true);
});

it.each(['', '-', '$', 'Q1', '12 apples', '1.2.3', '12.01.2027', '2027-01-12', '3/4', '9:30'])(
  'takes "%s" for text',
  (text) => {
    expect(isNumericText(text)).toBe(false);
  },
);
