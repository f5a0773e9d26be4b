import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AbgCase } from '@/abg/abgCase';
import { ANALYTE_NAMES, ANALYTE_UNITS, formatAnalyteValue } from '@/abg/gasWording';
import { ANALYTES } from '@/abg/normalRanges';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';

import { RangeGauge } from './RangeGauge';

interface GasPanelProps {
  readonly abgCase: AbgCase;
  /** A gauge gives its step's answer away, so only this many are shown. Defaults to all. */
  readonly gaugeCount?: number;
}

export function GasPanel({ abgCase, gaugeCount = ANALYTES.length }: GasPanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      {ANALYTES.map((analyte, index) => (
        <View key={analyte}>
          <View accessible style={styles.reading}>
            <Typography variant="bodyStrong" style={styles.name}>
              {ANALYTE_NAMES[analyte]}
            </Typography>
            <Typography variant="figureLarge">
              {formatAnalyteValue(analyte, abgCase[analyte])}
            </Typography>
            {ANALYTE_UNITS[analyte] !== '' && (
              <Typography variant="caption" color="muted">
                {ANALYTE_UNITS[analyte]}
              </Typography>
            )}
          </View>
          {index < gaugeCount && <RangeGauge analyte={analyte} value={abgCase[analyte]} />}
        </View>
      ))}
      <Typography variant="caption" color="muted">
        {ABG_TEXT.formatOxygen(abgCase.pao2)}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xxs, paddingVertical: SPACE.md },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  name: { flexGrow: 1 },
});
