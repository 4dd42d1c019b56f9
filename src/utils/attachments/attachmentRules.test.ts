import { formatFileDetails, getLimitMessage } from './attachmentRules';

it('accepts a video at both limits', () => {
  expect(getLimitMessage('video', { sizeBytes: 104_857_600, durationSec: 120 })).toBeUndefined();
});

it('names the duration of a video that is too long', () => {
  expect(getLimitMessage('video', { durationSec: 121 })).toBe(
    'Videos can be up to 2 minutes. This one is 2:01, so trim it or send it as a file.',
  );
});

it.each([
  ['notes.final.pdf', 'PDF · 2 KB'],
  ['Makefile', 'File · 2 KB'],
  ['Minutes 3. March', 'File · 2 KB'],
])('describes %s as %s', (fileName, expected) => {
  expect(formatFileDetails({ fileName, sizeBytes: 2048 })).toBe(expected);
});
