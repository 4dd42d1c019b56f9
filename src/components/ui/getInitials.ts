import { EMOJI } from '@/utils/text/isLargeEmoji';

// In Indic scripts, a virama joins the next consonant into the same grapheme.
const letterPattern =
  /[\p{L}\p{N}](?:(?:\u094D|\u09CD|\u0ACD|\u0B4D|\u0C4D|\u0CCD|\u0D4D)\p{L}|\p{M})*/u;
const arabicPattern = /\p{Script=Arabic}/u;

/**
 * Returns the first letter of the first and last words of `name`, each with its combining marks.
 * A name without letters or digits gives its first whole emoji, or "?" if it has none.
 */
export function getInitials(name: string, maxCount: 1 | 2 = 2): string {
  const [firstLetter, ...otherLetters] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => letterPattern.exec(word)?.[0] ?? []);
  if (firstLetter === undefined) {
    return name.match(EMOJI)?.[0] ?? '?';
  }
  // Two adjacent Arabic letters join, and read as a word.
  const hasOneInitial = maxCount === 1 || arabicPattern.test(firstLetter);
  const lastLetter = hasOneInitial ? '' : (otherLetters.at(-1) ?? '');
  return (firstLetter + lastLetter).toUpperCase();
}
