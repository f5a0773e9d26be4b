import type { AbgCase } from '@/abg/abgCase';
import { getPicture, PICTURE_IDS, type PictureId } from '@/abg/advanced/clinicalPictures';
import { generateAdvancedCase } from '@/abg/advanced/generateAdvancedCase';
import { getOutcomeId } from '@/abg/gasOutcomes';
import type { CaseSelection } from '@/abg/generateCase';
import type { Random } from '@/random/mulberry32';
import { sampleSeed, sampleWeightedItem } from '@/random/sampling';

import type { GasKind, GasQuestion } from './question';

export interface GasSelection {
  readonly random: Random;
  readonly createAbgCase: (seed: number, selection: CaseSelection) => AbgCase;
  /** Takes an id from getGasOutcomeId. */
  readonly getGasWeight: (outcomeId: string) => number;
}

/** Pictures with the same disorders share an id, so a miss raises the weight of them all. */
function getPictureOutcomeId(pictureId: PictureId): string {
  return getPicture(pictureId).components.join('+');
}

export function getGasOutcomeId(question: GasQuestion): string {
  switch (question.kind) {
    case 'abg':
    case 'quickAbg':
      return getOutcomeId(question.abgCase);
    case 'advancedAbg':
      return getPictureOutcomeId(question.advancedCase.pictureId);
  }
}

function pickAbgCases(count: number, selection: GasSelection): AbgCase[] {
  const { random, createAbgCase, getGasWeight } = selection;
  const abgCases: AbgCase[] = [];
  while (abgCases.length < count) {
    const abgCase = createAbgCase(sampleSeed(random), {
      getWeight: (outcome) => getGasWeight(getOutcomeId(outcome)),
      excludedGases: abgCases,
    });
    abgCases.push(abgCase);
  }
  return abgCases;
}

function pickPictures(count: number, { random, getGasWeight }: GasSelection): PictureId[] {
  const pictureIds: PictureId[] = [];
  const getWeight = (id: PictureId): number => getGasWeight(getPictureOutcomeId(id));
  while (pictureIds.length < count) {
    const unusedIds = PICTURE_IDS.filter((id) => !pictureIds.includes(id));
    pictureIds.push(sampleWeightedItem(random, unusedIds, getWeight));
  }
  return pictureIds;
}

/** No gas or clinical picture is asked twice. */
export function pickGasQuestions(
  kind: GasKind,
  count: number,
  selection: GasSelection,
): GasQuestion[] {
  switch (kind) {
    case 'abg':
    case 'quickAbg':
      return pickAbgCases(count, selection).map((abgCase) => ({ kind, abgCase }));
    case 'advancedAbg':
      return pickPictures(count, selection).map((pictureId) => ({
        kind,
        advancedCase: generateAdvancedCase(pictureId, sampleSeed(selection.random)),
      }));
  }
}
