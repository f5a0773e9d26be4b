import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { STRIP_SIZE } from '@/design/stripMetrics';
import type { Signal } from '@/drawing/projection';
import { generateStrip } from '@/ecg/generateStrip';

import { FittedTrace } from './FittedTrace';
import { useLayoutWidth } from './useLayoutWidth';

const HERO_SEED = 1;
const HERO_DURATION_S = 4;

function createHeroSignal(): Signal {
  const { samples, sampleRateHz } = generateStrip('normalSinus', HERO_SEED, 6);
  return { sampleRateHz, samples: samples.subarray(0, HERO_DURATION_S * sampleRateHz) };
}

/** The decorative trace on the Practice card. It fills its parent's width. */
export function HeroTrace(): ReactElement {
  const colors = useColors();
  const [signal] = useState(createHeroSignal);
  const { width, onLayout } = useLayoutWidth(0);
  return (
    <View aria-hidden onLayout={onLayout} style={{ height: STRIP_SIZE.heroHeight }}>
      <FittedTrace
        signal={signal}
        width={width}
        height={STRIP_SIZE.heroHeight}
        color={colors.onFill}
        lineWidth={STRIP_SIZE.heroLine}
      />
    </View>
  );
}
