export const LEARN_TEXT = {
  stageNames: {
    basics: 'Basics',
    sinus: 'Sinus rhythms',
    atrial: 'Atrial rhythms',
    junctional: 'The AV junction',
    ventricular: 'Ventricular rhythms',
    blocks: 'Heart blocks',
  },
  findingHint: 'Marks this finding on the strip',
  rhythm: {
    mistakes: 'Common mistakes',
  },
  sheet: {
    allRhythms: 'All rhythms',
    pitfalls: 'Look-alikes and mistakes',
    formatLookAlike: (name: string): string => `Or is it ${name}?`,
  },
} as const;
