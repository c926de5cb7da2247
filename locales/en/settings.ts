export const settings = {
  title: 'Settings',
  account: 'Account',
  appLock: 'App lock',
  appLockHint: 'Face, fingerprint or passcode',
  appLockUnavailable: 'Set a screen lock on this phone first.',
  theme: 'Theme',
  themes: { system: 'Same as device', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your data is removed from this device. It stays safe in your account.',
  signOutUnsent_one: '{{count}} change hasn’t been sent yet. If you sign out now, it is lost.',
  signOutUnsent_other: '{{count}} changes haven’t been sent yet. If you sign out now, they are lost.',
};
