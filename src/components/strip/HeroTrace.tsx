import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { sliceSignal, type Signal } from '@/drawing/projection';
import { generateStrip } from '@/ecg/generateStrip';

import { FittedTrace } from './FittedTrace';
import { useLayoutWidth } from './useLayoutWidth';

// A seed with little noise and a level baseline.
const HERO_SEED = 381;
const HERO_PT_PER_S = 105;

function createHeroSignal(width: number): Signal {
  const strip = generateStrip({
    rhythmId: 'normalSinus',
    seed: HERO_SEED,
    durationS: 10,
    level: 'textbook',
  });
  return sliceSignal(strip, 0, (width / HERO_PT_PER_S) * 1000);
}

/** The decorative trace on the Practice card. It fills its parent's width. */
export function HeroTrace(): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(0);
  const signal = createHeroSignal(width);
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
