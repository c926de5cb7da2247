export const shell = {
  tabs: { index: 'Home', overdue: 'Overdue', customers: 'Customers', payments: 'Payments', reports: 'Reports' },
  companyLoadFailed: 'Couldn’t open your company',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your data and anything waiting to be sent are safe.',
  notFoundTitle: 'This page doesn’t exist',
  notFoundMessage: 'The link may be old or mistyped.',
  goHome: 'Go to Home',
  lockedTitle: 'Chukta is locked',
  lockedMessage: 'Unlock with your face, fingerprint or passcode.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Chukta',
};
