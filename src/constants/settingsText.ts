export const SETTINGS_TAB_TEXT = {
  overline: 'No account · works offline',
  title: 'Settings',
  groups: { practice: 'Practice', units: 'Units', device: 'Display and feedback', about: 'About' },
  dayStart: {
    label: 'Day starts at',
    detail: 'Keeps a night shift on one study day.',
  },
  stripLength: {
    label: 'Strip length',
    detail: 'The Daily Challenge always uses 6 seconds.',
  },
  intervalUnit: { label: 'Intervals', detail: 'A PR of 160 ms is 0.16 s.' },
  intervalUnitNames: { ms: 'Milliseconds', s: 'Seconds' },
  gasUnit: { label: 'Blood gases', detail: 'A PaCO₂ of 40 mmHg is 5.3 kPa.' },
  theme: { label: 'Theme' },
  themeNames: { system: 'System', light: 'Light', dark: 'Dark' },
  vibration: { label: 'Vibration', detail: 'Feel right and wrong answers.' },
  stripDescription: {
    label: 'Strip in words',
    detail: 'Adds a button that describes each strip. It can give the answer away.',
  },
  notice: 'Educational notice',
  about: 'About Marchout',
  formatStripLength: (durationS: number): string => `${durationS} seconds`,
} as const;
