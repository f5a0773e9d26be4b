import { PICTURE_IDS, type PictureId } from '@/abg/advanced/clinicalPictures';
import type { Measurement } from '@/ecg/intervals/beatIntervals';
import type { RhythmId } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS, type StripKey } from '@/ecg/strip';
import type { Answer, Question } from '@/quiz/question';
import type { StepChoices } from '@/steps/gatedStep';

import { decodeArray, decodeNullableNumber, decodeNumber } from './cells';
import {
  CODED_STEP_IDS,
  COMPENSATION_CODES,
  DISORDER_CODES,
  INTERVAL_CODES,
  LEVEL_CODES,
  RATE_METHOD_CODES,
  RHYTHM_CODES,
  type RowKind,
} from './savedCodes';

/** Returns the next cell of a row at each call. */
type ReadCell = () => unknown;

const BLANK_ANSWER_CODE = -1;

type StripFormat = Pick<StripKey, 'level' | 'durationS'>;

/** One cell holds the level code in its hundreds, and the duration below them. */
function encodeStripFormat({ level, durationS }: StripFormat): number {
  return 100 * LEVEL_CODES.encode(level) + durationS;
}

const STRIP_FORMATS_BY_CELL = new Map<unknown, StripFormat>(
  STRIP_LEVELS.flatMap((level) => STRIP_DURATIONS_S.map((durationS) => ({ level, durationS }))).map(
    (format) => [encodeStripFormat(format), format],
  ),
);

function encodeStripKey(stripKey: StripKey): number[] {
  return [RHYTHM_CODES.encode(stripKey.rhythmId), stripKey.seed, encodeStripFormat(stripKey)];
}

export function decodeStripKey(rhythmCell: unknown, seed: unknown, formatCell: unknown): StripKey {
  if (typeof seed !== 'number' || seed >>> 0 !== seed) {
    throw new RangeError(`Expected a uint32 seed; received ${seed}`);
  }
  const format = STRIP_FORMATS_BY_CELL.get(formatCell);
  if (!format) throw new RangeError(`Unknown level and duration ${formatCell}`);
  const { durationS, level } = format;
  return { rhythmId: RHYTHM_CODES.decode(rhythmCell), seed, durationS, level };
}

function decodeMeasurement(cell: unknown): Measurement | null {
  if (cell === null) return null;
  const [durationCell, fromCell] = decodeArray(cell);
  return { durationMs: decodeNullableNumber(durationCell), fromMs: decodeNullableNumber(fromCell) };
}

/** Alternates step ids and option ids. */
export function encodeStepChoices(stepChoices: StepChoices): (number | string)[] {
  return Object.entries(stepChoices)
    .flat()
    .map((id) => (CODED_STEP_IDS.includes(id) ? CODED_STEP_IDS.indexOf(id) : id));
}

function decodeStepId(cell: unknown): string {
  const id = typeof cell === 'string' ? cell : CODED_STEP_IDS[decodeNumber(cell)];
  if (id === undefined) throw new RangeError(`Unknown step code ${cell}`);
  return id;
}

function decodeStepChoices(cell: unknown): StepChoices {
  const idCells = decodeArray(cell);
  const stepChoices: Record<string, string> = {};
  for (let index = 0; index < idCells.length; index += 2) {
    stepChoices[decodeStepId(idCells[index])] = decodeStepId(idCells[index + 1]);
  }
  return stepChoices;
}

function decodePictureId(cell: unknown): PictureId {
  const pictureId = PICTURE_IDS.find((id) => id === cell);
  if (!pictureId) throw new RangeError(`Unknown pictureId ${cell}`);
  return pictureId;
}

/** The cells of an attempt row that depend on its kind. */
export function encodeAnswer(answer: Question & Answer): unknown[] {
  switch (answer.kind) {
    case 'strip':
      return [
        ...encodeStripKey(answer.stripKey),
        answer.chosen ? RHYTHM_CODES.encode(answer.chosen) : BLANK_ANSWER_CODE,
        ...(answer.watch ? [answer.watch.falseAlarmCount, answer.watch.noticeMs] : []),
      ];
    case 'rate':
      return [
        ...encodeStripKey(answer.stripKey),
        RATE_METHOD_CODES.encode(answer.method),
        answer.enteredBpm,
      ];
    case 'interval':
      return [
        ...encodeStripKey(answer.stripKey),
        answer.beatIndex,
        INTERVAL_CODES.encode(answer.intervalId),
        answer.expectedMs,
        answer.measurement && [answer.measurement.durationMs, answer.measurement.fromMs],
      ];
    case 'abg':
    case 'quickAbg': {
      const { pH, paco2, hco3, pao2, primary, compensation } = answer.abgCase;
      const label = [DISORDER_CODES.encode(primary), COMPENSATION_CODES.encode(compensation)];
      return [pH, paco2, hco3, pao2, ...label, encodeStepChoices(answer.stepChoices)];
    }
    case 'advancedAbg': {
      const { pH, paco2, hco3, pao2, oxygenPercent, sodium, chloride, pictureId } =
        answer.advancedCase;
      const values = [pH, paco2, hco3, pao2, oxygenPercent, sodium, chloride];
      return [...values, pictureId, encodeStepChoices(answer.stepChoices)];
    }
  }
}

export function decodeChosenRhythm(cell: unknown): RhythmId | null {
  return cell === BLANK_ANSWER_CODE ? null : RHYTHM_CODES.decode(cell);
}

/** Reads the cells in the order of encodeAnswer. Throws if one is malformed. */
export function decodeAnswer(
  kind: Exclude<RowKind, 'strip'>,
  readCell: ReadCell,
): Question & Answer {
  switch (kind) {
    case 'watchedStrip':
      return {
        kind: 'strip',
        stripKey: decodeStripKey(readCell(), readCell(), readCell()),
        chosen: decodeChosenRhythm(readCell()),
        watch: {
          falseAlarmCount: decodeNumber(readCell()),
          noticeMs: decodeNullableNumber(readCell()),
        },
      };
    case 'rate':
      return {
        kind,
        stripKey: decodeStripKey(readCell(), readCell(), readCell()),
        method: RATE_METHOD_CODES.decode(readCell()),
        enteredBpm: decodeNumber(readCell()),
      };
    case 'interval':
      return {
        kind,
        stripKey: decodeStripKey(readCell(), readCell(), readCell()),
        beatIndex: decodeNumber(readCell()),
        intervalId: INTERVAL_CODES.decode(readCell()),
        expectedMs: decodeNullableNumber(readCell()),
        measurement: decodeMeasurement(readCell()),
      };
    case 'abg':
    case 'quickAbg':
      return {
        kind,
        abgCase: {
          pH: decodeNumber(readCell()),
          paco2: decodeNumber(readCell()),
          hco3: decodeNumber(readCell()),
          pao2: decodeNumber(readCell()),
          primary: DISORDER_CODES.decode(readCell()),
          compensation: COMPENSATION_CODES.decode(readCell()),
        },
        stepChoices: decodeStepChoices(readCell()),
      };
    case 'advancedAbg':
      return {
        kind,
        advancedCase: {
          pH: decodeNumber(readCell()),
          paco2: decodeNumber(readCell()),
          hco3: decodeNumber(readCell()),
          pao2: decodeNumber(readCell()),
          oxygenPercent: decodeNumber(readCell()),
          sodium: decodeNumber(readCell()),
          chloride: decodeNumber(readCell()),
          pictureId: decodePictureId(readCell()),
        },
        stepChoices: decodeStepChoices(readCell()),
      };
  }
}
