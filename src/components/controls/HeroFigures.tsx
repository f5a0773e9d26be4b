import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { HeroPanel } from './HeroPanel';
import { Typography } from './Typography';

interface HeroFigure {
  readonly value: string;
  readonly label: string;
}

interface HeroFiguresProps {
  readonly figures: readonly HeroFigure[];
  /** A sentence under the figures. */
  readonly note?: string;
}

export function HeroFigures({ figures, note }: HeroFiguresProps): ReactElement {
  return (
    <HeroPanel style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible>
          <Typography variant="figureHero" color="onFill">
            {value}
          </Typography>
          <Typography variant="caption" color="onFill">
            {label}
          </Typography>
        </View>
      ))}
      {note !== undefined && (
        <Typography color="onFill" style={styles.note}>
          {note}
        </Typography>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  note: { width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.md },
});
