import { openTestDatabase } from '@test/device/test-database';

import { findOrCreateCategories } from './find-or-create';
import { listCategories } from './queries';

test.each([
  ['Bills', 'card-outline'],
  ['home-office', 'briefcase-outline'],
  ['Rome trip', 'airplane-outline'],
  ['Carpentry', 'folder-outline'],
])('a category created as "%s" gets the icon %s', async (name, icon) => {
  const database = await openTestDatabase();
  await database.write((transaction) => findOrCreateCategories(transaction, [name]));
  expect(await database.read(listCategories)).toMatchObject([{ name, icon }]);
});
