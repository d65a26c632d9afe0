import type { TextRange } from '@fernday/core/quick-add';
import { normalizeSearchText } from '@fernday/core/text';
import { sortBy } from 'es-toolkit';

import type { Label } from '@/lib/labels/resolve-names';

import type { Draft } from './draft';

export type LabelQuery = TextRange & { field: 'category' | 'tag'; name: string };

const MAX_SUGGESTION_COUNT = 6;

/** A typed name has no spaces, so "home-office" and "homeoffice" both name "Home office". */
function toLabelKey(name: string): string {
  return normalizeSearchText(name).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function findLabel(labels: readonly Label[], name: string): Label | undefined {
  const key = toLabelKey(name);
  return (
    labels.find((label) => label.name.toLowerCase() === name.toLowerCase()) ??
    labels.find((label) => toLabelKey(label.name) === key)
  );
}

/** Returns the `#` or `@` name that is being typed, if any. */
export function findLabelQuery({ text, caretIndex }: Draft): LabelQuery | null {
  const word = text.slice(0, caretIndex).split(/\s/).at(-1) ?? '';
  const isWordEnd = text.charAt(caretIndex).trim() === '';
  if (!isWordEnd || !/^[#@]/.test(word)) return null;
  return {
    field: word.startsWith('#') ? 'category' : 'tag',
    name: word.slice(1),
    start: caretIndex - word.length,
    end: caretIndex,
  };
}

/** Returns the labels that contain `name`, earliest match first. A complete name needs none. */
export function suggestLabels<T extends Label>(labels: readonly T[], name: string): T[] {
  const key = toLabelKey(name);
  const matches = labels.filter((label) => toLabelKey(label.name).includes(key));
  if (matches.length === 1 && key !== '' && findLabel(matches, name)) return [];
  return sortBy(matches, [(label) => toLabelKey(label.name).indexOf(key)]).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
