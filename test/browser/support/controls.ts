import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Returns the titles in the order of the DOM, which follows the stored order and not a drag. */
export function listSubTaskTitles(page: Page) {
  return page
    .getByTestId('sub-tasks')
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.map((checkbox) => checkbox.ariaLabel));
}
