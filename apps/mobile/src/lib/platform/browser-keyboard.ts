export type Shortcut = 'addTask' | 'search' | 'undo' | 'listShortcuts';

export type HardwareKeyboard = {
  /** Returns a function that unsubscribes. */
  subscribe(handlers: Record<Shortcut, () => void>): () => void;
};

/** The `testID` of a task card: its first checkbox ticks the task, and its first button opens it. */
const CARD_SELECTOR = '[data-testid="task-card"]';

const SHORTCUTS_BY_KEY: Record<string, Shortcut> = {
  q: 'addTask',
  '/': 'search',
  '?': 'listShortcuts',
};
const STEPS_BY_KEY: Record<string, number> = { arrowdown: 1, arrowup: -1 };

/** Returns the visible cards from top to bottom. A recycling list does not keep the DOM in order. */
function listCards(): Element[] {
  return [...document.querySelectorAll(CARD_SELECTOR)]
    .filter((card) => card.checkVisibility({ visibilityProperty: true }))
    .sort(
      (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
    );
}

function focusAdjacentCard(currentCard: Element | null, step: number): boolean {
  const cards = listCards();
  const card = currentCard
    ? cards[cards.indexOf(currentCard) + step]
    : cards.find((candidate) => candidate.getBoundingClientRect().top >= 0);
  card?.querySelector('button')?.focus({ preventScroll: true });
  card?.scrollIntoView({ block: 'center' });
  return card !== undefined;
}

function tickFocusedCard(target: Element): boolean {
  const card = target.closest(CARD_SELECTOR);
  const checkbox = card?.querySelector<HTMLElement>('[role="checkbox"]');
  if (!card || !checkbox || target !== card.querySelector('button')) return false;

  // The ticked card leaves its position, so the focus goes to a neighbor first.
  if (!focusAdjacentCard(card, 1)) focusAdjacentCard(card, -1);
  checkbox.click();
  return true;
}

/** Returns true when the key had an effect. */
function handleKey(event: KeyboardEvent, handlers: Record<Shortcut, () => void>): boolean {
  const target = event.target as Element;
  const isTyping = target.matches('input, textarea');
  if (isTyping || event.altKey || document.querySelector('[aria-modal="true"]')) return false;

  const key = event.key.toLowerCase();
  if (event.ctrlKey || event.metaKey) {
    if (key !== 'z' || event.shiftKey) return false;
    handlers.undo();
    return true;
  }
  if (key === ' ') return tickFocusedCard(target);

  const step = STEPS_BY_KEY[key];
  if (step) return focusAdjacentCard(target.closest(CARD_SELECTOR), step);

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
