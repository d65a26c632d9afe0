export function attachDragInputGuard(element: HTMLElement, isDragging: () => boolean): () => void {
  const listeners = new AbortController();
  const options = { capture: true, passive: false, signal: listeners.signal };
  let didPointerEndDrag = false;

  function preventDuringDrag(event: Event): void {
    if (isDragging() && event.cancelable) event.preventDefault();
  }

  // A drag ends in a click on the control where it started. A keyboard click has a `detail` of 0.
  function suppressClickAfterDrag(event: MouseEvent): void {
    if (didPointerEndDrag && event.detail > 0) event.stopPropagation();
  }

  // The click that follows a touch would hit the backdrop of a menu that the release opened.
  function preventClickAfterDrag(event: TouchEvent): void {
    if (didPointerEndDrag && event.cancelable) event.preventDefault();
  }

  // `touch-action` is fixed when a touch starts, so only this stops scrolling after a long press.
  element.addEventListener('touchmove', preventDuringDrag, options);
  element.addEventListener('contextmenu', preventDuringDrag, options);
  element.addEventListener('pointerup', () => (didPointerEndDrag = isDragging()), options);
  element.addEventListener('touchend', preventClickAfterDrag, options);
  element.addEventListener('click', suppressClickAfterDrag, options);
  return () => listeners.abort();
}
