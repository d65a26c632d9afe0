import { create } from 'zustand';

import { type Draft, type DraftUpdate, EMPTY_DRAFT, setDraftText } from './draft';

type DraftState = { draft: Draft; error: string | undefined };

/** The draft outlives the sheet, so closing Quick Add loses nothing. */
export const useDraftStore = create<DraftState>(() => ({ draft: EMPTY_DRAFT, error: undefined }));

export function updateDraft(update: DraftUpdate): void {
  useDraftStore.setState(({ draft }) => ({ draft: update(draft), error: undefined }));
}

/** Empties the store and returns the draft that it held. */
export function takeDraft(): Draft {
  const { draft } = useDraftStore.getState();
  updateDraft(() => EMPTY_DRAFT);
  return draft;
}

/** Puts back a draft that was not saved. Text typed since then follows it on a new line. */
export function restoreDraft(unsaved: Draft, error?: string): void {
  useDraftStore.setState(({ draft }) => ({
    draft: draft.text === '' ? unsaved : setDraftText(unsaved, `${unsaved.text}\n${draft.text}`),
    error,
  }));
}

/** Chips without any text are not worth keeping for the next time that Quick Add opens. */
export function discardBlankDraft(): void {
  updateDraft((draft) => (draft.text.trim() === '' ? EMPTY_DRAFT : draft));
}
