/** A long computation that yields after each small unit of work, so that its caller can pause. */
export type Steps<Result> = Generator<void, Result, void>;

const STEPS_PER_BATCH = 250;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Awaits `pause` before each batch of steps. A rejection of `pause` abandons the computation. */
export async function runStepsInBatches<Result>(
  steps: Steps<Result>,
  pause: () => Promise<void>,
): Promise<Result> {
  await pause();
  let step = steps.next();
  for (let stepCount = 1; !step.done; stepCount++) {
    if (stepCount % STEPS_PER_BATCH === 0) await pause();
    step = steps.next();
  }
  return step.value;
}

export function* mapLazily<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item) => Result,
): Generator<Result, void> {
  for (const item of items) yield transform(item);
}

export function* concatLazily<Item>(sequences: Iterable<Item>[]): Generator<Item, void> {
  for (const sequence of sequences) yield* sequence;
}
