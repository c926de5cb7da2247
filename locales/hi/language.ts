export const language = {
  title: 'भाषा',
  system: 'डिवाइस के अनुसार',
  names: { en: 'English', hi: 'हिन्दी' },
  loadFailed: 'यह भाषा लोड नहीं हो सकी। इंटरनेट जाँचकर फिर कोशिश करें।',
};
