import { readFile } from 'node:fs/promises';

import { createEmailAddress } from '@test/api';
import { readEvents } from '@test/calendar-feed/read-events';

import { expect, expectNoAccessibilityViolations, openApp, test } from './support';
import { signInThroughPopup } from './support/account';
import { getButton } from './support/controls';

const tasks = [{ title: 'Dentist', dueDate: '2027-01-20', dueTime: '14:00' }];
const expectedEvents = [{ title: 'Dentist', start: '2027-01-20 14:00' }];

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.afterEach(({ server }) => server.clock.setTime(Date.now()));

test('signed out, the calendar is saved as a file', async ({ page }) => {
  await openApp(page, { url: '/settings', tasks });
  await getButton(page, /^Calendar feed/).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Save as an \.ics file/).click(),
  ]);
  expect(readEvents(await readFile(await download.path(), 'utf8'))).toMatchObject(expectedEvents);
});

test('a copied link serves the calendar until it is revoked', async ({ page, server }) => {
  server.clock.setTime(Date.parse('2027-01-07T10:00Z'));
  await openApp(page, { url: '/settings', tasks });
  await signInThroughPopup(page, server, createEmailAddress());
  await getButton(page, /^Calendar feed/).click();
  await getButton(page, 'Create private link').click();
  await getButton(page, 'Copy link').waitFor();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Copy link').click();

  const url = await page.evaluate(() => navigator.clipboard.readText());
  await expect
    .poll(async () => readEvents(await (await fetch(url)).text()))
    .toMatchObject(expectedEvents);

  await getButton(page, 'Revoke link').click();
  await getButton(page, 'Revoke').click();
  await getButton(page, 'Create private link').waitFor();
  expect((await fetch(url)).status).toBe(404);
});
