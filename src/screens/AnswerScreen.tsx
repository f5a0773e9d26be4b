import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { Typography } from '@/components/controls/Typography';
import { BackBar } from '@/components/shell/BackBar';
import { PageSurface } from '@/components/shell/PageSurface';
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
    <PageSurface>
      <BackBar>
        <FocusTarget focusKey={answerNumber} style={styles.title}>
          <Typography variant="overline" color="muted">
            {getSessionTitle(session)}
          </Typography>
          <Typography variant="heading" headingLevel={1}>
            {SUMMARY_TEXT.formatAnswerTitle(answerNumber)}
          </Typography>
        </FocusTarget>
        {pager}
      </BackBar>
      <AnswerDetail key={answerNumber} attempt={attempt} />
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  pager: { flexDirection: 'row' },
});
