import { compact } from 'es-toolkit';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

export const IS_CONTACT_PICKER_SUPPORTED = Platform.OS !== 'web';

/** Numbers and addresses are as the phone holds them, not yet validated. */
export interface PhoneContact {
  name: string;
  mobiles: string[];
  emails: string[];
}

export async function pickPhoneContact(): Promise<PhoneContact | 'denied' | 'cancelled'> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return 'denied';
  const contact = await Contact.presentPicker();
  if (!contact) return 'cancelled';

  const [name, phones, emails] = await Promise.all([contact.getFullName(), contact.getPhones(), contact.getEmails()]);
  return {
    name,
    mobiles: compact(phones.map(({ number }) => number)),
    emails: compact(emails.map(({ address }) => address)),
  };
}
