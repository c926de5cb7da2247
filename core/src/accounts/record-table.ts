/** Records of one collection, indexed by ID and by customer. */
export class RecordTable<T extends { id: string; customerId: string }> {
  private readonly recordsById = new Map<string, T>();
  private readonly recordsByCustomerId = new Map<string, Set<T>>();

  constructor(records: T[]) {
    for (const record of records) this.mergeRecord(record.id, record);
  }

  getRecord(id: string): T | undefined {
    return this.recordsById.get(id);
  }

  listRecords(customerId: string): T[] {
    return [...(this.recordsByCustomerId.get(customerId) ?? [])];
  }

  countRecords(customerId: string): number {
    return this.recordsByCustomerId.get(customerId)?.size ?? 0;
  }

  /** Overwrites the stored record's fields with those of `fields`, or deletes the record when `fields` is null. */
  mergeRecord(id: string, fields: T | null): void {
    const stored = this.recordsById.get(id);
    if (stored) {
      this.recordsById.delete(id);
      this.recordsByCustomerId.get(stored.customerId)?.delete(stored);
    }
    if (!fields) return;

    const record = stored ? { ...stored, ...fields } : fields;
    const customerRecords = this.recordsByCustomerId.get(record.customerId) ?? new Set();
    this.recordsById.set(id, record);
    this.recordsByCustomerId.set(record.customerId, customerRecords.add(record));
  }

  replaceRecords(customerId: string, records: T[]): void {
    for (const { id } of this.listRecords(customerId)) this.mergeRecord(id, null);
    for (const record of records) this.mergeRecord(record.id, record);
  }
}
