import {
  type ImportedTask,
  type ImportOptions,
  type ImportResult,
  readImport,
} from '@fernday/core/import';

export const IMPORT_OPTIONS: ImportOptions = {
  fileName: 'tasks.csv',
  today: '2027-03-10',
  locale: 'en-GB',
  timeZone: 'Europe/London',
};

export function readLines(lines: string[], options: Partial<ImportOptions> = {}): ImportResult {
  return readImport(lines.join('\n'), { ...IMPORT_OPTIONS, ...options });
}

export function readJson(value: unknown, options: Partial<ImportOptions> = {}): ImportResult {
  return readLines([JSON.stringify(value)], options);
}

export function listTitles(tasks: Pick<ImportedTask, 'title'>[]): string[] {
  return tasks.map((task) => task.title);
}

/** Returns CSV lines with every cell quoted. A column that a row lacks is empty. */
export function formatCsv(columns: string[], rows: Record<string, string>[]): string[] {
  return [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))].map((cells) =>
    cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(','),
  );
}
