import { sumBy } from 'es-toolkit';

import type { Assignment } from '../api/bookkeeping';
import type { ErrorParameters } from '../errors';
import type { Amount } from '../money/amounts';
import { findOverAllocation, type AssignmentScope } from './manual-matching';
import { typedAmountSchema } from './typed-amount';

interface TypedAssignments {
  assignments: Assignment[];
  /** What the payment would have left; negative when the assignments exceed it. */
  remainder: Amount;
  errorsByInvoiceId: Record<string, { reason: string; parameters?: ErrorParameters }>;
}

/** Reads the amount fields of the assignment form. A blank field and an amount of 0 assign nothing. */
export function parseTypedAssignments(
  textsByInvoiceId: Record<string, string>,
  scope: AssignmentScope,
): TypedAssignments {
  const assignments: Assignment[] = [];
  const errorsByInvoiceId: TypedAssignments['errorsByInvoiceId'] = {};
  for (const { id } of scope.invoices) {
    const { data: amount, error } = typedAmountSchema.safeParse(textsByInvoiceId[id]?.trim() || '0');
    const issue = error?.issues[0];
    if (issue) errorsByInvoiceId[id] = { reason: issue.message };
    else if (amount) assignments.push({ invoiceId: id, amount });
  }

  const overAllocation = findOverAllocation(assignments, scope);
  if (overAllocation) errorsByInvoiceId[overAllocation.invoiceId] = overAllocation.error;
  const remainder = scope.payment.unallocated - sumBy(assignments, ({ amount }) => amount);
  return { assignments, remainder, errorsByInvoiceId };
}
