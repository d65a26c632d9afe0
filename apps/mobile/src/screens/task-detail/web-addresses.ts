import { uniq } from 'es-toolkit';

/** Parentheses belong to an address only in pairs, and a sentence's punctuation never ends one. */
const WEB_ADDRESS = /\bhttps?:\/\/(?:[^\s<>"“”()[\]]|\([^\s()]*\))+(?<![.,;:!?'’])/gi;

/** Returns the distinct HTTP and HTTPS addresses in `text`, in order. */
export function findWebAddresses(text: string): string[] {
  return uniq(text.match(WEB_ADDRESS) ?? []);
}
