import Papa from 'papaparse';

import type { Task } from '../records';

export type CsvTask = Pick<
  Task,
  'title' | 'dueDate' | 'dueTime' | 'priority' | 'status' | 'notes'
> & { categoryName: string | null };

const LINE_END = '\r\n';

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
export const CSV_HEADER = `\uFEFFtitle,due,priority,category,status,notes${LINE_END}`;

/** Papa Parse's default pattern does not match a cell that has more than one line. */
const FORMULA_START = /^[=+\-@\t\r\n]/;

/** Returns one terminated row for each task, to follow `CSV_HEADER` or earlier rows. */
export function formatCsvRows(tasks: readonly CsvTask[]): string {
  if (tasks.length === 0) return '';
  const rows = tasks.map((task) => [
    task.title,
    [task.dueDate, task.dueTime].filter(Boolean).join(' '),
    task.priority,
    task.categoryName,
    task.status,
    task.notes,
  ]);
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}
