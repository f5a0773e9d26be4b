import type { ReactElement } from 'react';

import { TimedStartScreen } from '@/screens/TimedStartScreen';

export default function MockStartRoute(): ReactElement {
  return <TimedStartScreen mode="mock" />;
}
