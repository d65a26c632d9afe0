import { create } from 'zustand';

/** The id of the task in the detail pane, for cards, which are drawn before the router loads. */
export const usePaneTaskId = create<string | null>(() => null);
