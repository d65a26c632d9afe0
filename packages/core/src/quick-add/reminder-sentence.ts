// A line can be a request that ends with the task: "Remind me tomorrow to call Mum".
import type { Phrase } from './types';

const CONNECTOR = /^\s+(?:to|about|of|that)(?=\s|$)/i;
const LOWER_CASE_WORD = /^\p{Ll}(?=\p{Ll}*(?:\s|$))/u;

/** Returns the phrases that precede the first word of the title. */
function listOpeningPhrases(text: string, phrases: Phrase[]): Phrase[] {
  const firstLaterIndex = phrases.findIndex(
    ({ start }, index) => text.slice(phrases[index - 1]?.end ?? 0, start).trim() !== '',
  );
  return firstLaterIndex === -1 ? phrases : phrases.slice(0, firstLaterIndex);
}

/** Adds the word that joins the request to the task ("to") as a second reminder phrase. */
export function addReminderConnector(text: string, phrases: Phrase[]): Phrase[] {
  const openingPhrases = listOpeningPhrases(text, phrases);
  const reminder = openingPhrases.find(({ field }) => field === 'reminder');
  const laterPhrases = phrases.slice(openingPhrases.length);
  const start = openingPhrases.at(-1)?.end ?? 0;
  const connector = CONNECTOR.exec(text.slice(start, laterPhrases[0]?.start))?.[0];
  if (!reminder || !connector) return phrases;

  const connectorPhrase = { ...reminder, start, end: start + connector.length };
  return [...openingPhrases, connectorPhrase, ...laterPhrases];
}

/** Capitalizes a `title` that follows a request. A word such as "iPhone" keeps its case. */
export function capitalizeRequestedTitle(title: string, text: string, phrases: Phrase[]): string {
  const isRequest = listOpeningPhrases(text, phrases).some(({ field }) => field === 'reminder');
  return isRequest ? title.replace(LOWER_CASE_WORD, (letter) => letter.toUpperCase()) : title;
}
