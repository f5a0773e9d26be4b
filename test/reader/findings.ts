const SHORT_PR_MS = 120;
const LONG_PR_MS = 200;
export const WIDE_QRS_MS = 120;

/** What the reader concludes. Rate to QRS describe the underlying rhythm, without interruptions. */
export interface Findings {
  readonly rateBpm: number;
  readonly regularity: 'regular' | 'gradual' | 'irregular' | 'chaotic' | 'none';
  readonly pWaves:
    | 'upright'
    | 'inverted'
    | 'multiform'
    | 'someBlocked'
    | 'alternateBlocked'
    | 'dissociated'
    | 'flutter'
    | 'absent';
  readonly pr: 'short' | 'normal' | 'long' | 'lengthening' | 'varying' | 'none';
  readonly qrs: 'narrow' | 'wide' | 'none';
  readonly interruption:
    | 'atrialBeat'
    | 'junctionalBeat'
    | 'ventricularBeat'
    | 'uniformRun'
    | 'twistingRun'
    | 'polymorphicRun'
    | 'pause'
    | 'artifact'
    | 'none';
  readonly pacing:
    'atrial' | 'ventricular' | 'dual' | 'lostCapture' | 'undersensing' | 'bothFaults' | 'none';
}

export function classifyPr(prMs: number): Findings['pr'] {
  if (prMs < SHORT_PR_MS) return 'short';
  return prMs > LONG_PR_MS ? 'long' : 'normal';
}
