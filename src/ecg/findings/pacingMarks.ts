import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { PacingSpike, Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import { classifyPacing } from './readPacing';

const CHAMBER_INITIALS: Readonly<Record<PacingSpike['chamber'], string>> = {
  atrial: 'A',
  ventricular: 'V',
};

function getSpikeLabel({ capture, isUndersensed }: PacingSpike): string {
  switch (capture) {
    case 'failed':
      return 'no QRS';
    case 'refractory':
      return 'inside a beat';
    case 'captured':
      return isUndersensed ? 'too soon' : 'spike';
  }
}

/** Tints each spike. In a pair there is room only for the chamber's initial. */
export function markPacing(strip: Strip): StripMark[] {
  const isDual = classifyPacing(strip) === 'dual';
  return strip.pacingSpikes.map((spike) => ({
    kind: 'band',
    fromMs: Math.max(0, spike.timeMs - SMALL_BOX_MS),
    toMs: Math.min(strip.durationS * 1000, spike.timeMs + SMALL_BOX_MS),
    text: isDual ? CHAMBER_INITIALS[spike.chamber] : getSpikeLabel(spike),
  }));
}
