import { layOutStrip } from '@/ecg/generateStrip';
import type { Beat, Strip } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';

import { listAtrialActivations, listPWaveEvents } from './atrialEvents';
import { listAvEvents, listNodalImpulses } from './avConduction';
import { listFlutterAtrialWaves, listFlutterEvents } from './flutterEvents';
import {
  createPhase,
  type Activation,
  type AtrialWave,
  type Block,
  type Chambers,
  type Firing,
  type HeartEvent,
  type Impulse,
  type Phase,
} from './heartEvents';
import {
  findRetrogradeWave,
  listJunctionalBeatEvents,
  listJunctionalEscapeEvents,
  listNodalReentryEvents,
} from './junctionalEvents';
import { sequencePhases } from './phases';
import { listHiddenSinusWaves, listSinusGapEvents } from './sinusGaps';
import { listComplexEvents, listSpikeEvents, startsInVentricle } from './ventricularEvents';

/** From a fibrillatory impulse's entry into the AV node to its QRS. */
const FIBRILLATION_CONDUCTION_MS = 110;

/** Everything that the heart does during a strip, as plain data that the UI thread can read. */
export interface HeartTimeline {
  readonly activations: readonly Activation[];
  readonly firings: readonly Firing[];
  readonly impulses: readonly Impulse[];
  readonly blocks: readonly Block[];
  /** In time order, with no gap or overlap. */
  readonly phases: readonly Phase[];
  readonly fibrillatingChambers: Chambers | null;
  /** From this time the strip does not show what the atria do; Infinity where it always does. */
  readonly atriaUnknownFromMs: number;
}

interface Mechanism {
  readonly events: readonly HeartEvent[];
  /** Atrial waves that the mechanism implies. They may include some of the strip's P waves. */
  readonly atrialWaves?: readonly AtrialWave[];
}

function listAtrialFibrillationEvents(beats: readonly Beat[]): HeartEvent[] {
  const conductionEvents = beats.flatMap((beat) => {
    const entryMs = beat.qrs.onsetMs - FIBRILLATION_CONDUCTION_MS;
    return [
      ...listNodalImpulses(entryMs, beat),
      createPhase('fibrillationConducted', entryMs, beat.qrs.onsetMs),
    ];
  });
  return [...conductionEvents, createPhase('atrialFibrillation')];
}

/** What drives the heart, besides its P waves and ventricular foci. */
function inferMechanism(layout: RhythmLayout, beats: readonly Beat[]): Mechanism {
  const { pWaves, fibrillation, flutterWaves } = layout;
  if (beats.length === 0 && pWaves.length === 0) {
    return { events: [createPhase(fibrillation ? 'ventricularFibrillation' : 'asystole')] };
  }
  if (fibrillation) return { events: listAtrialFibrillationEvents(beats) };
  if (flutterWaves) {
    return {
      events: listFlutterEvents(layout, beats),
      atrialWaves: listFlutterAtrialWaves(layout),
    };
  }
  if (beats.some(({ origin }) => origin === 'supraventricular')) {
    return {
      events: listNodalReentryEvents(beats, pWaves),
      atrialWaves: beats.map((beat) => findRetrogradeWave(beat, pWaves)),
    };
  }
  const junctionalBeats = beats.filter(({ origin }) => origin === 'junctional');
  if (pWaves.some(({ conduction }) => conduction === 'dissociated')) {
    return { events: junctionalBeats.flatMap(listJunctionalEscapeEvents) };
  }
  return {
    events: junctionalBeats.flatMap((beat) => listJunctionalBeatEvents(beat, pWaves)),
    atrialWaves: junctionalBeats.map((beat) => findRetrogradeWave(beat, pWaves)),
  };
}

function findAtriaUnknownFromMs(
  { pWaves, fibrillation }: RhythmLayout,
  beats: readonly Beat[],
): number {
  const isVentricularRhythm = beats.length > 0 ? beats.every(startsInVentricle) : fibrillation;
  if (isVentricularRhythm && pWaves.length === 0) return 0;
  return beats.find(({ morphology }) => morphology === 'polymorphic')?.qrs.onsetMs ?? Infinity;
}

/**
 * Reads the strip's events, never its rhythm's name. It takes them from the layout, which also has
 * the beats whose waves cross an edge of the strip.
 */
export function createHeartTimeline(strip: Strip): HeartTimeline {
  const { layout, context } = layOutStrip(strip);
  const { complexes, pWaves, pacingSpikes = [], artifacts = [] } = layout;
  const beats = complexes.map(({ beat }) => beat);
  const { events: mechanismEvents, atrialWaves = [] } = inferMechanism(layout, beats);
  const atriaUnknownFromMs = findAtriaUnknownFromMs(layout, beats);
  const events = [
    ...mechanismEvents,
    ...listAtrialActivations([
      ...new Set([...pWaves, ...atrialWaves, ...listHiddenSinusWaves(beats, pWaves)]),
    ]),
    ...pWaves.flatMap(listPWaveEvents),
    ...listSinusGapEvents(beats, pWaves),
    ...listAvEvents(beats, pWaves),
    ...complexes.flatMap((complex) => listComplexEvents(complex, strip)),
    ...pacingSpikes.flatMap(listSpikeEvents),
    ...artifacts.map(({ onsetMs, endMs }) => createPhase('artifact', onsetMs, endMs)),
    createPhase('ventricularRest', atriaUnknownFromMs),
    createPhase('rest'),
  ];
  const phases = events.filter((event) => event.kind === 'phase');
  const chambers = beats.length > 0 ? 'atria' : 'ventricles';
  return {
    activations: events.filter((event) => event.kind === 'activation'),
    firings: events.filter((event) => event.kind === 'firing'),
    impulses: events.filter((event) => event.kind === 'impulse'),
    blocks: events.filter((event) => event.kind === 'block'),
    phases: sequencePhases(phases, context.durationMs),
    fibrillatingChambers: layout.fibrillation ? chambers : null,
    atriaUnknownFromMs,
  };
}
