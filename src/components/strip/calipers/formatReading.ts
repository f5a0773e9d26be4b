import { CALIPER_TEXT } from '@/constants/stripText';
import { MS_PER_MINUTE, SMALL_BOX_MS } from '@/ecg/paperScale';

import type { CaliperSpan } from './caliperSpan';

// 250 bpm to 20 bpm.
const MIN_RR_MS = 240;
const MAX_RR_MS = 3000;

/** The initial span has no reading, because its rate could be mistaken for the strip's. */
export function formatReading(span: CaliperSpan, isRateHidden: boolean): string {
  'worklet';
  if (span.activePart === null) return CALIPER_TEXT.hint;
  const spanMs = span.toMs - span.fromMs;
  const boxCount = spanMs / SMALL_BOX_MS;
  const segments = [
    `${spanMs} ${CALIPER_TEXT.milliseconds}`,
    `${boxCount} ${boxCount === 1 ? CALIPER_TEXT.smallBox : CALIPER_TEXT.smallBoxes}`,
  ];
  if (!isRateHidden && spanMs >= MIN_RR_MS && spanMs <= MAX_RR_MS) {
    segments.push(`${Math.round(MS_PER_MINUTE / spanMs)} ${CALIPER_TEXT.beatsPerMinute}`);
  }
  return segments.join(CALIPER_TEXT.separator);
}
