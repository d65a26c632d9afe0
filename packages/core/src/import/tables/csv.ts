import Papa from 'papaparse';

import { countLineBreaks } from '../values/lines';

export type CsvRecord = { line: number; cells: string[]; hasQuoteError: boolean };

const CHUNK_LENGTH = 16 * 1024;

function parseChunk(chunk: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (result) => results.push(result) });
  return results;
}

/** Lazily yields the records of `text` that are not blank. `text` must have LF line endings. */
export function* readCsvRecords(text: string, delimiter: string): Generator<CsvRecord, void> {
  let offset = 0;
  let line = 1;
  let chunkLength = CHUNK_LENGTH;
  for (;;) {
    const chunk = text.slice(offset, offset + chunkLength);
    const isLastChunk = offset + chunkLength >= text.length;
    const results = parseChunk(chunk, delimiter);
    // The last record of a chunk may be incomplete, so the next chunk starts with it.
    if (!isLastChunk) results.pop();

    let cursor = 0;
    for (const { data: cells, errors, meta } of results) {
      if (cells.some((cell) => cell.trim()))
        yield { line, cells, hasQuoteError: errors.length > 0 };
      line += countLineBreaks(chunk.slice(cursor, meta.cursor));
      cursor = meta.cursor;
    }
    if (isLastChunk) return;
    offset += cursor;
    chunkLength = cursor > 0 ? CHUNK_LENGTH : chunkLength * 2;
  }
}
