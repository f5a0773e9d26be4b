import type { GasValues, LabeledGas, PrimaryDisorder } from './abgCase';
import {
  getCompensator,
  getDistanceOutsideBand,
  getExpectedBand,
  getExpectedPaco2,
  isMetabolic,
  METABOLIC_RULES,
} from './expectedCompensation';
import { formatPressureWithUnit, type GasUnit } from './gasUnits';
import { DISORDER_NAMES, formatNormalRange, LEVEL_PREPOSITIONS, quoteValue } from './gasWording';
import { getLevel, MIDPOINT_PH, NORMAL_RANGES, type Analyte, type Level } from './normalRanges';

const LEVEL_MEANINGS: Readonly<Record<Analyte, Readonly<Record<Level, string>>>> = {
  pH: {
    low: 'A low pH is acidaemia, and the process behind it is an acidosis.',
    normal: 'A normal pH does not rule out a disorder, so note which side of 7.40 it is on.',
    high: 'A high pH is alkalaemia, and the process behind it is an alkalosis.',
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

export function explainLevel(gas: GasValues, analyte: Analyte, unit: GasUnit): string {
  return `${explainPosition(gas, analyte, unit)} ${LEVEL_MEANINGS[analyte][getLevel(gas, analyte)]}`;
}

export function explainPosition(gas: GasValues, analyte: Analyte, unit: GasUnit): string {
  const level = getLevel(gas, analyte);
  const position = `${LEVEL_PREPOSITIONS[level]} the normal range of ${formatNormalRange(analyte, unit)}`;
  const { min, max } = NORMAL_RANGES[analyte];
  const limitNote = [min, max].includes(gas[analyte]) ? ', which includes its limits' : '';
  return `The ${quoteValue(gas, analyte, unit)} is ${position}${limitNote}.`;
}

export function explainOutcome(gas: LabeledGas, unit: GasUnit): string {
  return [
    explainPrimary(gas, gas.primary, unit),
    explainCompensation(gas, unit),
    explainExamConvention(gas, unit),
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}

export function explainPrimary(gas: GasValues, primary: PrimaryDisorder, unit: GasUnit): string {
  const cause = isMetabolic(primary) ? 'hco3' : 'paco2';
  const phStates: Record<Level, string> = {
    low: 'shows acidaemia',
    normal: `is normal, but on the ${gas.pH < MIDPOINT_PH ? 'acid' : 'alkaline'} side of 7.40`,
    high: 'shows alkalaemia',
  };
  return (
    `The ${quoteValue(gas, 'pH', unit)} ${phStates[getLevel(gas, 'pH')]}. ` +
    `The ${getLevel(gas, cause)} ${quoteValue(gas, cause, unit)} pushes it that way, ` +
    `so this is ${DISORDER_NAMES[primary].toLowerCase()}.`
  );
}

function explainCompensation(gas: LabeledGas, unit: GasUnit): string {
  const { primary, compensation } = gas;
  const compensator = getCompensator(primary);
  const value = quoteValue(gas, compensator, unit);
  if (compensation === 'none') {
    return `The ${value} is still normal, so the disorder is uncompensated.`;
  }

  const response = `The ${getLevel(gas, compensator)} ${value} shows the ${isMetabolic(primary) ? 'lungs' : 'kidneys'} pushing back`;
  return compensation === 'partial'
    ? `${response}, but the pH is still abnormal, so compensation is partial.`
    : `${response}, and the pH is back in range, so compensation is full.`;
}

/** Returns null if the compensation formula fits `gas`, as it does for every respiratory case. */
function explainExamConvention(gas: LabeledGas, unit: GasUnit): string | null {
  const { primary, paco2, hco3 } = gas;
  if (!isMetabolic(primary)) return null;
  if (getDistanceOutsideBand(gas, getExpectedBand(primary, gas)) <= 0) return null;
  const expectedPaco2 = getExpectedPaco2(primary, hco3);
  const second = paco2 > expectedPaco2 ? 'acidosis' : 'alkalosis';
  return (
    `That is the exam’s name for it. At this HCO₃⁻, ${METABOLIC_RULES[primary].name} expects a ` +
    `PaCO₂ of about ${formatPressureWithUnit(expectedPaco2, unit)}, ` +
    `so a clinician would also consider a respiratory ${second}.`
  );
}
