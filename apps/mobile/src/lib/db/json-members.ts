import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

function formatJsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return dataType === 'json' ? `json(${name})` : name;
}

/**
 * Returns the arguments of a `json_object` call that has a member for each of `columns`. One JSON
 * text is much faster to transfer from SQLite than a value per column.
 */
export function formatJsonMembers(columns: Record<string, SQLiteColumn>): string {
  return Object.entries(columns)
    .map(([fieldName, column]) => `'${fieldName}', ${formatJsonValue(column)}`)
    .join();
}
