import type { Duration, GasValues, PrimaryDisorder } from './abgCase';
import {
  getCompensator,
  getDistanceOutsideBand,
  getExpectedBand,
  getExpectedHco3,
} from './expectedCompensation';
import { roundToDecimals } from './gasEquations';
import { BASELINE_HCO3, BASELINE_PACO2, getLevel, MIDPOINT_PH, type Level } from './normalRanges';

export const MAX_NORMAL_GAP = 12;
/** A gap between normal and this is borderline, and alone shows no acidosis. */
export const MIN_RAISED_GAP = 18;
/** The delta ratio of a lone raised-gap acidosis is at least `min` and less than `max`. */
export const DELTA_RATIO_LIMITS = { min: 0.8, max: 2 } as const;
/** Reports and worked examples round to whole units, so this far outside a band still fits it. */
const ROUNDING_ALLOWANCE = 0.5;

export interface AcidBaseValues extends GasValues {
  /** mEq/L */
  readonly sodium: number;
  /** mEq/L */
  readonly chloride: number;
  /** Of a respiratory disorder. If omitted, any response from acute to chronic fits. */
  readonly duration?: Duration;
}

/** A process, with metabolic acidosis divided by its anion gap. */
export type Component =
  Exclude<PrimaryDisorder, 'metabolicAcidosis'> | 'raisedGapAcidosis' | 'normalGapAcidosis';

export interface GasInterpretation {
  /** Every disorder present, the primary first. Empty for a normal gas. */
  readonly processes: readonly PrimaryDisorder[];
  /** `processes` in more detail: both kinds of metabolic acidosis can be present. */
  readonly components: readonly Component[];
  readonly phLevel: Level;
  /** What pH, PaCO2 and HCO3 show. Null if all are normal, even with a raised gap. */
  readonly primary: PrimaryDisorder | null;
  /** The compensating value against its expected band. */
  readonly compensationLevel: Level;
  /** Na − Cl − HCO3, assuming a normal albumin. */
  readonly anionGap: number;
  readonly isGapRaised: boolean;
  /** Null unless the gap is raised and HCO3 has fallen. */
  readonly deltaRatio: number | null;
  /** The metabolic disorder that the delta ratio adds to a raised-gap acidosis. */
  readonly deltaComponent: 'normalGapAcidosis' | 'metabolicAlkalosis' | null;
}

const DISORDERS_BY_LEVEL = {
  paco2: { low: 'respiratoryAlkalosis', normal: null, high: 'respiratoryAcidosis' },
  hco3: { low: 'metabolicAcidosis', normal: null, high: 'metabolicAlkalosis' },
} as const;

export function interpretGas(gas: AcidBaseValues): GasInterpretation {
  const primary = findPrimaryDisorder(gas);
  const compensationLevel = primary ? getCompensationLevel(gas, primary) : 'normal';
  const anionGap = roundToDecimals(gas.sodium - gas.chloride - gas.hco3, 2);
  const isGapRaised = anionGap >= MIN_RAISED_GAP;
  const deltaComponent = isGapRaised ? findDeltaComponent(gas, anionGap, primary) : null;
  const acidosis = isGapRaised ? 'raisedGapAcidosis' : 'normalGapAcidosis';
  const components = listDistinct<Component>([
    ...[primary, primary && getSecondDisorder(primary, compensationLevel)].map((disorder) =>
      disorder === 'metabolicAcidosis' ? acidosis : disorder,
    ),
    isGapRaised ? acidosis : null,
    deltaComponent,
  ]);
  return {
    processes: listDistinct(components.map(getProcess)),
    components,
    phLevel: getLevel(gas, 'pH'),
    primary,
    compensationLevel,
    anionGap,
    isGapRaised,
    deltaRatio: isGapRaised ? getDeltaRatio(anionGap, BASELINE_HCO3 - gas.hco3) : null,
    deltaComponent,
  };
}

