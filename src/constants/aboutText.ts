export const ABOUT_TEXT = {
  introduction:
    'ECG rhythm and blood gas practice for nursing, medical and paramedic students. The name comes from marching out P waves with calipers.',
  sections: [
    {
      icon: 'pulse-outline',
      heading: 'The strips',
      body: 'Each strip is generated on this device from one of 37 rhythms and a random seed, and drawn at 25 mm/s and 10 mm/mV. None is a patient’s recording, not even a Ward strip. Every figure in an explanation comes from that strip.',
    },
    {
      icon: 'water-outline',
      heading: 'The blood gases',
      body: 'Each gas obeys the Henderson-Hasselbalch equation and has one right answer. Values on which courses differ are left out.',
    },
    {
      icon: 'phone-portrait-outline',
      heading: 'Your data',
      body: 'Your progress is stored on this device, and Marchout collects nothing. Removing the app, or clearing the site data in a browser, deletes it, so save a backup from Settings.',
    },
    {
      icon: 'text-outline',
      heading: 'Credits',
      body: 'Set in Bricolage Grotesque, Inter and JetBrains Mono, under the SIL Open Font License. Icons are from Ionicons, under the MIT License.',
    },
  ],
  formatVersion: (version: string): string => `Version ${version}`,
} as const;
