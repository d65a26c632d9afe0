// expo-router adds a history entry only for a new route, which would mount the list again. So the
// detail pane gets a copy of its screen's entry, and handles the steps between the two itself.
import { useLayoutEffect } from 'react';

import { setPaneTask, usePaneTaskId } from './usePaneTaskId';

const copiedStates = new Set<string>();
let screenPathname: string | undefined;
/** `history.back` is asynchronous, and a second call would leave the screen. */
let isClosing = false;

const hasPaneEntry = (): boolean => copiedStates.has(JSON.stringify(history.state));

export function openPane(taskId: string): void {
  if (usePaneTaskId.getState() === null) {
    copiedStates.add(JSON.stringify(history.state));
    history.pushState(history.state, '');
  }
  setPaneTask(taskId);
}

export function closePane(): void {
  if (!hasPaneEntry()) return setPaneTask(undefined);
  if (!isClosing) history.back();
  isClosing = true;
}

function handlePopState(event: PopStateEvent): void {
  isClosing = false;
  if (location.pathname !== screenPathname || !hasPaneEntry()) return;
  event.stopImmediatePropagation();
  setPaneTask(new URLSearchParams(location.search).get('task') ?? undefined);
}

/** Makes Back close the detail pane of the screen at `pathname`, and Forward open it again. */
export function usePaneBackNavigation(pathname: string): void {
  // The listener must precede the router's, so it is added in a layout effect and never removed.
  useLayoutEffect(() => {
    screenPathname = pathname;
    window.addEventListener('popstate', handlePopState);
  }, [pathname]);
}
