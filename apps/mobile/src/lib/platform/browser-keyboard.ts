import {
  closeTask,
  focusAdjacentCard,
  focusPaneTitle,
  focusSearchField,
  SEARCH_FIELD_SELECTOR,
  toggleFocusedTask,
} from './browser-focus';

type Shortcut = 'addTask' | 'search' | 'undo' | 'listShortcuts';

export type HardwareKeyboard = {
  /** Returns a function that unsubscribes. */
  subscribe(handlers: Record<Shortcut, () => void>): () => void;
};

const SHORTCUTS_BY_KEY: Record<string, Shortcut> = {
  q: 'addTask',
  '/': 'search',
  '?': 'listShortcuts',
};

/** Returns true when the key had an effect. */
function handleKey(event: KeyboardEvent, handlers: Record<Shortcut, () => void>): boolean {
  const target = event.target as Element;
  if (event.altKey || event.isComposing || document.querySelector('[aria-modal="true"]')) {
    return false;
  }
  if (event.key === 'Escape') {
    // Releasing Escape closes a dialog, so one that opened on the press would not stay.
    document.addEventListener('keyup', closeTask, { capture: true, once: true });
    return false;
  }
  if (target.matches('input, textarea')) {
    const isLeavingSearch = event.key === 'ArrowDown' && target.matches(SEARCH_FIELD_SELECTOR);
    return isLeavingSearch && focusAdjacentCard(target, 1);
  }

  const key = event.key.toLowerCase();
  if (event.ctrlKey || event.metaKey) {
    if (key !== 'z' || event.shiftKey) return false;
    handlers.undo();
    return true;
  }
  if (key === ' ') return toggleFocusedTask(target);
  if (key === 'arrowdown') return focusAdjacentCard(target, 1);
  if (key === 'arrowup') return focusAdjacentCard(target, -1);
  if (key === 'arrowright') return focusPaneTitle();
  if (key === '/' && focusSearchField()) return true;

  const shortcut = SHORTCUTS_BY_KEY[key];
  if (shortcut) handlers[shortcut]();
  return shortcut !== undefined;
}

export const browserKeyboard: HardwareKeyboard = {
  subscribe(handlers) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!handleKey(event, handlers)) return;
      event.preventDefault();
      event.stopPropagation();
    }
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
