import { resolveText, type IntervalUnit } from '@/ecg/formatInterval';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Criteria, RhythmDef } from '@/ecg/rhythmDef';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';

import { FINDING_KINDS, type FindingKind } from './findingKinds';
import { readFindings, type StripFindings } from './readFindings';

/** How far a careful count of the rate can be out. */
const RATE_ERROR_FACTORS = [0.9, 1.1];
/** Against a strip with no QRS, the chosen rhythm's QRS width is beside the point. */
const QRS_PRESENT_CLAUSE = 'there are QRS complexes to be seen';

interface RuleOut {
  readonly kind: FindingKind;
  /** What the textbook requires of the chosen rhythm. */
  readonly heading: string;
  /** What the strip shows instead. */
  readonly reason: string;
}

function isRateAllowed(rateBpm: number, { rate }: Criteria): boolean {
  return rateBpm >= rate.minBpm && rateBpm <= rate.maxBpm;
}

export function meetsCriterion(
  findings: StripFindings,
  criteria: Criteria,
  kind: FindingKind,
): boolean {
  if (kind === 'rate') return isRateAllowed(findings.rate.value, criteria);
  return criteria[kind].allowed.some((value) => value === findings[kind].value);
}

/** False within counting error of a limit, and where a fast run makes the average misleading. */
function isRateDecisive({ rate, regularity }: StripFindings, criteria: Criteria): boolean {
  return (
    regularity.value !== 'run' &&
    !RATE_ERROR_FACTORS.some((factor) => isRateAllowed(rate.value * factor, criteria))
  );
}

/** The most decisive first. Pacing spikes and an absent QRS outrank a rhythm's own order. */
function orderKinds(findings: StripFindings, { criteria, ruleOutOrder }: RhythmDef): FindingKind[] {
  const absentKinds: FindingKind[] = findings.qrs.value === 'none' ? ['qrs'] : [];
  const kinds: FindingKind[] = ['pacing', ...absentKinds, ...ruleOutOrder, ...FINDING_KINDS];
  return isRateDecisive(findings, criteria)
    ? kinds
    : [...kinds.filter((kind) => kind !== 'rate'), 'rate'];
}

/**
 * The most decisive criterion of `chosenId` that `strip` fails. Should it fail none, the result
 * gives the case for the strip's own rhythm.
 */
export function ruleOutRhythm(strip: Strip, chosenId: RhythmId, unit: IntervalUnit): RuleOut {
  const chosen = getRhythm(chosenId);
  const findings = readFindings(strip, unit);
  const kind = orderKinds(findings, chosen).find(
    (candidate) => !meetsCriterion(findings, chosen.criteria, candidate),
  );
  if (!kind) {
    const { decidingFindings, nameInSentence, explain } = getRhythm(strip.rhythmId);
    return {
      kind: decidingFindings[0],
      heading: `The best name here is ${nameInSentence}`,
      reason: explain(strip, unit),
    };
  }
  const isQrsAbsent = kind === 'qrs' && findings.qrs.value === 'none';
  const clause = isQrsAbsent ? QRS_PRESENT_CLAUSE : chosen.criteria[kind].clause;
  return {
    kind,
    heading: `In ${chosen.nameInSentence}, ${resolveText(clause, unit)}`,
    reason: findings[kind].evidence,
  };
}
