import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { NavigationRow } from './NavigationRow';
import { RowPanel } from './RowPanel';

interface SuggestionRowProps {
  readonly icon: GlyphName;
  readonly title: string;
  readonly detail: string;
  readonly onPress: () => void;
}

/** A card that offers one thing to do next. */
export function SuggestionRow({ icon, ...rowProps }: SuggestionRowProps): ReactElement {
  return (
    <RowPanel>
      <NavigationRow
        leading={<Glyph name={icon} size="lg" color="accent" />}
        style={styles.row}
        {...rowProps}
      />
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
});
