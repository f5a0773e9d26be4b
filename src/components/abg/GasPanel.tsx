import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AbgCase, GasValues } from '@/abg/abgCase';
import type { AdvancedCase } from '@/abg/advanced/advancedCase';
import { getPicture } from '@/abg/advanced/clinicalPictures';
import { CONCENTRATION_UNITS, formatPressure, formatPressureWithUnit } from '@/abg/gasUnits';
import { ANALYTE_NAMES, formatAnalyteValue, getAnalyteUnit } from '@/abg/gasWording';
import { ANALYTES } from '@/abg/normalRanges';
import { formatNormalPao2 } from '@/abg/oxygenation';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';
import { FONT_FAMILY } from '@/design/typography';
import type { GasQuestion } from '@/quiz/question';
import { useGasUnit } from '@/state/useGasUnit';

import { RangeGauge } from './RangeGauge';

const NO_BREAK_SPACE = '\u00a0';

interface GasPanelProps {
  readonly question: GasQuestion;
  /** A gauge gives its step's answer away, so only this many are shown. Defaults to all. */
  readonly gaugeCount?: number;
}

export function GasPanel({ question, gaugeCount = ANALYTES.length }: GasPanelProps): ReactElement {
  switch (question.kind) {
    case 'abg':
    case 'quickAbg':
      return <StandardPanel gas={question.abgCase} gaugeCount={gaugeCount} />;
    case 'advancedAbg':
      return <AdvancedPanel gas={question.advancedCase} />;
  }
}

interface AcidBaseRowProps<Gas extends GasValues = GasValues> {
  readonly gas: Gas;
  readonly gaugeCount: number;
}

function StandardPanel({ gas, gaugeCount }: AcidBaseRowProps<AbgCase>): ReactElement {
  const unit = useGasUnit();
  return (
    <Panel style={styles.panel}>
      <AcidBaseRow gas={gas} gaugeCount={gaugeCount} />
      <Typography variant="caption" color="muted">
        {ABG_TEXT.formatOxygen(formatPressureWithUnit(gas.pao2, unit), formatNormalPao2(unit))}
      </Typography>
    </Panel>
  );
}

function AdvancedPanel({ gas }: { readonly gas: AdvancedCase }): ReactElement {
  const unit = useGasUnit();
  const { history } = getPicture(gas.pictureId).presentation;
  return (
    <Panel style={styles.panel}>
      <Typography variant="caption">
        {history}{' '}
        <Typography variant="caption" style={styles.strong}>
          {ABG_TEXT.formatOxygenGiven(gas.oxygenPercent)}
        </Typography>
      </Typography>
      <AcidBaseRow gas={gas} gaugeCount={0} />
      <View style={styles.row}>
        <Reading name={ABG_TEXT.pao2} value={formatPressure(gas.pao2, unit)} unit={unit} />
        <Reading name={ABG_TEXT.sodium} value={`${gas.sodium}`} unit={CONCENTRATION_UNITS[unit]} />
        <Reading
          name={ABG_TEXT.chloride}
          value={`${gas.chloride}`}
          unit={CONCENTRATION_UNITS[unit]}
        />
      </View>
    </Panel>
  );
}

function AcidBaseRow({ gas, gaugeCount }: AcidBaseRowProps): ReactElement {
  const unit = useGasUnit();
  return (
    <View style={styles.row}>
      {ANALYTES.map((analyte, index) => (
        <Reading
          key={analyte}
          name={ANALYTE_NAMES[analyte]}
          value={formatAnalyteValue(analyte, gas[analyte], unit)}
          unit={getAnalyteUnit(analyte, unit)}
        >
          {index < gaugeCount && <RangeGauge analyte={analyte} gas={gas} />}
        </Reading>
      ))}
    </View>
  );
}

interface ReadingProps {
  readonly name: string;
  readonly value: string;
  readonly unit: string;
  readonly children?: ReactNode;
}

function Reading({ name, value, unit, children }: ReadingProps): ReactElement {
  // In large text only some labels would wrap, which would misalign the values.
  const isUnitBelow = useWindowDimensions().fontScale > 1;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${value} ${unit}`.trim()}
      style={styles.reading}
    >
      <Typography variant="caption" color="muted">
        <Typography variant="caption" style={styles.strong}>
          {name}
        </Typography>
        {isUnitBelow ? `\n${unit || NO_BREAK_SPACE}` : ` ${unit}`}
      </Typography>
      {/* Already twice the size of body text. Any larger, and neighbouring values run together. */}
      <Typography variant="figureLarge" allowFontScaling={false}>
        {value}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  reading: { flex: 1 },
  strong: { fontFamily: FONT_FAMILY.proseStrong },
});
