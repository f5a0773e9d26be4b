import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/design/metrics';

import { Typography } from './Typography';

interface SectionTitleProps {
  readonly children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <Typography variant="heading" headingLevel={2} style={styles.title}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.md },
});
