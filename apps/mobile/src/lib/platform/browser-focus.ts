// Keyboard actions on the DOM. Each exported function returns true when it had an effect.

/** The first checkbox of a card ticks its task, and the first button opens it. */
const CARD_SELECTOR = '[data-testid="task-card"]';
const PANE_SELECTOR = '[data-testid="task-pane"]';
const TASK_SCREEN_SELECTOR = '[data-testid="task-screen"]';
export const SEARCH_FIELD_SELECTOR = '[data-testid="search-field"]';

/** Returns the matches from top to bottom. A recycling list does not keep the DOM in order. */
function listVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .sort(
      (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
    );
}

export function focusAdjacentCard(target: Element, step: number): boolean {
  const cards = listVisibleElements(CARD_SELECTOR);
  const currentCard = target.closest<HTMLElement>(CARD_SELECTOR);
  const card = currentCard
    ? cards[cards.indexOf(currentCard) + step]
    : cards.find((candidate) => candidate.getBoundingClientRect().top >= 0);
  card?.querySelector('button')?.focus({ preventScroll: true });
  card?.scrollIntoView({ block: 'center' });
  return card !== undefined;
}

export function toggleFocusedTask(target: Element): boolean {
  const card = target.closest(CARD_SELECTOR);
  const checkbox = card?.querySelector<HTMLElement>('[role="checkbox"]');
  if (!card || !checkbox || target !== card.querySelector('button')) return false;

  // The ticked card leaves its position, so the focus goes to a neighbor first.
  if (!focusAdjacentCard(card, 1)) focusAdjacentCard(card, -1);
  checkbox.click();
  return true;
}

export function focusSearchField(): boolean {
  const [field] = listVisibleElements(SEARCH_FIELD_SELECTOR);
  field?.focus();
  return field !== undefined;
}

export function focusPaneTitle(): boolean {
  const field = document.querySelector<HTMLTextAreaElement>(`${PANE_SELECTOR} textarea`);
  field?.focus();
  field?.setSelectionRange(field.value.length, field.value.length);
  return field !== null;
}

/** Presses Task detail's Close button, which asks about invalid edits, and focuses the task's card. */
export function closeTask(): boolean {
  const detail = listVisibleElements(`${TASK_SCREEN_SELECTOR}, ${PANE_SELECTOR}`).at(-1);
  listVisibleElements(`${CARD_SELECTOR} [aria-expanded="true"]`)[0]?.focus();
  detail?.querySelector('button')?.click();
  return detail !== undefined;
}
