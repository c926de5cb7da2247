export const language = {
  title: 'Language',
  system: 'Same as device',
  // Each language keeps its own name, so that its readers can find it from any other.
  names: { en: 'English', hi: 'हिन्दी' },
  loadFailed: 'Couldn’t load that language. Check your connection and try again.',
};
