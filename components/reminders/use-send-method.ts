import {
  CHANNELS,
  findRecipient,
  getDefaultChannel,
  isPhoneChannel,
  listUsableChannels,
  type Channel,
  type Contact,
  type PhoneChannel,
} from '@chukta/core';
import { useState } from 'react';

import { useCustomer } from '@/db/customer';

interface SendMethod {
  channels: Channel[];
  channel: Channel;
  recipient: Contact;
  /** Equals `channel` when the message goes from the user's own phone. */
  phoneChannel: PhoneChannel | null;
  /** True when both a gateway and the user's phone can send on `channel`. */
  hasSenderChoice: boolean;
  setChannel: (channel: Channel) => void;
  setPrefersPhone: (prefersPhone: boolean) => void;
}

/** Holds the choice of channel and sender. Returns null when `contacts` can receive nothing. */
export function useSendMethod(customerId: string, contacts: Contact[], gatewayChannels: Channel[]): SendMethod | null {
  const lastChannel = useCustomer(customerId).data?.lastChannel;
  const [chosenChannel, setChannel] = useState<Channel>();
  const [prefersPhone, setPrefersPhone] = useState(false);

  const availableChannels = CHANNELS.filter((name) => gatewayChannels.includes(name) || isPhoneChannel(name));
  const channels = listUsableChannels(contacts, availableChannels);
  const channel = getDefaultChannel(channels, chosenChannel ?? lastChannel);
  const recipient = channel && findRecipient(contacts, channel);
  if (!channel || !recipient) return null;

  const hasGateway = gatewayChannels.includes(channel);
  return {
    channels,
    channel,
    recipient,
    phoneChannel: isPhoneChannel(channel) && (prefersPhone || !hasGateway) ? channel : null,
    hasSenderChoice: isPhoneChannel(channel) && hasGateway,
    setChannel,
    setPrefersPhone,
  };
}
