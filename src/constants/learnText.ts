import { MODE_NAMES } from './modeText';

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
    blocks: 'Blocks',
    moreSinus: 'More sinus rhythms',
    moreAtrial: 'More atrial rhythms',
    moreJunctional: 'More junctional rhythms',
    moreVentricular: 'More ventricular rhythms',
    moreBlocks: 'More blocks and conduction',
    paced: 'Paced rhythms',
  },
  search: {
    label: 'Search rhythms',
    clear: 'Clear search',
    formatCount: (count: number): string => `${count} ${count === 1 ? 'rhythm' : 'rhythms'} found`,
    emptyTitle: 'No rhythm by that name',
    emptyMessage: 'Try fewer words, or an abbreviation such as AF, VT or CHB.',
    showAll: 'Show all rhythms',
  },
  chart: {
    title: 'Decision chart',
    introduction:
      'Say what a practice strip shows, and see which rhythms are left. Before the five steps, rule out a pacemaker, which draws thin vertical lines called spikes.',
    restart: 'Start again',
    findings: 'Your findings',
    prompts: {
      rate: 'What is the QRS rate?',
      regularity: 'How are the beats spaced?',
      pWaves: 'What do the P waves show?',
      pr: 'Early beats aside, what is the PR?',
      qrs: 'How wide is the QRS?',
      pacing: 'Are there pacing spikes?',
    },
    resultAdvice: 'Check the rest of the criteria against your strip before you settle on a name.',
    formatOverline: (count: number): string =>
      count === 1 ? '1 rhythm fits' : `${count} rhythms fit`,
    formatOutcome: (names: readonly string[]): string =>
      names.length === 1 ? `Points to: ${names[0]}` : `${names.length} rhythms`,
    formatResult: (count: number): string => (count === 1 ? 'The best fit' : 'More than one fits'),
    formatChange: (findingName: string, answer: string): string =>
      `Change ${findingName}: ${answer}`,
  },
  path: {
    formatPosition: (stageNumber: number, stageCount: number, stageName: string): string =>
      `Stage ${stageNumber} of ${stageCount} · ${stageName}`,
    formatReadCount: (count: number, totalCount: number): string =>
      `${count} of ${totalCount} read`,
    formatMasteredCount: (count: number, totalCount: number): string =>
      `${count} of ${totalCount} mastered`,
    formatPractice: (stageName: string): string => `Practise ${stageName.toLowerCase()}`,
    formatDrill: (methodName: string): string => `${MODE_NAMES.rate} · ${methodName}`,
    formatDrillDetail: (targetCount: number): string =>
      `${targetCount} right by each method completes Basics`,
    formatDrillProgress: (correctCount: number, targetCount: number): string =>
      `${correctCount} of ${targetCount} right`,
    formatSoFar: (goal: string, progress: string): string => `${goal}. This one: ${progress}.`,
    formatPart: (partNumber: number, partCount: number): string =>
      `Part ${partNumber} of ${partCount}`,
    practiceDetail: 'Four right within five tries masters a rhythm',
    continueLesson: 'Continue lesson',
    skipBasics: 'I know this: skip Basics',
    extend: 'Want more? Add 22 rhythms to your path',
    shorten: 'End my path at Core 15',
    stageComplete: 'Complete',
    stageOptional: 'Optional',
    stageSkipped: 'Skipped',
    further: {
      title: 'Beyond Core 15',
      detail: 'Twenty-two more, for telemetry exams and the ward. Take them when you need them.',
    },
    startLesson: 'Start lesson',
    startDrill: 'Start drill',
    startPractice: 'Start practice',
    practice: 'Practise',
    stepByStep: 'Step by step',
    statuses: { unread: 'Not read yet', read: 'Read', mastered: 'Mastered', due: 'Due for review' },
    describeCompletion: (rhythmCount: number, isCoreOnly: boolean) => ({
      overline: isCoreOnly ? 'Core 15 complete' : 'Path complete',
      title: isCoreOnly ? 'All fifteen mastered' : `All ${rhythmCount} mastered`,
      detail: 'You have finished the path. See whether they hold up against the clock.',
      actionLabel: 'Sit a Mock Exam',
    }),
  },
  abg: {
    heading: 'Blood gases',
    title: 'ABG method',
    detail: 'Four steps, with a worked example',
  },
  newExample: 'New example',
  formatNext: (name: string): string => `Next: ${name}`,
  formatLessonPosition: (stageName: string, lessonNumber: number, lessonCount: number): string =>
    `${stageName} · ${lessonNumber} of ${lessonCount}`,
  findingHint: 'Marks this finding on the strip',
  basics: {
    parts: 'Parts of this lesson',
    reread: 'Read this part again',
    tryIt: 'Try it',
    done: 'Done',
    progressHeading: 'Basics so far',
    completion: {
      icon: 'star',
      heading: 'Basics complete',
      body: 'You can read the paper, name the waves and count a rate. The rhythms come next.',
    },
    formatLessonCount: (readCount: number, totalCount: number): string =>
      `Lessons: ${readCount} of ${totalCount} read`,
    formatDrillGoal: (correctCount: number, targetCount: number): string =>
      `Basics: ${correctCount} of ${targetCount} right`,
    formatNextLesson: (title: string): string => `Next lesson: ${title}`,
  },
  task: {
    instructions: {
      tap: 'This is a new strip. Tap the paper, or drag it to see more.',
      span: 'Drag on the paper from where it starts to where it ends. The arrows nudge the last leg that you moved.',
    },
    options: 'Answers',
    reveal: 'Show me',
    showChoices: 'Give me choices',
    check: 'Check',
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
