import type { Interpretation } from './types';

// Regular expression fragments that several recognizers share. A space stands for any whitespace.

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

export const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
export const NUMBER = `(?:\\d{1,3}|${NUMBER_WORD})`;
export const ORDINAL = '(?:[12]\\d|3[01]|0?[1-9])(?:st|nd|rd|th)';
export const WEEKDAY =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const NEXT = '(?:next|nxt)';
export const TODAY = '(?:today|tdy)';
export const TOMORROW = '(?:(?:to|2)mm?orr?ow?|tmrw?|tmw|tomoz)';
export const END_OF_DAY = '(?:eod|cob|end of day|close of business)';
export const FREQUENCY_ADVERB = '(?:dai|night|week|bi-?week|fortnight|month|quarter|year|annual)ly';

/** "By" belongs to the verb in "stop by". */
export const DEADLINE_LEAD =
  '(?:(?:is |are )?due(?: back)?(?: by| before)?|(?<!\\b(?:stop|drop|swing|come|pop) )by|before|b4|no later than)';
/** "From" names a start only after a repeat; elsewhere it names a source: "notes from Monday". */
const START_LEAD = `(?:(?:starting|beginning)(?: on| from)?|from(?<=\\bevery\\b.*|${FREQUENCY_ADVERB} from))`;
export const RELATIVE_DATE_LEAD = `(?:${DEADLINE_LEAD}(?: ${END_OF_DAY})?|${START_LEAD}|sometime|for|is)`;
export const DATE_LEAD = `(?:(?:is |are )?(?:due (?:back )?)?on|${RELATIVE_DATE_LEAD})`;

// A phrase is made of whole words, so nothing matches inside a URL, "7-Eleven" or "Friday's".
export const PHRASE_START = '(?<=(?:^|\\s)\\(?)';
export const PHRASE_END = '(?=[,.;:!?)]*(?:\\s|$))';

const NEXT_PATTERN = compilePattern(NEXT);

export const UNRESOLVABLE: Interpretation = { values: {}, ambiguity: 'unresolvable' };

export function compilePattern(source: string, flags = 'i'): RegExp {
  return new RegExp(source.replaceAll(' ?', '\\s*').replaceAll(' ', '\\s+'), flags);
}

/** Matches `body`, together with the preposition `lead` when that precedes it. */
export function createPhrasePattern(body: string, lead?: string): RegExp {
  const leadSource = lead ? `(?:(?<lead>${lead})(?: |(?<=@)))?` : '';
  return compilePattern(`${PHRASE_START}${leadSource}(?<body>${body})${PHRASE_END}`, 'gi');
}

export function hasNextQualifier(phrase: string): boolean {
  return NEXT_PATTERN.test(phrase);
}

/** `text` must be a lower-case match of `NUMBER`. */
export function parseNumber(text: string): number {
  return NUMBER_WORDS.includes(text) ? NUMBER_WORDS.indexOf(text) + 1 : Number(text);
}

/** `name` must start with a lower-case match of `WEEKDAY`. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}
