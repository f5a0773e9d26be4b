import { COMPENSATIONS, PRIMARY_DISORDERS, type GasOutcome } from './abgCase';

export const GAS_OUTCOMES: readonly GasOutcome[] = PRIMARY_DISORDERS.flatMap((primary) =>
  COMPENSATIONS.map((compensation) => ({ primary, compensation })),
);

/** The id of the outcome's option in the last step. */
export function getOutcomeId({ primary, compensation }: GasOutcome): string {
  return `${primary}/${compensation}`;
}

export function isSameOutcome(first: GasOutcome, second: GasOutcome): boolean {
  return first.primary === second.primary && first.compensation === second.compensation;
}
