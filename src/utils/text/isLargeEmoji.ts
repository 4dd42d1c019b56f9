const MAX_EMOJI_COUNT = 3;
/** Exceeds three of the longest emoji sequences, which have 15 UTF-16 units each. */
const MAX_TEXT_LENGTH = 64;

/** A flag, a keycap, or pictographs with their modifiers and tags, joined by U+200D. */
export const EMOJI =
  /\p{Regional_Indicator}{2}|[\d#*]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;
/** Pictographs that render as text unless U+FE0F follows. */
const TEXT_SYMBOL = /[©®™](?!\uFE0F)/;

/** Whether `text` is one to three emoji and nothing else but whitespace. */
export function isLargeEmoji(text: string): boolean {
  if (text.length > MAX_TEXT_LENGTH || TEXT_SYMBOL.test(text)) return false;
  const emojiCount = text.match(EMOJI)?.length ?? 0;
  return emojiCount >= 1 && emojiCount <= MAX_EMOJI_COUNT && text.replace(EMOJI, '').trim() === '';
}
