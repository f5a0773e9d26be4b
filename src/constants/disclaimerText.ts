export const DISCLAIMER_TEXT = {
  title: 'For education only',
  points: [
    {
      icon: 'school-outline',
      heading: 'A study aid, not a medical device',
      body: 'Do not use Marchout for diagnosis, treatment or any clinical decision.',
    },
    {
      icon: 'pulse-outline',
      heading: 'No real patients',
      body: 'Every strip and blood gas is generated, and no clinician has reviewed them. Where your course or workplace differs, follow it.',
    },
    {
      icon: 'lock-closed-outline',
      heading: 'Offline and private',
      body: 'There is no account, and Marchout sends nothing anywhere.',
    },
  ],
  accept: 'I understand',
} as const;
