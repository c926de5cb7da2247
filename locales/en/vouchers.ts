/** Keyed by the stored voucher type. A type that is not listed shows as the books name it. */
export const vouchers = {
  Sales: 'Sales',
  Receipt: 'Receipt',
  'Credit Note': 'Credit Note',
  'Debit Note': 'Debit Note',
  'Opening Balance': 'Opening Balance',
  Adjustment: 'Adjustment',
  Reversal: 'Reversal',
  Journal: 'Journal',
  Void: 'Void',
};
