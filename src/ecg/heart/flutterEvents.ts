import type { AtrialFocus, Beat, WaveSpan } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';

import { listNodalImpulses } from './avConduction';
import {
  createBlock,
  createImpulse,
  createPhase,
  isActiveAt,
  type AtrialWave,
  type HeartEvent,
  type Pathway,
} from './heartEvents';

/** Fractions are of one flutter wave, from its onset. */
interface Circuit {
  readonly pathway: Pathway;
  /** Where and when each cycle enters the septum and spreads to the left atrium. */
  readonly exitFocus: AtrialFocus;
  readonly exitFraction: number;
  readonly avNodeFraction: number;
}

/** Up the septum, which draws the negative teeth, and down the free wall. */
const COUNTERCLOCKWISE: Circuit = {
  pathway: 'counterclockwiseFlutter',
  exitFocus: 'lowAtrial',
  exitFraction: 0.2,
  avNodeFraction: 0.25,
};

const CLOCKWISE: Circuit = {
  pathway: 'clockwiseFlutter',
  exitFocus: 'highAtrial',
  exitFraction: 0.8,
  avNodeFraction: 0.1,
};

const SPREAD_FRACTION = 0.55;
const BLOCK_FRACTION = 0.7;

function getCircuit({ areFlutterWavesUpright }: RhythmLayout): Circuit {
  return areFlutterWavesUpright ? CLOCKWISE : COUNTERCLOCKWISE;
}

function sliceWave(wave: WaveSpan, startFraction: number, lengthFraction: number): WaveSpan {
  const cycleMs = wave.endMs - wave.onsetMs;
  const onsetMs = wave.onsetMs + startFraction * cycleMs;
  return { onsetMs, endMs: onsetMs + lengthFraction * cycleMs };
}

export function listFlutterAtrialWaves(layout: RhythmLayout): AtrialWave[] {
  const { exitFocus, exitFraction } = getCircuit(layout);
  return (layout.flutterWaves ?? []).map((wave) => ({
    ...sliceWave(wave, exitFraction, SPREAD_FRACTION),
    focus: exitFocus,
  }));
}

/** `cycle` runs from one arrival at the AV node to the next. */
function listCycleEvents(cycle: WaveSpan, beats: readonly Beat[]): HeartEvent[] {
  const { onsetMs, endMs } = cycle;
  const beat = beats.find(({ qrs }) => isActiveAt(cycle, qrs.onsetMs));
  if (beat) {
    return [...listNodalImpulses(onsetMs, beat), createPhase('flutterConducted', onsetMs, endMs)];
  }
  const blockEndMs = sliceWave(cycle, 0, BLOCK_FRACTION).endMs;
  return [
    createImpulse('avNode', onsetMs, blockEndMs),
    createBlock('avNode', onsetMs, blockEndMs),
    createPhase('flutterBlocked', onsetMs, endMs),
  ];
}

export function listFlutterEvents(layout: RhythmLayout, beats: readonly Beat[]): HeartEvent[] {
  const { pathway, avNodeFraction } = getCircuit(layout);
  return (layout.flutterWaves ?? []).flatMap((wave) => [
    createImpulse(pathway, wave.onsetMs, wave.endMs),
    ...listCycleEvents(sliceWave(wave, avNodeFraction, 1), beats),
  ]);
}
