export const HEART_TEXT = {
  title: 'The heart behind the trace',
  link: 'See it in the heart',
  linkDetail: 'Follow the impulse along this strip',
  picture: 'The heart at the cursor',
  key: 'Drag the cursor along the strip. A ring shows where an impulse starts, and a dot where it has reached. The atria, above, and the ventricles, below, turn blue as they depolarise and fade as they repolarise. An orange mark is a block. The patient’s right is on your left.',
  formatCursorValue: (heading: string, sentence: string, timeS: number): string =>
    `${heading}. ${sentence} At ${timeS.toFixed(2)} seconds.`,
} as const;
