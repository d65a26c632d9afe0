import { LIMITS } from '../../constants';
import { createPhrasePattern } from '../grammar';
import type { Recognizer } from '../types';
import { parseTimeAmount, TIME_AMOUNT } from './amounts';

const OFFSET_SUFFIX = /^\s+(?:before|after|from)\b/i;

/** "For 45 min". Without "for", an amount is a duration only after the schedule: "3pm 45 min". */
export const durationRecognizer: Recognizer = {
  field: 'duration',
  pattern: createPhrasePattern(`(?<amount>${TIME_AMOUNT})`, 'for(?: about| around)?'),
  interpret({ lead, groups: { amount = '' }, textAfter }) {
    const durationMin = parseTimeAmount(amount);
    if (!durationMin || durationMin > LIMITS.durationMin) return null;
    // "400m" is a distance.
    if (/^\d+ ?m$/.test(amount) && durationMin % 100 === 0) return null;

    const values = { durationMin };
    if (lead !== '') return { values, ambiguity: 'high' };
    if (OFFSET_SUFFIX.test(textAfter)) return null;
    return { values, ambiguity: 'high', requiredFields: ['date', 'time', 'repeat'] };
  },
};
