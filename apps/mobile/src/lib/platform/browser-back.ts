/** Makes the browser's Back button dismiss the topmost sheet or dialog, as Android's does. */
export function dismissModalsOnBack(): void {
  // Without the Navigation API, or on a second press in a row, Back leaves the screen.
  window.navigation?.addEventListener('navigate', (event) => {
    const isHistoryButton = event.navigationType === 'traverse' && event.userInitiated;
    if (!isHistoryButton || !event.cancelable || !document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    // react-native-web's topmost modal requests its closing on this key.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  });
}
