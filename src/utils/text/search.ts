import type { TextRange } from './TextRange';

const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not reduce to their base form. */
const BASE_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const BASE_FORM_KEYS = new RegExp(`[${Object.keys(BASE_FORMS).join('')}]`, 'g');

/** Removes letter case and accents: "Jörg" becomes "jorg". */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(BASE_FORM_KEYS, (character) => BASE_FORMS[character] ?? character);
}

/** Returns the normalized, whitespace-separated words of `text`. */
export function splitSearchTerms(text: string): string[] {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean);
}

/** Whether `text` contains every word of `query`. A blank `query` matches any text. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => normalizedText.includes(term));
}

/** Returns the sorted, disjoint ranges of the original `text` that match a word of `query`. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];

  const { normalizedText, sourceRanges } = normalizeWithSourceRanges(text);
  const ranges: TextRange[] = [];
  for (const term of new Set(terms)) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      const first = sourceRanges[index];
      const last = sourceRanges[index + term.length - 1];
      if (first && last) ranges.push({ start: first.start, end: last.end });
      index = normalizedText.indexOf(term, index + term.length);
    }
  }
  return mergeRanges(ranges);
}

/** `sourceRanges[i]` is the range of `text` that produced `normalizedText[i]`. */
function normalizeWithSourceRanges(text: string): {
  normalizedText: string;
  sourceRanges: TextRange[];
} {
  let normalizedText = '';
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const end = start + character.length;
    const normalizedCharacter = normalizeSearchText(character);
    const previousRange = sourceRanges.at(-1);
    // A combining accent is highlighted together with its base letter.
    if (normalizedCharacter === '' && previousRange) previousRange.end = end;
    normalizedText += normalizedCharacter;
    while (sourceRanges.length < normalizedText.length) sourceRanges.push({ start, end });
    start = end;
  }
  return { normalizedText, sourceRanges };
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}
