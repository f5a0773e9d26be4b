import { scaleSignal } from '../signal/filters';
import { getSample, reverseFirstHalf, type Signal } from '../signal/signal';

/** Sample counts from the tip of a complex. */
export interface QrsBounds {
  readonly onsetOffset: number;
  readonly endOffset: number;
}

/** Both start at the tip and run away from it, so `before` runs backward in time. */
interface Limbs {
  readonly before: Signal;
  readonly after: Signal;
}

/** Splits a beat at the tip in its center, after inverting it if the tip points down. */
export function getLimbs(beat: Signal): Limbs {
  const tip = (beat.length - 1) / 2;
  const polarity = getSample(beat, tip) < 0 ? -1 : 1;
  const upright = scaleSignal(beat, polarity);
  return { before: reverseFirstHalf(upright), after: upright.slice(tip) };
}
