import { fiveSteps } from './fiveSteps';
import { largeBoxRate } from './largeBoxRate';
import { measuring } from './measuring';
import { paper } from './paper';
import { sixSecondRate } from './sixSecondRate';
import { waves } from './waves';

export const BASICS_LESSONS = {
  paper,
  waves,
  largeBoxRate,
  sixSecondRate,
  measuring,
  fiveSteps,
} as const;
