import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import { TEXT_STYLES } from '@/design/typography';

import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  readonly label: string;
  readonly clearLabel: string;
  readonly text: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, clearLabel, text, onChangeText } = props;
  const colors = useColors();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        value={text}
        onChangeText={onChangeText}
        style={[
          TEXT_STYLES.field,
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor: colors.border },
        ]}
      />
      <View style={styles.icon}>
        <Glyph name="search-outline" color="muted" />
      </View>
      {text !== '' && (
        <GlyphButton
          icon="close-circle"
          color="muted"
          label={clearLabel}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SIZE.touchTarget,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
    borderWidth: SIZE.border,
  },
  icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
