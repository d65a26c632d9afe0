/** Takes a covered screen out of the tab order, and spares the browser its styling and layout. */
export const coveredScreenStyle = { visibility: 'hidden', contentVisibility: 'hidden' };

/**
 * Below a `card`, the stack hides a screen with `display: none`. Its list then measures every row
 * as empty, and mounts all the rows that it has loaded.
 */
export const STACK_PRESENTATION = 'transparentModal';
