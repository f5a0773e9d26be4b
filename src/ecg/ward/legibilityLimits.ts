import { isUnconducted, type Morphology } from '@/ecg/strip';
import { getCountedSpreadMs } from '@/ecg/timing/countedBeats';
import { getRrIntervalsMs } from '@/ecg/timing/intervals';
import type { RhythmLayout } from '@/ecg/timing/layout';
import { getWidthMs } from '@/ecg/waveSpan';

/** Where realism and a fair question conflict, these limits settle it for fairness. */
export interface LegibilityLimits {
  readonly minPMv: number;
  /** False beside ectopic P waves, one of which is told from the sinus P by its notch. */
  readonly allowsNotchedP: boolean;
  readonly minFlutterMv: number;
  readonly minQrsMv: number;
  /** Null where the T wave may be flat or inverted. */
  readonly minTMv: number | null;
  /** Set where noise could be read as an atrial wave, or blur the edges of a burst of artifact. */
  readonly needsQuietBaseline: boolean;
  /** How much the strip can show of the movement of a patient who has collapsed. */
  readonly collapse: 'none' | 'driftOnly' | 'full';
}

/** Without a QRS at a fixed distance to show where to look, a P wave must be taller to be found. */
const MIN_P_MV = { conductedSinus: 0.08, other: 0.12, alone: 0.15 };
const MIN_QRS_MV = {
  usual: 0.37,
  amongLargeWaves: 0.52,
  besidePWave: 0.57,
  amongLonePWaves: 0.68,
  underArtifact: 1.25,
};
/** With an irregular R-R, the waves must be plainly larger than those of coarse AF. */
const MIN_FLUTTER_MV = { fixed: 0.2, variable: 0.24 };
/**
 * At speed, an inverted T wave imitates flutter, and so does one no taller than the P wave beside
 * it. A flat one hides the long QT before torsades.
 */
const MIN_T_MV = { fast: 0.11, besideFastP: 0.24, beforeTorsades: 0.17 };
/** A longer gap is searched for a lone P wave. */
const PAUSE_MS = 2000;

function hasMorphology({ complexes }: RhythmLayout, morphology: Morphology): boolean {
  return complexes.some(({ beat }) => beat.morphology === morphology);
}

/** The larger the other waves, the larger a QRS must be to stand out from them. */
function getMinQrsMv(layout: RhythmLayout): number {
  const { pWaves, flutterWaves, artifacts } = layout;
  if (artifacts) return MIN_QRS_MV.underArtifact;
  if (pWaves.some(isUnconducted)) return MIN_QRS_MV.amongLonePWaves;
  const isFast = hasMorphology(layout, 'tallNarrow');
  if (pWaves.some(({ focus }) => isFast || focus !== 'sinus')) return MIN_QRS_MV.besidePWave;
  const hasRun = hasMorphology(layout, 'sustained') || hasMorphology(layout, 'polymorphic');
  return isFast || hasRun || flutterWaves ? MIN_QRS_MV.amongLargeWaves : MIN_QRS_MV.usual;
}

function getMinFlutterMv({ flutterWaves = [], complexes }: RhythmLayout): number {
  const [wave] = flutterWaves;
  const isVariable = wave && getCountedSpreadMs(complexes) > getWidthMs(wave) / 2;
  return MIN_FLUTTER_MV[isVariable ? 'variable' : 'fixed'];
}

function getMinTMv(layout: RhythmLayout): number | null {
  if (hasMorphology(layout, 'polymorphic')) return MIN_T_MV.beforeTorsades;
  if (!hasMorphology(layout, 'tallNarrow')) return null;
  return layout.pWaves[0]?.focus === 'sinus' ? MIN_T_MV.besideFastP : MIN_T_MV.fast;
}

function getCollapse({ complexes, fibrillation }: RhythmLayout): LegibilityLimits['collapse'] {
  if (complexes.length === 0) return fibrillation?.size === 'coarse' ? 'full' : 'driftOnly';
  return complexes.every(({ beat }) => beat.morphology === 'sustained') ? 'full' : 'none';
}

export function getLegibilityLimits(layout: RhythmLayout): LegibilityLimits {
  const { complexes, pWaves, fibrillation, artifacts } = layout;
  const isConductedSinus =
    pWaves.length > 0 &&
    pWaves.every(({ focus, conduction }) => focus === 'sinus' && conduction === 'conducted');
  const isStandstill = complexes.length === 0 && pWaves.length > 0;
  const isAtrialFibrillation = complexes.length > 0 && fibrillation !== undefined;
  const hasPause =
    getRrIntervalsMs(complexes.map(({ beat }) => beat)).some((rrMs) => rrMs > PAUSE_MS) &&
    pWaves.length > 0;
  const collapse = getCollapse(layout);
  return {
    minPMv: MIN_P_MV[isConductedSinus ? 'conductedSinus' : isStandstill ? 'alone' : 'other'],
    allowsNotchedP: pWaves.every(({ focus }) => focus === 'sinus'),
    minFlutterMv: getMinFlutterMv(layout),
    minQrsMv: getMinQrsMv(layout),
    minTMv: getMinTMv(layout),
    needsQuietBaseline:
      hasPause ||
      artifacts !== undefined ||
      !(isConductedSinus || isAtrialFibrillation || collapse === 'full'),
    collapse,
  };
}
