import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';

const GRADIENT_PROPERTY = Platform.select({
  web: 'backgroundImage',
  default: 'experimental_backgroundImage',
});

/** The one crimson card of a screen. Its text uses the onFill and onFillMuted colours. */
export function HeroPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { crimson, crimsonDeep } = useColors();
  const fill = {
    backgroundColor: crimson,
    [GRADIENT_PROPERTY]: `linear-gradient(135deg, ${crimson} 35%, ${crimsonDeep} 100%)`,
  };
  return <View {...viewProps} style={[styles.panel, fill, style]} />;
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.xl, borderRadius: CORNER.hero, overflow: 'hidden' },
});
