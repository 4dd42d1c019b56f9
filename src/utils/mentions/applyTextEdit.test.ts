import { applyTextEdit } from './applyTextEdit';

const draft = { text: 'Hi @Lena Fischer ok', mentions: [{ userId: 'lena', start: 3, end: 16 }] };

describe('applyTextEdit', () => {
  it.each([
    ['Hi @Lena Fischer ok?', 3],
    ['Hi @Lena Fischer, ok', 3],
    ['Hi @Lena Fischer', 3],
    ['🎉 Hi @Lena Fischer ok', 6],
    ['Hi @@Lena Fischer ok', 4],
    ['@Lena Fischer ok', 0],
    ['Hello @Lena Fischer ok', 6],
    ['Hello @Lena Fischer okay', 6],
  ])('keeps the mention in %j at offset %d', (text, start) => {
    expect(applyTextEdit(draft, text)).toEqual({
      text,
      mentions: [{ userId: 'lena', start, end: start + 13 }],
    });
  });

  it.each([
    'Hi @Lena Fische ok',
    'Hi @Lenna Fischer ok',
    'Hi Lena Fischer ok',
    'Hi @Lena Fischers ok',
    '',
  ])('makes the edited mention in %j plain text', (text) => {
    expect(applyTextEdit(draft, text)).toEqual({ text, mentions: [] });
  });

  it('keeps the second mention when a first one with the same prefix is deleted', () => {
    const mentions = [
      { userId: 'ann', start: 0, end: 4 },
      { userId: 'anna', start: 5, end: 10 },
    ];
    expect(applyTextEdit({ text: '@Ann @Anna', mentions }, '@Anna').mentions).toEqual([
      { userId: 'anna', start: 0, end: 5 },
    ]);
  });
});
