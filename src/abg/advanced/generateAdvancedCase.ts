import { createRandom, type Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem } from '@/random/sampling';

import { calculateAlveolarOxygenMmHg, createGas } from '../gasEquations';
import type { Component } from '../interpretGas';
import { isInRange, type ValueRange } from '../normalRanges';
import { assessOxygenation } from '../oxygenation';

import { interpretCase, type AdvancedCase } from './advancedCase';
import { getPicture, type Limits, type PictureId } from './clinicalPictures';
import { isDisputed } from './isDisputed';

const PH_RANGE: ValueRange = { min: 7.03, max: 7.64 };
const MIN_PAO2_MMHG = 42;
const NORMAL_SODIUM: Limits = [136, 144];
const NORMAL_CHLORIDE: ValueRange = { min: 98, max: 107 };
/** The PaO2 as a percentage of alveolar oxygen, which changes little with the oxygen given. */
const HEALTHY_TRANSFER_PERCENT: Limits = [84, 93];
const DISEASED_TRANSFER_PERCENT: Limits = [28, 74];
const MAX_DRAW_COUNT = 10_000;

/** Redraws until the numbers alone give the picture's reading, and no course would dispute it. */
export function generateAdvancedCase(pictureId: PictureId, seed: number): AdvancedCase {
  const random = createRandom(seed);
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
    const candidate = sampleCase(pictureId, random);
    if (isInGeneratedRange(candidate) && matchesPicture(candidate) && !isDisputed(candidate)) {
      return candidate;
    }
  }
  throw new RangeError(`generateAdvancedCase: no case for pictureId ${pictureId}, seed ${seed}`);
}

function sampleCase(pictureId: PictureId, random: Random): AdvancedCase {
  const picture = getPicture(pictureId);
  const paco2 = sampleInteger(random, ...picture.limits.paco2);
  const hco3 = sampleInteger(random, ...picture.limits.hco3);
  const sodium = sampleInteger(random, ...(picture.sodium ?? NORMAL_SODIUM));
  const chloride = sodium - hco3 - sampleInteger(random, ...picture.limits.gap);
  const oxygenPercent = sampleItem(random, picture.presentation.oxygenPercents);
  const transfer = picture.hasLungDisease ? DISEASED_TRANSFER_PERCENT : HEALTHY_TRANSFER_PERCENT;
  const alveolarMmHg = calculateAlveolarOxygenMmHg(paco2, oxygenPercent);
  const pao2 = Math.floor((alveolarMmHg * sampleInteger(random, ...transfer)) / 100);
  return { pictureId, ...createGas(paco2, hco3), pao2, oxygenPercent, sodium, chloride };
}

function isInGeneratedRange({ pH, pao2 }: AdvancedCase): boolean {
  return isInRange(pH, PH_RANGE) && pao2 >= MIN_PAO2_MMHG;
}

function matchesPicture(candidate: AdvancedCase): boolean {
  const { components, oxygenation } = getPicture(candidate.pictureId);
  return (
    assessOxygenation(candidate) === oxygenation &&
    interpretCase(candidate).components.join() === components.join() &&
    isChloridePlausible(candidate.chloride, components)
  );
}

/** Every picture's alkalosis comes from losing chloride, and every normal-gap acidosis gains it. */
function isChloridePlausible(chloride: number, components: readonly Component[]): boolean {
  if (components.includes('metabolicAlkalosis')) return chloride < NORMAL_CHLORIDE.min;
  const isHigh = chloride > NORMAL_CHLORIDE.max;
  return isHigh === components.includes('normalGapAcidosis');
}
