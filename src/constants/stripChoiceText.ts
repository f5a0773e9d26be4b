import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import type { StripLevel } from '@/ecg/strip';
import { getRhythmSet, type RhythmSet, type StepUp } from '@/progress/stripChoice';
import type { StripSettings } from '@/quiz/sessionConfig';

const SET_NAMES: Readonly<Record<RhythmSet, string>> = {
  core: `Core ${CORE_RHYTHM_IDS.length}`,
  all: `All ${RHYTHM_IDS.length}`,
  custom: 'Your own pick',
};

const SET_DETAILS: Readonly<Record<RhythmSet, string>> = {
  core: 'The rhythms that every course teaches first.',
  all: 'Adds paced rhythms, early beats, escape rhythms and torsades, as hospital exams do.',
  custom: 'Only these are asked. You still answer from a full list.',
};

export const LEVEL_NAMES: Readonly<Record<StripLevel, string>> = {
  textbook: 'Textbook',
  ward: 'Ward',
};

const LEVEL_DETAILS: Readonly<Record<StripLevel, string>> = {
  textbook: 'Clean strips, well inside each limit. Best for learning a rhythm.',
  ward: 'Like real patients: noisier, more varied and nearer the limits. Keep your calipers handy.',
};

const STEP_UPS: Readonly<Record<StepUp, { readonly title: string; readonly detail: string }>> = {
  level: {
    title: 'Step up to Ward strips',
    detail: 'The same rhythms, as real patients show them',
  },
  rhythms: {
    title: `Step up to all ${RHYTHM_IDS.length} rhythms`,
    detail: 'The set that hospital exams ask',
  },
};

export const STRIP_CHOICE_TEXT = {
  title: 'Choose your strips',
  rhythms: 'Rhythms',
  level: 'Level',
  scope: 'The Daily Challenge and exams keep their own. Monitor Watch always uses Ward strips.',
  done: 'Done',
  tooFew: 'Pick two or more',
  setNames: SET_NAMES,
  setDetails: SET_DETAILS,
  levelDetails: LEVEL_DETAILS,
  stepUps: STEP_UPS,
  formatFamilyLabel: (familyName: string): string => `${familyName} family`,
  formatSummary: ({ offeredRhythmIds, stripLevel }: StripSettings): string => {
    const rhythmSet = getRhythmSet(offeredRhythmIds);
    const setName =
      rhythmSet === 'custom' ? `Your ${offeredRhythmIds.length}` : SET_NAMES[rhythmSet];
    return `${setName} rhythms · ${LEVEL_NAMES[stripLevel]} strips`;
  },
} as const;
