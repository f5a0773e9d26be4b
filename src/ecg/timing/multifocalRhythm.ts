import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import { sampleItem } from '@/random/sampling';

import {
  concatLayouts,
  layOutConductedBeats,
  sampleEctopicConduction,
  type Conduction,
} from './conductedBeats';
import type { LayoutContext, RhythmLayout } from './layout';

/** The nearer a focus is to the AV node, the shorter its PR. */
const PR_MS_BY_FOCUS = {
  lowAtrial: [132, 138],
  midAtrial: [142, 152],
  sinus: [160, 172],
  highAtrial: [164, 176],
  leftAtrial: [172, 182],
} as const;
/** Each set differs in polarity and outline, and not only in height. */
const FOCUS_SETS = [
  ['sinus', 'midAtrial', 'lowAtrial'],
  ['highAtrial', 'midAtrial', 'lowAtrial'],
  ['highAtrial', 'leftAtrial', 'lowAtrial'],
  ['highAtrial', 'leftAtrial', 'midAtrial', 'lowAtrial'],
] as const;
const MIN_SHAPE_COUNT = 3;

export function sampleFoci(context: LayoutContext, sinus: Conduction): Conduction[] {
  return sampleItem(context.random, FOCUS_SETS).map((focus) =>
    sampleEctopicConduction(context, sinus, focus, PR_MS_BY_FOCUS[focus]),
  );
}

/** Three shapes come twice each in the marked six seconds, and none has over half of the beats. */
function hasNoDominantFocus({ pWaves }: RhythmLayout): boolean {
  const foci = pWaves
    .filter(({ onsetMs, endMs }) => onsetMs >= 0 && endMs <= COUNTING_WINDOW_MS)
    .map(({ focus }) => focus);
  const counts = [...new Set(foci)].map((focus) => foci.filter((other) => other === focus).length);
  return (
    counts.filter((count) => count >= 2).length >= MIN_SHAPE_COUNT &&
    2 * Math.max(...counts) < foci.length
  );
}

/** `sampleNextBeat` gives each beat's focus, and the R-R interval that leads to it. */
export function layOutMultifocalRhythm(
  { random, durationMs }: LayoutContext,
  sampleNextBeat: () => { conduction: Conduction; rrMs: number },
): RhythmLayout | null {
  const beats: RhythmLayout[] = [];
  // Early enough for the first beat to precede the left edge.
  let qrsOnsetMs = -1000 * (1.3 + random());
  while (qrsOnsetMs < durationMs) {
    const { conduction, rrMs } = sampleNextBeat();
    qrsOnsetMs += rrMs;
    beats.push(layOutConductedBeats(conduction, [qrsOnsetMs - conduction.prMs]));
  }
  const layout = concatLayouts(beats);
  return hasNoDominantFocus(layout) ? layout : null;
}
