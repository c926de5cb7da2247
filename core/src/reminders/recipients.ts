import { isUsableContact, type Contact } from '../entities/contact';
import type { Channel } from '../entities/reminder';

/** Returns the contact that a message on `channel` goes to: the primary one, if it can receive that channel. */
export function findRecipient(contacts: Contact[], channel: Channel): Contact | undefined {
  const candidates = contacts.filter((contact) => isUsableContact(contact) && canReceive(contact, channel));
  return candidates.find(({ primary }) => primary) ?? candidates[0];
}

function canReceive(contact: Contact, channel: Channel): boolean {
  if (channel === 'Email') return contact.kind === 'Email';
  return contact.kind === 'Mobile' && (channel !== 'WhatsApp' || contact.whatsappOptIn);
}

/** Returns those of `channels` that one of `contacts` can receive. */
export function listUsableChannels(contacts: Contact[], channels: Channel[]): Channel[] {
  return channels.filter((channel) => findRecipient(contacts, channel));
}

/** Returns the channel last used for the customer, or else the first usable of e-mail, WhatsApp and SMS. */
export function getDefaultChannel(usableChannels: Channel[], lastChannel: Channel | undefined): Channel | undefined {
  return ([lastChannel, 'Email', 'WhatsApp', 'SMS'] as const).find(
    (channel) => channel && usableChannels.includes(channel),
  );
}
