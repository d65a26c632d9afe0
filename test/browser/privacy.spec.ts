import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import { createEmailAddress } from '@test/api';
import { listBundledDirectories, PRODUCTION_DIRECTORIES } from '@test/release/bundle-sources';

import { expect, getTaskCard, openApp, test } from './support';
import { signInThroughPopup } from './support/account';
import { takePhoto } from './support/camera';
import { openTab } from './support/controls';
import { chooseFiles } from './support/files';
import { WEB_APP_DIRECTORY } from '../../apps/api/src/paths';

const TASKS_CSV = {
  name: 'tasks.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('title,due\nPlant ferns,2027-01-07'),
};

// The content security policy would block a request to another host before it could be observed.
test.use({ bypassCSP: true, permissions: ['camera'] });

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

function recordRequests(context: BrowserContext) {
  const urls: URL[] = [];
  context.on('request', (request) => {
    if (request.url().startsWith('http')) urls.push(new URL(request.url()));
  });
  return urls;
}

/** Starts in Settings, and ends in the task's detail. */
async function importTaskAndTakePhoto(page: Page) {
  await pressButton(page, 'Import tasks');
  await chooseFiles(page, 'Choose a file', TASKS_CSV);
  await pressButton(page, 'Import 1 task');
  await page.getByRole('heading', { name: '1 task imported' }).waitFor();
  await page.goBack();
  await openTab(page, 'Today');
  await getTaskCard(page, 'Plant ferns').getByText('Plant ferns').click();
  await pressButton(page, 'Use camera');
  await takePhoto(page);
}

test('signed out, the app requests only its own static files', async ({
  page,
  context,
  server,
}) => {
  const urls = recordRequests(context);
  await openApp(page, { url: '/settings' });

  await importTaskAndTakePhoto(page);
  await expect(page.getByTestId('attachment-row')).toContainText('On this device');

  const isStaticFile = ({ origin, pathname }: URL) =>
    origin === server.url && existsSync(path.join(WEB_APP_DIRECTORY, pathname));
  expect(urls.filter((url) => !isStaticFile(url)).map(String)).toEqual([`${server.url}/settings`]);
});

test('signed in, the app contacts only its own server', async ({ page, context, server }) => {
  const urls = recordRequests(context);
  await openApp(page, { url: '/settings' });

  await signInThroughPopup(page, server, createEmailAddress());
  await page.getByText('Up to date').waitFor();
  await importTaskAndTakePhoto(page);
  await expect(page.getByTestId('attachment-row')).toContainText('Uploaded');

  expect(new Set(urls.map(({ origin }) => origin))).toEqual(new Set([server.url]));
});

test('the web bundles hold no development or test code', () => {
  expect(listBundledDirectories('apps/mobile/dist/_expo/static/js/web')).toEqual(
    PRODUCTION_DIRECTORIES,
  );
});

test('the built API holds no development or test code', () => {
  expect(listBundledDirectories('apps/api/dist')).toEqual(PRODUCTION_DIRECTORIES);
});
