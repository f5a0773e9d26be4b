import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { SPACE } from '@/design/metrics';

import { useWebSkia } from './webSkia';

/** Covers the paper until Skia has loaded, so that blank paper is never mistaken for a strip. */
export function CanvasStatus(): ReactElement | null {
  const colors = useColors();
  const { status } = useWebSkia();
  if (status === 'ready') return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.paper }]}>
      <Typography aria-live="polite" variant="caption" color="muted" style={styles.message}>
        {status === 'failed' ? STRIP_TEXT.loadFailed : STRIP_TEXT.loading}
      </Typography>
      {status === 'failed' && (
        <PillButton label={STRIP_TEXT.reload} onPress={() => window.location.reload()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.lg },
  message: { textAlign: 'center' },
});
