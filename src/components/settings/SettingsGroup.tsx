import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { SPACE } from '@/design/metrics';

interface SettingsGroupProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Typography variant="overline" color="muted" headingLevel={2} style={styles.title}>
        {title}
      </Typography>
      <RowPanel>{children}</RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginTop: SPACE.sm },
  title: { marginHorizontal: SPACE.lg },
});
