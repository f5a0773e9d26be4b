import type { Duration } from '../abgCase';
import { DISORDER_PROFILES } from '../disorderProfiles';
import { getDistanceOutsideBand, getExpectedBand, isMetabolic } from '../expectedCompensation';
import { DISORDER_NAMES, joinNames } from '../gasWording';
import type { Component } from '../interpretGas';

import { getCaseDuration, interpretCase, type AdvancedCase } from './advancedCase';

export const COMPONENT_NAMES: Readonly<Record<Component, string>> = {
  ...DISORDER_NAMES,
  raisedGapAcidosis: 'Raised-gap metabolic acidosis',
  normalGapAcidosis: 'Normal-gap metabolic acidosis',
};

export const DURATION_NAMES: Readonly<Record<Duration, string>> = {
  acute: 'Acute',
  chronic: 'Chronic',
};

const COMPONENT_CAUSES: Readonly<Record<Component, readonly string[]>> = {
  respiratoryAcidosis: DISORDER_PROFILES.respiratoryAcidosis.causes,
  respiratoryAlkalosis: DISORDER_PROFILES.respiratoryAlkalosis.causes,
  metabolicAlkalosis: DISORDER_PROFILES.metabolicAlkalosis.causes,
  raisedGapAcidosis: [
    'Lactate, from shock, sepsis or a seizure',
    'Ketones, from diabetes, alcohol or starvation',
    'Kidney failure',
    'Poisoning with aspirin, methanol or ethylene glycol',
  ],
  normalGapAcidosis: [
    'Diarrhoea, or a high-output stoma or fistula',
    'A large volume of saline',
    'Renal tubular acidosis',
    'Acetazolamide, or adrenal insufficiency',
  ],
};

const CHRONIC_CAUSES: Readonly<Partial<Record<Component, readonly string[]>>> = {
  respiratoryAcidosis: [
    'Severe COPD',
    'Obesity hypoventilation',
    'Weak breathing muscles, as in motor neurone disease',
    'Severe curvature of the spine',
  ],
  respiratoryAlkalosis: ['Pregnancy', 'Liver disease', 'Lung fibrosis', 'Living at high altitude'],
};

interface CauseList {
  readonly disorderName: string;
  readonly causes: readonly string[];
}

/** For example "Acute respiratory alkalosis with raised-gap metabolic acidosis". */
export function formatDisorders(gas: AdvancedCase): string {
  const [first, ...others] = interpretCase(gas).components.map((id) => COMPONENT_NAMES[id]);
  if (!first) return 'No acid-base disorder';
  const course = describeCourse(gas);
  const primaryName = course ? `${course} ${first.toLowerCase()}` : first;
  if (others.length === 0) return primaryName;
  return `${primaryName} with ${joinNames(others).toLowerCase()}`;
}

export function listLikelyCauses(gas: AdvancedCase): CauseList[] {
  const isChronic = getCaseDuration(gas) === 'chronic';
  const causesByComponent = { ...COMPONENT_CAUSES, ...(isChronic && CHRONIC_CAUSES) };
  return interpretCase(gas).components.map((component) => ({
    disorderName: COMPONENT_NAMES[component],
    causes: causesByComponent[component],
  }));
}

/** Returns null unless the primary disorder is respiratory and its course is known. */
function describeCourse(gas: AdvancedCase): string | null {
  const { primary, compensationLevel } = interpretCase(gas);
  if (primary === null || isMetabolic(primary)) return null;
  const duration = getCaseDuration(gas);
  if (duration) return DURATION_NAMES[duration];
  const isOutside = (course: Duration): boolean =>
    getDistanceOutsideBand(gas, getExpectedBand(primary, gas, course)) > 0;
  const isBetween = compensationLevel === 'normal' && isOutside('acute') && isOutside('chronic');
  return isBetween ? 'Acute-on-chronic' : null;
}
