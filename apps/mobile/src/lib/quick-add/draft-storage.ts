import type { Database } from '@/lib/db/database';
import { defineDeviceValue } from '@/lib/db/device-state';

import { EMPTY_DRAFT } from './draft';
import { restoreDraft, useDraftStore } from './draft-store';

// It is kept in the database, so it is erased with the records.
const storedDraft = defineDeviceValue('quickAddDraft', EMPTY_DRAFT);

/** Loads the draft of the previous launch, and stores each change. Returns a function that stops. */
export function startDraftStorage(
  database: Database,
  onError: (error: unknown) => void,
): () => void {
  let writtenDraft = useDraftStore.getState().draft;

  async function loadDraft(): Promise<void> {
    const draft = await database.read(storedDraft.read);
    const isLoaded = draft.text === useDraftStore.getState().draft.text;
    if (draft.text.trim() !== '' && !isLoaded) restoreDraft(draft);
  }

  function saveDraft(): Promise<unknown> {
    return database.write(async (transaction) => {
      // Reading the draft here makes the first write of a backlog store the newest text.
      const { draft } = useDraftStore.getState();
      if (draft !== writtenDraft) await storedDraft.write(transaction, draft);
      writtenDraft = draft;
    });
  }

  loadDraft().catch(onError);
  // The microtask queues this write after that of a submitted task, so no crash loses both.
  return useDraftStore.subscribe(() => queueMicrotask(() => void saveDraft().catch(onError)));
}
