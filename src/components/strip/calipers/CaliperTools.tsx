import type { ReactElement } from 'react';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { CALIPER_TEXT } from '@/constants/stripText';

import { ToolToggle } from '../ToolToggle';

import type { Calipers } from './useCalipers';

interface CaliperToolsProps {
  readonly calipers: Calipers;
}

export function CaliperTools({ calipers }: CaliperToolsProps): ReactElement {
  const { isOn, isMarching, toggleCalipers, toggleMarch, nudgePart } = calipers;
  return (
    <>
      <ToolToggle text={CALIPER_TEXT.toggle} isOn={isOn} onToggle={toggleCalipers} />
      {isOn && (
        <>
          <ToolToggle text={CALIPER_TEXT.march} isOn={isMarching} onToggle={toggleMarch} />
          <GlyphButton
            isRepeatable
            icon="caret-back"
            color="measurement"
            label={CALIPER_TEXT.nudgeLeft}
            onPress={() => nudgePart(-1)}
          />
          <GlyphButton
            isRepeatable
            icon="caret-forward"
            color="measurement"
            label={CALIPER_TEXT.nudgeRight}
            onPress={() => nudgePart(1)}
          />
        </>
      )}
    </>
  );
}
