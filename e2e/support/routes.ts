import type { Page } from '@playwright/test';

import { repeatResult, type StoreDriver } from '@test/standIns/storeDriver';

import { openApp, pressButton } from './userActions';

interface Route {
  /** The path in app/, without the extension. */
  readonly file: string;
  readonly heading: string | RegExp;
  /** The route is reached by loading `startUrl`, then pressing each of `buttons`. */
  readonly startUrl: string;
  readonly buttons?: readonly (string | RegExp)[];
}

const QUIZ_IN_HISTORY = /^Rhythm Quiz .*right/;

export const ROUTES: readonly Route[] = [
  { file: '(tabs)/index', heading: 'Read a strip', startUrl: '/' },
  { file: '(tabs)/learn', heading: 'Learn to read', startUrl: '/learn' },
  { file: '(tabs)/progress', heading: 'Your progress', startUrl: '/progress' },
  { file: '(tabs)/settings', heading: 'Settings', startUrl: '/settings' },
  { file: '+not-found', heading: 'Nothing here', startUrl: '/unknown' },
  {
    file: 'abg-lesson/[lessonId]',
    heading: 'Anion gap',
    startUrl: '/learn',
    buttons: [/^Anion gap/],
  },
  { file: 'abg-method', heading: 'ABG method', startUrl: '/learn', buttons: [/ABG method/] },
  { file: 'about', heading: /Marchout/, startUrl: '/settings', buttons: ['About Marchout'] },
  { file: 'basics/[topicId]', heading: 'The waves', startUrl: '/learn', buttons: [/^The waves/] },
  { file: 'exam-plan', heading: 'Your exam', startUrl: '/', buttons: [/^Mock Exam/, /^Your exam/] },
  {
    file: 'decision-chart',
    heading: 'Decision chart',
    startUrl: '/learn',
    buttons: ['Decision chart'],
  },
  {
    file: 'heart/[rhythmId]',
    heading: 'Mobitz I',
    startUrl: '/heart/mobitzI?seed=1&durationS=10&level=ward',
  },
  { file: 'misses', heading: 'Review Misses', startUrl: '/', buttons: [/^Review Misses/] },
  { file: 'notice', heading: 'For education only', startUrl: '/settings', buttons: [/notice/] },
  { file: 'rhythm/[rhythmId]', heading: 'Mobitz II', startUrl: '/learn', buttons: [/^Mobitz II/] },
  {
    file: 'session/[sessionId]/index',
    heading: 'Your results',
    startUrl: '/progress?part=history',
    buttons: [QUIZ_IN_HISTORY],
  },
  {
    file: 'session/[sessionId]/[answerNumber]',
    heading: 'Answer 1',
    startUrl: '/progress?part=history',
    buttons: [QUIZ_IN_HISTORY, /^1\. /],
  },
  { file: 'start/abg', heading: 'ABG Quiz', startUrl: '/', buttons: [/^ABG Quiz/] },
  { file: 'start/daily', heading: 'Daily Challenge', startUrl: '/start/daily' },
  { file: 'start/mock', heading: 'Mock Exam', startUrl: '/', buttons: [/^Mock Exam/] },
  { file: 'start/monitor', heading: 'Monitor Watch', startUrl: '/', buttons: [/^Monitor Watch/] },
  { file: 'start/rate', heading: 'Rate Drill', startUrl: '/', buttons: [/^Rate Drill/] },
  { file: 'start/speed', heading: 'Speed Round', startUrl: '/', buttons: [/^Speed Round/] },
];

/** Ten misses between two rhythms, which gives a weak rhythm, a confused pair and a badge. */
export function failOneQuiz(driver: StoreDriver) {
  const options = { mode: 'rhythm', questionPool: ['mobitzI', 'mobitzII'] } as const;
  return driver.playSession(options, repeatResult(false, 10));
}

export async function openRoute(page: Page, { startUrl, buttons = [] }: Route) {
  await openApp(page, startUrl, failOneQuiz);
  for (const name of buttons) await pressButton(page, name);
}
