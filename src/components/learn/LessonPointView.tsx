import { useMemo, type ReactElement } from 'react';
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
import type { Strip } from '@/ecg/strip';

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
  const markup = useMemo(() => point.mark(strip), [point, strip]);
  const isSideBySide = useIsLandscapePhone();
  const explanation = point.explain(strip);
  const liveRegionProps = useAnnouncement(`${point.heading}. ${explanation}`);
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
            {point.heading}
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
