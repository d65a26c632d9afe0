import { act, screen } from '@testing-library/react-native';

import { createTemplate } from '@/lib/templates/commands';
import { listTemplates } from '@/lib/templates/queries';
import { openTestDatabase } from '@test/device/test-database';
import { pressControl, typeText } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

async function renderTemplateEditor() {
  const database = await openTestDatabase();
  await database.write((transaction) =>
    createTemplate(transaction, { name: 'Holiday', items: [{ title: 'Pack' }] }),
  );
  const [{ id }] = await database.read(listTemplates);
  await renderApp(database, `/template/${id}`);
  await screen.findByDisplayValue('Holiday');
  const readTemplate = async () => (await act(() => database.read(listTemplates)))[0];
  return { database, id, readTemplate };
}

test('each starter is added with one tap, also after the first', async () => {
  const database = await openTestDatabase();
  const names = ['Meeting', 'Project', 'Shopping list', 'Trip', 'Workout'];
  await renderApp(database, '/templates');

  for (const name of names) await pressControl(new RegExp(`^${name},`));

  const templates = await act(() => database.read(listTemplates));
  expect(templates.map(({ name }) => name)).toEqual(names);
});

test('an item keeps a negative offset and a time', async () => {
  const { readTemplate } = await renderTemplateEditor();

  await pressControl(/^Edit Pack/);
  await pressControl('Before', 'radio');
  await typeText('Number of days', '3');
  await pressControl('All day', 'switch');
  await pressControl('Done');
  await pressControl('Save');

  expect((await readTemplate()).items).toEqual([
    { title: 'Pack', dayOffset: -3, timeOfDay: '09:00' },
  ]);
});

test('Save includes an item that was typed but not added', async () => {
  const { readTemplate } = await renderTemplateEditor();

  await typeText('New item', 'Lock up');
  await pressControl('Save');

  expect((await readTemplate()).items).toMatchObject([{ title: 'Pack' }, { title: 'Lock up' }]);
});

test('Save keeps an external change to an untouched field', async () => {
  const { database, id, readTemplate } = await renderTemplateEditor();
  await typeText('Template name', 'Summer holiday');
  await act(() =>
    database.write((transaction) =>
      transaction.updateRecords('template', [{ id, priority: 'high' }]),
    ),
  );

  await pressControl('Save');

  expect(await readTemplate()).toMatchObject({ name: 'Summer holiday', priority: 'high' });
});

test('a blank name gets a message and is not saved', async () => {
  const { readTemplate } = await renderTemplateEditor();

  await typeText('Template name', ' ');
  await pressControl('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect((await readTemplate()).name).toBe('Holiday');
});
