import type { Strip } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';

/** A smaller reversal is a notch, and does not end a stroke. */
const MIN_SWING_MV = 0.1;
const MAX_FINE_SWING_MV = 0.3;
const MIN_COARSE_SWING_MV = 0.6;

/** The height of each stroke from a crest to the next trough, or a trough to the next crest. */
export function measureSwingsMv(samples: Float32Array): number[] {
  const swingsMv: number[] = [];
  let direction = 1;
  let startMv = samples[0] ?? 0;
  let extremeMv = startMv;
  for (let index = 1; index < samples.length; index += 1) {
    const mv = samples[index] as number;
    const advanceMv = direction * (mv - extremeMv);
    if (advanceMv > 0) extremeMv = mv;
    if (advanceMv > -MIN_SWING_MV) continue;
    swingsMv.push(Math.abs(extremeMv - startMv));
    direction = -direction;
    startMv = extremeMv;
    extremeMv = mv;
  }
  // The left edge cuts the first stroke.
  return swingsMv.slice(1);
}

/** VF is sized by its largest drawn swing, since the limit for fine VF is one that learners measure. */
export function classifyFibrillation(
  { fibrillation, complexes }: RhythmLayout,
  samples: Float32Array,
): Strip['fibrillation'] {
  if (!fibrillation) return null;
  if (complexes.length > 0) return fibrillation.size;
  const largestMv = Math.max(...measureSwingsMv(samples));
  if (largestMv <= MAX_FINE_SWING_MV) return 'fine';
  return largestMv < MIN_COARSE_SWING_MV ? 'borderline' : 'coarse';
}
