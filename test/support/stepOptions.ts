import { getOptionLabel, type GatedStep } from '@/steps/gatedStep';

export function getCorrectIndex({ options, correctId }: GatedStep) {
  return options.findIndex(({ id }) => id === correctId);
}

export function getCorrectLabel(step: GatedStep) {
  return getOptionLabel(step, step.correctId);
}

/** The right option, or the one after it. */
export function pickOption(step: GatedStep, isCorrect: boolean) {
  return step.options[(getCorrectIndex(step) + Number(!isCorrect)) % step.options.length];
}
