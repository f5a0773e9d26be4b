import { markLargeBoxes, markSixSeconds } from '@/ecg/findings/rateMarks';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';
import type { RateMethod } from '@/quiz/question';

export function markRateWorking(strip: Strip, method: RateMethod): StripMarkup {
  return method === 'largeBoxes' ? markLargeBoxes(strip) : markSixSeconds(strip);
}
