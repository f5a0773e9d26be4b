import type { ReactElement } from 'react';

import { TimedStartScreen } from '@/screens/TimedStartScreen';

export default function SpeedStartRoute(): ReactElement {
  return <TimedStartScreen mode="speed" />;
}
