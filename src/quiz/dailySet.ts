import type { LocalDate } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { findUnambiguousStripKey } from '@/ecg/sampleStripKey';
import { hashText } from '@/random/hash';

import { MODES } from './modes';
import type { StripQuestion } from './question';

/** Rhythms are ranked by hash, so the set does not depend on the order of CORE_RHYTHM_IDS. */
export function createDailySet(date: LocalDate): StripQuestion[] {
  return [...CORE_RHYTHM_IDS]
    .sort((first, second) => hashText(`${date}:${first}`) - hashText(`${date}:${second}`))
    .slice(0, MODES.daily.questionLimit)
    .map((rhythmId, index) => ({
      kind: 'strip',
      stripKey: findUnambiguousStripKey({
        rhythmId,
        seed: hashText(`${date}:${index}`),
        durationS: 6,
        level: 'textbook',
      }),
    }));
}
