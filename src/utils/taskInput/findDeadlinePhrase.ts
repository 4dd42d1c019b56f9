import type { TextRange } from '@/utils/text/TextRange';

import {
  compilePattern,
  DAY,
  DAY_AND_TIME,
  PREPOSITION,
  SHORT_WEEKDAY,
  TIME,
  TIME_DURATION,
  WEEKDAY,
} from './deadlineGrammar';
import { trimEndMatching } from './trimEndMatching';

/** Only this many characters at the end of a line are searched, which bounds a keystroke's work. */
const SEARCH_WINDOW_LENGTH = 200;
const PUNCTUATION = /[\s.,;:!?…()–—-]/;

const TRAILING_PHRASE = compilePattern(
  `(?:^|[\\s,;(—])((?:${PREPOSITION} )?${DAY_AND_TIME}|(?:due )?${TIME_DURATION})$`,
);
const LEADING_PREPOSITION = compilePattern(`^(?:${PREPOSITION}|in) `);
const SHORT_WEEKDAY_ONLY = compilePattern(`^${SHORT_WEEKDAY}$`);
const TRAILING_DUE_TIME = compilePattern(` ((?:due (?:by |at )?|by |before )${TIME})$`);
const TIME_ONLY = compilePattern(`^(?:${PREPOSITION} )?${TIME}$`);

/** After these words a date is the task's subject: "notes from Monday", "move it to 3pm". */
export const SUBJECT_PREFIX = compilePattern(
  '(?:^|\\s)(?:last|past|previous|every|every other|each|since|from|to|for|of|about|until|till|' +
    'through|after|between|than|and|or|the) $',
);
/** A time after these belongs to a day that is past or unsupported: "yesterday 5pm", "3/4 5pm". */
const UNSUPPORTED_DAY_PREFIX = compilePattern(
  '\\b(?:yesterday|ago|daily|(?:last|next|every|each) (?:day|night|morning|week|weekend|month|year)|' +
    'in \\w+ (?:months?|years?)|\\d+/\\d+|\\d+[.-]\\d+[.-]\\d{4}|\\d{4}-\\d+-\\d+|' +
    'the \\d+(?:st|nd|rd|th)),? $',
);
/** In "Friday; 5pm" the time alone would be due today, so it does not count. */
const DETACHED_DAY_PREFIX = compilePattern(`\\b${DAY} ?[.;!?(–—-]+ ?$`);
const RANGE_PREFIX = compilePattern(`\\b(?:${TIME}|${WEEKDAY}) ?[-–—] ?$`);
const HOLIDAY = compilePattern('\\b(?:(?:black|good) friday|cyber monday|easter (?:sun|mon)day)$');

/** Returns the range of the deadline phrase that ends `line`, without its trailing punctuation. */
export function findDeadlinePhrase(line: string): TextRange | null {
  const content = trimEndMatching(line, PUNCTUATION);
  const searchWindow = content.slice(-SEARCH_WINDOW_LENGTH);
  const phrase = matchTrailingPhrase(searchWindow);
  if (phrase === undefined) return null;

  const start = content.length - phrase.length;
  const prefix = content.slice(0, start);
  const isWholeText = trimEndMatching(prefix, PUNCTUATION) === '';
  const endsLongerParenthesis = line.includes(')', start) && !prefix.trimEnd().endsWith('(');
  if (isWholeText || endsLongerParenthesis) return null;
  if (isFalsePositive(searchWindow.slice(0, -phrase.length), phrase)) return null;
  return { start, end: content.length };
}

/** In "notes from Monday by 5pm" the day is the subject, so the phrase is only "by 5pm". */
function matchTrailingPhrase(text: string): string | undefined {
  const phrase = TRAILING_PHRASE.exec(text)?.[1];
  if (phrase === undefined || LEADING_PREPOSITION.test(phrase)) return phrase;
  const isSubject = SUBJECT_PREFIX.test(text.slice(0, -phrase.length));
  return isSubject ? TRAILING_DUE_TIME.exec(phrase)?.[1] : phrase;
}

function isFalsePositive(prefix: string, phrase: string): boolean {
  const followsDay = UNSUPPORTED_DAY_PREFIX.test(prefix) || DETACHED_DAY_PREFIX.test(prefix);
  if (followsDay && TIME_ONLY.test(phrase)) return true;
  if (LEADING_PREPOSITION.test(phrase)) return false;
  return (
    SHORT_WEEKDAY_ONLY.test(phrase) || RANGE_PREFIX.test(prefix) || HOLIDAY.test(prefix + phrase)
  );
}
