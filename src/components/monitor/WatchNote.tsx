import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Typography } from '@/components/controls/Typography';
import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { SPACE } from '@/design/metrics';
import type { Question } from '@/quiz/question';

function AnnouncedNote({ text }: { readonly text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={styles.row}>
      <Glyph name="pulse-outline" color="muted" />
      <Typography color="muted" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

interface WatchNoteProps {
  readonly question: Question | undefined;
  /** Until then, the note does not tell whether a trace that ran to its end had changed. */
  readonly isNamed: boolean;
}

/** How the watch before `question` went, if it had one. */
export function WatchNote({ question, isNamed }: WatchNoteProps): ReactElement | null {
  if (question?.kind !== 'strip' || !question.watch) return null;
  const { stripKey, watch } = question;
  const text =
    isNamed || watch.noticeMs !== null
      ? MONITOR_TEXT.describeWatch(stripKey.rhythmId, watch)
      : MONITOR_TEXT.endedWithoutAlarm;
  return <AnnouncedNote text={text} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
});
