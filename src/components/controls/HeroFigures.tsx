import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/design/metrics';

import { HeroPanel } from './HeroPanel';
import { Typography } from './Typography';

/** More figures than this form two columns. */
const MAX_ROW_LENGTH = 3;
/** The characters that one row holds at full size on a narrow phone. */
const MAX_ROW_CHARACTER_COUNT = 11;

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
  const isOneRow = figures.length <= MAX_ROW_LENGTH;
  const characterCount = figures.reduce((count, { value }) => count + value.length, 0);
  const exceedsRowWidth = isOneRow && characterCount > MAX_ROW_CHARACTER_COUNT;
  return (
    <HeroPanel style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={!isOneRow && styles.halfRow}>
          <Typography variant={exceedsRowWidth ? 'figureLarge' : 'figureHero'} color="onFill">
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
  halfRow: { flexBasis: '40%', flexGrow: 1 },
  note: { width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.md },
});
