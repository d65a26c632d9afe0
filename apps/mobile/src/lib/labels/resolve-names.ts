import { getDefaultLabelColor } from './colors';

/** What categories and tags have in common. */
export type Label = { id: string; name: string; color: string };

/** Maps each requested name, as it was spelled, to an id. */
export type NameIndex = Map<string, string>;

/** Matches `names` to `existing` ignoring case, and returns a new label for each unknown name. */
export function resolveNames(
  names: readonly string[],
  existing: readonly Label[],
  createId: () => string,
): { idsByName: NameIndex; created: Label[] } {
  const idsByKey = new Map(existing.map((label) => [label.name.toLowerCase(), label.id]));
  const idsByName: NameIndex = new Map();
  const created: Label[] = [];

  for (const name of names) {
    const key = name.trim().toLowerCase();
    let id = idsByKey.get(key);
    if (id === undefined) {
      id = createId();
      idsByKey.set(key, id);
      created.push({ id, name, color: getDefaultLabelColor(existing.length + created.length) });
    }
    idsByName.set(name, id);
  }
  return { idsByName, created };
}
