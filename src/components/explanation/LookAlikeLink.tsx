import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { LookAlike } from '@/ecg/rhythmDef';

export function LookAlikeLink({ rhythmId, decidingFeature }: LookAlike): ReactElement {
  return (
    <View style={styles.section}>
      <Typography variant="overline" color="muted" headingLevel={3}>
        {SESSION_TEXT.lookAlike}
      </Typography>
      <RowPanel>
        <NavigationRow
          title={getRhythm(rhythmId).name}
          detail={decidingFeature}
          onPress={() => router.navigate(`/rhythm/${rhythmId}`)}
        />
      </RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
});
