import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import { animateToCenter, type Viewport } from './viewport';

/** A new strip opens at its markup's focus, or at its start. New markup scrolls to its focus. */
export function useScrollToFocus(viewport: Viewport, strip: Strip, markup?: StripMarkup): void {
  const previousStripRef = useRef<Strip>(null);
  const scrollToFocus = useEffectEvent(() => {
    if (previousStripRef.current !== strip) viewport.centerMs.set(markup?.focusMs ?? 0);
    else if (markup) animateToCenter(viewport, markup.focusMs);
    previousStripRef.current = strip;
  });
  useLayoutEffect(() => scrollToFocus(), [strip, markup]);
}
