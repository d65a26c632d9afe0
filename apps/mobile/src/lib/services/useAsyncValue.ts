import { useEffect, useState } from 'react';

/**
 * Returns undefined until `loadValue` resolves, and throws its error to the error boundary.
 * Suspense would do the same, but React holds back the content for 300 ms after a fallback.
 */
export function useAsyncValue<T>(loadValue: () => Promise<T>): T | undefined {
  const [result, setResult] = useState<{ value?: T } | { error: unknown }>({});

  useEffect(() => {
    loadValue().then(
      (value) => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
  }, [loadValue]);

  if ('error' in result) throw result.error;
  return result.value;
}
