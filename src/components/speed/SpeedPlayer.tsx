import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { Verdict } from '@/components/controls/Verdict';
import { AnswerPicker } from '@/components/question/AnswerPicker';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SIZE, SPACE } from '@/design/metrics';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import { isCloseAttempt } from '@/quiz/attempts';
import type { Attempt } from '@/quiz/question';
import { getScore } from '@/quiz/score';
import { useAppStore } from '@/state/appStoreContext';

import { VerdictFlash } from './VerdictFlash';

function SpeedVerdict({ attempt }: { readonly attempt: Attempt }): ReactElement {
  const { isCorrect } = attempt;
  if (isCloseAttempt(attempt))
    return <Verdict isClose isCorrect={false} text={SESSION_TEXT.close} />;
  return (
    <Verdict
      isCorrect={isCorrect}
      text={isCorrect ? SESSION_TEXT.correct : SESSION_TEXT.incorrect}
    />
  );
}

export function SpeedPlayer({ session, onFinish }: PlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const { id, questionIndex, attempts } = session;
  const [group, setGroup] = useKeyedState<RhythmGroup | null>(questionIndex, null);
  const lastAttempt = attempts.at(-1);

  const scoreLine = (
    <View style={styles.scoreLine}>
      {lastAttempt ? (
        <SpeedVerdict key={attempts.length} attempt={lastAttempt} />
      ) : (
        <Typography color="muted">{SESSION_TEXT.speedHint}</Typography>
      )}
      <Typography variant="bodyStrong">
        {SESSION_TEXT.formatCorrectCount(getScore(attempts).correctCount)}
      </Typography>
    </View>
  );

  return (
    <StripQuestionFrame session={session} onFinish={onFinish} learnGroup={group} footer={scoreLine}>
      <View>
        <AnswerPicker
          answerPool={session.config.answerPool}
          group={group}
          onSelectGroup={setGroup}
          onSelect={(chosen) => answerQuestion(id, questionIndex, { kind: 'strip', chosen })}
        />
        {lastAttempt && <VerdictFlash key={attempts.length} isCorrect={lastAttempt.isCorrect} />}
      </View>
    </StripQuestionFrame>
  );
}

const styles = StyleSheet.create({
  scoreLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    minHeight: SIZE.button,
  },
});
