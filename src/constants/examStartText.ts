import { EXAM_IDS, EXAMS, type ExamId, type ExamSettings } from '@/quiz/exams';

export const EXAM_NAMES: Readonly<Record<ExamId, string>> = {
  standard: 'Standard',
  resuscitation: 'Resuscitation',
  telemetry: 'Telemetry',
};

export const EXAM_OPTIONS = EXAM_IDS.map((value) => ({ value, label: EXAM_NAMES[value] }));

export const EXAM_CONTENTS: Readonly<Record<ExamId, string>> = {
  standard: '20 Textbook strips of the Core 15 rhythms.',
  resuscitation:
    'For ACLS revision: 20 Ward strips of arrest, slow and fast rhythms, torsades included.',
  telemetry:
    'Like a hospital dysrhythmia exam: 30 Ward strips from all six families, and 10 measurements.',
};

export const EXAM_START_TEXT = {
  overline: 'Marked at the end',
  examChoice: 'Exam',
  action: 'Start exam',
  best: 'Best',
  last: 'Last',
  questions: 'Questions',
  rules: 'Exam rules',
  passMark: 'Pass mark',
  lethalRule: { label: 'Lethal rule', detail: 'One missed lethal rhythm fails the exam.' },
  extraTime: { label: 'Time and a half', detail: 'If you get extra time in your real exam.' },
  done: 'Done',
  points: [
    {
      icon: 'grid-outline',
      heading: 'Answer in any order',
      body: 'Skip, flag and change your answers until you submit. A blank counts as wrong.',
    },
    {
      icon: 'time-outline',
      heading: 'The clock never pauses',
      body: 'The exam submits itself when time runs out, even if the app is closed.',
    },
  ],
  disclaimer: 'These are practice exams, with no tie to any examining body.',
  formatContents: (examId: ExamId): string =>
    `${EXAM_CONTENTS[examId]} ${EXAMS[examId].isLearnOpen ? 'You can open Learn, and the result says if you did.' : 'Learn is closed.'}`,
  formatRules: ({ passPercent, hasLethalRule, hasExtraTime }: ExamSettings): string =>
    `Pass mark ${passPercent}% · lethal rule ${hasLethalRule ? 'on' : 'off'}${hasExtraTime ? ' · time and a half' : ''}`,
  formatLethalRhythms: (rhythmNames: readonly string[]): string =>
    `Lethal in this exam: ${rhythmNames.join(', ')}.`,
} as const;
