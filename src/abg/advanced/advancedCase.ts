import type { Duration } from '../abgCase';
import { interpretGas, type AcidBaseValues, type GasInterpretation } from '../interpretGas';
import type { OxygenValues } from '../oxygenation';

import { getPicture, type PictureId } from './clinicalPictures';

export interface AdvancedCase extends Omit<AcidBaseValues, 'duration'>, OxygenValues {
  readonly pictureId: PictureId;
}

/** What the history of the case says about a respiratory disorder. */
export function getCaseDuration({ pictureId }: AdvancedCase): Duration | undefined {
  return getPicture(pictureId).presentation.duration;
}

export function interpretCase(advancedCase: AdvancedCase): GasInterpretation {
  return interpretGas({ ...advancedCase, duration: getCaseDuration(advancedCase) });
}
