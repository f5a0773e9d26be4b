import type { Morphology } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';

/** Where realism and a fair question conflict, these limits settle it for fairness. */
export interface LegibilityLimits {
  readonly minPMv: number;
  readonly minQrsMv: number;
  readonly needsUprightT: boolean;
  /** Set where noise as slow as an atrial wave could be read as one. */
  readonly needsQuietBaseline: boolean;
  /** Large waves fill the strip, so it can take the movement of a patient who has collapsed. */
  readonly allowsHeavyMotion: boolean;
}

/** Without a QRS at a fixed distance to show where to look, a P wave must be taller to be found. */
const MIN_P_MV = { conductedSinus: 0.08, other: 0.13 };
const MIN_QRS_MV = { usual: 0.35, amongLargeWaves: 0.55, underArtifact: 0.9 };

function getMinQrsMv({ artifacts, flutterWaves }: RhythmLayout, isCrowded: boolean): number {
  if (artifacts?.length) return MIN_QRS_MV.underArtifact;
  return flutterWaves || isCrowded ? MIN_QRS_MV.amongLargeWaves : MIN_QRS_MV.usual;
}

export function getLegibilityLimits(layout: RhythmLayout): LegibilityLimits {
  const { complexes, pWaves, fibrillation, flutterWaves } = layout;
  const hasMorphology = (morphology: Morphology): boolean =>
    complexes.some(({ beat }) => beat.morphology === morphology);
  const isConductedSinus =
    pWaves.length > 0 &&
    pWaves.every(({ focus, conduction }) => focus === 'sinus' && conduction === 'conducted');
  const allowsHeavyMotion =
    complexes.length > 0
      ? complexes.every(({ beat }) => beat.morphology === 'sustained')
      : fibrillation?.size === 'coarse';
  const isCrowded = hasMorphology('tallNarrow');
  return {
    minPMv: isConductedSinus ? MIN_P_MV.conductedSinus : MIN_P_MV.other,
    minQrsMv: getMinQrsMv(layout, isCrowded),
    // A fast inverted T imitates flutter, and a flat one hides the long QT before torsades.
    needsUprightT: isCrowded || hasMorphology('polymorphic'),
    needsQuietBaseline: !(isConductedSinus || allowsHeavyMotion || fibrillation || flutterWaves),
    allowsHeavyMotion,
  };
}
