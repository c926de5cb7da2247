import { getCollectionPath, getSingletonPath, type BankDetail, type ChannelSetup, type Template } from '@chukta/core';

import { useLiveDocument, useLiveDocuments } from './live-reads';
import { combineLoadables, mapLoadable, type Loadable } from './loadable';
import { useCachedRead } from './reads';
import { useUserScope } from './user-scope';

/** Every deployment has e-mail, so it is offered before the server has named the other channels. */
const EMAIL_ONLY: ChannelSetup = { channels: ['Email'], approvedTemplates: {} };

export interface MessageSetup extends ChannelSetup {
  templates: Template[];
  bank: BankDetail | null;
}

export function useChannelSetup(): ChannelSetup {
  const { server } = useUserScope();
  const { data } = useCachedRead(['channels', 'computed'], () => server.callFunction('listChannels', {}));
  return { ...EMAIL_ONLY, ...data };
}

export function useBankDetail(companyId: string): Loadable<BankDetail | null> {
  return useLiveDocument(getSingletonPath(companyId, 'bankDetail'));
}

/** Follows what a message's preview needs. The shell calls it too, which keeps it cached for offline use. */
export function useMessageSetup(companyId: string): Loadable<MessageSetup> {
  const channelSetup = useChannelSetup();
  const documents = combineLoadables({
    templates: useLiveDocuments({ path: getCollectionPath(companyId, 'templates') }),
    bank: useBankDetail(companyId),
  });
  return mapLoadable(documents, (data) => ({ ...data, ...channelSetup }));
}
