export const statements = {
  title: 'स्टेटमेंट',
  pdfTitle: 'खाते का स्टेटमेंट',
  pdfContents: 'बकाया इनवॉइस और लेजर',
  period: 'लेजर की अवधि',
  periods: { threeMonths: '3 महीने', thisYear: 'यह साल', all: 'शुरू से' },
  ledgerFrom: 'लेजर {{date}} से शुरू होगा।',
  ledgerFromStart: 'लेजर पहली एंट्री से शुरू होगा।',
  maskedNote: 'आपके खाता नंबर के सिर्फ़ आखिरी चार अंक दिखेंगे।',
  share: 'PDF शेयर करें',
  fileName: 'स्टेटमेंट {{date}} {{customer}}',
  offline: 'PDF बनाने के लिए इंटरनेट चाहिए।',
  demoNote: 'आपके अपने बही-खाते से यहाँ PDF बनती है, जिसे आप WhatsApp या ईमेल पर शेयर कर सकते हैं।',
  linksTitle: 'स्टेटमेंट के लिंक',
  linksNote:
    'रिमाइंडर में एक निजी लिंक जाता है, जिस पर इस ग्राहक का बकाया और आपका बैंक विवरण दिखता है। हर लिंक {{days}} दिन चलता है।',
  revoke: 'भेजे हुए लिंक बंद करें',
  revokeTitle: 'लिंक बंद करें?',
  revokeMessage: '{{customer}} को भेजे गए स्टेटमेंट के सभी लिंक बंद हो जाएँगे। अगले रिमाइंडर में नया लिंक जाएगा।',
  revokeConfirm: 'लिंक बंद करें',
  revokeOutboxTitle: 'स्टेटमेंट के लिंक बंद करना',
  revoked: { applied: 'लिंक बंद हो गए।', pending: 'यह बदलाव हमारे सर्वर तक पहुँचने तक लिंक चलते रहेंगे।' },
};

export const statementsErrors = {
  'messaging-app-unavailable': 'इस डिवाइस में यह मैसेज भेजने वाला कोई ऐप नहीं है।',
};
