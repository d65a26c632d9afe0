/** Shares one pending or fulfilled result between callers. After a rejection, the next call retries. */
export function memoizeAsync<T>(loadValue: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | undefined;
  return () => {
    result ??= loadValue().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
