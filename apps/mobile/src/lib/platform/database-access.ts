/** `requestTakeover` is set while another instance of the app has the database open. */
export type DatabaseAccess = { requestTakeover: (() => void) | null };

// A phone runs one instance of the app, which always has access.

export function useDatabaseAccess(): DatabaseAccess {
  return { requestTakeover: null };
}

export async function waitForDatabaseAccess(): Promise<void> {}
