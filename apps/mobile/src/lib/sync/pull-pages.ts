import type { SyncResponse } from '@fernday/core/contract';

import { formatRecordKey } from './pulled-records';

/** Bounds the memory of a pull, and how long one of its transactions delays the user's edits. */
export const MAX_PAGES_PER_TRANSACTION = 4;

export type Page = SyncResponse & { /** The device time. */ receivedAt: number };

/** Returns one page with the last version of each record in the consecutive `pages`. */
function mergePages(pages: Page[], lastPage: Page): Page {
  const records = pages.flatMap((page) => page.records);
  const recordsByKey = new Map(records.map((record) => [formatRecordKey(record), record]));
  return { ...lastPage, records: [...recordsByKey.values()] };
}

/**
 * Pulls one page, and further pages for as long as the device is storing earlier ones. Committing
 * them together is faster, because each commit rewrites every index page that it touched.
 */
export async function pullPages(
  requestPage: (cursor: string | null) => Promise<Page>,
  cursor: string | null,
  isStoring: () => boolean,
): Promise<Page> {
  let page = await requestPage(cursor);
  const pages = [page];
  while (page.hasMore && !page.reset && isStoring() && pages.length < MAX_PAGES_PER_TRANSACTION) {
    page = await requestPage(page.cursor);
    pages.push(page);
  }
  return pages.length === 1 || page.reset ? page : mergePages(pages, page);
}
