/** Sizes in the picture of the heart, in points. */
export const HEART_SIZE = {
  width: 156,
  height: 180,
  outline: 1.4,
  pathway: 2.2,
  lead: 1.6,
  node: 10,
  leadTip: 6,
  impulse: 11,
  impulseRing: 1.5,
  firing: 30,
  firingRing: 2.5,
  wavelet: 26,
  waveletTravel: 10,
  blockLine: 4,
  blockRegionLine: 2.5,
  blockRegionDash: 4,
  /** Beside the picture, at the default text size. */
  minCaptionWidth: 130,
  /** Leaves room for the picture under the strip on a small phone. */
  shortWindowStripHeight: 282,
} as const;
