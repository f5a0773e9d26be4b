import { WIDE_QRS_MS, type Findings } from './findings';
import type { Recording } from './paper';
import { SAMPLE_MS, isInSignal } from './signal/signal';
import { getQrsMs, getQtMs } from './ventricles/beatShape';
import type { Ventricles } from './ventricles/readVentricles';

const MAX_SPIKE_TO_TIP_MS = 140;
const MAX_AV_DELAY_MS = 300;
const MIN_REFRACTORY_MS = 340;
/** Nearer to an edge than this, the beat that explains a spike can be off the strip. */
const EDGE_MARGIN_MS = 400;

type SpikeEffect = 'ventricular' | 'atrial' | 'insideBeat' | 'none';

function readSpike(index: number, { tips, ectopicRuns, shape }: Ventricles): SpikeEffect {
  const isWithin = (fromIndex: number, toIndex: number, maxMs: number): boolean =>
    toIndex > fromIndex && (toIndex - fromIndex) * SAMPLE_MS <= maxMs;
  const wideTips = [...(getQrsMs(shape) >= WIDE_QRS_MS ? tips : []), ...ectopicRuns.flat()];
  if (wideTips.some((tip) => isWithin(index, tip, MAX_SPIKE_TO_TIP_MS))) return 'ventricular';
  const onsets = tips.map((tip) => tip + shape.onsetOffset);
  if (onsets.some((onset) => isWithin(index, onset, MAX_AV_DELAY_MS))) return 'atrial';
  const refractoryMs = Math.max(MIN_REFRACTORY_MS, getQtMs(shape));
  return onsets.some((onset) => isWithin(onset, index, refractoryMs)) ? 'insideBeat' : 'none';
}

/** Judges a pacemaker by what comes before and after each of its spikes. */
export function readPacing(
  { trace, spikes }: Recording,
  ventricles: Ventricles,
): Findings['pacing'] {
  const effects = spikes
    .filter((index) => isInSignal(trace, index, EDGE_MARGIN_MS))
    .map((index) => readSpike(index, ventricles));
  if (effects.length === 0) return 'none';
  if (effects.includes('none'))
    return effects.includes('insideBeat') ? 'bothFaults' : 'lostCapture';
  if (effects.includes('insideBeat')) return 'undersensing';
  if (!effects.includes('atrial')) return 'ventricular';
  return effects.includes('ventricular') ? 'dual' : 'atrial';
}
