import type { Language } from '../entities/language';
import type { Channel } from '../entities/reminder';

export const TEMPLATE_TONES = ['upcoming', 'gentle', 'firm'] as const;
export type TemplateTone = (typeof TEMPLATE_TONES)[number];

interface TemplateWording {
  names: Record<TemplateTone, string>;
  requests: Record<TemplateTone, string>;
  bodyBuilders: Record<Channel, (request: string) => string>;
}

const ENGLISH_WORDING: TemplateWording = {
  names: { upcoming: 'Coming up', gentle: 'Gentle reminder', firm: 'Firm reminder' },
  requests: {
    upcoming: 'This is a friendly note that {amount} on invoice {invoice} falls due on {dueDate}.',
    gentle: 'This is a gentle reminder that {amount} is outstanding on invoice {invoice}, due on {dueDate}.',
    firm: '{amount} on invoice {invoice} has been due since {dueDate}. Please pay it today, or tell us when we can expect it.',
  },
  bodyBuilders: {
    Email: (request) =>
      `Dear {customer},\n\n${request}\nPlease pay to {bank}.\n\nIf you have already paid, thank you, and please ignore this message.`,
    WhatsApp: (request) => `Hello {customer}.\n${request}\nPlease pay to {bank}.\nIf you have already paid, thank you.`,
    SMS: (request) => `${request}\nPay to {bank}.`,
    Call: (request) => `Hello, this is a message for {customer}.\n${request}\nIf you have already paid, thank you.`,
  },
};

// No full stop follows `{bank}`, because `।` after a bank code reads as the digit 1.
const HINDI_WORDING: TemplateWording = {
  names: { upcoming: 'देय तारीख पास है', gentle: 'विनम्र रिमाइंडर', firm: 'सख्त रिमाइंडर' },
  requests: {
    upcoming: 'आपकी जानकारी के लिए, इनवॉइस {invoice} पर {amount} का भुगतान {dueDate} को देय है।',
    gentle: 'आपको याद दिलाना था कि इनवॉइस {invoice} पर {amount} का भुगतान बकाया है। देय तारीख {dueDate} थी।',
    firm: 'इनवॉइस {invoice} पर {amount} का भुगतान {dueDate} से बकाया है। कृपया आज ही भुगतान करें, या बताएँ कि कब तक करेंगे।',
  },
  bodyBuilders: {
    Email: (request) =>
      `नमस्ते {customer},\n\n${request}\nकृपया यहाँ भुगतान करें: {bank}\n\nअगर आप भुगतान कर चुके हैं, तो धन्यवाद। तब इस मैसेज पर ध्यान न दें।`,
    WhatsApp: (request) => `नमस्ते {customer},\n${request}\nकृपया यहाँ भुगतान करें: {bank}\nअगर आप भुगतान कर चुके हैं, तो धन्यवाद।`,
    SMS: (request) => `${request}\nयहाँ भुगतान करें: {bank}`,
    Call: (request) => `नमस्ते, यह मैसेज {customer} के लिए है।\n${request}\nअगर आप भुगतान कर चुके हैं, तो धन्यवाद।`,
  },
};

export const TEMPLATE_WORDINGS: Record<Language, TemplateWording> = { en: ENGLISH_WORDING, hi: HINDI_WORDING };
