import { delay } from 'es-toolkit';

/** Awaited between batches of a long computation. It rejects to abandon the computation. */
export type Pause = () => Promise<void>;

const TIME_SLICE_MS = 16;

/** Returns a `Pause` that lets input and drawing run once per time slice, until `signal` aborts. */
export function createPause(signal: AbortSignal): Pause {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await delay(0);
      sliceStart = performance.now();
    }
    assertNotAborted(signal);
  };
}

// React Native's AbortSignal has no `throwIfAborted`.
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The import was aborted.');
}
