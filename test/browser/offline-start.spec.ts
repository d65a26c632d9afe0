import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import { once } from 'es-toolkit';

import { startTestServer } from '@test/api';

import { expect, getTaskCard, getTaskCheckbox, waitForApp } from './support';

const BUILD_DIRECTORY = path.join(__dirname, '../../apps/mobile/dist');

// Each test serves its own copy of the build, which it may change or stop serving.
const test = baseTest.extend({
  serviceWorkers: 'allow',
  deployment: async ({ page }, provideFixture, testInfo) => {
    const directory = testInfo.outputPath('web');
    await cp(BUILD_DIRECTORY, directory, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$/.test(file),
    });
    const server = await startTestServer({ webAppDirectory: directory });
    const stopServer = once(() => server.close());

    await page.goto(server.url);
    await waitForApp(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await provideFixture({ url: server.url, directory, stopServer });
    await stopServer();
  },
});

async function addTaskForToday(page, title) {
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByLabel('Task title').fill(`${title} today`);
  await page.keyboard.press('Enter');
  await expect(page.getByText('0/1')).toBeVisible();
  await page.keyboard.press('Escape');
}

async function deployNewRelease(directory) {
  async function replaceInFile(name, pattern, replacement) {
    const file = path.join(directory, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(pattern, replacement));
  }
  await replaceInFile('index.html', '<body>', '<body data-release="next">');
  await replaceInFile('sw.js', /(url:"index\.html",revision:")/, '$1next');
}

test('the app starts with its tasks while the server is stopped', async ({ page, deployment }) => {
  await deployment.stopServer();
  await addTaskForToday(page, 'Buy milk');

  await page.reload();

  await expect(getTaskCheckbox(page, 'Buy milk')).toBeVisible();
});

test('a link to another screen opens while the server is stopped', async ({ page, deployment }) => {
  await deployment.stopServer();

  await page.goto(`${deployment.url}/calendar?view=week`);

  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test('pages of the API are not answered from the cache', async ({ page, deployment }) => {
  const response = await page.goto(`${deployment.url}/health`);

  expect(response.headers()['content-type']).toContain('application/json');
});

test('a new release takes over and keeps the edit in progress', async ({ page, deployment }) => {
  await addTaskForToday(page, 'Buy milk');
  await getTaskCard(page, 'Buy milk').click();
  await deployNewRelease(deployment.directory);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const updateButton = page.getByRole('button', { name: 'Update' });
  await updateButton.waitFor();

  await page.getByLabel('Notes').fill('Two litres');
  await updateButton.click();

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(page.getByLabel('Notes')).toHaveValue('Two litres');
});
