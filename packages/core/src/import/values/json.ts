// Total accessors for parsed JSON: a value of another type reads as empty. zod is not used here
// because a module shared with another deferred chunk moves into the start-up bundle.

export type JsonObject = Record<string, unknown>;

export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function toObjects(value: unknown): JsonObject[] {
  return toArray(value).map(toObject);
}

export function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

export function toNumber(value: unknown): number {
  return Number(toText(value)) || 0;
}
