import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { DISCLAIMER_TEXT } from '@/constants/disclaimerText';

export function DisclaimerPoints(): ReactElement {
  return <PointList points={DISCLAIMER_TEXT.points} />;
}
