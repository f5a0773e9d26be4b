import type { Artifact } from '@/ecg/strip';
import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { getCountedBeats } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { isWithinRange, type Range } from '@/ecg/timing/range';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleInteger, sampleItem } from '@/random/sampling';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  readonly burstMs: Range;
}

const MIMICS: readonly Artifact['mimics'][] = ['ventricularTachycardia', 'ventricularFibrillation'];
const CLEAN_BEATS_BEFORE = [2, 3, 4];
/** The burst ends this long before the next P wave. */
const P_CLEARANCE_MS = 60;

/** The burst starts after a T wave and ends before a P wave, so each beat is clean or inside it. */
function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const sinus = sampleSinusConduction(context, { cycleMs, morphology: 'tallNarrow' });
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs: ranges.spreadMs });
  const layout = layOutConductedBeats(sinus, onsetsMs);
  const beats = getCountedBeats(layout.complexes);
  const cleanCount = sampleItem(random, CLEAN_BEATS_BEFORE);
  const before = beats[cleanCount - 1];
  const after = beats[cleanCount + sampleInteger(random, 2, 4)];
  if (!before || !after) return null;
  const onsetMs = before.tWave.endMs;
  const endMs = after.qrs.onsetMs - sinus.prMs - P_CLEARANCE_MS;
  if (!isWithinRange(endMs - onsetMs, ranges.burstMs)) return null;
  return { ...layout, artifacts: [{ onsetMs, endMs, mimics: sampleItem(random, MIMICS) }] };
}

export const sinusArtefactLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [66, 90], spreadMs: STEADY_SPREAD_MS, burstMs: [2000, 3000] },
  ward: { rateBpm: [63, 97], spreadMs: 36, burstMs: [1500, 3400] },
});
