export const shell = {
  tabs: { index: 'होम', overdue: 'ओवरड्यू', customers: 'ग्राहक', payments: 'भुगतान', reports: 'रिपोर्ट' },
  companyLoadFailed: 'आपकी कंपनी खुल नहीं सकी',
  crashTitle: 'कुछ गड़बड़ हो गई',
  crashMessage: 'आपका डेटा और पेंडिंग बदलाव सुरक्षित हैं।',
  notFoundTitle: 'यह पेज मौजूद नहीं है',
  notFoundMessage: 'लिंक पुराना या गलत हो सकता है।',
  goHome: 'होम पर जाएँ',
  lockedTitle: 'Chukta लॉक है',
  lockedMessage: 'चेहरे, फ़िंगरप्रिंट या पासकोड से अनलॉक करें।',
  unlock: 'अनलॉक करें',
  unlockPrompt: 'Chukta अनलॉक करें',
};
