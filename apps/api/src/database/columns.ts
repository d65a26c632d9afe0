import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column whose TypeScript value is milliseconds since the Unix epoch. */
export const timestampMs = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (timestamp) => new Date(timestamp).toISOString(),
  fromDriver: (text) => Date.parse(text),
});
