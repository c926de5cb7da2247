import { getCollectionPath, getRateId, omitRate, type ExchangeRate } from '@chukta/core';
import { orderBy } from 'es-toolkit';

import { useSingleton } from './company';
import { useCompany } from './company-scope';
import { mapLoadable, type Loadable } from './loadable';
import { upsertPending, usePendingEdits, type WaitingCommand, type WithPending } from './pending';
import { useDocuments } from './reads';

type ListedRate = WithPending<ExchangeRate & { id: string }>;

function toListedRate({ currency, date, rate }: ExchangeRate): ListedRate {
  return { id: getRateId({ currency, date }), currency, date, rate };
}

function applyCommand(rates: ListedRate[], { name, request }: WaitingCommand): ListedRate[] {
  if (name === 'saveRate') return upsertPending(rates, toListedRate(request));
  return name === 'removeRate' ? omitRate(rates, request) : rates;
}

/** Returns the currency and the date of one open invoice that no rate covers. */
export function useMissingRate(): Omit<ExchangeRate, 'rate'> | undefined {
  const invoice = useDocuments({
    path: getCollectionPath(useCompany().companyId, 'invoices'),
    filters: [
      ['amountBase', '==', null],
      ['isOpen', '==', true],
    ],
    limit: 1,
  }).data?.[0];
  return invoice && { currency: invoice.currency, date: invoice.date };
}

/** Returns the company's exchange rates, newest first. */
export function useRates(): Loadable<ListedRate[]> {
  const applyEdits = usePendingEdits(applyCommand);
  return mapLoadable(useSingleton('rates'), ({ rates }) =>
    orderBy(applyEdits(rates.map(toListedRate)), ['date', 'currency'], ['desc', 'asc']),
  );
}
