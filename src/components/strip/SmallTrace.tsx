import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { getDurationMs, sliceSignal, type Signal } from '@/drawing/projection';
import { findFocusMs } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import { getStripId, type StripKey } from '@/ecg/strip';

import { FittedTrace } from './FittedTrace';
import { useLayoutWidth } from './useLayoutWidth';

/** At a smaller scale, the complexes of a fast rhythm merge. */
const MAX_MS_PER_PT = 32;

/** As much of the strip as is legible in `width`, around the part that decides its rhythm. */
function createExcerpt(stripKey: StripKey, width: number): Signal {
  const strip = generateStrip(stripKey);
  const excerptMs = width * MAX_MS_PER_PT;
  const maxFromMs = getDurationMs(strip) - excerptMs;
  if (maxFromMs <= 0) return strip;
  const fromMs = Math.min(Math.max(findFocusMs(strip) - excerptMs / 2, 0), maxFromMs);
  return sliceSignal(strip, fromMs, fromMs + excerptMs);
}

interface ExcerptTraceProps extends StripKey {
  readonly width: number;
}

/** Takes the key's fields, so that an equal key in a new object generates nothing. */
function ExcerptTrace(props: ExcerptTraceProps): ReactElement {
  const { rhythmId, seed, durationS, level, width } = props;
  const colors = useColors();
  return (
    <FittedTrace
      signal={createExcerpt({ rhythmId, seed, durationS, level }, width)}
      width={width}
      height={STRIP_SIZE.smallTraceHeight}
      color={colors.text}
      lineWidth={STRIP_SIZE.overviewLine}
    />
  );
}

/**
 * A strip's trace without paper, for a list row. It fills its parent's width. It is generated in a
 * deferred render, which scrolling can interrupt, and a recycled row hides its old trace until then.
 */
export function SmallTrace({ stripKey }: { readonly stripKey: StripKey }): ReactElement {
  const { width, onLayout } = useLayoutWidth(0);
  const drawnWidth = useDeferredValue(width);
  const drawnKey = useDeferredValue(stripKey);
  const opacity = getStripId(drawnKey) === getStripId(stripKey) ? 1 : 0;
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.trace, { opacity }]}>
      {drawnWidth > 0 && <ExcerptTrace {...drawnKey} width={drawnWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  trace: { width: '100%', height: STRIP_SIZE.smallTraceHeight },
});
