import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { useFocusRef } from '@/components/controls/useFocusRef';
import { Verdict } from '@/components/controls/Verdict';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { LearnSheet } from '@/components/learn/LearnSheet';
import type { PlayerProps } from '@/components/question/playerProps';
import { SessionFrame } from '@/components/question/SessionFrame';
import { usePinnedStripHeight } from '@/components/question/usePinnedStripHeight';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { SPACE } from '@/design/metrics';
import type { MonitorTrace } from '@/ecg/monitor/monitorTrace';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { isCloseAttempt } from '@/quiz/attempts';
import { isNaming, type StripAttempt } from '@/quiz/question';
import type { WatchEvent } from '@/quiz/watch';
import { useAppStore } from '@/state/appStoreContext';

import { MonitorDisplay } from './MonitorDisplay';
import { PageDescription } from './PageDescription';
import { PauseButton } from './PauseButton';
import { getRevealMs } from './sweepGeometry';
import { useSweep } from './useSweep';

function EarlierPatientRow({ attempt }: { readonly attempt: StripAttempt }): ReactElement {
  const { stripKey, watch, isCorrect } = attempt;
  const { name } = getRhythm(stripKey.rhythmId);
  return (
    <View accessible style={styles.patientRow}>
      <VerdictGlyph isCorrect={isCorrect} isClose={isCloseAttempt(attempt)} />
      <View style={styles.patientText}>
        <Typography>{isCorrect ? name : MONITOR_TEXT.formatMisnamed(name)}</Typography>
        <Typography variant="caption" color="muted">
          {watch && MONITOR_TEXT.formatOutcome(stripKey.rhythmId, watch)}
        </Typography>
      </View>
    </View>
  );
}

interface PatientWatchProps extends PlayerProps {
  readonly trace: MonitorTrace;
}

/** One patient on the monitor, until the change is caught or the trace ends. */
export function PatientWatch({ session, onFinish, trace }: PatientWatchProps): ReactElement {
  const { id, questionIndex, openWatch, attempts } = session;
  const { stripKey, durationMs, changeMs } = trace;
  const recordWatchEvent = useAppStore((state) => state.recordWatchEvent);
  const [isLearnOpen, setIsLearnOpen] = useState(false);
  const recordEvent = (event: WatchEvent): void => recordWatchEvent(id, questionIndex, event);
  const sweep = useSweep({
    durationMs,
    maxHeight: usePinnedStripHeight(),
    pausedAtMs: openWatch?.positionMs,
    onCheckpoint: (positionMs) => recordEvent({ type: 'position', positionMs }),
    onEnd: () => recordEvent({ type: 'end', stripKey }),
  });
  // The tap is timed, so a keyboard or screen reader must not have to search for its button.
  const alarmRef = useFocusRef<View>(questionIndex);
  const falseAlarmCount = openWatch?.falseAlarmCount ?? 0;

  function raiseAlarm(): void {
    recordEvent({
      type: 'alarm',
      stripKey,
      positionMs: sweep.positionMs.get(),
      changeMs: changeMs === null ? null : getRevealMs(sweep.geometry, changeMs),
    });
  }

  function openLearn(): void {
    sweep.pause();
    setIsLearnOpen(true);
  }

  return (
    <SessionFrame
      session={session}
      onFinish={onFinish}
      onOpenLearn={openLearn}
      onAskToLeave={sweep.pause}
      pinned={<MonitorDisplay signal={trace} sweep={sweep} />}
      footer={<PillButton ref={alarmRef} label={MONITOR_TEXT.alarm} onPress={raiseAlarm} />}
    >
      <View style={styles.prompt}>
        <PageDescription trace={trace} sweep={sweep} />
        <View style={styles.controls}>
          <PauseButton sweep={sweep} />
          {falseAlarmCount > 0 && (
            <Verdict isCorrect={false} text={MONITOR_TEXT.formatFalseAlarm(falseAlarmCount)} />
          )}
        </View>
        <Typography variant="title" headingLevel={2}>
          {sweep.isRunning ? MONITOR_TEXT.title : MONITOR_TEXT.pausedTitle}
        </Typography>
        <Typography>{MONITOR_TEXT.instruction}</Typography>
      </View>
      {attempts.length > 0 && (
        <RowPanel>
          {attempts.filter(isNaming).map((attempt) => (
            <EarlierPatientRow key={attempt.sequence} attempt={attempt} />
          ))}
        </RowPanel>
      )}
      {isLearnOpen && (
        <LearnSheet session={session} group={null} onClose={() => setIsLearnOpen(false)} />
      )}
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.xs, paddingTop: SPACE.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  patientRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  patientText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
