import * as v from 'valibot';

import type { Profile } from '@/progress/profile';

import { decodeProfile } from './profileFormat';
import type { ReportMalformed } from './salvage';

export interface ProfileDocument {
  readonly profile: Profile;
  /** Marks a reset in an existing key, since a full store would refuse a new one. */
  readonly isResetPending: boolean;
}

const profileDocumentSchema = v.object({
  profile: v.unknown(),
  isResetPending: v.fallback(v.boolean(), false),
});

export function decodeProfileDocument(
  data: unknown,
  reportMalformed: ReportMalformed,
): ProfileDocument {
  const document = v.parse(profileDocumentSchema, data);
  return { ...document, profile: decodeProfile(document.profile, reportMalformed) };
}
