import { COMPENSATIONS, PRIMARY_DISORDERS, type GasOutcome } from './abgCase';

/** Saved attempts hold indexes into this list, so its order is fixed. */
export const GAS_OUTCOMES: readonly GasOutcome[] = PRIMARY_DISORDERS.flatMap((primary) =>
  COMPENSATIONS.map((compensation) => ({ primary, compensation })),
);

export function isSameOutcome(first: GasOutcome, second: GasOutcome): boolean {
  return first.primary === second.primary && first.compensation === second.compensation;
}
