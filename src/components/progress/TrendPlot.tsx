import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { DrawingCanvas } from '@/components/strip/canvas/DrawingCanvas';
import { useLayoutWidth } from '@/components/strip/useLayoutWidth';
import { useColors } from '@/design/colorScheme';
import { SPACE } from '@/design/metrics';
import { PLOT } from '@/design/plotMetrics';
import { drawPlot, listPlotTicks, projectPlotValue } from '@/drawing/drawPlot';

import type { Trend } from './trends';

interface TrendPlotProps {
  readonly trend: Trend;
}

export function TrendPlot({ trend }: TrendPlotProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(PLOT.initialWidth);
  return (
    <View style={styles.trend}>
      <View style={styles.header}>
        <Typography variant="bodyStrong" headingLevel={2} style={styles.title}>
          {trend.title}
        </Typography>
        {trend.thresholdLabel !== undefined && (
          <Typography variant="caption" color="correct">
            {trend.thresholdLabel}
          </Typography>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={trend.description}
        onLayout={onLayout}
        style={styles.plot}
      >
        <DrawingCanvas
          draw={(context) => drawPlot(context, trend, width, colors)}
          width={width}
          height={PLOT.height}
        />
        <AxisLabels trend={trend} />
      </View>
      <Typography variant="caption" color="muted">
        {trend.summary}
      </Typography>
    </View>
  );
}

/** Part of the picture, so they keep their size. The summary under the plot scales. */
function AxisLabels({ trend }: TrendPlotProps): ReactElement {
  const labelProps = { variant: 'figureSmall', color: 'muted', allowFontScaling: false } as const;
  return (
    <>
      {listPlotTicks(trend).map((tick) => (
        <Typography
          key={tick}
          {...labelProps}
          style={[styles.tick, { top: projectPlotValue(tick, trend) - PLOT.labelHeight / 2 }]}
        >
          {trend.formatTick(tick)}
        </Typography>
      ))}
      <View style={[styles.dates, trend.dateLabels.length === 1 && styles.singleDate]}>
        {trend.dateLabels.map((label) => (
          <Typography key={label} {...labelProps}>
            {label}
          </Typography>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  trend: { gap: SPACE.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  plot: { height: PLOT.height, overflow: 'hidden' },
  tick: { position: 'absolute', left: 0 },
  dates: {
    position: 'absolute',
    left: PLOT.axisLeft,
    right: PLOT.axisRight,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  singleDate: { justifyContent: 'center' },
});
