import type { Page } from '@playwright/test';

import { createEmailAddress } from '@test/api';

import { expect, expectNoAccessibilityViolations, getTaskCard, openApp, test } from './support';
import { signInThroughPopup } from './support/account';
import { takePhoto } from './support/camera';
import { chooseFiles, createRotatedPhoto, EXIF_MARKER, readDownload } from './support/files';

const TASK = {
  id: '5d0c3c0e-7f0b-4a53-9d0e-3b1f6f1c2a01',
  title: 'Plant ferns',
  dueDate: '2027-01-07',
};
const TASK_URL = `/task/${TASK.id}`;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function viewImage(page: Page, name: string) {
  await page.getByTestId('attachment-row').getByTestId('attachment-thumbnail').waitFor();
  await getButton(page, `View ${name}`).click();
  return page.getByRole('img', { name });
}

async function readImage(page: Page, name: string) {
  const image = await viewImage(page, name);
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const bytes = [...new Uint8Array(await (await fetch(element.src)).arrayBuffer())];
    return { bytes, size: [element.naturalWidth, element.naturalHeight] };
  });
}

test('acceptance 7: an image added offline uploads on reconnect and reaches a second device', async ({
  page,
  context,
  browser,
  server,
}) => {
  const email = createEmailAddress();
  await openApp(page, { url: '/settings', tasks: [TASK] });
  await signInThroughPopup(page, server, email);
  await page.getByText(email).first().waitFor();
  await page.goto(TASK_URL);
  await getButton(page, 'Add image').waitFor();

  await context.setOffline(true);
  await chooseFiles(page, 'Add image', await createRotatedPhoto(page, 400, 200));
  await expect(page.getByTestId('attachment-row')).toContainText(/Uploading|Upload failed/);
  await context.setOffline(false);
  await expect(page.getByTestId('attachment-row')).toContainText('Uploaded');

  const secondPage = await browser.newPage();
  await openApp(secondPage, { url: '/settings' });
  await signInThroughPopup(secondPage, server, email);
  await secondPage.getByRole('tab', { name: 'Today' }).click();
  await getTaskCard(secondPage, TASK.title).getByTestId('attachment-thumbnail').click();
  expect(await readImage(secondPage, 'Garden.jpg')).toEqual(await readImage(page, 'Garden.jpg'));
  await secondPage.close();
});

test('an image is stored upright, within 2048 px and without its EXIF data', async ({ page }) => {
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await chooseFiles(page, 'Add image', await createRotatedPhoto(page, 2400, 600));
  await page.getByText('On this device').waitFor();
  await page.reload();

  const { bytes, size } = await readImage(page, 'Garden.jpg');
  expect(size).toEqual([512, 2048]);
  expect(Buffer.from(bytes).includes(EXIF_MARKER)).toBe(false);
});

test('a camera that fails to start shows the cause', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await getButton(page, 'Use camera').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });

  await getButton(page, 'Switch camera').click();

  await expect(page.getByText('The camera could not be started')).toBeVisible();
});

test('a photo from the camera opens in a viewer that zooms', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await getButton(page, 'Use camera').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expectNoAccessibilityViolations(page);
  await takePhoto(page);

  const image = await viewImage(page, 'Photo');
  await getButton(page, 'Zoom in').click();
  await expect(image).toHaveCSS('width', '780px');
  await expectNoAccessibilityViolations(page);
});

test('a voice memo is kept when its sheet is dismissed, and plays back', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await getButton(page, 'Add voice memo').click();
  await getButton(page, 'Record').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await expectNoAccessibilityViolations(page);
  await page.keyboard.press('Escape');

  await getButton(page, /^Play Voice memo/).click();
  const position = page.getByRole('progressbar', { name: 'Playback position' });
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-9]/);
});

test('a note is kept when its sheet is dismissed, and its removal can be undone', async ({
  page,
}) => {
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await getButton(page, 'Add note').click();
  await page.getByLabel('Note text').fill('Shade only');
  await expectNoAccessibilityViolations(page);
  await page.keyboard.press('Escape');

  await getButton(page, 'Remove Shade only').click();
  await expect(page.getByTestId('attachment-row')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('attachment-row')).toContainText('Shade only');
  await expectNoAccessibilityViolations(page);
});

test('an HTML file opens as a download', async ({ page }) => {
  const file = { name: 'Plan.html', buffer: Buffer.from('<h1>Plan</h1>') };
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await chooseFiles(page, 'Add file', { ...file, mimeType: 'text/html' });

  const download = page.waitForEvent('download');
  await getButton(page, /^Open Plan.html/).click();
  expect(await readDownload(await download)).toEqual(file);
});
