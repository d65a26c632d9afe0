import { createPhrasePattern } from '../grammar';
import type { QuickAddResult, Recognizer } from '../types';

/** "Park at P2". */
const LOCATION_BEFORE = /\b(?:at|level|lot|room|see)\s+$/i;

const PRIORITY_MARKERS: Record<string, QuickAddResult['priority']> = {
  '!high': 'high',
  '!medium': 'medium',
  '!med': 'medium',
  '!low': 'low',
  p1: 'high',
  p2: 'medium',
  p3: 'low',
};

export const priorityRecognizer: Recognizer = {
  field: 'priority',
  pattern: createPhrasePattern(Object.keys(PRIORITY_MARKERS).join('|')),
  interpret({ body, textBefore }) {
    const values = { priority: PRIORITY_MARKERS[body.toLowerCase()] };
    if (body.startsWith('!')) return { values, ambiguity: 'none' };
    return LOCATION_BEFORE.test(textBefore) ? null : { values, ambiguity: 'low' };
  },
};

export const urgentRecognizer: Recognizer = {
  field: 'urgent',
  pattern: createPhrasePattern('!urgent'),
  interpret: () => ({ values: { urgent: true }, ambiguity: 'none' }),
};
