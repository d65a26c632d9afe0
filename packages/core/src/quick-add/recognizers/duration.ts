import { LIMITS } from '../../constants';
import { createPhrasePattern } from '../grammar';
import type { Recognizer } from '../types';
import { parseTimeAmount, TIME_AMOUNT } from './amounts';

const OFFSET_SUFFIX = /^\s+(?:before|after|from)\b/i;
const REPEAT_AFTER = /^\s+(?:every|daily)/i;

/** "For 45 min". Without "for", it must follow the schedule ("3pm 45 min") or precede a repeat. */
export const durationRecognizer: Recognizer = {
  field: 'duration',
  pattern: createPhrasePattern(`(?<amount>${TIME_AMOUNT})`, 'for(?: about| around)?'),
  interpret({ lead, body, groups: { amount = '' }, textAfter }) {
    const durationMin = parseTimeAmount(amount);
    if (!durationMin || durationMin > LIMITS.durationMin) return null;
    // "400m" is a distance.
    if (/^\d+ ?m$/.test(amount) && durationMin % 100 === 0) return null;

    const values = { durationMin };
    // A capital marks a name: "Watch 60 Minutes every Sunday".
    const precedesRepeat = REPEAT_AFTER.test(textAfter) && body === amount && !amount.endsWith('m');
    if (lead !== '' || precedesRepeat) return { values, ambiguity: 'high' };
    if (OFFSET_SUFFIX.test(textAfter)) return null;
    return { values, ambiguity: 'high', requiredFields: ['date', 'time', 'repeat'] };
  },
};
