import { useState } from 'react';

/**
 * Shows a new value at once, until the stored `record` is replaced by a fresh read or `saveValue`
 * resolves with false. `record` must contain its version: the query cache reuses an equal object.
 */
export function useOptimisticValue<Value>(
  record: object,
  storedValue: Value,
  saveValue: (value: Value) => Promise<boolean>,
): [Value, (value: Value) => void] {
  const [pending, setPending] = useState<{ record: object; value: Value } | null>(null);

  async function updateValue(value: Value): Promise<void> {
    setPending({ record, value });
    if (!(await saveValue(value))) setPending(null);
  }

  return [
    pending?.record === record ? pending.value : storedValue,
    (value) => void updateValue(value),
  ];
}
