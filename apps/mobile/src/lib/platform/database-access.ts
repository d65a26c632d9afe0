/** `blocked` means that another instance of the app has the database open. */
export type DatabaseAccess =
  { status: 'pending' | 'granted' } | { status: 'blocked'; requestTakeover: () => void };

/** A phone runs one instance of the app. */
export function useDatabaseAccess(): DatabaseAccess {
  return { status: 'granted' };
}
