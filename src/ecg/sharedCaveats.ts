export const OVERLAPPING_RATES_CAVEAT =
  'Here sinus tachycardia, 2:1 flutter and SVT each keep to their own range of rates. In real patients the ranges overlap, so let the atrial activity decide.';

export const TWO_TO_ONE_BLOCK_CAVEAT =
  'When every second P wave is blocked, there are never two PR intervals in a row to compare. That is called 2:1 block, and the strip alone cannot type it as Mobitz I or II. It is never asked here.';
