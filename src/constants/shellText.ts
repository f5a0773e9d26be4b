export const SHELL_TEXT = {
  appName: 'Marchout',
  subtitle: 'ECG rhythm and blood gas practice',
  tabs: { practice: 'Practice', learn: 'Learn', progress: 'Progress', settings: 'Settings' },
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  goToPractice: 'Go to Practice',
  saveWarnings: {
    writeFailing:
      'Progress is not being saved. Storage may be full: deleting sessions in Progress frees space, as does clearing some on this device.',
    notSaving:
      'Progress is not being saved, because your history could not be read. Restart or update the app.',
  },
  salvageNotice: {
    message:
      'Part of your saved progress could not be read and has been set aside. The rest is safe.',
    dismiss: 'Dismiss',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link is wrong, or what it pointed to has been deleted.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved progress has not been changed.',
  },
  insecureOrigin: {
    title: 'Marchout needs a secure address',
    message:
      'On this address your browser cannot keep your progress safe. Open Marchout at an address that starts with https://, or on localhost.',
  },
  openElsewhere: {
    title: 'Marchout is open elsewhere',
    message:
      'To keep your progress safe, it runs in one tab at a time. Close the other tab or window and this one will open.',
  },
} as const;
