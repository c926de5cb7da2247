import { getRateId, omitRate, type ExchangeRate } from '@chukta/core';
import { orderBy } from 'es-toolkit';

import { useSingleton } from './company';
import { mapLoadable, type Loadable } from './loadable';
import { upsertPending, usePendingEdits, type WaitingCommand, type WithPending } from './pending';

type ListedRate = WithPending<ExchangeRate & { id: string }>;

function toListedRate({ currency, date, rate }: ExchangeRate): ListedRate {
  return { id: getRateId({ currency, date }), currency, date, rate };
}

function applyCommand(rates: ListedRate[], { name, request }: WaitingCommand): ListedRate[] {
  if (name === 'saveRate') return upsertPending(rates, toListedRate(request));
  return name === 'removeRate' ? omitRate(rates, request) : rates;
}

/** Returns the company's exchange rates, newest first. */
export function useRates(): Loadable<ListedRate[]> {
  const applyEdits = usePendingEdits(applyCommand);
  return mapLoadable(useSingleton('rates'), ({ rates }) =>
    orderBy(applyEdits(rates.map(toListedRate)), ['date', 'currency'], ['desc', 'asc']),
  );
}
