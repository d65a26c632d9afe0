import { getTaskPage } from '@/lib/tasks/task-pages';
import type { TaskSection } from '@/lib/tasks/task-summaries';

import type { TestDatabase } from './test-database';

/** Returns the titles on the first page of the list that `sections` form. */
export async function listSectionTitles(database: TestDatabase, ...sections: TaskSection[]) {
  const page = await database.read((orm) => getTaskPage(orm, sections));
  return page.entries.map(({ task }) => task.title);
}
