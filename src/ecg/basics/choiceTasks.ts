import type { Findings, StepKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { readFindings } from '@/ecg/findings/readFindings';
import type { IntervalUnit } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import type { ChoiceTask } from './lessonTask';

const NUMERIC_OPTION_COUNT = 4;

interface Choice {
  readonly label: string;
  /** Why it is wrong; null for the correct one. */
  readonly mistake: string | null;
}

interface ChoiceQuestion extends Pick<ChoiceTask, 'prompt' | 'markup' | 'description'> {
  readonly working: string;
  /** They default to those of `markup`. */
  readonly solutionMarks?: readonly StripMark[];
  readonly choices: readonly Choice[];
}

export function createChoiceTask(question: ChoiceQuestion): ChoiceTask {
  const { prompt, markup, description, working, solutionMarks = markup.marks, choices } = question;
  const answer = choices.find(({ mistake }) => mistake === null);
  if (!answer) throw new RangeError(`No choice is correct for prompt "${prompt}"`);
  const solution = {
    isCorrect: true,
    heading: answer.label,
    detail: working,
    marks: solutionMarks,
  };
  const options = choices.map(({ label, mistake }) => ({
    label,
    feedback:
      mistake === null
        ? solution
        : { isCorrect: false, heading: 'Not quite', detail: mistake, marks: markup.marks },
  }));
  return { kind: 'choice', prompt, markup, description, solution, options };
}

interface NumericAnswer {
  readonly value: number;
  readonly step: number;
  readonly formatLabel: (value: number) => string;
  readonly describeMistake: (value: number) => string;
}

/** Positive values `step` apart. The strip's seed sets the position of the answer among them. */
export function listNumericChoices({ seed }: Strip, answer: NumericAnswer): Choice[] {
  const { value, step, formatLabel, describeMistake } = answer;
  const answerIndex = Math.min(seed % NUMERIC_OPTION_COUNT, Math.ceil(value / step) - 1);
  return Array.from({ length: NUMERIC_OPTION_COUNT }, (_, index) => {
    const choiceValue = value + (index - answerIndex) * step;
    const mistake = index === answerIndex ? null : describeMistake(choiceValue);
    return { label: formatLabel(choiceValue), mistake };
  });
}

/** Asks for one finding. `labels` maps each option to its test of the finding's value. */
export function askFinding<Kind extends StepKind>(
  kind: Kind,
  prompt: string,
  labels: Readonly<Record<string, (value: Findings[Kind]) => boolean>>,
): (strip: Strip, unit: IntervalUnit) => ChoiceTask {
  return (strip, unit) => {
    const { value, evidence } = readFindings(strip, unit)[kind];
    const { marks, focusMs } = markStrip(strip, unit, kind);
    return createChoiceTask({
      prompt,
      markup: { marks: [], focusMs },
      working: evidence,
      solutionMarks: marks,
      choices: Object.entries(labels).map(([label, isTrueOf]) => ({
        label,
        mistake: isTrueOf(value) ? null : evidence,
      })),
    });
  };
}
