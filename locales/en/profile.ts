import type { ProfileErrorReason } from '@chukta/core';

export const profile = {
  title: 'Your profile',
  loadFailed: 'Couldn’t load your profile',
  name: 'Your name',
  nameHint: 'People see it in the invitations you send.',
  save: 'Save profile',
  saved: 'Profile saved.',
  nameChange: 'Change your name',
  identifiers: 'You sign in with',
  email: 'E-mail address',
  verifiedMobile: 'Verified mobile number',
  verifiedEmail: 'Verified e-mail address',
  addEmail: 'Add your e-mail',
  addEmailHint: 'To receive team invitations',
  addEmailIntro: 'Team invitations go to an e-mail address. Once it’s verified, you can sign in with it too.',
  emailVerified: 'Your e-mail address is verified.',
  changeEmail: 'Change e-mail',
  deletion: {
    title: 'Delete account',
    hint: 'With the companies you own',
    warning: 'This deletes your profile and signs you out everywhere. It can’t be undone.',
    ownedTitle: 'Deleted with your account',
    ownedHint: 'All customers, invoices, payments and reminders go too, and the team loses access.',
    joinedTitle: 'You will leave',
    joinedHint: 'Their data stays with their owners.',
    codeNotice: 'To make sure it’s you, we’ll send a code to {{identifier}}.',
    keep: 'Keep my account',
    done: 'Your account has been deleted.',
  },
};

export const profileErrors: Record<ProfileErrorReason, string> = {
  'email-in-use': 'That address has its own Chukta account. Sign out, then sign in with it.',
  'email-already-verified': 'Your account already has an e-mail address.',
  'owned-companies-changed': 'You now own a company that wasn’t listed. Go back and check the list.',
};
