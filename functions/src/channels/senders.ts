import {
  approvedVersionsSchema,
  CHANNELS,
  composeMessage,
  joinMessageParts,
  selectApprovedVersion,
  type Channel,
  type ChannelSetup,
  type Contact,
  type MessageContent,
  type Reminder,
} from '@chukta/core';

import type { Mailer } from '../mail/mailer';
import { buildReminderEmail } from '../reminders/reminder-email';
import type { Config } from '../runtime/config';
import type { SmsProfile, WhatsappConfig } from './channel-config';
import { sendGatewayMessage } from './gateway';
import { createLinkToken, createSignedUrl } from './signed-links';
import { sendWhatsappMessage } from './whatsapp';

export interface OutgoingMessage {
  reminder: Reminder;
  recipient: Contact;
  replyTo: string | null;
  content: MessageContent;
}

/** Returns the provider's ID for the message, if it gives one. Throws a `DeliveryError` unless it was accepted. */
type Sender = (message: OutgoingMessage) => Promise<string | null>;

/** A channel that the deployment has not configured has no sender. */
export type Senders = Record<Channel, Sender | undefined>;

export function createSenders(config: Config, mailer: Mailer): Senders {
  return {
    Email: createEmailSender(config, mailer),
    WhatsApp: config.whatsapp && createWhatsappSender(config, config.whatsapp),
    SMS: config.sms && createGatewaySender(config, config.sms),
    Call: config.voice && createGatewaySender(config, config.voice),
  };
}

/** Returns what members may know of the configuration. */
export function getChannelSetup({ config, senders }: { config: Config; senders: Senders }): ChannelSetup {
  return {
    channels: CHANNELS.filter((channel) => senders[channel]),
    approvedTemplates: {
      ...(config.whatsapp && { WhatsApp: approvedVersionsSchema.parse(config.whatsapp.template) }),
      ...(config.sms?.reminderTemplate && { SMS: approvedVersionsSchema.parse(config.sms.reminderTemplate) }),
    },
  };
}

function createEmailSender(config: Config, mailer: Mailer): Sender {
  return async ({ reminder, recipient, replyTo, content }) => {
    const unsubscribeUrl = createSignedUrl(config, 'unsubscribe', { companyId: reminder.companyId, id: recipient.id });
    const addresses = { to: recipient.value, replyTo: replyTo ?? undefined };
    return mailer.sendEmail(await buildReminderEmail(content, addresses, unsubscribeUrl));
  };
}

function createWhatsappSender(config: Config, whatsapp: WhatsappConfig): Sender {
  return ({ reminder, recipient, content }) => {
    const message = {
      to: recipient.value,
      parameters: composeMessage(content).parameters,
      reportToken: createLinkToken(config, 'reportDelivery', reminder),
    };
    const template = selectApprovedVersion(whatsapp.template, content.language);
    return sendWhatsappMessage({ ...whatsapp, template }, message, config.providerTimeoutSeconds);
  };
}

function createGatewaySender(config: Config, profile: SmsProfile): Sender {
  return ({ reminder, recipient, content }) => {
    const { parts, parameters } = composeMessage(content);
    const message = {
      to: recipient.value,
      text: joinMessageParts(parts),
      language: content.language,
      templateId: profile.reminderTemplate && selectApprovedVersion(profile.reminderTemplate, content.language).id,
      entityId: profile.entityId,
      variables: parameters,
      callbackUrl: createSignedUrl(config, 'reportDelivery', reminder),
      answerUrl: createSignedUrl(config, 'answerCall', reminder),
    };
    return sendGatewayMessage(profile, message, config.providerTimeoutSeconds);
  };
}
