import type { Page } from '@playwright/test';

import { createEmailAddress, createSignInFlow, readSignInCode, type TestServer } from '@test/api';

import { expect, expectNoAccessibilityViolations, test } from './support';

async function submitEmail(page: Page, server: TestServer, email: string, buttonName: string) {
  await page.goto(createSignInFlow(server.url, { redirectUri: `${server.url}/signed-in` }).pageUrl);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: buttonName }).click();
}

async function expectCodeToBeAccepted(page: Page, code: string) {
  await page.getByLabel('Code').fill(code);
  const redirect = page.waitForRequest(/\/signed-in\?/);
  await page.keyboard.press('Enter');
  expect((await redirect).url()).toContain('code=');
}

test('a reopened sign-in page accepts the code that was already sent', async ({ page, server }) => {
  const email = createEmailAddress();
  await createSignInFlow(server.url).requestCode(email);
  await submitEmail(page, server, email, 'I already have a code');
  await expectCodeToBeAccepted(page, readSignInCode(server.smtp, email));
});

test('a new code can be requested', async ({ page, server }) => {
  const email = createEmailAddress();
  await submitEmail(page, server, email, 'I already have a code');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByRole('heading')).toHaveText('New code sent');
  await expectCodeToBeAccepted(page, readSignInCode(server.smtp, email));
});

test('a mistyped address can be corrected', async ({ page, server }) => {
  const email = createEmailAddress();
  await submitEmail(page, server, email, 'Send code');
  await page.getByRole('button', { name: 'Use a different address' }).click();
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`both sign-in forms are accessible in the ${colorScheme} scheme`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    await submitEmail(page, server, 'not an address', 'Send code');
    await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
    await expectNoAccessibilityViolations(page);

    await submitEmail(page, server, createEmailAddress(), 'Send code');
    await expect(page.getByLabel('Code')).toBeFocused();
    await expectNoAccessibilityViolations(page);
  });
}
