import type { ReactElement } from 'react';

import { useKeyedState } from '@/components/controls/useKeyedState';
import { AdvanceButton } from '@/components/question/AdvanceButton';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import type { PlayerProps } from '@/components/question/playerProps';
import { useQuestionStrip } from '@/components/question/useQuestionStrip';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { StepTable } from '@/components/steps/StepTable';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { getBeat, INTERVAL_IDS, INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import { judgeInterval } from '@/ecg/intervals/judgeInterval';
import type { Strip } from '@/ecg/strip';
import { MODES } from '@/quiz/modes';
import { isIntervalAttempt, type IntervalAttempt, type IntervalQuestion } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { IntervalEntry } from './IntervalEntry';
import { IntervalFeedback } from './IntervalFeedback';
import { IntervalQuestionFrame } from './IntervalQuestionFrame';
import { useIntervalInput } from './useIntervalInput';

/** The attempts on the displayed strip; none in a mode that asks one question of each. */
function listBeatAttempts(session: Session): IntervalAttempt[] {
  const { questionsPerStrip } = MODES[session.mode];
  if (questionsPerStrip === 1) return [];
  const questionIndex = getDisplayedIndex(session);
  const firstIndex = questionIndex - (questionIndex % questionsPerStrip);
  return session.attempts.slice(firstIndex).filter(isIntervalAttempt);
}

function formatResult(strip: Strip, attempt: IntervalAttempt, unit: IntervalUnit): string {
  const { beatIndex, intervalId, expectedMs } = attempt;
  const judgment = judgeInterval(strip, getBeat(strip, beatIndex), intervalId, unit);
  if (expectedMs === null || !judgment) return INTERVAL_TEXT.none;
  return `${formatInterval(expectedMs, unit)}, ${judgment.summary}`;
}

interface BeatResultsProps {
  readonly strip: Strip;
  /** Those made so far on this beat, in the order of INTERVAL_IDS. */
  readonly attempts: readonly IntervalAttempt[];
}

function BeatResults({ strip, attempts }: BeatResultsProps): ReactElement {
  const unit = useIntervalUnit();
  return (
    <StepTable
      results={attempts.map((attempt) => ({
        title: INTERVAL_NAMES[attempt.intervalId],
        answer: formatResult(strip, attempt, unit),
        isCorrect: attempt.isCorrect,
      }))}
      pendingTitles={INTERVAL_IDS.slice(attempts.length).map((id) => INTERVAL_NAMES[id])}
      pendingLabel={INTERVAL_TEXT.next}
    />
  );
}

interface IntervalPlayerProps extends PlayerProps {
  readonly question: IntervalQuestion;
}

export function IntervalPlayer({ session, question, onFinish }: IntervalPlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const isTallWindow = useIsTallWindow();
  const questionIndex = getDisplayedIndex(session);
  const strip = useQuestionStrip(session);
  const { intervalId, beatIndex } = question;
  const [isSubmitted, setIsSubmitted] = useKeyedState(questionIndex, false);
  const input = useIntervalInput({
    questionIndex,
    intervalId,
    initialMeasurement: null,
    onChange: () => setIsSubmitted(false),
  });
  const attempt = session.attempts.slice(questionIndex).find(isIntervalAttempt);
  const beatAttempts = listBeatAttempts(session);

  function submitMeasurement(): void {
    const { measurement } = input;
    if (measurement) answerQuestion(session.id, questionIndex, { kind: 'interval', measurement });
    else setIsSubmitted(true);
  }

  return (
    <IntervalQuestionFrame
      session={session}
      onFinish={onFinish}
      strip={strip}
      beatIndex={beatIndex}
      input={input}
      attempt={attempt}
      footer={<AdvanceButton session={session} onCheck={submitMeasurement} onFinish={onFinish} />}
    >
      {attempt ? (
        <>
          <IntervalFeedback strip={strip} attempt={attempt} />
          {isTallWindow && beatAttempts.length > 0 && (
            <BeatResults strip={strip} attempts={beatAttempts} />
          )}
        </>
      ) : (
        <IntervalEntry
          intervalId={intervalId}
          input={input}
          isSubmitted={isSubmitted}
          onSubmit={submitMeasurement}
        />
      )}
    </IntervalQuestionFrame>
  );
}
