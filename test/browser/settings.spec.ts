import { expect, expectNoAccessibilityViolations, openApp, test } from './support';
import { getButton } from './support/controls';

const DARK_OCEAN_PAGE = 'rgb(16, 20, 25)';

async function chooseDarkOcean(page) {
  await openApp(page, { url: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Ocean' }).click();
}

test('a theme and an accent apply at once', async ({ page }) => {
  await chooseDarkOcean(page);

  await expect(page.locator('html')).toHaveCSS('background-color', DARK_OCEAN_PAGE);
  await expect(page.getByRole('heading', { name: 'Appearance' })).toHaveCSS(
    'color',
    'rgb(147, 191, 232)',
  );
  await expectNoAccessibilityViolations(page);
});

test('the chosen theme is drawn at launch before the app has loaded', async ({ page }) => {
  await chooseDarkOcean(page);
  await page.route('/_expo/**', (route) => route.abort());

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', DARK_OCEAN_PAGE);
});

test('the system theme follows a change of the system setting', async ({ page }) => {
  await openApp(page);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toHaveCSS(
    'color',
    'rgb(241, 244, 241)',
  );
});

test('no spinner keeps turning under a screen that was opened by its address', async ({ page }) => {
  await openApp(page, { url: '/reminder-check' });
  await page.getByText('No reminders ahead').waitFor();

  await expect
    .poll(() => page.evaluate(() => document.getAnimations().map(({ playState }) => playState)))
    .not.toContain('running');
});

test('the preference sheets are accessible', async ({ page }) => {
  await openApp(page, { url: '/settings' });

  for (const name of ['Week starts on', 'Default reminder', 'Default tone']) {
    await getButton(page, new RegExp(`^${name}`)).click();
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
