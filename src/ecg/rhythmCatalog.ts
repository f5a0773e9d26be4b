import type { RhythmDef } from './rhythmDef';
import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmGroup, type RhythmId } from './rhythmIds';
import { acceleratedIdioventricular } from './rhythms/acceleratedIdioventricular';
import { acceleratedJunctional } from './rhythms/acceleratedJunctional';
import { asystole } from './rhythms/asystole';
import { atrialFibrillation } from './rhythms/atrialFibrillation';
import { atrialFlutter } from './rhythms/atrialFlutter';
import { atrialPaced } from './rhythms/atrialPaced';
import { avPaced } from './rhythms/avPaced';
import { bundleBranchBlock } from './rhythms/bundleBranchBlock';
import { completeHeartBlock } from './rhythms/completeHeartBlock';
import { failureToCapture } from './rhythms/failureToCapture';
import { failureToSense } from './rhythms/failureToSense';
import { firstDegreeBlock } from './rhythms/firstDegreeBlock';
import { idioventricular } from './rhythms/idioventricular';
import { junctional } from './rhythms/junctional';
import { junctionalTachycardia } from './rhythms/junctionalTachycardia';
import { mobitzI } from './rhythms/mobitzI';
import { mobitzII } from './rhythms/mobitzII';
import { multifocalAtrialTachycardia } from './rhythms/multifocalAtrialTachycardia';
import { normalSinus } from './rhythms/normalSinus';
import { pac } from './rhythms/pac';
import { pjc } from './rhythms/pjc';
import { preExcitation } from './rhythms/preExcitation';
import { pvc } from './rhythms/pvc';
import { sinusArrhythmia } from './rhythms/sinusArrhythmia';
import { sinusArtefact } from './rhythms/sinusArtefact';
import { sinusBradycardia } from './rhythms/sinusBradycardia';
import { sinusPause } from './rhythms/sinusPause';
import { sinusTachycardia } from './rhythms/sinusTachycardia';
import { svt } from './rhythms/svt';
import { torsades } from './rhythms/torsades';
import { twoToOneBlock } from './rhythms/twoToOneBlock';
import { ventricularFibrillation } from './rhythms/ventricularFibrillation';
import { ventricularPaced } from './rhythms/ventricularPaced';
import { ventricularStandstill } from './rhythms/ventricularStandstill';
import { ventricularTachycardia } from './rhythms/ventricularTachycardia';
import { vtRun } from './rhythms/vtRun';
import { wanderingPacemaker } from './rhythms/wanderingPacemaker';

const RHYTHMS_BY_ID: Readonly<Record<RhythmId, RhythmDef>> = {
  normalSinus,
  sinusBradycardia,
  sinusTachycardia,
  sinusArrhythmia,
  sinusPause,
  sinusArtefact,
  atrialFibrillation,
  atrialFlutter,
  svt,
  pac,
  wanderingPacemaker,
  multifocalAtrialTachycardia,
  junctional,
  acceleratedJunctional,
  junctionalTachycardia,
  pjc,
  pvc,
  vtRun,
  ventricularTachycardia,
  torsades,
  ventricularFibrillation,
  asystole,
  idioventricular,
  acceleratedIdioventricular,
  ventricularStandstill,
  firstDegreeBlock,
  mobitzI,
  mobitzII,
  twoToOneBlock,
  completeHeartBlock,
  bundleBranchBlock,
  preExcitation,
  atrialPaced,
  ventricularPaced,
  avPaced,
  failureToCapture,
  failureToSense,
};

export function getRhythm(rhythmId: RhythmId): RhythmDef {
  return RHYTHMS_BY_ID[rhythmId];
}

export const RHYTHMS: readonly RhythmDef[] = RHYTHM_IDS.map(getRhythm);

/** The members of `rhythmIds` that belong to `group`. */
export function filterByGroup(rhythmIds: readonly RhythmId[], group: RhythmGroup): RhythmId[] {
  return rhythmIds.filter((rhythmId) => getRhythm(rhythmId).group === group);
}

export function getCoreRhythmIds(group: RhythmGroup): RhythmId[] {
  return filterByGroup(CORE_RHYTHM_IDS, group);
}
