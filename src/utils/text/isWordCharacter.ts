const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/** Whether `character` is a letter, combining mark or digit of any script. */
export function isWordCharacter(character: string): boolean {
  return WORD_CHARACTER.test(character);
}
