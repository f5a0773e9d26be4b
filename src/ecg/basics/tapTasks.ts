import { markInterval } from '@/ecg/findings/intervalMarks';
import { findFocusBeat } from '@/ecg/findings/markStrip';
import { findMinimum, findRrInterval, formatSmallBoxes } from '@/ecg/findings/measurements';
import { countLargeBoxes, getDistanceToHeavyLineMs } from '@/ecg/findings/rateMethods';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Beat, Strip, WaveSpan } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';
import { getMidpointMs } from '@/ecg/waveSpan';
import { createRandom } from '@/random/mulberry32';
import { sampleItem } from '@/random/sampling';

import { isClearInCloseUp, LESSON_ZOOM } from './lessonStrip';
import type { ChoiceTask, TapCandidate, TapTask, TaskDef, TaskFeedback } from './lessonTask';
import {
  findTracePart,
  listWaves,
  markTracePart,
  PART_WORDING,
  type TracePart,
  type WaveId,
} from './traceParts';

/** On each side of a QRS, this makes a 44 pt target at LESSON_ZOOM.cycle. */
const TAP_REACH_MS = 50;
/** The same without zoom. */
const UNZOOMED_TAP_REACH_MS = 140;
/** What reads as one small box or less. */
const NEAR_HEAVY_LINE_MS = 1.25 * SMALL_BOX_MS;
const CANDIDATE_LETTERS = 'ABC';

/** These must not name the wave, which is what a task asks. */
const WAVE_APPEARANCES: Readonly<Record<WaveId, string>> = {
  p: 'a small, round wave, just before a tall one',
  qrs: 'a tall, sharp wave',
  t: 'a broad wave, after a tall one',
};

const WAVE_TASK: Omit<TaskDef, 'createTask'> = {
  rhythmIds: ['normalSinus'],
  isSuitable: isClearInCloseUp,
  zoom: LESSON_ZOOM.cycle,
};

function getDistanceMs(timeMs: number, { onsetMs, endMs }: WaveSpan): number {
  return Math.max(onsetMs - timeMs, timeMs - endMs, 0);
}

/** A near miss counts, unless it is on a wave of another kind. */
function findTappedWave(
  strip: Strip,
  timeMs: number,
  waveId: WaveId,
  reachMs = TAP_REACH_MS,
): TracePart | undefined {
  const waves = listWaves(strip);
  if (waves.some((wave) => wave.id !== waveId && getDistanceMs(timeMs, wave) === 0))
    return undefined;
  return waves.find((wave) => wave.id === waveId && getDistanceMs(timeMs, wave) <= reachMs);
}

function findTappedBeat(strip: Strip, timeMs: number, reachMs?: number): Beat | undefined {
  const wave = findTappedWave(strip, timeMs, 'qrs', reachMs);
  return strip.beats.find(({ qrs }) => qrs.onsetMs === wave?.onsetMs);
}

function describeWrongTap(
  strip: Strip,
  timeMs: number,
  givenMarks: readonly StripMark[] = [],
): TaskFeedback {
  const part = findTracePart(strip, timeMs);
  if (!part) {
    const detail = 'The beat there is cut off. Try a whole one.';
    return {
      isCorrect: false,
      heading: 'That is the edge of the strip',
      detail,
      marks: givenMarks,
    };
  }
  const { name, description } = PART_WORDING[part.id];
  return {
    isCorrect: false,
    heading: `That is ${name}`,
    detail: `${description} Try again.`,
    marks: [...givenMarks, markTracePart(part)],
  };
}

function createWaveCandidate(wave: WaveSpan & { readonly id: WaveId }): TapCandidate {
  return { atMs: getMidpointMs(wave), appearance: WAVE_APPEARANCES[wave.id] };
}

function createWaveTask(strip: Strip, waveId: WaveId, prompt: string): TapTask {
  const { fromMs, toMs } = findRrInterval(strip, findFocusBeat(strip));
  // One wave of each kind, from a start that varies, so that a label's position gives no clue.
  const startIndex = strip.seed % 2;
  const candidates = listWaves(strip)
    .filter(({ endMs }) => endMs > fromMs)
    .slice(startIndex, startIndex + CANDIDATE_LETTERS.length);
  const { name, description } = PART_WORDING[waveId];
  const acceptWave = (wave: TracePart): TaskFeedback => ({
    isCorrect: true,
    heading: `That is ${name}`,
    detail: description,
    marks: [markTracePart(wave, true)],
  });
  return {
    kind: 'tap',
    prompt,
    markup: { marks: [], focusMs: (fromMs + toMs) / 2 },
    solution: acceptWave(findMinimum(candidates, ({ id }) => Number(id !== waveId))),
    candidates: candidates.map(createWaveCandidate),
    judgeTap: (timeMs) => {
      const wave = findTappedWave(strip, timeMs, waveId);
      return wave ? acceptWave(wave) : describeWrongTap(strip, timeMs);
    },
  };
}

export function defineWaveTask(waveId: WaveId): TaskDef {
  return {
    ...WAVE_TASK,
    createTask: (strip) => createWaveTask(strip, waveId, `Tap ${PART_WORDING[waveId].name}`),
  };
}

const WAVE_EVENTS = [
  ['p', 'the atria depolarise'],
  ['qrs', 'the ventricles depolarise'],
  ['t', 'the ventricles repolarise'],
] as const;

