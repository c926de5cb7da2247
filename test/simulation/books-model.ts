export interface BookRecord {
  /** The ID of its document. */
  id: string;
  externalRef: string;
  collection: 'invoices' | 'payments';
  customerRef: string;
  date: string;
  /** In hundredths. */
  amount: number;
  isVoid: boolean;
  /** An invoice's number, or a payment's reference. */
  number: string;
}

interface ManualMatch {
  paymentId: string;
  invoiceId: string;
  /** What the user assigned at least; 0 after an undo. */
  amount: number;
}

/** What the books and the users have stated. It shares no rule with the product. */
export class BooksModel {
  readonly recordsById = new Map<string, BookRecord>();
  /** Also holds deleted records. A record's date never changes. */
  readonly datesById = new Map<string, string>();
  /** The IDs of the reminders that a user has asked to retry. */
  readonly retriedReminderIds = new Set<string>();
  manualMatches: ManualMatch[] = [];
  private readonly uncertainIds = new Set<string>();

  saveRecord(record: BookRecord): void {
    if (this.recordsById.has(record.id)) this.markUncertain(record.id);
    this.recordsById.set(record.id, record);
    this.datesById.set(record.id, record.date);
  }

  deleteRecord({ id }: BookRecord): void {
    this.markUncertain(id);
    this.recordsById.delete(id);
  }

  saveMatch(match: ManualMatch): void {
    this.deleteMatches(({ paymentId, invoiceId }) => paymentId === match.paymentId && invoiceId === match.invoiceId);
    this.manualMatches.push(match);
  }

  deleteMatches(shouldDelete: (match: ManualMatch) => boolean): void {
    this.manualMatches = this.manualMatches.filter((match) => !shouldDelete(match));
  }

  /** An edit of a record may rightly shrink its matches, and a refused command's concurrent repeat may be applied. */
  markUncertain(recordId: string): void {
    this.uncertainIds.add(recordId);
  }

  deleteUncertainMatches(): void {
    this.deleteMatches(
      ({ paymentId, invoiceId }) => this.uncertainIds.has(paymentId) || this.uncertainIds.has(invoiceId),
    );
    this.uncertainIds.clear();
  }
}
