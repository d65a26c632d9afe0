import type { Clock } from '../../apps/api/src/services';

export type TestClock = Clock & {
  advanceBy(durationMs: number): void;
  /** Moves the clock to `timestamp`, from where it keeps running. */
  setTime(timestamp: number): void;
};

/** Returns a clock that runs with the system clock, at an offset that the test controls. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTime(timestamp) {
      offsetMs = timestamp - Date.now();
    },
  };
}
