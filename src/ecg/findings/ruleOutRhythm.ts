import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Criteria } from '@/ecg/rhythmDef';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';

import { FINDING_KINDS, type FindingKind } from './findingKinds';
import { readFindings, type StripFindings } from './readFindings';
import { classifyRate } from './readRate';

/** How far a careful count of the rate can be out. */
const RATE_ERROR_FACTORS = [0.9, 1.1];

interface RuleOut {
  readonly kind: FindingKind;
  /** What the textbook requires of the chosen rhythm. */
  readonly heading: string;
  /** What the strip shows instead. */
  readonly reason: string;
}

function meetsCriterion<Kind extends FindingKind>(
  findings: StripFindings,
  criteria: Criteria,
  kind: Kind,
): boolean {
  return criteria[kind].allowed.includes(findings[kind].value);
}

function isRateBorderline({ rateBpm }: Strip, { rate }: Criteria): boolean {
  return RATE_ERROR_FACTORS.some((factor) => rate.allowed.includes(classifyRate(rateBpm * factor)));
}

/** The most convincing criterion of `chosenId` that `strip` fails. */
export function ruleOutRhythm(strip: Strip, chosenId: RhythmId): RuleOut {
  const { criteria, ruleOutOrder, nameInSentence } = getRhythm(chosenId);
  const findings = readFindings(strip);
  // An absent QRS takes priority. A rate within counting error of a limit is only a fallback.
  const preferredKinds: readonly FindingKind[] =
    findings.qrs.value === 'none'
      ? ['qrs']
      : ruleOutOrder.filter((kind) => kind !== 'rate' || !isRateBorderline(strip, criteria));
  const kind = [...preferredKinds, ...FINDING_KINDS].find(
    (candidate) => !meetsCriterion(findings, criteria, candidate),
  );
  if (!kind) throw new RangeError(`ruleOutRhythm: strip meets every criterion of ${chosenId}`);
  return {
    kind,
    heading: `In ${nameInSentence} ${criteria[kind].clause}`,
    reason: findings[kind].evidence,
  };
}
