export const SHELL_TEXT = {
  appName: 'Marchout',
  subtitle: 'ECG rhythm and blood gas practice',
  tabs: { practice: 'Practice', learn: 'Learn', progress: 'Progress', settings: 'Settings' },
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  goToPractice: 'Go to Practice',
  notFound: {
    title: 'Nothing here',
    message: 'This link is wrong, or what it pointed to has been deleted.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved progress has not been changed.',
  },
  openElsewhere: {
    title: 'Marchout is open elsewhere',
    message:
      'To keep your progress safe, it runs in one tab at a time. Close the other tab or window and this one will open.',
  },
} as const;
