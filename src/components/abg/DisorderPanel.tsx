import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PrimaryDisorder } from '@/abg/abgCase';
import { DISORDER_PROFILES } from '@/abg/disorderProfiles';
import { DISORDER_NAMES } from '@/abg/gasWording';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { BulletList } from '@/components/learn/BulletList';
import { ABG_TEXT } from '@/constants/abgText';

interface DisorderPanelProps {
  readonly disorder: PrimaryDisorder;
}

export function DisorderPanel({ disorder }: DisorderPanelProps): ReactElement {
  const { pattern, mechanism, causes } = DISORDER_PROFILES[disorder];
  return (
    <Panel>
      <View>
        <Typography variant="heading" headingLevel={3}>
          {DISORDER_NAMES[disorder]}
        </Typography>
        <Typography variant="label" color="measurement">
          {pattern}
        </Typography>
      </View>
      <Typography>{mechanism}</Typography>
      <Typography variant="overline" color="muted">
        {ABG_TEXT.commonCauses}
      </Typography>
      <BulletList items={causes} />
    </Panel>
  );
}
