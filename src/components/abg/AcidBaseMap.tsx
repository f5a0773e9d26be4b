import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeMapPosition,
  getBandName,
  MAP_BANDS,
  MAP_RANGES,
  MAP_TICKS,
  type MapPoint,
} from '@/abg/advanced/acidBaseMap';
import type { AdvancedCase } from '@/abg/advanced/advancedCase';
import { CONCENTRATION_UNITS } from '@/abg/gasUnits';
import { ANALYTE_NAMES } from '@/abg/gasWording';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { DrawingCanvas } from '@/components/strip/canvas/DrawingCanvas';
import { useLayoutWidth } from '@/components/strip/useLayoutWidth';
import { ABG_TEXT } from '@/constants/abgText';
import { useColors } from '@/design/colorScheme';
import { ACID_BASE_MAP } from '@/design/mapMetrics';
import { SIZE, SPACE } from '@/design/metrics';
import { drawAcidBaseMap, projectMapPoint } from '@/drawing/drawAcidBaseMap';
import { useGasUnit } from '@/state/useGasUnit';

const { height, axisLeft, axisBottom, labelWidth, labelHeight, markerRadius } = ACID_BASE_MAP;

export function AcidBaseMap({ gas }: { readonly gas: AdvancedCase }): ReactElement {
  const colors = useColors();
  const unit = useGasUnit();
  const { width, onLayout } = useLayoutWidth(ACID_BASE_MAP.initialWidth);
  return (
    <Panel>
      <Typography variant="heading" headingLevel={3}>
        {ABG_TEXT.map.title}
      </Typography>
      <Typography>{describeMapPosition(gas)}</Typography>
      <View aria-hidden style={styles.legend}>
        <Typography
          variant="tab"
          style={styles.axisTitle}
        >{`${ANALYTE_NAMES.hco3} ${CONCENTRATION_UNITS[unit]}`}</Typography>
        <View style={[styles.swatch, styles.marker, { backgroundColor: colors.measurement }]} />
        <Typography variant="tab" color="muted">
          {ABG_TEXT.map.thisGas}
        </Typography>
        <View style={[styles.swatch, styles.area, { borderColor: colors.correct }]} />
        <Typography variant="tab" color="muted">
          {ABG_TEXT.map.normal}
        </Typography>
      </View>
      <View aria-hidden onLayout={onLayout} style={styles.plot}>
        <DrawingCanvas
          draw={(context) => drawAcidBaseMap(context, gas, width, colors)}
          width={width}
          height={height}
        />
        <MapLabels width={width} />
      </View>
    </Panel>
  );
}

function MapLabels({ width }: { readonly width: number }): ReactElement {
  const projectPoint = (point: Partial<MapPoint>): { x: number; y: number } =>
    projectMapPoint({ pH: MAP_RANGES.pH.min, hco3: MAP_RANGES.hco3.min, ...point }, width);
  return (
    <>
      {MAP_BANDS.map((band) => (
        <MapLabel
          key={getBandName(band)}
          {...projectPoint(band.labelPoint)}
          text={getBandName(band).replaceAll(' ', band.isLabelOnOneLine ? ' ' : '\n')}
        />
      ))}
      {MAP_TICKS.pH.map((pH) => (
        <MapLabel
          key={pH}
          isTick
          x={projectPoint({ pH }).x}
          y={height - (3 * axisBottom) / 4}
          text={pH.toFixed(1)}
        />
      ))}
      {MAP_TICKS.hco3.map((hco3) => (
        <MapLabel
          key={hco3}
          isTick
          x={axisLeft / 2}
          y={projectPoint({ hco3 }).y}
          text={`${hco3}`}
        />
      ))}
      <MapLabel x={width / 2} y={height - axisBottom / 4} text={ANALYTE_NAMES.pH} />
    </>
  );
}

interface MapLabelProps {
  /** The centre of the text. */
  readonly x: number;
  readonly y: number;
  readonly text: string;
  readonly isTick?: boolean;
}

/** Part of the picture, so it keeps its size. The sentence above the map scales. */
function MapLabel({ x, y, text, isTick = false }: MapLabelProps): ReactElement {
  return (
    <View style={[styles.label, { left: x - labelWidth / 2, top: y - labelHeight / 2 }]}>
      <Typography
        variant={isTick ? 'figureSmall' : 'tab'}
        color={isTick ? 'muted' : 'text'}
        allowFontScaling={false}
        style={styles.labelText}
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  axisTitle: { flex: 1 },
  swatch: { width: 2 * markerRadius, height: 2 * markerRadius, marginLeft: SPACE.sm },
  marker: { borderRadius: markerRadius },
  area: { borderWidth: SIZE.border },
  plot: { height, overflow: 'hidden' },
  label: { position: 'absolute', width: labelWidth, height: labelHeight, justifyContent: 'center' },
  labelText: { textAlign: 'center' },
});
