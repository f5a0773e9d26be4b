import type { RhythmGroup } from './rhythmIds';

export const GROUP_NAMES: Readonly<Record<RhythmGroup, string>> = {
  sinus: 'Sinus',
  atrial: 'Atrial',
  junctional: 'Junctional',
  ventricular: 'Ventricular',
  blocks: 'Blocks',
  paced: 'Paced',
};
