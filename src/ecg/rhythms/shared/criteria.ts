import { citeMinPr, citeNormalPr, citeWideQrs } from '@/ecg/limitText';
import { MAX_NORMAL_BPM, MIN_NORMAL_BPM } from '@/ecg/normalLimits';
import type { Criteria, Criterion, RateCriterion } from '@/ecg/rhythmDef';

export const NORMAL_RATE: RateCriterion = {
  minBpm: MIN_NORMAL_BPM,
  maxBpm: MAX_NORMAL_BPM,
  summary: '60–100 bpm',
  clause: 'the rate is 60 to 100',
};

export const FAST_RATE: RateCriterion = {
  minBpm: MAX_NORMAL_BPM + 1,
  maxBpm: Infinity,
  summary: 'Over 100 bpm',
  clause: 'the rate is over 100',
};

export const UNDERLYING_RATE: RateCriterion = {
  minBpm: 1,
  maxBpm: Infinity,
  summary: 'That of the sinus rhythm',
  clause: 'there are beats to count',
};

export const NO_RATE: RateCriterion = {
  minBpm: 0,
  maxBpm: 0,
  summary: '0 bpm',
  clause: 'there are no beats to count',
};

export const PACED_RATE: RateCriterion = { ...UNDERLYING_RATE, summary: 'As set, often 60–80 bpm' };

export const REGULAR_RHYTHM: Criterion<'regularity'> = {
  allowed: ['regular'],
  summary: 'Regular',
  clause: 'the beats are evenly spaced',
};

export const EARLY_BEATS: Criterion<'regularity'> = {
  allowed: ['earlyBeats'],
  summary: 'Interrupted by early beats',
  clause: 'a steady rhythm is broken by one or two early beats at a time',
};

export const SINUS_P_WAVES: Criterion<'pWaves'> = {
  allowed: ['upright'],
  summary: 'Upright, one per QRS',
  clause: 'there is exactly one clear, upright P wave for each QRS, and all are alike',
};

export const PACED_P_WAVES: Criterion<'pWaves'> = {
  ...SINUS_P_WAVES,
  summary: 'One after each atrial spike',
};

export const NO_LEADING_P_WAVES: Criterion<'pWaves'> = {
  allowed: ['absent', 'dissociated', 'fibrillatory', 'flutter'],
  summary: 'Unseen, or unrelated',
  clause: 'no P wave is tied to the QRS',
};

export const NORMAL_PR: Criterion<'pr'> = {
  allowed: ['normal'],
  summary: citeNormalPr,
  clause: (unit) => `the PR is a constant ${citeNormalPr(unit)}`,
};

export const SINUS_BEATS_PR: Criterion<'pr'> = { ...NORMAL_PR, summary: 'On the sinus beats only' };

export const CONSTANT_PR: Criterion<'pr'> = {
  allowed: ['normal', 'long'],
  summary: 'Constant, normal or long',
  clause: 'the PR is normal or long, and never changes',
};

export const NO_PR: Criterion<'pr'> = {
  allowed: ['none', 'unrelated'],
  summary: 'None to measure',
  clause: 'there is no PR to measure',
};

export const NARROW_QRS: Criterion<'qrs'> = {
  allowed: ['narrow'],
  summary: (unit) => `Under ${citeWideQrs(unit)}`,
  clause: 'each beat has a narrow QRS',
};

/** A bundle branch block can widen these rhythms, so a wide QRS does not rule them out. */
export const USUALLY_NARROW_QRS: Criterion<'qrs'> = {
  allowed: ['narrow', 'wide'],
  summary: 'Usually narrow',
  clause: 'the complexes are usually all narrow',
};

export const NARROW_EARLY_QRS: Criterion<'qrs'> = {
  allowed: ['narrow'],
  summary: 'Usually like the sinus beats',
  clause: 'the early beats are usually as narrow as the rest',
};

export const WIDE_QRS: Criterion<'qrs'> = {
  allowed: ['wide', 'slurred'],
  summary: (unit) => `${citeWideQrs(unit)} or more`,
  clause: 'each beat has a wide QRS',
};

export const NO_QRS: Criterion<'qrs'> = {
  allowed: ['none'],
  summary: 'None',
  clause: 'there are no QRS complexes',
};

export const NO_PACING: Criterion<'pacing'> = {
  allowed: ['none'],
  summary: 'None',
  clause: 'no beat is started by a pacing spike',
};

/** The criteria of normal sinus rhythm, from which its relatives differ in one or two. */
export const SINUS_CRITERIA: Criteria = {
  rate: NORMAL_RATE,
  regularity: REGULAR_RHYTHM,
  pWaves: SINUS_P_WAVES,
  pr: NORMAL_PR,
  qrs: USUALLY_NARROW_QRS,
  pacing: NO_PACING,
};

/** The three junctional rhythms differ only in rate. */
export const JUNCTIONAL_CRITERIA: Omit<Criteria, 'rate'> = {
  regularity: REGULAR_RHYTHM,
  pWaves: {
    allowed: ['inverted', 'absent'],
    summary: 'Inverted or hidden',
    clause: 'every P wave is inverted or hidden',
  },
  pr: {
    allowed: ['short', 'none'],
    summary: (unit) => `If any, under ${citeMinPr(unit)}`,
    clause: (unit) => `any PR is under ${citeMinPr(unit)}`,
  },
  qrs: {
    allowed: ['narrow'],
    summary: 'Usually narrow',
    clause: 'the QRS is usually narrow',
  },
  pacing: NO_PACING,
};

/** The two idioventricular rhythms differ only in rate. */
export const IDIOVENTRICULAR_CRITERIA: Omit<Criteria, 'rate'> = {
  regularity: REGULAR_RHYTHM,
  pWaves: { allowed: ['absent'], summary: 'Usually none', clause: 'there are usually no P waves' },
  pr: NO_PR,
  qrs: WIDE_QRS,
  pacing: NO_PACING,
};

export const MOBITZ_CRITERIA: Pick<Criteria, 'rate' | 'pWaves' | 'pacing'> = {
  rate: { ...UNDERLYING_RATE, summary: 'Atrial faster than ventricular' },
  pWaves: {
    allowed: ['someBlocked'],
    summary: 'Regular, some blocked',
    clause: 'a P wave is blocked after two or more in a row have conducted',
  },
  pacing: NO_PACING,
};

/** A wandering pacemaker and multifocal atrial tachycardia differ only in rate. */
export const MULTIFOCAL_CRITERIA: Omit<Criteria, 'rate'> = {
  regularity: {
    allowed: ['irregular', 'slightlyIrregular'],
    summary: 'Irregular',
    clause: 'the R-R changes with the P wave',
  },
  pWaves: {
    allowed: ['multiform'],
    summary: 'Three or more shapes',
    clause: 'a P wave leads each QRS, in three or more shapes',
  },
  pr: {
    allowed: ['varying'],
    summary: 'Varies with the P wave',
    clause: 'the PR varies with the P wave',
  },
  qrs: USUALLY_NARROW_QRS,
  pacing: NO_PACING,
};

export const VENTRICULAR_PACING_CRITERIA: Omit<Criteria, 'regularity' | 'pacing'> = {
  rate: PACED_RATE,
  pWaves: { ...NO_LEADING_P_WAVES, summary: 'May or may not be seen' },
  pr: NO_PR,
  qrs: { ...WIDE_QRS, summary: 'Wide, its T opposite' },
};
