import { expect, expectNoAccessibilityViolations, getTaskCheckbox, openApp, test } from './support';

const TASK_ID = '0c7f1a52-6d0e-4b8a-9a53-3f1f6f0f2b11';
const TASK_URL = `/task/${TASK_ID}`;
const TASK = { id: TASK_ID, title: 'Dentist', dueDate: '2027-01-07', dueTime: '11:00' };
const TASK_WITH_REMINDER = { ...TASK, reminders: [{ offsetMin: 0 }] };

/** Records the page's notifications and audio playback, and passes both on to the browser. */
function recordAlerts() {
  window.alerts = { notifications: [], sounds: [] };
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.alerts.notifications.push({ title, body: options.body });
    }
  };
  const playMedia = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = async function () {
    await playMedia.call(this);
    window.alerts.sounds.push({ tone: /tones\/(\w+)/.exec(this.src)[1], isLooping: this.loop });
  };
}

const getAlerts = (page) => page.evaluate(() => window.alerts);

async function denyNotifications(page, origin) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    origin,
    permission: { name: 'notifications' },
    setting: 'denied',
  });
}

async function submitFixedTime(page, time) {
  await page.getByRole('button', { name: 'Add reminder' }).click();
  const sheet = page.getByRole('dialog', { name: 'Reminder' });
  await sheet.getByRole('radio', { name: 'At a set time' }).click();
  await sheet.getByLabel('Time', { exact: true }).fill(time);
  await sheet.getByRole('button', { name: 'Set reminder' }).click();
}

async function openReminderCheck(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Reminder check/ }).click();
}

test.use({ permissions: ['notifications'] });
test.beforeEach(({ page }) => page.addInitScript(recordAlerts));

test('acceptance 5: an alarm one minute ahead fires with the chosen tone', async ({ page }) => {
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await submitFixedTime(page, '10:01');
  await page.getByRole('switch', { name: /^Alarm/ }).click();
  await page.getByRole('radio', { name: 'Bell' }).click();
  await expect(page.getByRole('radio', { name: 'Bell' })).toBeChecked();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await openReminderCheck(page);
  await expect(page.getByText('Today, 10:01 · Bell alarm')).toBeVisible();

  await page.clock.fastForward('01:00');

  await expect
    .poll(async () => (await getAlerts(page)).sounds)
    .toContainEqual({ tone: 'bell', isLooping: true });
  expect((await getAlerts(page)).notifications).toEqual([
    { title: 'Dentist', body: 'Due: Today, 11:00' },
  ]);
});

test('acceptance 6: with notifications denied, the task saves and Today explains', async ({
  page,
  baseURL,
}) => {
  await denyNotifications(page, baseURL);
  await openApp(page, { url: TASK_URL, tasks: [TASK] });

  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('radio', { name: '10 min before' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByRole('button', { name: '10 min before, Chime' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText(/allow Notifications in this site’s settings/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a reminder can be snoozed and then completed from its message', async ({ page }) => {
  await openApp(page, { url: '/reminder-check', tasks: [TASK_WITH_REMINDER] });
  await expect(page.getByText('Today, 11:00 · Chime')).toBeVisible();

  await page.clock.fastForward('01:00:00');
  await page.getByRole('button', { name: 'Snooze 10 min' }).click();
  await expect(page.getByText('Today, 11:10 · Chime')).toBeVisible();
  await page.clock.fastForward('10:00');
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getTaskCheckbox(page, 'Dentist')).toBeChecked();
});

test('a time that has passed is refused', async ({ page }) => {
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await submitFixedTime(page, '09:00');
  await expect(page.getByRole('dialog').getByText(/That time has passed/)).toBeVisible();
});

test('a custom offset above seven days is refused', async ({ page }) => {
  await openApp(page, { url: TASK_URL, tasks: [TASK] });
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('How long before').fill('8');
  await page.getByRole('radio', { name: 'Days' }).click();

  await page.getByRole('button', { name: 'Set reminder' }).click();

  await expect(page.getByRole('dialog').getByText('Choose 7 days or less.')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('an offset on an undated task says that it needs a date', async ({ page }) => {
  await openApp(page, { url: TASK_URL, tasks: [{ ...TASK_WITH_REMINDER, dueDate: null }] });
  await expect(page.getByText('Needs a date before it can ring')).toBeVisible();
});

test('Reminder check states the limit of a browser and sends a test', async ({ page }) => {
  await openApp(page, { tasks: [TASK_WITH_REMINDER] });
  await openReminderCheck(page);
  await expect(page.getByText(/only while Fernday is open in a tab/)).toBeVisible();

  await page.getByRole('button', { name: 'Send a test' }).click();
  await page.clock.runFor(6000);

  expect((await getAlerts(page)).notifications).toMatchObject([{ title: 'Test from Fernday' }]);
  await expectNoAccessibilityViolations(page);
});

test('the add link opens Quick Add over Today', async ({ page }) => {
  await openApp(page, { url: '/add' });
  await expect(page.getByLabel('Task title')).toBeVisible();
  await expect(page).toHaveURL('/');
});
