import type { Beat } from '@/ecg/strip';
import { sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';
import type { ComplexShape } from '@/ecg/waves/complexCurves';
import type { WaveShape } from '@/ecg/waves/waveShape';
import type { Random } from '@/random/mulberry32';
import { sampleItem } from '@/random/sampling';

import { sampleNarrowShape } from './narrowShape';
import { samplePreExcitedShape } from './preExcitedShape';
import {
  BUNDLE_BRANCH_TEMPLATES,
  ECTOPIC_TEMPLATES,
  PACED_TEMPLATES,
  POLYMORPHIC_TEMPLATES,
  SUSTAINED_TEMPLATES,
} from './wideTemplates';

const BUNDLE_BRANCH_PEAK_MV: Range = [0.65, 1.25];
const POSITIVE_PEAK_MV: Range = [0.85, 1.7];
const NEGATIVE_PEAK_MV: Range = [-1.05, -0.75];
/** Fits on the paper pointing either way. */
const POLYMORPHIC_PEAK_MV: Range = [0.85, 1.05];
const FRACTION_JITTER = 0.04;
const VOLTAGE_JITTER = 0.12;

/** Scales a template and moves its inner points, so that no two patients share a shape. */
function varyShape(random: Random, template: WaveShape, peakMv: number): WaveShape {
  return template.map(([fraction, level]) =>
    Number.isInteger(fraction)
      ? [fraction, level * peakMv]
      : [
          fraction + sampleJitter(random, FRACTION_JITTER),
          level * peakMv * (1 + sampleJitter(random, VOLTAGE_JITTER)),
        ],
  );
}

function sampleWideShape(
  random: Random,
  templates: readonly ComplexShape[],
  peakRangeMv: Range,
): ComplexShape {
  const template = sampleItem(random, templates);
  const peakMv = sampleRange(random, peakRangeMv);
  return {
    initial: varyShape(random, template.initial, peakMv),
    terminal: varyShape(random, template.terminal, peakMv),
    repolarization: varyShape(random, template.repolarization, peakMv),
  };
}

/** A second ectopic focus points the opposite way to the first, so that the two plainly differ. */
export function sampleComplexShape(
  random: Random,
  beat: Beat,
  isFocusPositive: boolean,
): ComplexShape {
  const { morphology, qrs, tWave } = beat;
  const isPositive = isFocusPositive !== (morphology === 'secondEctopic');
  const focusPeakMv = isPositive ? POSITIVE_PEAK_MV : NEGATIVE_PEAK_MV;
  switch (morphology) {
    case 'narrow':
    case 'tallNarrow':
      return sampleNarrowShape(random, morphology, tWave.endMs - qrs.endMs);
    case 'preExcited':
      return samplePreExcitedShape(random, beat);
    case 'bundleBranchBlock':
      return sampleWideShape(random, BUNDLE_BRANCH_TEMPLATES, BUNDLE_BRANCH_PEAK_MV);
    case 'paced':
      return sampleWideShape(random, PACED_TEMPLATES, NEGATIVE_PEAK_MV);
    case 'polymorphic':
      return sampleWideShape(random, POLYMORPHIC_TEMPLATES, POLYMORPHIC_PEAK_MV);
    case 'sustained':
      return sampleWideShape(random, SUSTAINED_TEMPLATES, focusPeakMv);
    case 'ectopic':
    case 'secondEctopic':
      return sampleWideShape(random, ECTOPIC_TEMPLATES, focusPeakMv);
  }
}
