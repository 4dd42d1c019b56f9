/**
 * Regular expression sources for the phrases that count as a deadline. chrono-node accepts far more
 * ("March", "3/4", "2 m", "sun"), so it is given only text that matches these. A space stands for
 * any run of whitespace.
 */

function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

export function compilePattern(source: string): RegExp {
  return new RegExp(source.replace(/ \?/g, '\\s*').replace(/ /g, '\\s+'), 'i');
}

export const PREPOSITION = joinAlternatives('(?:due )?(?:by|on|at|before)', 'due:?');

const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const SHORT_WEEKDAY = '(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)';
export const WEEKDAY = joinAlternatives(FULL_WEEKDAY, `${SHORT_WEEKDAY}\\b\\.?`);

const MONTH = joinAlternatives(
  'january|february|march|april|may|june|july|august|september|october|november|december',
  '(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\\.?',
);
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
const MONTH_AND_DAY = joinAlternatives(
  `(?:the )?${DAY_OF_MONTH}(?: of |\\.? ?)${MONTH}`,
  `${MONTH} ?(?:the )?${DAY_OF_MONTH}`,
);
const ISO_DATE = '\\d{4}-(?:0[1-9]|1[0-2])-\\d{2}';
export const DATE = joinAlternatives(`${MONTH_AND_DAY}(?:,? (?:19|20)\\d{2})?`, ISO_DATE);

const COUNT = joinAlternatives(
  '\\d{1,3} ?',
  '(?:an?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|a couple of) ',
);
const MINUTES = joinAlternatives(`${COUNT}min(?:ute)?s?`, '\\d{1,3}m');
const HOURS = `(?:${COUNT}|\\d{1,2}\\.\\d{1,2} ?|half an )(?:hours?|hrs?|h)`;
const DAYS = `${COUNT}days?`;
const WEEKS = `${COUNT}weeks?`;
export const TIME_DURATION = `in ${joinAlternatives(`${HOURS}(?: ?(?:and )?${MINUTES})?`, MINUTES)}`;
const DAY_DURATION = `in ${joinAlternatives(`${WEEKS}(?: (?:and )?${DAYS})?`, DAYS)}`;

const RELATIVE_DAY = joinAlternatives('today|tonight|(?:(?:the )?day after )?tomm?orr?ow|tmrw?');
export const DAY = joinAlternatives(
  `(?:${WEEKDAY},? )?${DATE}`,
  `(?:this|next) week,? (?:on )?${WEEKDAY}`,
  `${WEEKDAY} (?:this|next) week`,
  `(?:(?:this coming|this|next) )?${WEEKDAY}`,
  RELATIVE_DAY,
  DAY_DURATION,
);

export const DAY_PERIOD = '(?:morning|afternoon|evening|night)';
export const TIME = joinAlternatives(
  '\\d{1,2}(?:[:.]?\\d{2})? ?[ap]\\.?m\\b\\.?',
  '\\d{1,2}:\\d{2}',
  '(?:12 )?(?:noon|midday|midnight)',
);
const O_CLOCK = "(?: ?o['’]?clock)?";
const BARE_HOUR = `\\d{1,2}${O_CLOCK}`;
/** For positions where a larger number is a quantity: "cut the order by 20 tomorrow". */
const BARE_HOUR_TO_12 = `(?:1[0-2]|[1-9])${O_CLOCK}`;
const END_OF_DAY = '(?:eod|end of (?:the )?day)';

const TIME_PREPOSITION = ',? (?:(?:(?:due )?(?:at|by|before)|due|(?:at )?around) |@ ?)';
const SEPARATOR = joinAlternatives(TIME_PREPOSITION, ', ?', ': ', ' [-–—] ', ' ');
const DAY_WITH_PERIOD = joinAlternatives(
  `${DAY}(?: (?:in the |at )?${DAY_PERIOD})?`,
  'this (?:morning|afternoon|evening)',
);
const TIME_AFTER_DAY = joinAlternatives(`${SEPARATOR}${TIME}`, `${TIME_PREPOSITION}${BARE_HOUR}`);

export const DAY_AND_TIME = joinAlternatives(
  `${DAY_WITH_PERIOD}(?:${TIME_AFTER_DAY}(?: (?:in the|at) ${DAY_PERIOD})?)?`,
  `${joinAlternatives(RELATIVE_DAY, FULL_WEEKDAY)}(?: ${DAY_PERIOD})? ${BARE_HOUR_TO_12}`,
  `${DAY}${SEPARATOR}${END_OF_DAY}`,
  `${joinAlternatives(TIME, END_OF_DAY, `(?:at|by|before) ${BARE_HOUR_TO_12}`)},? (?:on )?${DAY_WITH_PERIOD}`,
  `${ISO_DATE}t\\d{2}:\\d{2}`,
  TIME,
);
