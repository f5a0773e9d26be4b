import type { DayStartHour } from '@/calendar/localDate';

import { formatDayStart } from './dateText';

export const START_TEXT = {
  timeLimit: 'Time limit',
  bestScore: 'Your best score',
  coreBest: 'Core 15 best',
  daily: {
    overline: 'Five strips a day',
    action: 'Open today’s five',
    listRules: (dayStartHour: DayStartHour) =>
      [
        {
          icon: 'people-outline',
          heading: 'The same for everyone',
          body: 'Each date has its own five strips, of five different rhythms.',
        },
        {
          icon: 'calendar-outline',
          heading: 'Once a day',
          body: `You can leave and resume. A new set arrives at ${formatDayStart(dayStartHour)}.`,
        },
      ] as const,
  },
  speed: {
    overline: '60 seconds',
    action: 'Start the clock',
    rules: [
      {
        icon: 'flash-outline',
        heading: 'One tap answers',
        body: 'Name as many strips as you can. Explanations wait until the end.',
      },
      {
        icon: 'hand-left-outline',
        heading: 'Guessing costs time',
        body: 'A wrong answer locks the buttons for a second.',
      },
      {
        icon: 'time-outline',
        heading: 'The clock never pauses',
        body: 'It keeps running if you open Learn or leave the app.',
      },
    ],
  },
  abg: {
    overline: 'Arterial blood gases',
    heroTitle: 'Ten cases',
    action: 'Start quiz',
    details: {
      abg: 'Four steps each: the pH, the PaCO₂, the HCO₃⁻, then the disorder.',
      quickAbg: 'Ten cases, with one answer each',
      advancedAbg: 'Five patients, with oxygen, the gap and mixed gases',
    },
    lessonsTitle: 'See how it is done',
  },
  rate: {
    overline: 'Two methods',
    prompt: 'Choose a method. New strips keep coming until you stop.',
    lessonsTitle: 'See how it is done',
    formatLesson: (title: string): string => `Lesson: ${title}`,
  },
} as const;
