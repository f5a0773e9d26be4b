import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { AdvanceButton } from '@/components/question/AdvanceButton';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import { NumberEntry } from '@/components/question/NumberEntry';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import { useQuestionStrip } from '@/components/question/useQuestionStrip';
import { RATE_TEXT } from '@/constants/rateText';
import { SPACE } from '@/design/metrics';
import { hasEnoughAttempts } from '@/quiz/endSession';
import { MAX_RATE_BPM, parseRate, type RateInputError } from '@/quiz/parseRate';
import type { RateMethod } from '@/quiz/question';
import { useAppStore } from '@/state/appStoreContext';

import { BasicsProgress } from './BasicsProgress';
import { markRateWorking } from './markRateWorking';
import { RateFeedback } from './RateFeedback';

interface RatePlayerProps extends PlayerProps {
  readonly method: RateMethod;
}

export function RatePlayer({ session, method, onFinish }: RatePlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const quitSession = useAppStore((state) => state.quitSession);
  const questionIndex = getDisplayedIndex(session);
  const strip = useQuestionStrip(session);
  const [text, setText] = useKeyedState(questionIndex, '');
  const [error, setError] = useKeyedState<RateInputError | null>(questionIndex, null);
  const attempt = session.attempts[questionIndex];
  const markup = attempt && markRateWorking(strip, method);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitRate(): void {
    const rate = parseRate(text);
    if (rate.isValid) {
      answerQuestion(session.id, questionIndex, { kind: 'rate', enteredBpm: rate.bpm });
    } else {
      setError(rate.error);
    }
  }

  const actions = (
    <View style={styles.actions}>
      {attempt && hasEnoughAttempts(session) && (
        <PillButton
          tone="outline"
          label={RATE_TEXT.finish}
          onPress={() => quitSession(session.id)}
        />
      )}
      <View style={styles.advance}>
        <AdvanceButton session={session} onCheck={submitRate} onFinish={onFinish} />
      </View>
    </View>
  );

  return (
    <StripQuestionFrame
      session={session}
      onFinish={onFinish}
      markup={markup}
      isRateHidden={!attempt}
      learnGroup={null}
      learnContent={<PointList points={RATE_TEXT.methods[method].steps} />}
      footer={actions}
    >
      {attempt?.kind === 'rate' ? (
        <>
          <BasicsProgress session={session} method={method} />
          <RateFeedback strip={strip} attempt={attempt} />
        </>
      ) : (
        <NumberEntry
          label={RATE_TEXT.fieldLabel}
          unit={RATE_TEXT.unit}
          prompt={RATE_TEXT.methods[method].prompt}
          maxPadLength={String(MAX_RATE_BPM).length}
          text={text}
          error={error && RATE_TEXT.errors[error]}
          onChangeText={changeText}
          onSubmit={submitRate}
        />
      )}
    </StripQuestionFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // It keeps the middle of the footer, where the last tap checked the answer.
  advance: { flex: 1 },
});
