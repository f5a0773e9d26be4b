export const PRIMARY_DISORDERS = [
  'respiratoryAcidosis',
  'respiratoryAlkalosis',
  'metabolicAcidosis',
  'metabolicAlkalosis',
] as const;

export type PrimaryDisorder = (typeof PRIMARY_DISORDERS)[number];

export const COMPENSATIONS = ['none', 'partial', 'full'] as const;

export type Compensation = (typeof COMPENSATIONS)[number];

export type Duration = 'acute' | 'chronic';

export interface GasValues {
  readonly pH: number;
  /** mmHg */
  readonly paco2: number;
  /** mEq/L */
  readonly hco3: number;
}

export interface GasOutcome {
  readonly primary: PrimaryDisorder;
  readonly compensation: Compensation;
}

export interface LabeledGas extends GasValues, GasOutcome {}

export interface AbgCase extends LabeledGas {
  /** mmHg on room air; explained but not marked. */
  readonly pao2: number;
}
