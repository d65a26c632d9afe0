import { expect, type Page } from '@playwright/test';

const HAVE_ENOUGH_DATA = 4;

/** Presses the open camera's shutter. expo-camera reports "ready" before it has a first frame. */
export async function takePhoto(page: Page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await page.getByRole('button', { name: 'Take photo' }).click();
}
