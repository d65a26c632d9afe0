/** Long enough for a closing modal to unmount, and for a screen reader to notice a live region. */
const SETTLE_DELAY_MS = 100;

// react-native-web's announcement API does nothing.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

// The closed shadow root keeps this second copy of the text out of queries on the document.
const liveRegionHost = document.createElement('div');
liveRegionHost.attachShadow({ mode: 'closed' }).append(liveRegion);

let timer: ReturnType<typeof setTimeout> | undefined;

/** A screen reader may ignore everything outside the topmost modal, live regions included. */
function attachEmptyLiveRegion(): void {
  const topmostModal = [...document.querySelectorAll('[aria-modal]')].at(-1);
  liveRegion.replaceChildren();
  (topmostModal ?? document.body).append(liveRegionHost);
}

export function announceMessage(message: string): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    attachEmptyLiveRegion();
    timer = setTimeout(() => liveRegion.replaceChildren(message), SETTLE_DELAY_MS);
  }, SETTLE_DELAY_MS);
}
