import { useState } from 'react';

import type { Strip } from '@/ecg/strip';

/** State that belongs to one strip: any other strip has initialValue, without an extra render. */
export function useStripState<Value>(
  strip: Strip,
  initialValue: Value,
): readonly [Value, (value: Value) => void] {
  const [state, setState] = useState({ strip, value: initialValue });
  return [
    state.strip === strip ? state.value : initialValue,
    (value) => setState({ strip, value }),
  ];
}
