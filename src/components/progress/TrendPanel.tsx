import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { TREND_TEXT } from '@/constants/trendText';
import { SPACE } from '@/design/metrics';
import type { LearnerRecord } from '@/progress/badges';

import { TrendPlot } from './TrendPlot';
import { listAccuracyTrends, listExamTrends, listTimeTrends } from './trends';

const TREND_KINDS = ['accuracy', 'time', 'exams'] as const;
const KIND_OPTIONS = TREND_KINDS.map((value) => ({ value, label: TREND_TEXT.names[value] }));
const TREND_LISTERS = { accuracy: listAccuracyTrends, time: listTimeTrends, exams: listExamTrends };

interface TrendPanelProps {
  /** Must hold at least one named strip. */
  readonly record: LearnerRecord;
}

export function TrendPanel({ record }: TrendPanelProps): ReactElement {
  const [kind, setKind] = useState<(typeof TREND_KINDS)[number]>('accuracy');
  const trends = TREND_LISTERS[kind](record);
  return (
    <Panel style={styles.panel}>
      <ChipGroup
        label={TREND_TEXT.choice}
        options={KIND_OPTIONS}
        selectedValue={kind}
        onSelect={setKind}
      />
      {trends.map((trend) => (
        <TrendPlot key={trend.title} trend={trend} />
      ))}
      {trends.length === 0 && <Typography color="muted">{TREND_TEXT.noExams}</Typography>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACE.sm },
});
