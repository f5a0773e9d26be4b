import { createRandom, type Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem, sampleWeightedItem } from '@/random/sampling';

import type { AbgCase, GasOutcome, GasValues, LabeledGas } from './abgCase';
import { calculateAlveolarOxygenMmHg, ROOM_AIR_PERCENT } from './gasEquations';
import { GAS_OUTCOMES, isSameOutcome } from './gasOutcomes';
import { GAS_POOL } from './gasPool';
import { FAILURE_PAO2 } from './oxygenation';

const MIN_GRADIENT_MMHG = 5;
const MAX_GRADIENT_MMHG = 25;
const MIN_PAO2_MMHG = 40;

export interface CaseSelection {
  readonly getWeight: (outcome: GasOutcome) => number;
  readonly excludedGases: readonly GasValues[];
}

const UNIFORM_SELECTION: CaseSelection = { getWeight: () => 1, excludedGases: [] };

/** The outcome is drawn first, so its probability does not depend on how many gases it has. */
export function generateCase(
  seed: number,
  { getWeight, excludedGases }: CaseSelection = UNIFORM_SELECTION,
): AbgCase {
  const random = createRandom(seed);
  const gases = GAS_POOL.filter(
    (gas) => !excludedGases.some(({ paco2, hco3 }) => gas.paco2 === paco2 && gas.hco3 === hco3),
  );
  const outcomes = GAS_OUTCOMES.filter((item) => gases.some((gas) => isSameOutcome(gas, item)));
  const outcome = sampleWeightedItem(random, outcomes, getWeight);
  const candidates = gases.filter((gas) => isSameOutcome(gas, outcome));
  const gas = sampleItem(random, candidates);
  return { ...gas, pao2: samplePao2(random, gas) };
}

/** The alveolar oxygen, less an alveolar-arterial gradient. */
function samplePao2(random: Random, { paco2, primary }: LabeledGas): number {
  const alveolarMmHg = calculateAlveolarOxygenMmHg(paco2, ROOM_AIR_PERCENT);
  // Otherwise the high PaCO2 that compensates for an alkalosis would be explained as type 2 failure.
  const floorMmHg = primary === 'respiratoryAcidosis' ? MIN_PAO2_MMHG : FAILURE_PAO2;
  const minMmHg = Math.max(floorMmHg, alveolarMmHg - MAX_GRADIENT_MMHG);
  return sampleInteger(random, minMmHg, alveolarMmHg - MIN_GRADIENT_MMHG);
}
