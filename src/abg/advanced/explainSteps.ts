import type { Duration, PrimaryDisorder } from '../abgCase';
import {
  getCompensator,
  getExpectedBand,
  getExpectedHco3,
  getExpectedPaco2,
  isMetabolic,
  METABOLIC_RULES,
  type MetabolicDisorder,
  type RespiratoryDisorder,
} from '../expectedCompensation';
import { explainPosition, explainPrimary } from '../explainGas';
import { CONCENTRATION_UNITS, formatPressure, type GasUnit } from '../gasUnits';
import { ANALYTE_NAMES, DISORDER_NAMES, LEVEL_PREPOSITIONS, quoteValue } from '../gasWording';
import { DELTA_RATIO_LIMITS, getSecondDisorder, MAX_NORMAL_GAP } from '../interpretGas';
import { BASELINE_HCO3, BASELINE_PACO2, getLevel, type Level } from '../normalRanges';

import { getCaseDuration, interpretCase, type AdvancedCase } from './advancedCase';
import { formatExpectedPaco2, formatHco3Formula, formatPaco2Formula } from './formulaText';

// No reason names what a later step asks.

const PH_MEANINGS: Readonly<Record<Level, string>> = {
  low: 'That is acidaemia.',
  normal: 'An acidosis or alkalosis can still be at work behind a normal pH.',
  high: 'That is alkalaemia.',
};

export function explainPh(gas: AdvancedCase, unit: GasUnit): string {
  return `${explainPosition(gas, 'pH', unit)} ${PH_MEANINGS[getLevel(gas, 'pH')]}`;
}

export function explainPrimaryDisorder(gas: AdvancedCase, unit: GasUnit): string {
  const { primary } = interpretCase(gas);
  const paco2 = quoteValue(gas, 'paco2', unit);
  const hco3 = quoteValue(gas, 'hco3', unit);
  if (!primary) return `The pH, the ${paco2} and the ${hco3} are all normal.`;
  const levels = [getLevel(gas, 'paco2'), getLevel(gas, 'hco3')];
  const areBothCauses = levels.includes('low') && levels.includes('high');
  if (!areBothCauses) return explainPrimary(gas, primary, unit);
  return (
    `The ${paco2} and the ${hco3} both push the pH the way it has gone. ` +
    `They have moved ${formatChange(gas.paco2, BASELINE_PACO2)} and ` +
    `${formatChange(gas.hco3, BASELINE_HCO3)} from normal, so name the ${nameDisorder(primary)} first.`
  );
}

export function explainExpectedCompensation(gas: AdvancedCase, unit: GasUnit): string {
  const { primary, compensationLevel } = interpretCase(gas);
  if (!primary) return 'A normal HCO₃⁻ needs no compensation, so a normal PaCO₂ is as expected.';
  const working = isMetabolic(primary)
    ? formatPaco2Working(gas, primary, unit)
    : formatHco3Working(gas, primary, unit);
  return `${working} The ${quoteValue(gas, getCompensator(primary), unit)} is ${LEVEL_PREPOSITIONS[compensationLevel]} that range.`;
}

export function explainAnionGap(gas: AdvancedCase, unit: GasUnit): string {
  const { anionGap, isGapRaised } = interpretCase(gas);
  return (
    `Na⁺ − Cl⁻ − HCO₃⁻ is ${gas.sodium} − ${gas.chloride} − ${gas.hco3} = ${anionGap} ${CONCENTRATION_UNITS[unit]}. ` +
    `Up to ${MAX_NORMAL_GAP} is normal, so the gap is ${isGapRaised ? 'raised' : 'not raised'}.`
  );
}

export function explainFurtherDisorders(gas: AdvancedCase): string {
  const { primary, compensationLevel, isGapRaised } = interpretCase(gas);
  const second = primary && getSecondDisorder(primary, compensationLevel);
  const isAcidosisKnown = [primary, second].includes('metabolicAcidosis');
  const sentences = [
    primary && explainSecondDisorder(primary, compensationLevel),
    isGapRaised &&
      !isAcidosisKnown &&
      'A gap this wide points to a metabolic acidosis, whatever the pH.',
    isGapRaised ? explainDeltaRatio(gas) : 'The normal gap adds nothing more.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function explainSecondDisorder(primary: PrimaryDisorder, compensationLevel: Level): string {
  const name = ANALYTE_NAMES[getCompensator(primary)];
  const second = getSecondDisorder(primary, compensationLevel);
  if (!second) return `Compensation explains the ${name}.`;
  return `The ${name} is too ${compensationLevel} for compensation, which adds a ${nameDisorder(second)}.`;
}

function explainDeltaRatio(gas: AdvancedCase): string {
  const { anionGap, deltaRatio, deltaComponent } = interpretCase(gas);
  if (deltaRatio === null) {
    return `That acidosis should have lowered the HCO₃⁻ to about ${BASELINE_HCO3 - (anionGap - MAX_NORMAL_GAP)}, so metabolic alkalosis must be holding it up at ${gas.hco3}.`;
  }
  const { min, max } = DELTA_RATIO_LIMITS;
  const working = `The delta ratio is (${anionGap} − ${MAX_NORMAL_GAP}) ÷ (${BASELINE_HCO3} − ${gas.hco3}) = ${deltaRatio.toFixed(1)}.`;
  switch (deltaComponent) {
    case 'normalGapAcidosis':
      return `${working} That is under ${min}, which adds a normal-gap metabolic acidosis.`;
    case 'metabolicAlkalosis':
      return `${working} That is over ${max}, which adds a metabolic alkalosis.`;
    case null:
      return `${working} That is between ${min} and ${max}, which adds nothing more.`;
  }
}

function formatPaco2Working(gas: AdvancedCase, primary: MetabolicDisorder, unit: GasUnit): string {
  const { min, max } = getExpectedBand(primary, gas);
  const formula = formatPaco2Formula(primary, `${gas.hco3}`, unit);
  const expected = formatExpectedPaco2(getExpectedPaco2(primary, gas.hco3), unit);
  const band = `${formatExpectedPaco2(min, unit)} to ${formatExpectedPaco2(max, unit)} ${unit}`;
  return `By ${METABOLIC_RULES[primary].name}, ${formula} = ${expected}, so expect ${band}.`;
}

function formatHco3Working(gas: AdvancedCase, primary: RespiratoryDisorder, unit: GasUnit): string {
  const formatSum = (duration: Duration): string =>
    `${formatHco3Formula(primary, duration, formatPressure(gas.paco2, unit), unit)} ≈ ${Math.round(getExpectedHco3(primary, gas.paco2, duration))}`;
  const duration = getCaseDuration(gas);
  const { min, max } = getExpectedBand(primary, gas, duration);
  const working = duration
    ? `The history makes it ${duration}: ${formatSum(duration)}`
    : `The history fits anything from acute, ${formatSum('acute')}, to chronic, ${formatSum('chronic')}`;
  return `${working}, so expect ${Math.round(min)} to ${Math.round(max)} ${CONCENTRATION_UNITS[unit]}.`;
}

function formatChange(value: number, baseline: number): string {
  return `${Math.round((100 * Math.abs(value - baseline)) / baseline)}%`;
}

function nameDisorder(disorder: PrimaryDisorder): string {
  return DISORDER_NAMES[disorder].toLowerCase();
}
