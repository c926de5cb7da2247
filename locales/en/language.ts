export const language = {
  title: 'Language',
  system: 'Same as device',
  // Each language keeps its own name, so that its readers can find it from any other.
  names: { en: 'English', hi: 'हिन्दी' },
  loadFailed: 'Couldn’t load that language. Check your connection and try again.',
  messages: {
    title: 'Message language',
    questions: { en: 'Write to customers in English?', hi: 'Write to customers in Hindi?' },
    effects: {
      en: 'Reminders and statements change to English. Templates that you wrote or edited keep your words, so rewrite those yourself.',
      hi: 'Reminders and statements change to Hindi. Templates that you wrote or edited keep your words, so rewrite those yourself. An SMS in Hindi takes more segments.',
    },
    confirm: 'Change language',
  },
};
