import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Glyph, type GlyphName } from './Glyph';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface EmptyPanelProps {
  readonly icon: GlyphName;
  readonly title: string;
  readonly message: string;
  readonly headingLevel?: 1 | 2;
  /** The action that leads out of the empty or error state. */
  readonly children?: ReactNode;
}

export function EmptyPanel({
  icon,
  title,
  message,
  headingLevel = 2,
  children,
}: EmptyPanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Glyph name={icon} size="xl" color="accent" />
      <Typography variant="heading" headingLevel={headingLevel} style={styles.text}>
        {title}
      </Typography>
      <Typography color="muted" style={styles.text}>
        {message}
      </Typography>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xxl },
  text: { textAlign: 'center' },
});
