import { calendarDateSchema } from '@chukta/core';
import { z } from 'zod';

import { knownLedgerSchema } from './chart/known-ledgers';
import { reportBillSchema } from './parsing/bills';
import { categorySchema } from './parsing/masters';

/** What a company's earlier files said, so that a later file can hold only a part of the books. */
export const tallyHistorySchema = z.object({
  groups: z.array(categorySchema),
  voucherTypes: z.array(categorySchema),
  ledgers: z.array(knownLedgerSchema),
  openingDate: calendarDateSchema.nullable(),
  /** The vouchers that gave records. */
  vouchers: z.array(z.object({ guid: z.string(), date: z.string(), billKeys: z.array(z.string()) })),
  /** The credits that gave no payment, because their ledger was not a customer. */
  omittedCredits: z.array(z.object({ guid: z.string(), date: z.string(), ledgerName: z.string() })),
  /** The latest report's bills that gave records. */
  reportBills: z.array(reportBillSchema),
});
export type TallyHistory = z.infer<typeof tallyHistorySchema>;

export function createEmptyTallyHistory(): TallyHistory {
  return {
    groups: [],
    voucherTypes: [],
    ledgers: [],
    openingDate: null,
    vouchers: [],
    omittedCredits: [],
    reportBills: [],
  };
}

/** Returns `history` for files that replace every earlier voucher and report. */
export function keepTallyMasters({ groups, voucherTypes, ledgers }: TallyHistory): TallyHistory {
  return { ...createEmptyTallyHistory(), groups, voucherTypes, ledgers };
}
