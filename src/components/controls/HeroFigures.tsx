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
}

export function HeroFigures({ figures }: HeroFiguresProps): ReactElement {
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
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.md },
});
