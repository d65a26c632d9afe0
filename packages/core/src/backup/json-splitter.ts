/** `json` is a complete JSON text when the document is well-formed. */
type JsonPart = { kind: 'header' | 'items'; json: string };

type JsonSplitter = {
  /** Takes the next piece of the document, and returns the parts that it completes. */
  pushText(text: string): JsonPart[];
  /** Returns the text that is in no part yet. */
  getRemainder(): string;
  isComplete(): boolean;
};

const ARRAY_DEPTH = 2;
/**
 * Text inside an item that changes no state: whole strings without escapes, and other characters
 * except brackets. The repeat limit bounds the engine's backtracking stack.
 */
const PLAIN_RUN_PATTERN = /(?:[^"[\]{}]+|"[^"\\]*"){0,100}/y;

/** Returns the index after the run at `index`. A regular expression is faster than a loop. */
function skipPlainRun(text: string, index: number): number {
  PLAIN_RUN_PATTERN.lastIndex = index;
  PLAIN_RUN_PATTERN.test(text);
  return PLAIN_RUN_PATTERN.lastIndex;
}

/**
 * Splits a streamed JSON object whose last member is an array into its header (the object with an
 * empty array) and batches of items, at any indentation. It only finds the boundaries: parsing is
 * left to `JSON.parse`, which is native, unlike a streaming parser.
 */
export function createJsonSplitter(): JsonSplitter {
  let section: 'header' | 'items' | 'end' = 'header';
  let remainder = '';
  let depth = 0;
  let isInString = false;
  let isEscaped = false;

  /** Tracks strings and nesting. Returns false for a character that is part of a string. */
  function scanCharacter(character: string | undefined): boolean {
    if (isInString) {
      isInString = isEscaped || character !== '"';
      isEscaped = !isEscaped && character === '\\';
      return false;
    }
    if (character === '"') isInString = true;
    else if (character === '{' || character === '[') depth++;
    else if (character === '}' || character === ']') depth--;
    return true;
  }

  function pushText(text: string): JsonPart[] {
    const parts: JsonPart[] = [];
    let startIndex = 0;
    let lastCommaIndex = -1;

    function takeTextBefore(delimiterIndex: number): string {
      const takenText = remainder + text.slice(startIndex, delimiterIndex);
      remainder = '';
      startIndex = delimiterIndex + 1;
      return takenText;
    }

    for (let index = 0; index < text.length && section !== 'end'; index++) {
      if (depth > ARRAY_DEPTH && !isInString) index = skipPlainRun(text, index);
      const character = text[index];
      if (!scanCharacter(character)) continue;

      if (section === 'header' && character === '[' && depth === ARRAY_DEPTH) {
        parts.push({ kind: 'header', json: `${takeTextBefore(index)}[]}` });
        section = 'items';
      } else if (section === 'items' && character === ',' && depth === ARRAY_DEPTH) {
        lastCommaIndex = index;
      } else if (section === 'items' && depth < ARRAY_DEPTH) {
        parts.push({ kind: 'items', json: `[${takeTextBefore(index)}${character}` });
        section = 'end';
      }
    }
    if (section === 'items' && lastCommaIndex >= 0) {
      parts.push({ kind: 'items', json: `[${takeTextBefore(lastCommaIndex)}]` });
    }
    remainder += text.slice(startIndex);
    return parts;
  }

  return {
    pushText,
    getRemainder: () => remainder,
    isComplete: () => section === 'end' && remainder.trim() === '}',
  };
}
