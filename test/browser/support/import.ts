import type { Page } from '@playwright/test';

/** Picks a file on the Import screen. `file` is a path, or a name with its content. */
export async function chooseImportFile(
  page: Page,
  file: string | { name: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles(typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' });
}
