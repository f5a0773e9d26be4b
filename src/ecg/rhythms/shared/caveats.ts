export const OVERLAPPING_RATES_CAVEAT =
  'The rates of sinus tachycardia, 2:1 flutter and SVT overlap, above all near 150. Let the atrial activity decide.';

export const TWO_TO_ONE_BLOCK_CAVEAT =
  'When every second P wave is blocked, there are never two PR intervals in a row to compare. That is called 2:1 AV block, and the strip alone cannot type it as Mobitz I or II.';

export const SMALL_SPIKES_CAVEAT =
  'The spikes of a modern pacemaker can be tiny. Many monitors show them only when pacing detection is switched on.';

export const PULSE_CAVEAT =
  'A trace does not prove that there is a pulse. An organised rhythm without one is pulseless electrical activity (PEA).';
