export const codeLength = 6;

/** The two blocks of Arabic-Indic digits, which some number pads type. Both start at 0x…0. */
const arabicDigitPattern = /[\u0660-\u0669\u06f0-\u06f9]/g;
const wholeCodePattern = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the digits of the code field after an edit has changed `previousCode` to `text`. */
export function parseCode(text: string, previousCode: string): string {
  const asciiText = text
    .normalize('NFKC')
    .replace(arabicDigitPattern, (digit) => String(digit.charCodeAt(0) % 16));
  const addedText = asciiText.startsWith(previousCode)
    ? asciiText.slice(previousCode.length)
    : asciiText;
  // A whole code that is pasted or autofilled replaces the digits that were typed before it.
  const codeText = wholeCodePattern.exec(addedText)?.[0] ?? asciiText;
  return codeText.replace(/\D/g, '').slice(0, codeLength);
}
