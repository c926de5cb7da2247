import type { Language } from '../entities/language';

export type Noun = [singular: string, plural: string];

type CurrencyNouns = Record<string, { major: Noun; minor: Noun }>;

const ENGLISH_CENT: Noun = ['cent', 'cents'];
const ENGLISH_CURRENCY_NOUNS: CurrencyNouns = {
  INR: { major: ['rupee', 'rupees'], minor: ['paisa', 'paise'] },
  USD: { major: ['US dollar', 'US dollars'], minor: ENGLISH_CENT },
  EUR: { major: ['euro', 'euros'], minor: ENGLISH_CENT },
  GBP: { major: ['pound', 'pounds'], minor: ['penny', 'pence'] },
  AED: { major: ['dirham', 'dirhams'], minor: ['fils', 'fils'] },
  AUD: { major: ['Australian dollar', 'Australian dollars'], minor: ENGLISH_CENT },
  CAD: { major: ['Canadian dollar', 'Canadian dollars'], minor: ENGLISH_CENT },
  SGD: { major: ['Singapore dollar', 'Singapore dollars'], minor: ENGLISH_CENT },
};

const HINDI_CENT: Noun = ['सेंट', 'सेंट'];
const HINDI_CURRENCY_NOUNS: CurrencyNouns = {
  INR: { major: ['रुपया', 'रुपये'], minor: ['पैसा', 'पैसे'] },
  USD: { major: ['अमेरिकी डॉलर', 'अमेरिकी डॉलर'], minor: HINDI_CENT },
  EUR: { major: ['यूरो', 'यूरो'], minor: HINDI_CENT },
  GBP: { major: ['पाउंड', 'पाउंड'], minor: ['पेनी', 'पेंस'] },
  AED: { major: ['दिरहम', 'दिरहम'], minor: ['फ़िल्स', 'फ़िल्स'] },
  AUD: { major: ['ऑस्ट्रेलियाई डॉलर', 'ऑस्ट्रेलियाई डॉलर'], minor: HINDI_CENT },
  CAD: { major: ['कनाडाई डॉलर', 'कनाडाई डॉलर'], minor: HINDI_CENT },
  SGD: { major: ['सिंगापुर डॉलर', 'सिंगापुर डॉलर'], minor: HINDI_CENT },
};

const ENGLISH_WORDING = {
  and: 'and',
  moreInvoices: (count: number): string => `${count} more`,
  datePattern: 'd MMM yyyy',
  // `₹` is outside GSM-7, and would cut a segment from 160 characters to 70.
  smsRupeeSign: 'Rs. ',
  accountNumber: 'A/c',
  bankCode: 'bank code',
  usualAccount: 'our usual account',
  linkedAccount: 'the account shown in your statement',
  previewUrl: '[link to their statement]',
  statementLine: (url: string): string => `Your statement: ${url}`,
  spoken: {
    datePattern: "'the' do 'of' MMMM yyyy",
    accountNumber: 'account number',
    signature: (company: string): string => `This message is from ${company}.`,
    withdrawn: 'Sorry to disturb you. Please ignore this call.',
    units: { thousand: 'thousand', lakh: 'lakh', crore: 'crore', million: 'million', billion: 'billion' },
    currencyNouns: ENGLISH_CURRENCY_NOUNS,
  },
};

const HINDI_WORDING: typeof ENGLISH_WORDING = {
  and: 'और',
  moreInvoices: (count) => `${count} अन्य`,
  datePattern: 'd MMMM yyyy',
  smsRupeeSign: '₹',
  accountNumber: 'खाता नंबर',
  bankCode: 'बैंक कोड',
  usualAccount: 'हमारा हमेशा वाला खाता',
  linkedAccount: 'स्टेटमेंट में दिया खाता',
  previewUrl: '[उनके स्टेटमेंट का लिंक]',
  statementLine: (url) => `आपका स्टेटमेंट: ${url}`,
  spoken: {
    datePattern: 'd MMMM yyyy',
    accountNumber: 'खाता नंबर',
    signature: (company) => `यह मैसेज ${company} की ओर से है।`,
    withdrawn: 'परेशानी के लिए माफ़ी चाहते हैं। कृपया इस कॉल पर ध्यान न दें।',
    units: { thousand: 'हज़ार', lakh: 'लाख', crore: 'करोड़', million: 'मिलियन', billion: 'बिलियन' },
    currencyNouns: HINDI_CURRENCY_NOUNS,
  },
};

/** The words that composing a message adds to its template. */
export const MESSAGE_WORDINGS: Record<Language, typeof ENGLISH_WORDING> = { en: ENGLISH_WORDING, hi: HINDI_WORDING };
