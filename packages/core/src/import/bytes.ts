import type { unzipSync } from 'fflate';

import { ImportError } from './errors';
import { assertImportSize } from './limits';

export type Unzip = typeof unzipSync;
export type ArchiveEntry = { path: string; bytes: Uint8Array };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const DATA_ENTRY = /\.(?:csv|tsv|json|ics)$/i;
const HIDDEN_ENTRY = /(?:^|\/)(?:__MACOSX\/|\.[^/]+$)/;
// Excel, OpenDocument and Numbers workbooks are ZIP files.
const WORKBOOK_ENTRIES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

export function createEncodingError(): ImportError {
  return new ImportError(
    'notUtf8',
    'This file is not UTF-8 text. Open it in a spreadsheet or text editor, choose Save As, pick “CSV UTF-8” or the UTF-8 encoding, then import the new file.',
  );
}

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns the entries that can hold tasks. fflate never writes past an entry's declared size. */
export function unpackZip(bytes: Uint8Array, unzip: Unzip): ArchiveEntry[] {
  let unpackedSizeBytes = 0;
  try {
    const entries = unzip(bytes, {
      filter({ name, originalSize }) {
        if (WORKBOOK_ENTRIES.includes(name)) {
          throw new ImportError(
            'unknownFormat',
            'This is a spreadsheet workbook. Save the sheet as “CSV UTF-8”, then import that file.',
          );
        }
        if (!DATA_ENTRY.test(name) || HIDDEN_ENTRY.test(name)) return false;
        unpackedSizeBytes += originalSize;
        assertImportSize(unpackedSizeBytes);
        return true;
      },
    });
    return Object.entries(entries).map(([path, entryBytes]) => ({ path, bytes: entryBytes }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      'damaged',
      'This ZIP file is damaged or has a password. Download it again, or unpack it and import the files inside.',
    );
  }
}
