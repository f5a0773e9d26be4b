import { useState } from 'react';

/** Like useState, but returns to `initialValue` whenever `key` changes, without a remount. */
export function useKeyedState<Value>(
  key: unknown,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  const [previousKey, setPreviousKey] = useState(key);
  if (key === previousKey) return [value, setValue];
  setPreviousKey(key);
  setValue(initialValue);
  return [initialValue, setValue];
}
