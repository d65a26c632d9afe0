/** In a browser the key is Escape. An open sheet or dialog takes it first. */
export function subscribeToBackKey(handler: () => void): () => void {
  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === 'Escape' && !document.querySelector('[aria-modal="true"]')) handler();
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
