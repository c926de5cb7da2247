import { isUndefined, omitBy } from 'es-toolkit';
import { z } from 'zod';

import { getNameKey, ledgerSchema, type TallyLedger } from '../parsing/masters';

export const knownLedgerSchema = ledgerSchema.extend({
  /** The GUID or else the name that the ledger had when first read. It never changes, so no customer is duplicated. */
  externalRef: z.string(),
  /** Voucher files exported before a rename use these. */
  formerNames: z.array(z.string()),
  isCustomer: z.boolean(),
});
export type KnownLedger = z.infer<typeof knownLedgerSchema>;

export function createKnownLedger(ledger: TallyLedger): KnownLedger {
  return { ...ledger, externalRef: ledger.guid ?? ledger.name, formerNames: [], isCustomer: false };
}

/** Applies each of `updates` in turn to the ledger with its GUID, or else with its name. */
export function mergeLedgers(knownLedgers: KnownLedger[], updates: TallyLedger[]): KnownLedger[] {
  const ledgersByRef = new Map<string, KnownLedger>();
  const refsByGuid = new Map<string, string>();
  const refsByNameKey = new Map<string, string>();

  function storeLedger(ledger: KnownLedger): void {
    ledgersByRef.set(ledger.externalRef, ledger);
    refsByNameKey.set(getNameKey(ledger.name), ledger.externalRef);
    if (ledger.guid) refsByGuid.set(ledger.guid, ledger.externalRef);
  }

  const updatedGuids = new Set(updates.map(({ guid }) => guid));
  function findLedger({ guid, name }: TallyLedger): KnownLedger | undefined {
    const sameGuidLedger = ledgersByRef.get(refsByGuid.get(guid ?? '') ?? '');
    if (sameGuidLedger) return sameGuidLedger;
    const sameNameLedger = ledgersByRef.get(refsByNameKey.get(getNameKey(name)) ?? '');
    // When both GUIDs are in use, a new ledger has taken the name of a renamed one.
    const isNameReused = guid && sameNameLedger?.guid && updatedGuids.has(sameNameLedger.guid);
    return isNameReused ? undefined : sameNameLedger;
  }

  knownLedgers.forEach(storeLedger);
  for (const update of updates) {
    const ledger = findLedger(update);
    storeLedger(ledger ? updateLedger(ledger, update) : createKnownLedger(update));
  }
  return [...ledgersByRef.values()];
}

function updateLedger(ledger: KnownLedger, update: TallyLedger): KnownLedger {
  const formerNames = [...ledger.formerNames, ledger.name].filter((name) => name !== update.name);
  return { ...ledger, ...omitBy(update, isUndefined), formerNames };
}

/** Indexes `ledgers` by name key. A present name wins over another ledger's former name. */
export function indexLedgers(ledgers: KnownLedger[]): Map<string, KnownLedger> {
  return new Map([
    ...ledgers.flatMap((ledger) => ledger.formerNames.map((name) => [getNameKey(name), ledger] as const)),
    ...ledgers.map((ledger) => [getNameKey(ledger.name), ledger] as const),
  ]);
}
