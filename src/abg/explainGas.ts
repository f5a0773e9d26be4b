import type { GasValues, LabeledGas, PrimaryDisorder } from './abgCase';
import { ANALYTE_NAMES, DISORDER_NAMES, formatAnalyteValue, formatNormalRange } from './gasWording';
import { getLevel, MIDPOINT_PH, NORMAL_RANGES, type Analyte, type Level } from './normalRanges';

interface DisorderRoles {
  readonly cause: Analyte;
  readonly compensator: Analyte;
  readonly compensatingOrgans: string;
}

const RESPIRATORY: DisorderRoles = {
  cause: 'paco2',
  compensator: 'hco3',
  compensatingOrgans: 'kidneys',
};
const METABOLIC: DisorderRoles = {
  cause: 'hco3',
  compensator: 'paco2',
  compensatingOrgans: 'lungs',
};
const DISORDER_ROLES: Readonly<Record<PrimaryDisorder, DisorderRoles>> = {
  respiratoryAcidosis: RESPIRATORY,
  respiratoryAlkalosis: RESPIRATORY,
  metabolicAcidosis: METABOLIC,
  metabolicAlkalosis: METABOLIC,
};

const LEVEL_PREPOSITIONS: Readonly<Record<Level, string>> = {
  low: 'below',
  normal: 'within',
  high: 'above',
};

const LEVEL_MEANINGS: Readonly<Record<Analyte, Readonly<Record<Level, string>>>> = {
  pH: {
    low: 'A low pH means acidosis.',
    normal: 'A normal pH does not rule out a disorder, so note which side of 7.40 it is on.',
    high: 'A high pH means alkalosis.',
  },
  paco2: {
    low: 'CO₂ acts as an acid, so too little pushes the pH up, towards alkaline.',
    normal: 'The lungs are not pushing the pH either way.',
    high: 'CO₂ acts as an acid, so too much pushes the pH down, towards acid.',
  },
  hco3: {
    low: 'Bicarbonate is a base, so too little pushes the pH down, towards acid.',
    normal: 'Bicarbonate is not pushing the pH either way.',
    high: 'Bicarbonate is a base, so too much pushes the pH up, towards alkaline.',
  },
};

export function explainLevel(gas: GasValues, analyte: Analyte): string {
  const level = getLevel(gas, analyte);
  const position = `${LEVEL_PREPOSITIONS[level]} the normal range of ${formatNormalRange(analyte)}`;
  const { min, max } = NORMAL_RANGES[analyte];
  const limitNote = [min, max].includes(gas[analyte]) ? ', which includes its limits' : '';
  return `The ${quoteValue(gas, analyte)} is ${position}${limitNote}. ${LEVEL_MEANINGS[analyte][level]}`;
}

export function explainOutcome(gas: LabeledGas): string {
  return `${explainPrimary(gas)} ${explainCompensation(gas)}`;
}

function explainPrimary(gas: LabeledGas): string {
  const { primary, compensation } = gas;
  const { cause } = DISORDER_ROLES[primary];
  const side = gas.pH < MIDPOINT_PH ? 'acidic' : 'alkaline';
  const phState = compensation === 'full' ? `normal, but on the ${side} side of 7.40` : side;
  return (
    `The ${quoteValue(gas, 'pH')} is ${phState}. ` +
    `The ${getLevel(gas, cause)} ${quoteValue(gas, cause)} pushes it that way, ` +
    `so this is ${DISORDER_NAMES[primary].toLowerCase()}.`
  );
}

function explainCompensation(gas: LabeledGas): string {
  const { primary, compensation } = gas;
  const { compensator, compensatingOrgans } = DISORDER_ROLES[primary];
  const value = quoteValue(gas, compensator);
  if (compensation === 'none')
    return `The ${value} is still normal, so the disorder is uncompensated.`;

  const response = `The ${getLevel(gas, compensator)} ${value} shows the ${compensatingOrgans} pushing back`;
  return compensation === 'partial'
    ? `${response}, but the pH is still abnormal, so compensation is partial.`
    : `${response}, and the pH is back in range, so compensation is full.`;
}

function quoteValue(gas: GasValues, analyte: Analyte): string {
  return `${ANALYTE_NAMES[analyte]} of ${formatAnalyteValue(analyte, gas[analyte])}`;
}
