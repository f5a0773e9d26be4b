import type { GatedStep, StepOption } from '@/steps/gatedStep';

import { PRIMARY_DISORDERS, type PrimaryDisorder } from '../abgCase';
import { isMetabolic } from '../expectedCompensation';
import { DISORDER_NAMES, joinNames } from '../gasWording';
import { getProcess, type GasInterpretation } from '../interpretGas';

import { COMPONENT_NAMES } from './caseReading';

/** The disorders that each label of one axis stands for. */
type Axis = Readonly<Record<string, readonly PrimaryDisorder[]>>;

const RESPIRATORY_AXIS: Axis = {
  None: [],
  Acidosis: ['respiratoryAcidosis'],
  Alkalosis: ['respiratoryAlkalosis'],
};

/** By primary disorder. */
const METABOLIC_AXES = {
  metabolicAcidosis: {
    None: [],
    'A second acidosis': ['metabolicAcidosis'],
    Alkalosis: ['metabolicAlkalosis'],
  },
  metabolicAlkalosis: { None: [], Acidosis: ['metabolicAcidosis'] },
} as const satisfies Record<string, Axis>;

/** Two respiratory disorders cannot coexist, so only these can join one. */
const METABOLIC_COMBINATIONS: readonly (readonly PrimaryDisorder[])[] = [
  [],
  ['metabolicAcidosis'],
  ['metabolicAlkalosis'],
  ['metabolicAcidosis', 'metabolicAlkalosis'],
];

export function getFurtherOptionId({ primary, components }: GasInterpretation): string {
  return getOptionId(components.slice(primary ? 1 : 0).map(getProcess));
}

/** Every combination of disorders that can accompany `primary`. */
export function createFurtherOptions(
  primary: PrimaryDisorder | null,
): Pick<GatedStep, 'options' | 'axes'> {
  if (primary === null || !isMetabolic(primary)) {
    return { options: METABOLIC_COMBINATIONS.map((disorders) => createOption(disorders, primary)) };
  }
  const metabolicAxis: Axis = METABOLIC_AXES[primary];
  return {
    axes: [
      { title: 'Respiratory', labels: Object.keys(RESPIRATORY_AXIS) },
      { title: 'Metabolic', labels: Object.keys(metabolicAxis) },
    ],
    options: Object.values(RESPIRATORY_AXIS).flatMap((respiratory) =>
      Object.values(metabolicAxis).map((metabolic) =>
        createOption([...respiratory, ...metabolic], primary),
      ),
    ),
  };
}

function createOption(
  disorders: readonly PrimaryDisorder[],
  primary: PrimaryDisorder | null,
): StepOption {
  // Only a metabolic acidosis can repeat the primary disorder.
  const names = disorders.map((disorder) =>
    disorder === primary ? COMPONENT_NAMES.normalGapAcidosis : DISORDER_NAMES[disorder],
  );
  return { id: getOptionId(disorders), label: joinNames(names) || 'None' };
}

function getOptionId(disorders: readonly PrimaryDisorder[]): string {
  return PRIMARY_DISORDERS.filter((id) => disorders.includes(id)).join('+') || 'none';
}
