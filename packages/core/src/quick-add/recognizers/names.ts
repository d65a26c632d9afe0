import { LIMITS } from '../../constants';
import { isWithinLength } from '../../text';
import { PHRASE_END, PHRASE_START } from '../grammar';
import type { Recognizer } from '../types';

const NAME = "[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}_&/'’-]*";

/** "#42", "#12-345", "#4B" and "@5pm". */
const NUMBER_LIKE = /^\d[\d/-]*(?:[a-z]|[ap]m)?$/i;
const HEX_COLOR = /^(?=.*\d)(?:[\da-f]{6}|[\da-f]{8})$/i;
const TICKET_ID = /^[A-Z]+-?\d{3,}$/;

function createNameRecognizer(
  field: 'category' | 'tag',
  prefix: string,
  maxLength: number,
): Recognizer {
  return {
    field,
    pattern: new RegExp(`${PHRASE_START}${prefix}(?<body>${NAME})${PHRASE_END}`, 'gu'),
    interpret({ body }) {
      const isCode = [NUMBER_LIKE, HEX_COLOR, TICKET_ID].some((pattern) => pattern.test(body));
      if (isCode || !isWithinLength(body, maxLength)) return null;
      return { values: { [field]: body }, ambiguity: 'none' };
    },
  };
}

export const categoryRecognizer = createNameRecognizer('category', '#', LIMITS.categoryNameLength);
export const tagRecognizer = createNameRecognizer('tag', '@', LIMITS.tagNameLength);