export function getProcess(component: Component): PrimaryDisorder {
  const isAcidosis = component === 'raisedGapAcidosis' || component === 'normalGapAcidosis';
  return isAcidosis ? 'metabolicAcidosis' : component;
}

/** The disorder that puts the compensating value at `compensationLevel`. */
export function getSecondDisorder(
  primary: PrimaryDisorder,
  compensationLevel: Level,
): PrimaryDisorder | null {
  return DISORDERS_BY_LEVEL[getCompensator(primary)][compensationLevel];
}

function findPrimaryDisorder(gas: AcidBaseValues): PrimaryDisorder | null {
  const respiratory = DISORDERS_BY_LEVEL.paco2[getLevel(gas, 'paco2')];
  const metabolic = DISORDERS_BY_LEVEL.hco3[getLevel(gas, 'hco3')];
  // A pH of exactly 7.40 has no side. A duration says that a respiratory disorder is known.
  if (gas.pH === MIDPOINT_PH) return (gas.duration && respiratory) ?? metabolic ?? respiratory;

  const isAcidSide = gas.pH < MIDPOINT_PH;
  const respiratoryCause = isAcidSide ? 'respiratoryAcidosis' : 'respiratoryAlkalosis';
  const metabolicCause = isAcidSide ? 'metabolicAcidosis' : 'metabolicAlkalosis';
  const isRespiratory = respiratory === respiratoryCause;
  if (isRespiratory !== (metabolic === metabolicCause)) {
    return isRespiratory ? respiratoryCause : metabolicCause;
  }
  if (!isRespiratory && getLevel(gas, 'pH') === 'normal') return metabolic ?? respiratory;

  // Both values explain the pH, or neither does: take the one that changes [H+] by more.
  const respiratoryFactor = gas.paco2 / BASELINE_PACO2;
  const metabolicFactor = BASELINE_HCO3 / gas.hco3;
  const isRespiratoryLarger = isAcidSide
    ? respiratoryFactor > metabolicFactor
    : respiratoryFactor < metabolicFactor;
  return isRespiratoryLarger ? respiratoryCause : metabolicCause;
}

function getCompensationLevel(gas: AcidBaseValues, primary: PrimaryDisorder): Level {
  const band = getExpectedBand(primary, gas, gas.duration);
  if (getDistanceOutsideBand(gas, band) <= ROUNDING_ALLOWANCE) return 'normal';
  const level = gas[band.analyte] < band.min ? 'low' : 'high';
  // Near an HCO3 of 24 the metabolic formulas miss 40, and would call a normal PaCO2 excessive.
  const isExcessive = primary === (level === 'low' ? 'metabolicAcidosis' : 'metabolicAlkalosis');
  return isExcessive && getLevel(gas, 'paco2') === 'normal' ? 'normal' : level;
}

function getDeltaRatio(anionGap: number, hco3Fall: number): number | null {
  return hco3Fall > 0 ? roundToDecimals((anionGap - MAX_NORMAL_GAP) / hco3Fall, 4) : null;
}

function findDeltaComponent(
  { paco2, hco3, duration = 'acute' }: AcidBaseValues,
  anionGap: number,
  primary: PrimaryDisorder | null,
): GasInterpretation['deltaComponent'] {
  const ratio = getDeltaRatio(anionGap, BASELINE_HCO3 - hco3);
  if (ratio !== null && ratio < DELTA_RATIO_LIMITS.min) return 'normalGapAcidosis';
  // The HCO3 that a respiratory acidosis retains is not a metabolic alkalosis.
  const startingHco3 =
    primary === 'respiratoryAcidosis' ? getExpectedHco3(primary, paco2, duration) : BASELINE_HCO3;
  const adjustedRatio = getDeltaRatio(anionGap, startingHco3 - hco3) ?? Infinity;
  return adjustedRatio >= DELTA_RATIO_LIMITS.max ? 'metabolicAlkalosis' : null;
}

function listDistinct<Item>(items: readonly (Item | null)[]): Item[] {
  return [...new Set(items)].filter((item) => item !== null);
}
