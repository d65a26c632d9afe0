import type { Priority } from '../../constants';
import type { SourceTask } from '../source-task';

/** Folds case, full-width forms and the minus sign, and drops the endings of "Low." and "1,00". */
function normalizeValue(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace('−', '-')
    .replace(/[.,]0*$/, '');
}

/** Returns a case-insensitive parser for a closed set of values, given the spellings of each. */
export function createValueParser<Value>(
  spellingsByValue: [Value, string[]][],
): (text: string) => Value | undefined {
  const values = new Map(
    spellingsByValue.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [spelling, value] as const),
    ),
  );
  return (text) => values.get(text) ?? values.get(normalizeValue(text));
}

const TRUE_SPELLINGS = ['true', 'yes', 'y', '1', 'x', 'on', '✓', '✔', '✅', '☑'];
const FALSE_SPELLINGS = ['false', 'no', 'n', '0', 'off', '☐'];

export const parseBoolean = createValueParser([
  [true, TRUE_SPELLINGS],
  [false, FALSE_SPELLINGS],
]);

export const parseStatus = createValueParser<SourceTask['status']>([
  [
    'done',
    [...TRUE_SPELLINGS, 'done', 'complete', 'completed', 'finished', 'closed', '100', '100%'],
  ],
  [
    'open',
    [
      ...FALSE_SPELLINGS,
      'open',
      'to do',
      'to-do',
      'todo',
      'not started',
      'not done',
      'incomplete',
      'pending',
      'new',
      '0%',
    ],
  ],
  ['cancelled', ['cancelled', 'canceled', 'abandoned', "won't do"]],
]);

/** Numbers count down from 1, the highest, as in Todoist and in Quick Add. */
export const parsePriority = createValueParser<Priority>([
  ['high', ['high', 'highest', 'urgent', 'critical', 'important', 'h', '1', 'p1']],
  ['medium', ['medium', 'med', 'm', '2', 'p2']],
  ['low', ['low', 'lowest', 'l', '3', 'p3']],
  ['none', ['normal', '0', '4', 'p4']],
]);

export function splitList(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}
