import type { RhythmId } from '@/ecg/rhythmIds';
import type { LayoutsByLevel } from '@/ecg/timing/layout';

import { acceleratedIdioventricularLayouts } from './acceleratedIdioventricular';
import { acceleratedJunctionalLayouts } from './acceleratedJunctional';
import { asystoleLayouts } from './asystole';
import { atrialFibrillationLayouts } from './atrialFibrillation';
import { atrialFlutterLayouts } from './atrialFlutter';
import { atrialPacedLayouts } from './atrialPaced';
import { avPacedLayouts } from './avPaced';
import { bundleBranchBlockLayouts } from './bundleBranchBlock';
import { completeHeartBlockLayouts } from './completeHeartBlock';
import { failureToCaptureLayouts } from './failureToCapture';
import { failureToSenseLayouts } from './failureToSense';
import { firstDegreeBlockLayouts } from './firstDegreeBlock';
import { idioventricularLayouts } from './idioventricular';
import { junctionalLayouts } from './junctional';
import { junctionalTachycardiaLayouts } from './junctionalTachycardia';
import { mobitzILayouts } from './mobitzI';
import { mobitzIILayouts } from './mobitzII';
import { multifocalAtrialTachycardiaLayouts } from './multifocalAtrialTachycardia';
import { normalSinusLayouts } from './normalSinus';
import { pacLayouts } from './pac';
import { pjcLayouts } from './pjc';
import { preExcitationLayouts } from './preExcitation';
import { pvcLayouts } from './pvc';
import { sinusArrhythmiaLayouts } from './sinusArrhythmia';
import { sinusArtefactLayouts } from './sinusArtefact';
import { sinusBradycardiaLayouts } from './sinusBradycardia';
import { sinusPauseLayouts } from './sinusPause';
import { sinusTachycardiaLayouts } from './sinusTachycardia';
import { svtLayouts } from './svt';
import { torsadesLayouts } from './torsades';
import { twoToOneBlockLayouts } from './twoToOneBlock';
import { ventricularFibrillationLayouts } from './ventricularFibrillation';
import { ventricularPacedLayouts } from './ventricularPaced';
import { ventricularStandstillLayouts } from './ventricularStandstill';
import { ventricularTachycardiaLayouts } from './ventricularTachycardia';
import { vtRunLayouts } from './vtRun';
import { wanderingPacemakerLayouts } from './wanderingPacemaker';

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
