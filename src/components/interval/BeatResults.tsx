import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { getBeat, INTERVAL_IDS, INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import { judgeInterval } from '@/ecg/intervals/judgeInterval';
import type { Strip } from '@/ecg/strip';
import type { IntervalAttempt } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface ResultRowProps {
  readonly name: string;
  readonly text?: string;
  readonly icon?: ReactElement;
  /** What `icon` means, for a screen reader. */
  readonly status?: string;
}

function ResultRow({ name, text, icon, status }: ResultRowProps): ReactElement {
  const label = [name, text, status].filter(Boolean).join('. ');
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <Typography variant="caption" color="muted">
        {name}
      </Typography>
      <Typography style={styles.value}>{text}</Typography>
      {icon}
    </View>
  );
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

/** The three intervals of the marked beat: those measured, and those to come. */
export function BeatResults({ strip, attempts }: BeatResultsProps): ReactElement {
  const unit = useIntervalUnit();

  function describeRow(index: number): Omit<ResultRowProps, 'name'> {
    const attempt = attempts[index];
    if (index === attempts.length) return { text: INTERVAL_TEXT.next };
    if (!attempt) {
      return {
        icon: <Glyph name="lock-closed-outline" color="muted" />,
        status: INTERVAL_TEXT.locked,
      };
    }
    return {
      text: formatResult(strip, attempt, unit),
      icon: <VerdictGlyph isCorrect={attempt.isCorrect} />,
      status: attempt.isCorrect ? SESSION_TEXT.correct : SESSION_TEXT.incorrect,
    };
  }

  return (
    <RowPanel>
      {INTERVAL_IDS.map((intervalId, index) => (
        <ResultRow key={intervalId} name={INTERVAL_NAMES[intervalId]} {...describeRow(index)} />
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  value: { flex: 1, textAlign: 'right' },
});
