import type { RhythmId } from '@/ecg/rhythmIds';
import type { LayOutRhythm } from '@/ecg/timing/layout';

import { layOutNormalSinus } from './normalSinus';
import { layOutSinusBradycardia } from './sinusBradycardia';
import { layOutSinusTachycardia } from './sinusTachycardia';
import { layOutAtrialFibrillation } from './atrialFibrillation';
import { layOutAtrialFlutter } from './atrialFlutter';
import { layOutSvt } from './svt';
import { layOutJunctional } from './junctional';
import { layOutPvc } from './pvc';
import { layOutVentricularTachycardia } from './ventricularTachycardia';
import { layOutVentricularFibrillation } from './ventricularFibrillation';
import { layOutAsystole } from './asystole';
import { layOutFirstDegreeBlock } from './firstDegreeBlock';
import { layOutMobitzI } from './mobitzI';
import { layOutMobitzII } from './mobitzII';
import { layOutCompleteHeartBlock } from './completeHeartBlock';

export const LAYOUTS: Record<RhythmId, LayOutRhythm> = {
  normalSinus: layOutNormalSinus,
  sinusBradycardia: layOutSinusBradycardia,
  sinusTachycardia: layOutSinusTachycardia,
  atrialFibrillation: layOutAtrialFibrillation,
  atrialFlutter: layOutAtrialFlutter,
  svt: layOutSvt,
  junctional: layOutJunctional,
  pvc: layOutPvc,
  ventricularTachycardia: layOutVentricularTachycardia,
  ventricularFibrillation: layOutVentricularFibrillation,
  asystole: layOutAsystole,
  firstDegreeBlock: layOutFirstDegreeBlock,
  mobitzI: layOutMobitzI,
  mobitzII: layOutMobitzII,
  completeHeartBlock: layOutCompleteHeartBlock,
};
