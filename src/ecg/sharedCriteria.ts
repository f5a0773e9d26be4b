import type { Criterion } from './rhythmDef';

export const REGULAR_RHYTHM: Criterion<'regularity'> = {
  allowed: ['regular'],
  summary: 'Regular',
  clause: 'the beats are evenly spaced',
};

export const SINUS_P_WAVES: Criterion<'pWaves'> = {
  allowed: ['upright'],
  summary: 'Upright, one per QRS',
  clause: 'there is one upright P wave for each QRS',
};

export const NORMAL_PR: Criterion<'pr'> = {
  allowed: ['normal'],
  summary: '120–200 ms, constant',
  clause: 'the PR is 120 to 200 ms',
};

export const NO_PR: Criterion<'pr'> = {
  allowed: ['none'],
  summary: 'None to measure',
  clause: 'there is no PR to measure',
};

export const NARROW_QRS: Criterion<'qrs'> = {
  allowed: ['narrow'],
  summary: 'Narrow, under 120 ms',
  clause: 'each beat has a narrow QRS',
};

/** A bundle branch block can widen these rhythms, so a wide QRS does not rule them out. */
export const USUALLY_NARROW_QRS: Criterion<'qrs'> = {
  allowed: ['narrow', 'wide'],
  summary: 'Usually narrow',
  clause: 'there are clear complexes, usually narrow',
};

export const NO_QRS: Criterion<'qrs'> = {
  allowed: ['none'],
  summary: 'None',
  clause: 'there are no QRS complexes',
};

export const UNDERLYING_RATE: Criterion<'rate'> = {
  allowed: ['slow', 'normal', 'fast'],
  summary: 'That of the sinus rhythm',
  clause: 'there are beats to count',
};

export const SECOND_DEGREE_RATE: Criterion<'rate'> = {
  ...UNDERLYING_RATE,
  summary: 'Atrial faster than ventricular',
};

export const SECOND_DEGREE_P_WAVES: Criterion<'pWaves'> = {
  allowed: ['someBlocked'],
  summary: 'Regular, some blocked',
  clause: 'some P waves conduct and some are blocked',
};
