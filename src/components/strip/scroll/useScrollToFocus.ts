import { useLayoutEffect, useRef } from 'react';

import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import { animateToCenter, type Viewport } from './viewport';

/** A new strip opens at its markup's focus, or at its start. New markup scrolls to its focus. */
export function useScrollToFocus(viewport: Viewport, strip: Strip, markup?: StripMarkup): void {
  const previousRef = useRef<{ strip?: Strip; markup?: StripMarkup }>({});
  useLayoutEffect(() => {
    const previous = previousRef.current;
    if (strip !== previous.strip) viewport.centerMs.set(markup?.focusMs ?? 0);
    else if (markup && markup !== previous.markup) animateToCenter(viewport, markup.focusMs);
    previousRef.current = { strip, markup };
  }, [viewport, strip, markup]);
}
