// react-native-web's announcement API does nothing, and a live region must exist before it changes.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

// The closed shadow root keeps this second copy of the text out of queries on the document.
document.body
  .appendChild(document.createElement('div'))
  .attachShadow({ mode: 'closed' })
  .append(liveRegion);

export function announceMessage(message: string): void {
  liveRegion.replaceChildren(message);
}
