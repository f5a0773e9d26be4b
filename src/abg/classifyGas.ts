import type { Compensation, GasOutcome, GasValues, PrimaryDisorder } from './abgCase';
import { getLevel, MIDPOINT_PH } from './normalRanges';

/** Returns null for a normal, mixed or undecidable gas. */
export function classifyGas(gas: GasValues): GasOutcome | null {
  const primary = findPrimaryDisorder(gas);
  const compensation = findCompensation(gas);
  return primary && compensation ? { primary, compensation } : null;
}

/** The primary is the only system that pushes the pH to the side of 7.40 where it lies. */
function findPrimaryDisorder(gas: GasValues): PrimaryDisorder | null {
  if (gas.pH === MIDPOINT_PH) return null;
  const isAcidSide = gas.pH < MIDPOINT_PH;
  const isRespiratory = getLevel(gas, 'paco2') === (isAcidSide ? 'high' : 'low');
  const isMetabolic = getLevel(gas, 'hco3') === (isAcidSide ? 'low' : 'high');
  if (isRespiratory === isMetabolic) return null;
  if (isRespiratory) return isAcidSide ? 'respiratoryAcidosis' : 'respiratoryAlkalosis';
  return isAcidSide ? 'metabolicAcidosis' : 'metabolicAlkalosis';
}

function findCompensation(gas: GasValues): Compensation | null {
  const areBothAbnormal = getLevel(gas, 'paco2') !== 'normal' && getLevel(gas, 'hco3') !== 'normal';
  if (getLevel(gas, 'pH') === 'normal') return areBothAbnormal ? 'full' : null;
  return areBothAbnormal ? 'partial' : 'none';
}
