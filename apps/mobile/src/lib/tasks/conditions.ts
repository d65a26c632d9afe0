// SQLite uses a partial index only when the query repeats its condition with literal values, so
// these conditions contain no bound parameters.
import { PRIORITIES } from '@fernday/core/constants';
import { asc, desc, type SQL, sql } from 'drizzle-orm';

import { tasks } from '@/lib/db/schema';

export const IS_LIVE = sql`${tasks.deletedAt} is null`;
export const IS_OPEN = sql`${tasks.status} = 'open' and ${IS_LIVE}`;
export const IS_DONE = sql`${tasks.status} = 'done' and ${IS_LIVE}`;

const PRIORITY_CASES = PRIORITIES.map((priority, rank) => `when '${priority}' then ${rank}`);
const PRIORITY_RANK = sql`case ${tasks.priority} ${sql.raw(PRIORITY_CASES.join(' '))} end`;
const BY_TIME = sql`${tasks.dueTime} nulls last`;

export const MANUAL_ORDER: SQL[] = [asc(tasks.sortOrder), asc(tasks.id)];
export const DUE_ORDER: SQL[] = [asc(tasks.dueDate), BY_TIME, ...MANUAL_ORDER];
export const IMPORTANCE_ORDER: SQL[] = [desc(tasks.urgent), desc(PRIORITY_RANK), ...DUE_ORDER];
export const COMPLETION_ORDER: SQL[] = [desc(tasks.completedOn), desc(tasks.completedAt)];
