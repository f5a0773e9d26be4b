import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { FocusTarget } from '@/components/controls/FocusTarget';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { HeartViewer } from '@/components/heart/HeartViewer';
import { HEART_TEXT } from '@/constants/heartText';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { resolveText } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { LessonFrame, useProseVariant, type LessonViewProps } from './LessonFrame';
import { LessonStrip } from './LessonStrip';

interface LessonPartViewProps extends LessonViewProps {
  readonly strip: Strip;
  readonly onSelectPart: (partIndex: number) => void;
  readonly onStartTask: () => void;
}

export function LessonPartView({
  strip,
  onSelectPart,
  onStartTask,
  ...frameProps
}: LessonPartViewProps): ReactElement {
  const { lesson, part } = frameProps;
  const unit = useIntervalUnit();
  const proseVariant = useProseVariant(part.zoom);
  const heading = resolveText(part.heading, unit);
  const explanation = part.explain(strip, unit);
  const markup = part.mark(strip, unit);
  const liveRegionProps = useAnnouncement(`${heading}. ${explanation}`);
  return (
    <LessonFrame
      {...frameProps}
      pinned={
        !part.hasHeart && (
          <LessonStrip
            strip={strip}
            markup={markup}
            zoom={part.zoom}
            hasCalipers={part.hasCalipers}
          />
        )
      }
      action={<PillButton label={LEARN_TEXT.basics.tryIt} onPress={onStartTask} />}
    >
      <View style={styles.content}>
        <ChipGroup
          label={LEARN_TEXT.basics.parts}
          options={lesson.parts.map(({ label }, value) => ({ value, label }))}
          selectedValue={lesson.parts.indexOf(part)}
          onSelect={onSelectPart}
          style={styles.chips}
        />
        <View {...liveRegionProps} style={styles.content}>
          <FocusTarget focusKey={lesson.title}>
            <Typography variant="heading" headingLevel={2}>
              {heading}
            </Typography>
          </FocusTarget>
          <Typography variant={proseVariant}>{explanation}</Typography>
        </View>
      </View>
      {part.hasHeart && (
        <>
          <HeartViewer form="short" strip={strip} markup={markup} />
          <Typography color="muted">{HEART_TEXT.key}</Typography>
        </>
      )}
    </LessonFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs },
  // Seven parts fit a 360 pt phone only by using its margins.
  chips: { marginHorizontal: -SPACE.sm },
});
