import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { SPACE } from '@/design/metrics';

export function BeginnerBanner(): ReactElement {
  const { title, learn, drill } = PRACTICE_TEXT.beginner;
  return (
    <Panel style={styles.banner}>
      <Typography variant="bodyStrong" headingLevel={2} style={styles.title}>
        {title}
      </Typography>
      <View style={styles.actions}>
        <PillButton
          isCompact
          tone="inverse"
          label={learn}
          onPress={() => router.navigate('/learn')}
        />
        <PillButton
          isCompact
          tone="outline"
          label={drill}
          onPress={() => router.navigate('/start/rate')}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  title: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
