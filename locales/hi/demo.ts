export const demo = {
  explore: 'डेमो देखें',
  exploreHint: 'नमूना कंपनी, सिर्फ़ देखने के लिए',
  banner: 'यह डेमो सिर्फ़ देखने के लिए है',
  sampleData: 'नमूना डेटा',
  exit: 'डेमो बंद करें',
};
