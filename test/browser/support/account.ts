import type { Page } from '@playwright/test';

import { createClientAddress, readSignInCode, type TestServer } from '@test/api';

/** Presses the visible "Sign in" button, and completes the sign-in page with the e-mailed code. */
export async function signInThroughPopup(page: Page, server: TestServer, email: string) {
  // The server limits sign-ins per client address.
  await page.context().setExtraHTTPHeaders({ 'x-forwarded-for': createClientAddress() });
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in', exact: true }).click(),
  ]);
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByRole('button', { name: 'Send code' }).click();
  const codeField = popup.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(readSignInCode(server.smtp, email));
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: 'Sign in' }).click(),
  ]);
}
