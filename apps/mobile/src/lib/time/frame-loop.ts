/** Calls `onFrame` on each frame with the time since the last. Returns a function that stops it. */
export function startFrameLoop(onFrame: (elapsedMs: number) => void): () => void {
  let previousTime: number | undefined;
  let frameId = requestAnimationFrame(runFrame);

  function runFrame(time: number): void {
    frameId = requestAnimationFrame(runFrame);
    onFrame(time - (previousTime ?? time));
    previousTime = time;
  }

  return () => cancelAnimationFrame(frameId);
}
