import type { RhythmDef } from './rhythmDef';
import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmGroup, type RhythmId } from './rhythmIds';
import { asystole } from './rhythms/asystole';
import { atrialFibrillation } from './rhythms/atrialFibrillation';
import { atrialFlutter } from './rhythms/atrialFlutter';
import { completeHeartBlock } from './rhythms/completeHeartBlock';
import { firstDegreeBlock } from './rhythms/firstDegreeBlock';
import { junctional } from './rhythms/junctional';
import { mobitzI } from './rhythms/mobitzI';
import { mobitzII } from './rhythms/mobitzII';
import { normalSinus } from './rhythms/normalSinus';
import { pvc } from './rhythms/pvc';
import { sinusBradycardia } from './rhythms/sinusBradycardia';
import { sinusTachycardia } from './rhythms/sinusTachycardia';
import { svt } from './rhythms/svt';
import { ventricularFibrillation } from './rhythms/ventricularFibrillation';
import { ventricularTachycardia } from './rhythms/ventricularTachycardia';

const RHYTHMS_BY_ID: Readonly<Record<RhythmId, RhythmDef>> = {
  normalSinus,
  sinusBradycardia,
  sinusTachycardia,
  atrialFibrillation,
  atrialFlutter,
  svt,
  junctional,
  pvc,
  ventricularTachycardia,
  ventricularFibrillation,
  asystole,
  firstDegreeBlock,
  mobitzI,
  mobitzII,
  completeHeartBlock,
};

export function getRhythm(rhythmId: RhythmId): RhythmDef {
  return RHYTHMS_BY_ID[rhythmId];
}

export const RHYTHMS: readonly RhythmDef[] = RHYTHM_IDS.map(getRhythm);

export function getRhythmsInGroup(group: RhythmGroup): RhythmDef[] {
  return RHYTHMS.filter((rhythm) => rhythm.group === group);
}

/** The members of `rhythmIds` that belong to `group`. */
export function filterByGroup(rhythmIds: readonly RhythmId[], group: RhythmGroup): RhythmId[] {
  return rhythmIds.filter((rhythmId) => getRhythm(rhythmId).group === group);
}

export function getCoreRhythmIds(group: RhythmGroup): RhythmId[] {
  return filterByGroup(CORE_RHYTHM_IDS, group);
}
