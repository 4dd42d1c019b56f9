import { splitSearchTerms } from '@/utils/text/search';

/**
 * Keeps the candidates in whose name each word of `query` starts a different word, ignoring case
 * and accents. Names that start with `query` come first; otherwise the order is preserved.
 */
export function filterMentionCandidates<Candidate extends { displayName: string }>(
  candidates: readonly Candidate[],
  query: string,
): Candidate[] {
  const terms = splitNameWords(query);
  const prefixMatches: Candidate[] = [];
  const wordMatches: Candidate[] = [];
  for (const candidate of candidates) {
    const words = splitNameWords(candidate.displayName);
    if (words.join(' ').startsWith(terms.join(' '))) prefixMatches.push(candidate);
    else if (matchesDistinctWords(words, terms)) wordMatches.push(candidate);
  }
  return [...prefixMatches, ...wordMatches];
}

/** "Anne-Marie O'Neil (Ops)" gives anne, marie, oneil, ops. */
function splitNameWords(name: string): string[] {
  return splitSearchTerms(name.replace(/['’]/g, '').replace(/(?!^)[()-]/g, ' '));
}

function matchesDistinctWords(words: string[], terms: string[]): boolean {
  const unmatchedWords = [...words];
  // Longest first, so that a short term does not consume the only word that a longer one matches.
  for (const term of [...terms].sort((left, right) => right.length - left.length)) {
    const index = unmatchedWords.findIndex((word) => word.startsWith(term));
    if (index === -1) return false;
    unmatchedWords.splice(index, 1);
  }
  return true;
}
