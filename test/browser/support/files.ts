import { readFile } from 'node:fs/promises';

import type { Download, FileChooser, Page } from '@playwright/test';

/** Presses the button that opens a file picker, and picks `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

export async function readDownload(download: Download) {
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** A comment in the EXIF segment, which is also where a camera puts the location. */
export const EXIF_MARKER = 'GPS 51.4787N 0.2956W';

/** Returns a landscape JPEG whose EXIF data says that it was taken in portrait. */
export async function createRotatedPhoto(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      const gradient = context.createLinearGradient(0, 0, size.width, 0);
      gradient.addColorStop(0, 'skyblue');
      gradient.addColorStop(1, 'darkgreen');
      context.fillStyle = gradient;
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');

  // A big-endian TIFF header, then one directory whose only entry is Orientation = 6.
  const tiff = Buffer.from('4d4d002a00000008' + '0001011200030000000100060000' + '00000000', 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(EXIF_MARKER)]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
  return { name: 'Garden.jpg', mimeType: 'image/jpeg', buffer };
}
