interface PhaseWording {
  readonly heading: string;
  readonly sentence: string;
}

/** In order of precedence: where two phases overlap, the earlier entry is shown. */
export const PHASE_WORDING = {
  dissociatedOverlap: {
    heading: 'Two pacemakers at once',
    sentence:
      'The atria keep their own time, so this P wave lands in the middle of an escape beat.',
  },
  refractorySpike: {
    heading: 'A spike too soon',
    sentence: 'The pacemaker missed this beat, and fires into muscle that cannot yet respond.',
  },
  failedSpike: {
    heading: 'No capture',
    sentence: 'The lead fires on time, but the muscle does not depolarise, so no QRS follows.',
  },
  undersensedCapture: {
    heading: 'An early paced beat',
    sentence:
      'The pacemaker missed the last beat, so it fires too soon and captures the ventricles.',
  },
  ventricularPacing: {
    heading: 'The ventricular lead fires',
    sentence: 'The impulse spreads from the right ventricle, cell to cell, so the QRS is wide.',
  },
  rOnT: {
    heading: 'An early beat on the T wave',
    sentence: 'A focus in a ventricle fires before all of the muscle has recovered: R-on-T.',
  },
  torsades: {
    heading: 'The direction keeps turning',
    sentence: 'The route through the ventricles shifts from beat to beat, so the complexes twist.',
  },
  ventricularTachycardia: {
    heading: 'A ventricle races',
    sentence:
      'A focus or loop fires again and again, outside the fast fibres, so each QRS is wide.',
  },
  prematureVentricular: {
    heading: 'A ventricle fires early',
    sentence: 'The impulse spreads slowly from cell to cell, so the QRS is early and wide.',
  },
  secondVentricularFocus: {
    heading: 'A different focus fires early',
    sentence: 'It crosses the ventricles by another route, so this PVC has its own shape.',
  },
  ventricularEscape: {
    heading: 'A ventricular escape beat',
    sentence:
      'A ventricle fires below the block, and the impulse spreads slowly, so the QRS is wide.',
  },
  ventricularFocus: {
    heading: 'A ventricle sets the pace',
    sentence:
      'The impulse starts in a ventricle and spreads from cell to cell, so the QRS is wide.',
  },
  junctionalEscape: {
    heading: 'A junctional escape beat',
    sentence:
      'The junction fires below the block and uses both bundle branches, so the QRS is narrow.',
  },
  prematureJunctional: {
    heading: 'An early junctional beat',
    sentence:
      'The junction fires ahead of the sinus node, and the usual path down keeps the QRS narrow.',
  },
  hiddenRetrograde: {
    heading: 'Up and down together',
    sentence: 'The impulse reaches the atria and ventricles at once, so the QRS covers the P wave.',
  },
  junctionalBeat: {
    heading: 'A junctional beat',
    sentence:
      'The impulse starts in the AV junction and takes the usual path down, so the QRS is narrow.',
  },
  bundleBranchBlock: {
    heading: 'One branch is blocked',
    sentence: 'One ventricle depolarises late and widens the QRS, but lead II cannot show which.',
  },
  fusion: {
    heading: 'The two routes meet',
    sentence: 'The impulse from the AV node arrives by the fast fibres and finishes the QRS.',
  },
  narrowQrs: {
    heading: 'The ventricles depolarise',
    sentence: 'Fast fibres carry the impulse through both at once, which draws a narrow QRS.',
  },
  artifact: {
    heading: 'Not from the heart',
    sentence:
      'Movement or a poor contact draws these waves, while sinus rhythm carries on beneath.',
  },
  atrialPacing: {
    heading: 'The atrial lead fires',
    sentence: 'Its stimulus draws the spike and depolarises the atria, which draws the P wave.',
  },
  prematureAtrial: {
    heading: 'An atrium fires early',
    sentence:
      'The atria depolarise from a new focus, so this P wave is early and has its own shape.',
  },
  ectopicAtrial: {
    heading: 'An atrial focus fires',
    sentence:
      'This impulse starts outside the sinus node, and its route gives the P wave its shape.',
  },
  retrograde: {
    heading: 'Backwards through the atria',
    sentence: 'The impulse spreads up from below, away from lead II, so the P wave is inverted.',
  },
  sinus: {
    heading: 'The sinus node fires',
    sentence: 'Its impulse spreads across the atria and depolarises them, which draws the P wave.',
  },
  deltaWave: {
    heading: 'A short cut past the AV node',
    sentence:
      'An accessory pathway starts one ventricle early and slowly, which draws the delta wave.',
  },
  pacedDelay: {
    heading: 'The pacemaker waits',
    sentence: 'It allows a set AV delay, and paces the ventricle if no QRS has come.',
  },
  lengtheningDelay: {
    heading: 'The AV node tires',
    sentence: 'It holds this impulse for longer than the last one, so the PR grows.',
  },
  recoveredDelay: {
    heading: 'The AV node has rested',
    sentence: 'After the pause it conducts at its best, so this PR is the shortest of its group.',
  },
  longDelay: {
    heading: 'Held for too long',
    sentence: 'The impulse is delayed, usually in the AV node, so it gets through with a long PR.',
  },
  avDelay: {
    heading: 'Through the AV node',
    sentence:
      'It holds the impulse while the ventricles fill, then sends it on down the bundle of His.',
  },
  flutterConducted: {
    heading: 'This lap gets through',
    sentence:
      'The impulse keeps circling the right atrium, and the AV node is ready to pass it on.',
  },
  flutterBlocked: {
    heading: 'The AV node stops this lap',
    sentence:
      'Each lap of the right atrium draws a flutter wave, too fast for the node to pass them all.',
  },
  fibrillationConducted: {
    heading: 'One impulse gets through',
    sentence: 'Of the many that reach the AV node, it passes on a few at uneven intervals.',
  },
  nodalReentry: {
    heading: 'Round the loop again',
    sentence:
      'While the ventricles repolarise, the same impulse comes back down through the AV node.',
  },
  hiddenSinus: {
    heading: 'The sinus node keeps time',
    sentence: 'Its P wave is lost in the wide beat, and the path below is not ready to conduct.',
  },
  slowRepolarization: {
    heading: 'Slow to repolarise',
    sentence: 'The ventricles take too long to recover, which shows as a long QT.',
  },
  wideRepolarization: {
    heading: 'The ventricles repolarise',
    sentence:
      'They recover in an abnormal order too, so the T wave usually points away from the QRS.',
  },
  repolarization: {
    heading: 'The ventricles repolarise',
    sentence: 'They recharge for the next beat, which draws the T wave.',
  },
  plateau: {
    heading: 'The ventricles contract',
    sentence: 'All of their muscle is now depolarised, so no wave crosses it: the ST segment.',
  },
  nodalBlock: {
    heading: 'Blocked at the AV node',
    sentence: 'The atria have depolarised, but the impulse goes no further, so there is no QRS.',
  },
  infranodalBlock: {
    heading: 'Blocked below the AV node',
    sentence: 'The impulse fails in the bundle of His or its branches, so there is no QRS.',
  },
  twoToOneBlock: {
    heading: 'Every second one is blocked',
    sentence: 'The impulse stops in the AV node or below it, and a 2:1 strip cannot show which.',
  },
  highCompleteBlock: {
    heading: 'Nothing gets through',
    sentence:
      'Every sinus impulse is blocked, usually in the AV node when the escape beats are narrow.',
  },
  lowCompleteBlock: {
    heading: 'Nothing gets through',
    sentence:
      'Every sinus impulse is blocked, usually below the AV node when the escape beats are wide.',
  },
  standstill: {
    heading: 'Blocked, with no back-up',
    sentence:
      'The impulse stops in the AV node or below it, and nothing takes over the ventricles.',
  },
  sinusPause: {
    heading: 'The sinus node fails to fire',
    sentence: 'A beat is overdue but no impulse starts, so P, QRS and T are all missing.',
  },
  compensatoryPause: {
    heading: 'A compensatory pause',
    sentence: 'The sinus node has kept its own time, so the heart waits for its next impulse.',
  },
  sinusReset: {
    heading: 'The sinus node was reset',
    sentence: 'The early impulse reached the node too, so it times its next beat from then.',
  },
  atrialFibrillation: {
    heading: 'The atria fibrillate',
    sentence: 'Many small wavefronts wander through them, so the baseline quivers with no P wave.',
  },
  ventricularFibrillation: {
    heading: 'The ventricles fibrillate',
    sentence: 'Wavefronts scatter through the quivering muscle, so there is no QRS and no pulse.',
  },
  asystole: {
    heading: 'Nothing fires',
    sentence: 'No pacemaker starts an impulse, so nothing depolarises and there is no pulse.',
  },
  ventricularRest: {
    heading: 'The ventricles wait',
    sentence: 'They have recovered, and no impulse comes down to them from the atria.',
  },
  rest: {
    heading: 'Electrically quiet',
    sentence:
      'No muscle is depolarising, so the trace keeps to the baseline until the next impulse.',
  },
} as const satisfies Record<string, PhaseWording>;

export type PhaseId = keyof typeof PHASE_WORDING;
