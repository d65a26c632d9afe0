import { gunzipSync, gzipSync } from 'node:zlib';

import type { Page } from '@playwright/test';

import {
  createEditOp,
  createEmailAddress,
  createSyncDevice,
  createTaskOp,
  signIn,
  type TestServer,
} from '@test/api';

import {
  expect,
  expectNoAccessibilityViolations,
  getTaskCard,
  getTaskCheckbox,
  openApp,
  test,
} from './support';
import { signInThroughPopup } from './support/account';
import { getButton, openTab } from './support/controls';

const TODAY = '2027-01-07';
const TASK = { title: 'Buy milk', dueDate: TODAY };

async function signInAndSync(page: Page, server: TestServer, email = createEmailAddress()) {
  await openTab(page, 'Settings');
  await signInThroughPopup(page, server, email);
  await expect(page.getByText('Up to date')).toBeVisible();
  return email;
}

async function renameTask(page: Page, title: string, newTitle: string) {
  await getTaskCard(page, title).getByText(title).click();
  await page.getByLabel('Task title').fill(newTitle);
  await getButton(page, 'Close').click();
  await expect(getTaskCard(page, newTitle)).toBeVisible();
}

test('acceptance 8: a task renamed on device A shows on idle device B', async ({
  page,
  browser,
  server,
}) => {
  const pageB = await browser.newPage();
  await Promise.all([openApp(page, { tasks: [TASK] }), openApp(pageB)]);
  await signInAndSync(pageB, server, await signInAndSync(page, server));
  await Promise.all([openTab(page, 'Today'), openTab(pageB, 'Today')]);
  await expect(getTaskCard(pageB, 'Buy milk')).toBeVisible();

  await renameTask(page, 'Buy milk', 'Buy oat milk');

  await expect(getTaskCard(pageB, 'Buy oat milk')).toBeVisible({ timeout: 30_000 });
  await pageB.close();
});

test('an offline change is counted, then sent on reconnect', async ({ page, context, server }) => {
  await openApp(page, { tasks: [TASK] });
  const otherDevice = createSyncDevice(await signIn(server, await signInAndSync(page, server)));
  await otherDevice.pullAll();
  await openTab(page, 'Today');

  await context.setOffline(true);
  await getTaskCheckbox(page, 'Buy milk').click();
  await expect(page.getByText('Offline · 1 change waiting')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(otherDevice.pullAll).toMatchObject([{ payload: { status: 'done' } }]);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('a replaced edit shows in Task detail and can be put back', async ({ page, server }) => {
  const session = await signIn(server);
  const base = createTaskOp({ ...TASK, allDay: true });
  await createSyncDevice(session).sync([createEditOp(base, { notes: 'Semi-skimmed' })]);
  await createSyncDevice(session).sync([
    createEditOp(base, { title: 'Buy oat milk', updatedAt: Date.now() + 2 }),
  ]);
  await openApp(page);
  await signInAndSync(page, server, session.account.email);
  await page.goto(`/task/${base.entityId}`);

  await getButton(page, 'Put back: Notes').click();

  await expect(page.getByLabel('Notes', { exact: true })).toHaveValue('Semi-skimmed');
  await expect(page.getByLabel('Task title')).toHaveValue('Buy oat milk');
  await expectNoAccessibilityViolations(page);
});

test('a refused protocol is flagged on Today and explained in Settings', async ({
  page,
  server,
}) => {
  await openApp(page, { url: '/settings' });
  await page.route('/sync', (route) => {
    const request = JSON.parse(gunzipSync(route.request().postDataBuffer()!).toString());
    return route.continue({
      postData: gzipSync(JSON.stringify({ ...request, protocolVersion: 2 })),
    });
  });

  await signInThroughPopup(page, server, createEmailAddress());

  await expect(page.getByText('Sync is paused until the server is updated.')).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByText('Not syncing · see Settings')).toBeVisible();
});

test('a refused change shows its reason and can be retried', async ({ page, server }) => {
  await openApp(page, { tasks: [TASK] });
  await page.route(
    '/sync',
    async (route) => {
      const request = JSON.parse(gunzipSync(route.request().postDataBuffer()!).toString());
      const response = await route.fetch({
        postData: gzipSync(JSON.stringify({ ...request, ops: [] })),
      });
      const rejections = request.ops.map(({ id }) => ({
        opId: id,
        code: 'quota_exceeded',
        message: 'Your account is full.',
      }));
      await route.fulfill({ json: { ...(await response.json()), rejections } });
    },
    { times: 1 },
  );
  await openTab(page, 'Settings');
  await signInThroughPopup(page, server, createEmailAddress());
  await openTab(page, 'Today');

  await getButton(page, 'See why').click();
  await expect(page.getByRole('dialog')).toContainText('Task: Buy milkYour account is full.');
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openTab(page, 'Settings');
  await expect(page.getByText('Up to date')).toBeVisible();
});

test('a device signed out by another keeps its tasks and says so on Today', async ({
  page,
  browser,
  server,
}) => {
  const pageB = await browser.newPage();
  await Promise.all([openApp(page), openApp(pageB, { tasks: [TASK] })]);
  await signInAndSync(pageB, server, await signInAndSync(page, server));

  await getButton(page, 'Signed-in devices').click();
  const signOutButton = page.getByRole('button', { name: /^Sign out Browser/ });
  await signOutButton.waitFor();
  await expectNoAccessibilityViolations(page);
  await signOutButton.click();
  await getButton(page, 'Sign out device').click();
  await expect(signOutButton).toHaveCount(0);

  await pageB.goto('/');
  await expect(pageB.getByText('You have been signed out')).toBeVisible();
  await expect(getTaskCard(pageB, 'Buy milk')).toBeVisible();
  await pageB.close();
});

test('erasing on sign-out warns of an unsent change first', async ({ page, context, server }) => {
  await openApp(page, { tasks: [TASK] });
  await signInAndSync(page, server);
  await expectNoAccessibilityViolations(page);
  await context.setOffline(true);
  await openTab(page, 'Today');
  await getTaskCheckbox(page, 'Buy milk').click();
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Not synced yet: 1 change.');
  await getButton(page, 'Sign out and erase').click();
  await getButton(page, 'Erase anyway').click();

  await openTab(page, 'Today');
  await expect(page.getByText('Nothing planned today')).toBeVisible();
});

test('tasks kept from a deleted account join another account only when asked', async ({
  page,
  server,
}) => {
  await openApp(page, { tasks: [TASK] });
  await signInAndSync(page, server);
  await getButton(page, 'Delete account and cloud data').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Delete account, keep tasks').click();
  const otherSession = await signIn(server);
  const otherDevice = createSyncDevice(otherSession);

  await signInThroughPopup(page, server, otherSession.account.email);
  await expect(page.getByRole('dialog')).toContainText('Tasks from another account');
  expect(await otherDevice.pullAll()).toEqual([]);
  await getButton(page, 'Copy into this account').click();

  await expect.poll(otherDevice.pullAll).toMatchObject([{ payload: { title: 'Buy milk' } }]);
});
