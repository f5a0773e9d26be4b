import { useKeyedState } from '@/components/controls/useKeyedState';
import type { IntervalUnit } from '@/ecg/formatInterval';
import {
  NO_PR_MEASUREMENT,
  type IntervalId,
  type Measurement,
} from '@/ecg/intervals/beatIntervals';
import { parseInterval, type IntervalInputError } from '@/quiz/parseInterval';
import { useIntervalUnit } from '@/state/useIntervalUnit';

/** "No PR" takes precedence over the text, and the text over the calipers. */
interface InputState {
  readonly isNoPr: boolean;
  readonly text: string;
  readonly caliperMeasurement: Measurement | null;
}

/** Exactly one of the two is null. */
interface InputResult {
  readonly measurement: Measurement | null;
  readonly error: IntervalInputError | null;
}

export interface IntervalInput extends InputState, InputResult {
  readonly changeText: (text: string) => void;
  readonly setCaliperMeasurement: (measurement: Measurement) => void;
  readonly toggleNoPr: () => void;
}

interface InputOptions {
  /** A change restores the input from `initialMeasurement`. */
  readonly questionIndex: number;
  readonly intervalId: IntervalId;
  readonly initialMeasurement: Measurement | null;
  readonly onChange: (measurement: Measurement | null) => void;
}

const EMPTY_STATE: InputState = { isNoPr: false, text: '', caliperMeasurement: null };

function restoreState(measurement: Measurement | null, unit: IntervalUnit): InputState {
  if (!measurement) return EMPTY_STATE;
  const { durationMs, fromMs } = measurement;
  if (durationMs === null) return { ...EMPTY_STATE, isNoPr: true };
  if (fromMs !== null) return { ...EMPTY_STATE, caliperMeasurement: measurement };
  return { ...EMPTY_STATE, text: String(unit === 's' ? durationMs / 1000 : durationMs) };
}

function readState(state: InputState, intervalId: IntervalId): InputResult {
  const { isNoPr, text, caliperMeasurement } = state;
  if (isNoPr) return { measurement: NO_PR_MEASUREMENT, error: null };
  if (text === '' && caliperMeasurement) return { measurement: caliperMeasurement, error: null };
  const parsed = parseInterval(text, intervalId);
  return parsed.isValid
    ? { measurement: { durationMs: parsed.durationMs, fromMs: null }, error: null }
    : { measurement: null, error: parsed.error };
}

/** The answer being given to an interval question. Whichever input was used last provides it. */
export function useIntervalInput(options: InputOptions): IntervalInput {
  const { questionIndex, intervalId, initialMeasurement, onChange } = options;
  const unit = useIntervalUnit();
  const [state, setState] = useKeyedState(questionIndex, restoreState(initialMeasurement, unit));

  function updateState(change: Partial<InputState>): void {
    const nextState = { ...state, isNoPr: false, text: '', ...change };
    setState(nextState);
    onChange(readState(nextState, intervalId).measurement);
  }

  return {
    ...state,
    ...readState(state, intervalId),
    changeText: (text) => updateState({ text }),
    setCaliperMeasurement: (caliperMeasurement) => updateState({ caliperMeasurement }),
    toggleNoPr: () => updateState({ isNoPr: !state.isNoPr }),
  };
}
