import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { formatNextLabel, SESSION_TEXT } from '@/constants/sessionText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { MODES } from '@/quiz/modes';
import { getQuestion } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import type { PlayerProps } from './playerProps';

interface AdvanceButtonProps extends PlayerProps {
  /** Omitted while there is no answer to check. */
  readonly onCheck?: () => void;
}

/** One button for each phase of a question, so that keyboard focus stays on it. */
export function AdvanceButton({ session, onCheck, onFinish }: AdvanceButtonProps): ReactElement {
  const goToNextQuestion = useAppStore((state) => state.goToNextQuestion);
  const { id, mode, state, questionIndex, attempts } = session;
  if (state !== 'inProgress') {
    const label = attempts.length > 1 ? SESSION_TEXT.seeResults : SUMMARY_TEXT.done;
    return <PillButton label={label} onPress={onFinish} />;
  }
  const nextQuestion = getQuestion(session, questionIndex + 1);
  if (nextQuestion && questionIndex < attempts.length) {
    return (
      <PillButton
        label={MODES[mode].hasSweep ? MONITOR_TEXT.nextPatient : formatNextLabel(nextQuestion)}
        onPress={() => goToNextQuestion(id, questionIndex)}
      />
    );
  }
  return (
    <PillButton label={SESSION_TEXT.checkAnswer} disabled={!onCheck} onPress={() => onCheck?.()} />
  );
}
