import { generateStrip } from '@/ecg/generateStrip';
import { getExpectedMs, INTERVAL_IDS, type IntervalId } from '@/ecg/intervals/beatIntervals';
import { isMeasurableBeat } from '@/ecg/intervals/measurableBeat';
import { MAX_NORMAL_PR_MS, MIN_NORMAL_PR_MS } from '@/ecg/normalLimits';
import { CORE_RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { sampleStripKey } from '@/ecg/sampleStripKey';
import type { Beat } from '@/ecg/strip';
import { isNarrow } from '@/ecg/timing/complexes';
import type { Random } from '@/random/mulberry32';
import { sampleItem, shuffleItems } from '@/random/sampling';

import type { IntervalQuestion } from './question';
import type { SessionConfig } from './sessionConfig';

type StripSource = Pick<SessionConfig, 'questionPool' | 'durationS' | 'level'>;

/** A kind of beat that a set of questions should include. */
interface BeatCategory {
  /** Each often has a measurable beat that matches, at both levels. */
  readonly rhythmIds: readonly RhythmId[];
  readonly isMatch: (beat: Beat) => boolean;
  /** What it is asked for where a strip has only one question. */
  readonly intervalIds: readonly IntervalId[];
}

const BEAT_CATEGORIES: Readonly<Record<string, BeatCategory>> = {
  normal: {
    rhythmIds: [
      'normalSinus',
      'sinusBradycardia',
      'sinusTachycardia',
      'sinusArrhythmia',
      'sinusPause',
      'pac',
      'pjc',
      'twoToOneBlock',
    ],
    isMatch: (beat) => beat.origin === 'sinus' && isNarrow(beat) && !hasLongPr(beat),
    intervalIds: INTERVAL_IDS,
  },
  shortPr: {
    rhythmIds: ['junctional', 'acceleratedJunctional', 'junctionalTachycardia', 'preExcitation'],
    isMatch: ({ prMs }) => prMs !== null && prMs < MIN_NORMAL_PR_MS,
    intervalIds: ['pr', 'qrs'],
  },
  longPr: {
    rhythmIds: ['firstDegreeBlock', 'mobitzI'],
    isMatch: hasLongPr,
    intervalIds: ['pr', 'qt'],
  },
  noPr: {
    // Not complete heart block, in which one zoomed beat can look conducted.
    rhythmIds: ['atrialFibrillation', 'junctional', 'acceleratedJunctional'],
    isMatch: ({ prMs }) => prMs === null,
    intervalIds: ['pr'],
  },
  wideQrs: {
    rhythmIds: [
      'pvc',
      'idioventricular',
      'acceleratedIdioventricular',
      'mobitzII',
      'bundleBranchBlock',
      'ventricularPaced',
    ],
    isMatch: (beat) => !isNarrow(beat),
    intervalIds: ['qrs'],
  },
  longQt: { rhythmIds: ['torsades'], isMatch: isNarrow, intervalIds: ['qt'] },
};

function hasLongPr({ prMs }: Beat): boolean {
  return prMs !== null && prMs > MAX_NORMAL_PR_MS;
}

/** Narrows `categories` to `pool`. Uses the core rhythms if none of `pool` is in any of them. */
function filterCategories(
  categories: readonly BeatCategory[],
  pool: readonly RhythmId[],
): BeatCategory[] {
  const filtered = categories
    .map((category) => ({
      ...category,
      rhythmIds: category.rhythmIds.filter((rhythmId) => pool.includes(rhythmId)),
    }))
    .filter(({ rhythmIds }) => rhythmIds.length > 0);
  return filtered.length > 0 ? filtered : filterCategories(categories, CORE_RHYTHM_IDS);
}

/** Draws `count` items, and uses every one of `items` before it repeats any. */
function sampleEvenly<Item>(random: Random, items: readonly Item[], count: number): Item[] {
  const roundCount = Math.ceil(count / items.length);
  const rounds = Array.from({ length: roundCount }, () => shuffleItems(random, items));
  return rounds.flat().slice(0, count);
}

/** One question for each of `intervalIds`, all on one beat of a new strip. */
function pickBeatQuestions(
  { rhythmIds, isMatch }: BeatCategory,
  intervalIds: readonly IntervalId[],
  { durationS, level }: StripSource,
  random: Random,
): IntervalQuestion[] {
  const rhythmId = sampleItem(random, rhythmIds);
  for (;;) {
    const stripKey = sampleStripKey(random, { rhythmId, durationS, level });
    const strip = generateStrip(stripKey);
    const beats = strip.beats.filter((beat) => isMatch(beat) && isMeasurableBeat(strip, beat));
    if (beats.length === 0) continue;
    const beat = sampleItem(random, beats);
    return intervalIds.map((intervalId) => ({
      kind: 'interval',
      stripKey,
      beatIndex: strip.beats.indexOf(beat),
      intervalId,
      expectedMs: getExpectedMs(beat, intervalId),
    }));
  }
}

/** `count` questions that ask the PR, the QRS and the QT of one beat on each strip. */
export function pickIntervalDrill(
  count: number,
  source: StripSource,
  random: Random,
): IntervalQuestion[] {
  const categories = filterCategories(Object.values(BEAT_CATEGORIES), source.questionPool);
  return sampleEvenly(random, categories, Math.ceil(count / INTERVAL_IDS.length))
    .flatMap((category) => pickBeatQuestions(category, INTERVAL_IDS, source, random))
    .slice(0, count);
}

/** `count` questions, each on its own strip, shared evenly between the three intervals. */
export function pickIntervalQuestions(
  count: number,
  source: StripSource,
  random: Random,
): IntervalQuestion[] {
  const questions = INTERVAL_IDS.flatMap((intervalId, index) => {
    const categories = filterCategories(
      Object.values(BEAT_CATEGORIES).filter(({ intervalIds }) => intervalIds.includes(intervalId)),
      source.questionPool,
    );
    const questionCount = Math.ceil((count - index) / INTERVAL_IDS.length);
    return sampleEvenly(random, categories, questionCount).flatMap((category) =>
      pickBeatQuestions(category, [intervalId], source, random),
    );
  });
  return shuffleItems(random, questions);
}
