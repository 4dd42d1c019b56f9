import { isLargeEmoji } from './isLargeEmoji';

const family = '👨\u200D👩\u200D👧\u200D👦';
const scotlandFlag = '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}';

describe('isLargeEmoji', () => {
  it.each([
    '👍',
    '👍🏽👍🏽👍🏽',
    '❤️',
    ' 🎉 🎉 ',
    '🇩🇪🇯🇵🇺🇸',
    '5️⃣',
    family.repeat(3),
    scotlandFlag.repeat(3),
  ])('accepts %j', (text) => {
    expect(isLargeEmoji(text)).toBe(true);
  });

  it.each(['', ' ', '5', '123', '#', '*', '©', 'ok 👍', '👍!', '👍👍👍👍'])(
    'rejects %j',
    (text) => {
      expect(isLargeEmoji(text)).toBe(false);
    },
  );
});
