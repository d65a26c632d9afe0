/**
 * Formats `values` as the text of a PostgreSQL array parameter, several times as fast as `pg` does.
 * The strings must have no control characters, which JSON and PostgreSQL escape differently.
 */
export function formatArrayLiteral(values: (string | number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}
