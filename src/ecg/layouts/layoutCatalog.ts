import type { RhythmId } from '@/ecg/rhythmIds';
import type { LayoutsByLevel } from '@/ecg/timing/layout';

import {
  asystoleLayouts,
  ventricularFibrillationLayouts,
  ventricularStandstillLayouts,
} from './arrestRhythms';
import { atrialFibrillationLayouts } from './atrialFibrillation';
import { atrialFlutterLayouts } from './atrialFlutter';
import { completeHeartBlockLayouts } from './completeHeartBlock';
import { failureToSenseLayouts } from './failureToSense';
import {
  acceleratedIdioventricularLayouts,
  idioventricularLayouts,
} from './idioventricularRhythms';
import {
  acceleratedJunctionalLayouts,
  junctionalLayouts,
  junctionalTachycardiaLayouts,
} from './junctionalRhythms';
import { mobitzILayouts } from './mobitzI';
import { mobitzIILayouts } from './mobitzII';
import { multifocalAtrialTachycardiaLayouts } from './multifocalAtrialTachycardia';
import { pacLayouts } from './pac';
import {
  atrialPacedLayouts,
  avPacedLayouts,
  failureToCaptureLayouts,
  ventricularPacedLayouts,
} from './pacedRhythms';
import { pjcLayouts } from './pjc';
import { pvcLayouts } from './pvc';
import {
  firstDegreeBlockLayouts,
  normalSinusLayouts,
  sinusBradycardiaLayouts,
  sinusTachycardiaLayouts,
} from './regularSinusRhythms';
import { sinusArrhythmiaLayouts } from './sinusArrhythmia';
import { sinusArtefactLayouts } from './sinusArtefact';
import { sinusPauseLayouts } from './sinusPause';
import { svtLayouts } from './svt';
import { torsadesLayouts } from './torsades';
import { twoToOneBlockLayouts } from './twoToOneBlock';
import { ventricularTachycardiaLayouts } from './ventricularTachycardia';
import { vtRunLayouts } from './vtRun';
import { wanderingPacemakerLayouts } from './wanderingPacemaker';
import { bundleBranchBlockLayouts, preExcitationLayouts } from './wideSinusRhythms';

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
  sinusArrhythmia: sinusArrhythmiaLayouts,
  sinusPause: sinusPauseLayouts,
  sinusArtefact: sinusArtefactLayouts,
  pac: pacLayouts,
  wanderingPacemaker: wanderingPacemakerLayouts,
  multifocalAtrialTachycardia: multifocalAtrialTachycardiaLayouts,
  pjc: pjcLayouts,
  acceleratedJunctional: acceleratedJunctionalLayouts,
  junctionalTachycardia: junctionalTachycardiaLayouts,
  vtRun: vtRunLayouts,
  torsades: torsadesLayouts,
  idioventricular: idioventricularLayouts,
  acceleratedIdioventricular: acceleratedIdioventricularLayouts,
  ventricularStandstill: ventricularStandstillLayouts,
  twoToOneBlock: twoToOneBlockLayouts,
  bundleBranchBlock: bundleBranchBlockLayouts,
  preExcitation: preExcitationLayouts,
  atrialPaced: atrialPacedLayouts,
  ventricularPaced: ventricularPacedLayouts,
  avPaced: avPacedLayouts,
  failureToCapture: failureToCaptureLayouts,
  failureToSense: failureToSenseLayouts,
};
