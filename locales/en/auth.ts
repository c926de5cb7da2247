import type { AuthErrorReason } from '@chukta/core';

export const auth = {
  signUp: { action: 'Sign up', title: 'Create your account', switchPrompt: 'Already use Chukta?' },
  signIn: { action: 'Sign in', title: 'Welcome back', switchPrompt: 'New to Chukta?' },
  intro: 'We’ll send you a one-time code. There’s no password to remember.',
  email: 'E-mail address',
  emailPlaceholder: 'name@example.com',
  mobile: 'Mobile number',
  mobilePlaceholder: '98765 43210',
  mobileHint: 'Outside India, start with + and the country code.',
  addressKind: 'E-mail or mobile',
  kinds: { Email: 'E-mail', Mobile: 'Mobile' },
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  codeSentTo: 'We sent {{length}} digits to',
  codeLifetime: 'The code works for {{minutes}} minutes.',
  codeLabel: 'One-time code',
  sendAgain: 'Send again',
  sendAgainIn: 'Send again in {{time}}',
  codeSentAgain: 'We sent a new code.',
  changeEmail: 'Change e-mail',
  changeMobile: 'Change number',
};

export const authErrors: Record<AuthErrorReason | 'code-incorrect_one', string> = {
  'identifier-invalid': 'Enter an e-mail address or a mobile number.',
  'identifier-locked': 'Too many wrong codes. Try again in {{minutes}} min.',
  'code-incomplete': 'Enter all 6 digits.',
  'code-incorrect': 'That code isn’t right. {{count}} tries left.',
  'code-incorrect_one': 'That code isn’t right. 1 try left.',
  'code-expired': 'That code has expired or was already used. Send a new one.',
  'code-requested-too-soon': 'We just sent you a code. You can ask for another in {{seconds}} s.',
  'code-not-delivered': 'We couldn’t send a code there. Check it and try again.',
  'mobile-sign-in-unavailable': 'We can’t send codes by SMS. Use your e-mail address.',
};
