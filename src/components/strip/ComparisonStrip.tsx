import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';
import { PAPER_MAX_FONT_SCALE, STRIP_SIZE } from '@/design/stripMetrics';
import { FONT_FAMILY } from '@/design/typography';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import { usePositionSliderProps } from './scroll/usePositionSliderProps';
import { StripFrame } from './StripFrame';
import { StripPaper } from './StripPaper';
import { useStripView } from './useStripView';

interface ComparisonStripProps {
  readonly strip: Strip;
  readonly markup?: StripMarkup;
  readonly caption: string;
  /** That of the StripViewer that it is compared with, so that both have one scale. */
  readonly maxHeight?: number;
}

/** A captioned strip, cropped to its trace and marks, that scrolls but has no tools. */
export function ComparisonStrip(props: ComparisonStripProps): ReactElement {
  const { strip, markup, caption, maxHeight } = props;
  const colors = useColors();
  const view = useStripView(strip, markup, { form: 'comparison', maxHeight });
  const sliderProps = usePositionSliderProps(
    view.viewport,
    STRIP_TEXT.formatPositionLabel(caption),
  );
  return (
    <StripFrame view={view}>
      <StripPaper view={view}>
        <View {...(view.viewport.isScrollable && sliderProps)} style={styles.overlay}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={PAPER_MAX_FONT_SCALE}
            style={[styles.caption, { color: colors.text, backgroundColor: colors.paper }]}
          >
            {caption}
          </Text>
        </View>
      </StripPaper>
    </StripFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'flex-start', pointerEvents: 'none' },
  caption: {
    marginTop: STRIP_SIZE.largeBoxLine,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderBottomRightRadius: CORNER.label,
    fontFamily: FONT_FAMILY.figure,
    fontSize: STRIP_SIZE.labelFont,
    lineHeight: STRIP_SIZE.textLane - STRIP_SIZE.largeBoxLine,
  },
});
