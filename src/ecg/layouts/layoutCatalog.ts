import type { RhythmId } from '@/ecg/rhythmIds';
import type { LayoutsByLevel } from '@/ecg/timing/layout';

import { asystoleLayouts } from './asystole';
import { atrialFibrillationLayouts } from './atrialFibrillation';
import { atrialFlutterLayouts } from './atrialFlutter';
import { completeHeartBlockLayouts } from './completeHeartBlock';
import { firstDegreeBlockLayouts } from './firstDegreeBlock';
import { junctionalLayouts } from './junctional';
import { mobitzILayouts } from './mobitzI';
import { mobitzIILayouts } from './mobitzII';
import { normalSinusLayouts } from './normalSinus';
import { pvcLayouts } from './pvc';
import { sinusBradycardiaLayouts } from './sinusBradycardia';
import { sinusTachycardiaLayouts } from './sinusTachycardia';
import { svtLayouts } from './svt';
import { ventricularFibrillationLayouts } from './ventricularFibrillation';
import { ventricularTachycardiaLayouts } from './ventricularTachycardia';

export const LAYOUTS_BY_RHYTHM: Readonly<Record<RhythmId, LayoutsByLevel>> = {
  normalSinus: normalSinusLayouts,
  sinusBradycardia: sinusBradycardiaLayouts,
  sinusTachycardia: sinusTachycardiaLayouts,
  atrialFibrillation: atrialFibrillationLayouts,
  atrialFlutter: atrialFlutterLayouts,
  svt: svtLayouts,
  junctional: junctionalLayouts,
  pvc: pvcLayouts,
  ventricularTachycardia: ventricularTachycardiaLayouts,
  ventricularFibrillation: ventricularFibrillationLayouts,
  asystole: asystoleLayouts,
  firstDegreeBlock: firstDegreeBlockLayouts,
  mobitzI: mobitzILayouts,
  mobitzII: mobitzIILayouts,
  completeHeartBlock: completeHeartBlockLayouts,
};
