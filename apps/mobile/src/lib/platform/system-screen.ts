/** Android's text share sheet resolves its promise before the app has entered the background. */
const CLOSE_MARGIN_MS = 1000;

let openCount = 0;
let closedAt = -Infinity;

/**
 * Runs `openScreen`, which opens a picker, share sheet, permission prompt or sign-in page. Android
 * reports each of those as the app entering the background, which would otherwise lock it.
 */
export async function runWithSystemScreen<T>(openScreen: () => Promise<T>): Promise<T> {
  openCount += 1;
  try {
    return await openScreen();
  } finally {
    openCount -= 1;
    closedAt = Date.now();
  }
}

export function isSystemScreenOpen(): boolean {
  return openCount > 0 || Math.abs(Date.now() - closedAt) < CLOSE_MARGIN_MS;
}
