import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { useIsLandscapePhone, useIsTallWindow } from '@/components/shell/contentLayout';
import { useFullBleedStyle } from '@/components/shell/FullBleed';
import { StripViewer, type StripViewerProps } from '@/components/strip/StripViewer';
import { HEART_SIZE } from '@/design/heartMetrics';
import { SPACE } from '@/design/metrics';
import { findFocusMs } from '@/ecg/findings/markStrip';
import { listHeartCaveats } from '@/ecg/heart/heartCaveats';
import { createHeartTimeline } from '@/ecg/heart/heartTimeline';

import { HeartPicture } from './HeartPicture';
import { useHeart } from './useHeart';

interface HeartViewerProps extends Pick<StripViewerProps, 'strip' | 'markup' | 'form'> {
  /** Pauses playback under a sheet, which leaves the screen focused. */
  readonly isCovered?: boolean;
}

/** A strip with a cursor, and what the heart is doing there. It belongs in a page's content column. */
export function HeartViewer({
  strip,
  markup,
  form,
  isCovered = false,
}: HeartViewerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isSideBySide = useIsLandscapePhone();
  const maxHeight = useIsTallWindow() ? undefined : HEART_SIZE.shortWindowStripHeight;
  const fullBleedStyle = useFullBleedStyle();
  const timeline = createHeartTimeline(strip);
  const { cursor, state, heading, sentence } = useHeart(strip, timeline, isCovered);
  // Scrolls an unmarked strip to where the cursor opens.
  const emptyMarkup = { marks: [], focusMs: findFocusMs(strip) };
  const caveat = listHeartCaveats(timeline).join(' ');
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={isSideBySide ? styles.column : fullBleedStyle}>
        <StripViewer
          strip={strip}
          markup={markup ?? emptyMarkup}
          form={form}
          cursor={cursor}
          maxHeight={maxHeight}
          hasCalipers
        />
      </View>
      <Panel style={[styles.panel, isSideBySide && styles.column]}>
        <View style={styles.figure}>
          <HeartPicture timeline={timeline} state={state} />
          <View style={[styles.caption, { flexBasis: HEART_SIZE.minCaptionWidth * fontScale }]}>
            <Typography variant="bodyStrong">{heading}</Typography>
            <Typography variant="caption" color="muted">
              {sentence}
            </Typography>
          </View>
        </View>
        {caveat !== '' && (
          <Typography variant="caption" color="muted" style={styles.caveat}>
            {caveat}
          </Typography>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  column: { flex: 1 },
  panel: { padding: SPACE.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
  caption: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: SPACE.xs },
  caveat: { paddingHorizontal: SPACE.xs },
});
