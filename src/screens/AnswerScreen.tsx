import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { StackPage } from '@/components/shell/StackPage';
import { AnswerDetail } from '@/components/summary/AnswerDetail';
import { getSessionTitle } from '@/constants/modeText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { useAppStore } from '@/state/appStoreContext';
import { selectSession } from '@/state/selectors';

import { NotFoundScreen } from './NotFoundScreen';

export function AnswerScreen(): ReactElement {
  const params = useLocalSearchParams<{ sessionId: string; answerNumber: string }>();
  const session = useAppStore((state) => selectSession(state, params.sessionId));
  const answerNumber = Number(params.answerNumber);
  const attempt = session?.attempts[answerNumber - 1];
  if (!session || !attempt) return <NotFoundScreen />;

  const pager = (
    <View style={styles.pager}>
      <GlyphButton
        icon="chevron-up"
        label={SUMMARY_TEXT.previousAnswer}
        disabled={answerNumber === 1}
        onPress={() => router.setParams({ answerNumber: answerNumber - 1 })}
      />
      <GlyphButton
        icon="chevron-down"
        label={SUMMARY_TEXT.nextAnswer}
        disabled={answerNumber === session.attempts.length}
        onPress={() => router.setParams({ answerNumber: answerNumber + 1 })}
      />
    </View>
  );

  return (
    <StackPage
      overline={getSessionTitle(session)}
      title={SUMMARY_TEXT.formatAnswerTitle(answerNumber)}
      action={pager}
    >
      <AnswerDetail key={answerNumber} attempt={attempt} />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row' },
});
