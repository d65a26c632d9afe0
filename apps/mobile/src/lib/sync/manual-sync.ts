import { create } from 'zustand';

/** Lets the start-up bundle trigger a sync without importing the engine. Null while signed out. */
export const useManualSync = create<{ runManualSync: (() => Promise<void>) | null }>(() => ({
  runManualSync: null,
}));
