import { filterByGroup, getCoreRhythmIds } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';

/** In the order of the guided path. The ids are saved with a session, so they must not be renamed. */
export const CORE_STAGE_IDS = ['sinus', 'atrial', 'junctional', 'ventricular', 'blocks'] as const;

export const RHYTHM_STAGE_IDS = [
  ...CORE_STAGE_IDS,
  'moreSinus',
  'moreAtrial',
  'moreJunctional',
  'moreVentricular',
  'moreBlocks',
  'paced',
] as const;

export type RhythmStageId = (typeof RHYTHM_STAGE_IDS)[number];

const FURTHER_RHYTHM_IDS = RHYTHM_IDS.filter((rhythmId) => !CORE_RHYTHM_IDS.includes(rhythmId));

export const STAGE_RHYTHM_IDS: Readonly<Record<RhythmStageId, readonly RhythmId[]>> = {
  sinus: getCoreRhythmIds('sinus'),
  atrial: getCoreRhythmIds('atrial'),
  junctional: getCoreRhythmIds('junctional'),
  ventricular: getCoreRhythmIds('ventricular'),
  blocks: getCoreRhythmIds('blocks'),
  moreSinus: filterByGroup(FURTHER_RHYTHM_IDS, 'sinus'),
  moreAtrial: filterByGroup(FURTHER_RHYTHM_IDS, 'atrial'),
  moreJunctional: filterByGroup(FURTHER_RHYTHM_IDS, 'junctional'),
  moreVentricular: filterByGroup(FURTHER_RHYTHM_IDS, 'ventricular'),
  moreBlocks: filterByGroup(FURTHER_RHYTHM_IDS, 'blocks'),
  paced: filterByGroup(FURTHER_RHYTHM_IDS, 'paced'),
};

export function getStageId(rhythmId: RhythmId): RhythmStageId {
  const stageId = RHYTHM_STAGE_IDS.find((id) => STAGE_RHYTHM_IDS[id].includes(rhythmId));
  if (!stageId) throw new RangeError(`No stage holds rhythmId ${rhythmId}`);
  return stageId;
}

export function listStageRhythms(stageIds: readonly RhythmStageId[]): RhythmId[] {
  return stageIds.flatMap((stageId) => STAGE_RHYTHM_IDS[stageId]);
}
