import * as v from 'valibot';

import { STRIP_DURATIONS_S, type StripKey } from '@/ecg/strip';
import type { Answer, Question, QuestionKind } from '@/quiz/question';

import { stepChoicesSchema } from './fieldSchemas';
import {
  COMPENSATION_CODES,
  DISORDER_CODES,
  LEVEL_CODES,
  RATE_METHOD_CODES,
  RHYTHM_CODES,
} from './savedCodes';

/** Returns the next cell of a row at each call. */
export type ReadCell = () => unknown;

const BLANK_ANSWER_CODE = -1;

// Cells are checked by hand: a schema for each one triples the time to load history.
export function decodeNumber(cell: unknown): number {
  if (typeof cell !== 'number') throw new TypeError(`Expected a number cell; received ${cell}`);
  return cell;
}

function encodeStripKey({ rhythmId, seed, durationS, level }: StripKey): number[] {
  return [RHYTHM_CODES.encode(rhythmId), seed, durationS, LEVEL_CODES.encode(level)];
}

function decodeStripKey(readCell: ReadCell): StripKey {
  const rhythmId = RHYTHM_CODES.decode(readCell());
  const seed = decodeNumber(readCell());
  if (seed >>> 0 !== seed) throw new RangeError(`Expected a uint32 seed; received ${seed}`);
  const durationCell = readCell();
  const durationS = STRIP_DURATIONS_S.find((candidate) => candidate === durationCell);
  if (!durationS) throw new RangeError(`Unknown strip duration ${durationCell}`);
  return { rhythmId, seed, durationS, level: LEVEL_CODES.decode(readCell()) };
}

/** The cells of an attempt row that depend on its kind. */
export function encodeAnswer(answer: Question & Answer): unknown[] {
  switch (answer.kind) {
    case 'strip':
      return [
        ...encodeStripKey(answer.stripKey),
        answer.chosen ? RHYTHM_CODES.encode(answer.chosen) : BLANK_ANSWER_CODE,
      ];
    case 'rate':
      return [
        ...encodeStripKey(answer.stripKey),
        RATE_METHOD_CODES.encode(answer.method),
        answer.enteredBpm,
      ];
    case 'abg': {
      const { pH, paco2, hco3, pao2, primary, compensation } = answer.abgCase;
      const label = [DISORDER_CODES.encode(primary), COMPENSATION_CODES.encode(compensation)];
      return [pH, paco2, hco3, pao2, ...label, answer.stepChoices];
    }
  }
}

/** Reads the cells in the order of encodeAnswer. Throws if one is malformed. */
export function decodeAnswer(kind: QuestionKind, readCell: ReadCell): Question & Answer {
  switch (kind) {
    case 'strip': {
      const stripKey = decodeStripKey(readCell);
      const code = readCell();
      const chosen = code === BLANK_ANSWER_CODE ? null : RHYTHM_CODES.decode(code);
      return { kind, stripKey, chosen };
    }
    case 'rate':
      return {
        kind,
        stripKey: decodeStripKey(readCell),
        method: RATE_METHOD_CODES.decode(readCell()),
        enteredBpm: decodeNumber(readCell()),
      };
    case 'abg':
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
        stepChoices: v.parse(stepChoicesSchema, readCell()),
      };
  }
}
