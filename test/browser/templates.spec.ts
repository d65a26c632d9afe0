import { createTemplate } from '@/lib/templates/commands';

import { expect, expectNoAccessibilityViolations, openApp, test } from './support';
import { getButton, getRadio, getTextField, listSubTaskTitles } from './support/controls';

function openTemplateList(page) {
  return openApp(page, {
    url: '/templates',
    seed: (database) =>
      database.write((transaction) => createTemplate(transaction, { name: 'Gym' })),
  });
}

test('acceptance 9: using a template of 3 items from tomorrow creates one task with 3 sub-tasks', async ({
  page,
}) => {
  await openApp(page, { url: '/templates' });
  await expect(page.getByText(/Save as template/)).toBeVisible();
  await getButton(page, 'New template').click();
  await getTextField(page, 'Template name').fill('Gym');
  await getTextField(page, 'New item').pressSequentially('Run\nLift\nStretch\n');
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Save').click();

  await getButton(page, 'Use Gym').click();
  await getRadio(page, 'Tomorrow').click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Create task').click();
  await getButton(page, 'Open').click();

  await expect(getButton(page, 'Date, Tomorrow')).toBeVisible();
  await expect(getTextField(page, 'Task title')).toHaveValue('Gym');
  expect(await listSubTaskTitles(page)).toEqual(['Run', 'Lift', 'Stretch']);
});

test('a task saved as a template keeps the offsets and times of its sub-tasks', async ({
  page,
}) => {
  const subTasks = [{ title: 'Pack', dueDate: '2027-01-04', dueTime: '18:00' }];
  await openApp(page, { tasks: [{ title: 'Holiday', dueDate: '2027-01-07', subTasks }] });
  await getButton(page, /^Holiday/).click();

  await getButton(page, 'Save as template').click();
  await getButton(page, 'View').click();
  await getButton(page, 'Use Holiday').click();
  await page.getByLabel('Start date').fill('2027-03-01');
  await getButton(page, 'Create task').click();
  await getButton(page, 'Open').click();

  await expect(getButton(page, /^Edit Pack, Fri,? 26 Feb, 18:00/)).toBeVisible();
});

test('the sheet of a template item is accessible', async ({ page }) => {
  await openApp(page, { url: '/templates' });
  await getButton(page, 'New template').click();
  await getTextField(page, 'New item').pressSequentially('Run\n');

  await getButton(page, /^Edit Run/).click();

  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('Undo restores a deleted template', async ({ page }) => {
  await openTemplateList(page);
  await getButton(page, 'Actions for Gym').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No templates yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Use Gym')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('the browser’s Back button asks before it drops edits to a template', async ({ page }) => {
  await openTemplateList(page);
  await getButton(page, /^Edit Gym/).click();
  await getTextField(page, 'Template name').fill('Leg day');

  await page.goBack();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Keep editing').click();
  await expect(getTextField(page, 'Template name')).toHaveValue('Leg day');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Use Leg day')).toBeVisible();
});
