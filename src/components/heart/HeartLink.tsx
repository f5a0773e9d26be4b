import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { HEART_TEXT } from '@/constants/heartText';
import type { StripKey } from '@/ecg/strip';

export function HeartLink({ stripKey }: { readonly stripKey: StripKey }): ReactElement {
  const { rhythmId, seed, durationS, level } = stripKey;
  const params = { rhythmId, seed, durationS, level };
  return (
    <RowPanel>
      <NavigationRow
        title={HEART_TEXT.link}
        detail={HEART_TEXT.linkDetail}
        leading={<Glyph name="heart-outline" size="lg" color="accent" />}
        onPress={() => router.navigate({ pathname: '/heart/[rhythmId]', params })}
      />
    </RowPanel>
  );
}
