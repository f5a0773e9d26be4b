import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { useIsLandscapePhone } from '@/components/shell/contentLayout';
import { FullBleed } from '@/components/shell/FullBleed';
import { StripViewer } from '@/components/strip/StripViewer';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import type { LessonPoint } from '@/ecg/basics/basicsLesson';
import { resolveText } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface LessonPointViewProps {
  readonly strip: Strip;
  readonly points: readonly LessonPoint[];
  readonly point: LessonPoint;
  readonly onSelectPoint: (point: LessonPoint) => void;
}

export function LessonPointView({
  strip,
  points,
  point,
  onSelectPoint,
}: LessonPointViewProps): ReactElement {
  const unit = useIntervalUnit();
  const markup = point.mark(strip, unit);
  const isSideBySide = useIsLandscapePhone();
  const heading = resolveText(point.heading, unit);
  const explanation = point.explain(strip, unit);
  const liveRegionProps = useAnnouncement(`${heading}. ${explanation}`);
  const viewer = <StripViewer strip={strip} markup={markup} hasCalipers={point.hasCalipers} />;
  return (
    <View style={styles.view}>
      <ChipGroup
        label={LEARN_TEXT.basics.points}
        options={points.map((value) => ({ value, label: value.label }))}
        selectedValue={point}
        onSelect={onSelectPoint}
      />
      <View style={isSideBySide ? styles.row : styles.view}>
        {isSideBySide ? (
          <View style={styles.column}>{viewer}</View>
        ) : (
          <FullBleed>{viewer}</FullBleed>
        )}
        <Panel {...liveRegionProps} style={isSideBySide && styles.column}>
          <Typography variant="heading" headingLevel={2}>
            {heading}
          </Typography>
          <Typography>{explanation}</Typography>
        </Panel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
