import { phoneChannelSchema, type Channel, type PhoneChannel } from '../entities/reminder';

export interface PhoneDraft {
  channel: PhoneChannel;
  /** In E.164 format. */
  mobile: string;
  text: string;
}

export function isPhoneChannel(channel: Channel): channel is PhoneChannel {
  return phoneChannelSchema.safeParse(channel).success;
}

/** Returns the URL that opens `draft` in the messaging app. `URLSearchParams` would turn each space into `+`. */
export function getDraftUrl({ channel, mobile, text }: PhoneDraft, platform: string): string {
  const encodedText = encodeURIComponent(text);
  if (channel === 'WhatsApp') return `https://wa.me/${mobile.replace('+', '')}?text=${encodedText}`;
  return `sms:${mobile}${platform === 'ios' ? '&' : '?'}body=${encodedText}`;
}
