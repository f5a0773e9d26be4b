import { useState } from 'react';

/** Like useState, but returns to initialValue when questionIndex changes, without a remount. */
export function useQuestionState<Value>(
  questionIndex: number,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  const [ownerIndex, setOwnerIndex] = useState(questionIndex);
  if (ownerIndex !== questionIndex) {
    setOwnerIndex(questionIndex);
    setValue(initialValue);
  }
  return [value, setValue];
}
