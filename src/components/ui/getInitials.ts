const flagPattern = /\p{Regional_Indicator}{2}/u;
const emojiPattern =
  /\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/u;
const letterPattern = /[\p{L}\p{N}]\p{M}*/u;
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
    return (emojiPattern.exec(name) ?? flagPattern.exec(name))?.[0] ?? '?';
  }
  // Two adjacent Arabic letters join, and read as a word.
  const hasOneInitial = maxCount === 1 || arabicPattern.test(firstLetter);
  const lastLetter = hasOneInitial ? '' : (otherLetters.at(-1) ?? '');
  return (firstLetter + lastLetter).toUpperCase();
}
