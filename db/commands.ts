import { DomainError, type CallableName, type CallableRequest, type CallableResponse } from '@chukta/core';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Server } from '@/services/services';

import { useCompany } from './company-scope';
import type { Outbox } from './outbox/outbox';
import type { OutboxCommandName, OutboxItem, OutboxLabel, OutboxRequests } from './outbox/outbox-item';
import { useUserScope } from './user-scope';

const OUTCOME_TIMEOUT_MS = 4000;

export type CommandFields<Name extends OutboxCommandName> = Omit<OutboxRequests[Name], 'requestId' | 'companyId'>;

type CommandFunction<Result> = <Name extends OutboxCommandName>(
  name: Name,
  fields: CommandFields<Name>,
  label: OutboxLabel,
) => Promise<Result>;

interface Commands {
  /** Stores the command and returns at once. A refusal shows later, under Pending changes. */
  enqueueCommand: CommandFunction<OutboxItem>;
  /**
   * For forms: stores the command and, when online, waits briefly for the server. A refusal in that time is thrown
   * and the command is withdrawn, so that the form can show the cause beside what was typed.
   */
  submitCommand: CommandFunction<'applied' | 'pending'>;
}

export function useCommands(): Commands {
  const { outbox } = useUserScope();
  const { companyId } = useCompany();

  const enqueueCommand: Commands['enqueueCommand'] = (name, fields, label) => {
    const request = { ...fields, companyId, requestId: randomUUID() } as unknown as OutboxItem['request'];
    return outbox.addItem({ name, request, label });
  };

  const submitCommand: Commands['submitCommand'] = async (name, fields, label) => {
    const { id } = await enqueueCommand(name, fields, label);
    if (!onlineManager.isOnline()) return 'pending';

    const item = await waitForOutcome(outbox, id);
    if (!item?.failure) return item ? 'pending' : 'applied';
    await outbox.removeItem(id);
    throw new DomainError(item.failure.reason, `the server refused ${name}`, item.failure.parameters);
  };

  return { enqueueCommand, submitCommand };
}

/** Returns the item once it has failed or the timeout has passed, or undefined once it has been applied. */
function waitForOutcome(outbox: Outbox, id: string): Promise<OutboxItem | undefined> {
  const findItem = (): OutboxItem | undefined => outbox.state.getState().items.find((item) => item.id === id);

  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, OUTCOME_TIMEOUT_MS);
    const unsubscribe = outbox.state.subscribe(() => {
      if (findItem()?.failure !== null) finishWaiting();
    });
    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(findItem());
    }
  });
}

/** Returns the user's waiting and failed items, of all their companies, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  return useStore(useUserScope().outbox.state, ({ items }) => items);
}

/** Returns the active company's waiting and failed commands of one name that pass `isIncluded`, oldest first. */
export function useOutboxCommands<Name extends OutboxCommandName>(
  name: Name,
  isIncluded: (item: OutboxItem<Name>) => boolean = () => true,
): OutboxItem<Name>[] {
  return useCompanyCommands((item) => item.name === name && isIncluded(item as OutboxItem<Name>)) as OutboxItem<Name>[];
}

/** Returns the active company's items that pass `isIncluded`. A change of any other item causes no render. */
export function useCompanyCommands(isIncluded: (item: OutboxItem) => boolean): OutboxItem[] {
  const { companyId } = useCompany();
  return useStore(
    useUserScope().outbox.state,
    useShallow(({ items }) => items.filter((item) => item.request.companyId === companyId && isIncluded(item))),
  );
}

/** Calls a function that cannot wait in the outbox. Without a connection it throws at once. */
export async function callOnline<Name extends CallableName>(
  server: Server,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  if (!onlineManager.isOnline()) throw new DomainError('offline', `${name} needs a connection`);
  return server.callFunction(name, request);
}
