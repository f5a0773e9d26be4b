/** What the reader concludes at each of the five steps. */
export interface Findings {
  readonly rate: 'slow' | 'normal' | 'fast' | 'none';
  readonly regularity: 'regular' | 'irregular' | 'earlyBeats' | 'pauses' | 'chaotic' | 'flat';
  readonly pWaves:
    | 'upright'
    | 'sinusBeatsOnly'
    | 'someBlocked'
    | 'dissociated'
    | 'inverted'
    | 'flutter'
    | 'absent';
  readonly pr: 'short' | 'normal' | 'long' | 'lengthening' | 'unrelated' | 'none';
  readonly qrs: 'narrow' | 'wide' | 'mixed' | 'none';
}
