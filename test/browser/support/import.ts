import type { Page } from '@playwright/test';

import { chooseFiles } from './files';

/** Picks a file on the Import screen. `file` is a path, or a name with its content. */
export async function chooseImportFile(
  page: Page,
  file: string | { name: string; buffer: Buffer },
) {
  const mimeType = 'application/octet-stream';
  await chooseFiles(page, 'Choose a file', typeof file === 'string' ? file : { ...file, mimeType });
}
