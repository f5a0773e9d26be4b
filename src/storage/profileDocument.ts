import * as v from 'valibot';

import { NO_BADGES, type EarnedBadges } from '@/progress/badges';
import type { Profile } from '@/progress/profile';

import { decodeBadges, decodeProfile } from './profileFormat';
import type { ReportMalformed } from './salvage';

/** A reset or restore that has been committed. Its staged pages supersede the saved history. */
interface Replacement {
  readonly stagedPageCount: number;
  readonly badges: EarnedBadges;
}

export interface ProfileDocument {
  readonly profile: Profile;
  /** At least this many history pages have been written. */
  readonly pageCount: number;
  /** Held in an existing key, since a full store would refuse a new one. */
  readonly replacement: Replacement | null;
}

/** Bounds the reads that a malformed count can cause. */
const MAX_PAGE_COUNT = 20_000;

const pageCountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PAGE_COUNT));

const profileDocumentSchema = v.object({
  profile: v.unknown(),
  pageCount: v.fallback(pageCountSchema, 0),
  replacement: v.fallback(
    v.nullable(v.object({ stagedPageCount: pageCountSchema, badges: v.unknown() })),
    null,
  ),
  /** How version 1 marked a reset. */
  isResetPending: v.fallback(v.boolean(), false),
});

const RESET: Replacement = { stagedPageCount: 0, badges: NO_BADGES };

export function decodeProfileDocument(
  data: unknown,
  reportMalformed: ReportMalformed,
): ProfileDocument {
  const document = v.parse(profileDocumentSchema, data);
  const replacement = document.isResetPending ? RESET : document.replacement;
  return {
    profile: decodeProfile(document.profile, reportMalformed),
    pageCount: document.pageCount,
    replacement: replacement && {
      ...replacement,
      badges: decodeBadges(replacement.badges, reportMalformed),
    },
  };
}