export const HEART_EVENT_TASK: TaskDef = {
  ...WAVE_TASK,
  createTask: (strip) => {
    const [waveId, event] = sampleItem(createRandom(strip.seed), WAVE_EVENTS);
    return createWaveTask(strip, waveId, `Tap where ${event}`);
  },
};

export const RR_END_TASK: TaskDef = {
  ...WAVE_TASK,
  createTask: (strip, unit) => {
    const interval = findRrInterval(strip, findFocusBeat(strip));
    const { fromMs, toMs } = interval;
    const marks = [{ kind: 'caption', atMs: fromMs, text: 'start' }] as const;
    const solution = {
      isCorrect: true,
      heading: 'That is the next R peak',
      detail: 'From one R to the next is one whole beat.',
      marks: [markInterval('R-R', interval, unit)],
    };
    return {
      kind: 'tap',
      prompt: 'An R-R interval starts at the mark. Tap where it ends.',
      markup: { marks, focusMs: (fromMs + toMs) / 2 },
      solution,
      candidates: listWaves(strip)
        .filter(({ onsetMs }) => onsetMs > fromMs && onsetMs < toMs)
        .map(createWaveCandidate),
      judgeTap: (timeMs) => {
        const beat = findTappedBeat(strip, timeMs);
        if (!beat) return describeWrongTap(strip, timeMs, marks);
        if (beat.peakMs === toMs) return solution;
        const heading =
          beat.peakMs === fromMs ? 'That is where it starts' : 'That is the R of another beat';
        return { isCorrect: false, heading, detail: 'Find the first R after the mark.', marks };
      },
    };
  },
};

function judgeStartingBeat({ peakMs, qrs }: Beat): TaskFeedback {
  const distanceMs = getDistanceToHeavyLineMs(peakMs);
  const isCorrect = distanceMs < NEAR_HEAVY_LINE_MS;
  return {
    isCorrect,
    heading: `That R wave is ${isCorrect ? 'close to a heavy line' : 'between heavy lines'}`,
    detail: isCorrect
      ? 'From there you can count from one heavy line to the next.'
      : `It is ${formatSmallBoxes(distanceMs)} from the nearest. Try another.`,
    marks: [{ kind: 'band', fromMs: qrs.onsetMs, toMs: qrs.endMs, text: 'R', isAnswer: isCorrect }],
  };
}

function formatHeavyLineDistance(timeMs: number): string {
  const distanceMs = getDistanceToHeavyLineMs(timeMs);
  return distanceMs < NEAR_HEAVY_LINE_MS ? 'a small box or less' : formatSmallBoxes(distanceMs);
}

function listFirstPeaksMs({ beats }: Strip): number[] {
  return beats.slice(0, CANDIDATE_LETTERS.length).map(({ peakMs }) => peakMs);
}

export const HEAVY_LINE_TASK: TaskDef = {
  rhythmIds: ['normalSinus'],
  zoom: LESSON_ZOOM.strip,
  isSuitable: (strip) => {
    const { fromMs } = countLargeBoxes(strip);
    const peaksMs = listFirstPeaksMs(strip);
    return (
      peaksMs.includes(fromMs) &&
      getDistanceToHeavyLineMs(fromMs) < SMALL_BOX_MS / 2 &&
      peaksMs.some((peakMs) => getDistanceToHeavyLineMs(peakMs) > NEAR_HEAVY_LINE_MS)
    );
  },
  createTask: (strip) => {
    const judgeTap = (timeMs: number): TaskFeedback => {
      const beat = findTappedBeat(strip, timeMs, UNZOOMED_TAP_REACH_MS);
      return beat ? judgeStartingBeat(beat) : describeWrongTap(strip, timeMs);
    };
    return {
      kind: 'tap',
      prompt: 'Tap an R wave that stands on a heavy line, or nearly',
      markup: { marks: [], focusMs: 0 },
      solution: judgeTap(countLargeBoxes(strip).fromMs),
      candidates: listFirstPeaksMs(strip).map((atMs) => ({
        atMs,
        appearance: `an R wave ${formatHeavyLineDistance(atMs)} from a heavy line`,
      })),
      judgeTap,
    };
  },
};

/** The same task for a keyboard or a screen reader: its candidates are lettered on the strip. */
export function convertToChoice(task: TapTask): ChoiceTask {
  const candidates = task.candidates.map((candidate, index) => ({
    ...candidate,
    label: CANDIDATE_LETTERS.charAt(index),
  }));
  const letters = candidates.map(({ atMs, label }): StripMark => ({
    kind: 'caption',
    atMs,
    text: label,
  }));
  const addLetters = (feedback: TaskFeedback): TaskFeedback => ({
    ...feedback,
    marks: [...feedback.marks, ...letters],
  });
  const judgeTap = (timeMs: number): TaskFeedback => addLetters(task.judgeTap(timeMs));
  return {
    kind: 'choice',
    prompt: task.prompt,
    markup: { ...task.markup, marks: [...task.markup.marks, ...letters] },
    solution: addLetters(task.solution),
    options: candidates.map(({ atMs, ...option }) => ({ ...option, feedback: judgeTap(atMs) })),
    judgeTap,
  };
}
