export const LEARN_TEXT = {
  title: 'Learn to read',
  formatOverline: (masteredCount: number, totalCount: number): string =>
    `${masteredCount} of ${totalCount} rhythms mastered`,
  stageNames: {
    basics: 'Basics',
    sinus: 'Sinus rhythms',
    atrial: 'Atrial rhythms',
    junctional: 'Junctional rhythm',
    ventricular: 'Ventricular rhythms',
    blocks: 'Blocks and conduction',
    paced: 'Paced rhythms',
  },
  path: {
    formatPosition: (stageNumber: number, stageCount: number, stageName: string): string =>
      `Stage ${stageNumber} of ${stageCount} · ${stageName}`,
    formatReadCount: (count: number, totalCount: number): string =>
      `${count} of ${totalCount} read`,
    formatMasteredCount: (count: number, totalCount: number): string =>
      `${count} of ${totalCount} mastered`,
    formatPractice: (stageName: string): string => `Practise ${stageName.toLowerCase()}`,
    formatDrill: (methodName: string): string => `Drill the ${methodName.toLowerCase()}`,
    formatDrillDetail: (targetCount: number): string =>
      `${targetCount} right by each method completes Basics`,
    practiceDetail: 'Four right out of five masters a rhythm',
    startLesson: 'Start lesson',
    startDrill: 'Start drill',
    startPractice: 'Start practice',
    practice: 'Practise',
    stepByStep: 'Step by step',
    statuses: { unread: 'Not read yet', read: 'Read', mastered: 'Mastered', due: 'Due for review' },
    complete: {
      overline: 'Path complete',
      title: 'All fifteen mastered',
      detail: 'See whether they hold up against the clock',
      actionLabel: 'Sit a Mock Exam',
    },
  },
  abg: {
    heading: 'Blood gases',
    title: 'The ABG method',
    detail: 'Four steps, with a worked example',
  },
  newExample: 'New example',
  formatNext: (name: string): string => `Next: ${name}`,
  formatLessonPosition: (stageName: string, lessonNumber: number, lessonCount: number): string =>
    `${stageName} · ${lessonNumber} of ${lessonCount}`,
  findingHint: 'Marks this finding on the strip',
  basics: {
    points: 'Parts of this lesson',
    done: 'Done',
    formatNextLesson: (title: string): string => `Next lesson: ${title}`,
  },
  rhythm: {
    marks: 'Marks',
    next: 'Next rhythm',
    criteria: 'Textbook criteria',
    mechanism: 'What is happening',
    lookAlikes: 'Look-alikes',
    mistakes: 'Common mistakes',
    caveats: 'On real strips',
    significance: 'Why it matters',
    causes: 'Common causes',
    formatOtherNames: (names: readonly string[]): string => `Also called: ${names.join(', ')}`,
    source: 'Source',
    sourceHint: 'Opens in your browser',
    formatSourceFailure: (url: string): string => `The link did not open. Its address is ${url}`,
  },
  sheet: {
    details: 'Criteria and look-alikes',
    pitfalls: 'Look-alikes and mistakes',
    formatLookAlike: (name: string): string => `Or is it ${name}?`,
  },
} as const;
