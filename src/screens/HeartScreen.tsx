import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { Typography } from '@/components/controls/Typography';
import { HeartViewer } from '@/components/heart/HeartViewer';
import { StackPage } from '@/components/shell/StackPage';
import { HEART_TEXT } from '@/constants/heartText';
import { generateStrip } from '@/ecg/generateStrip';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { StripKey } from '@/ecg/strip';
import { stripKeySchema } from '@/storage/playStateFormat';

import { NotFoundScreen } from './NotFoundScreen';

export function HeartScreen(): ReactElement {
  const params = useLocalSearchParams();
  const stripKey = { ...params, seed: Number(params.seed), durationS: Number(params.durationS) };
  return v.is(stripKeySchema, stripKey) ? <HeartPage {...stripKey} /> : <NotFoundScreen />;
}

function HeartPage({ rhythmId, seed, durationS, level }: StripKey): ReactElement {
  const strip = generateStrip({ rhythmId, seed, durationS, level });
  const { name, mechanism } = getRhythm(rhythmId);
  return (
    <StackPage overline={HEART_TEXT.title} title={name}>
      <HeartViewer strip={strip} />
      <Typography>{mechanism}</Typography>
      <Typography variant="caption" color="muted">
        {HEART_TEXT.key}
      </Typography>
    </StackPage>
  );
}
