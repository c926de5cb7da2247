import { sumBy } from 'es-toolkit';

export interface FakeLedger {
  guid: string;
  alterId: number;
  name: string;
  parent: string;
  email?: string;
  mobile?: string;
  creditPeriod?: string;
  /** Amounts are rupees, positive for a debt. A bill without a name is an amount on account. */
  openingBills: { name: string; date: string; amount: number }[];
}

export interface FakeVoucher {
  guid: string;
  alterId: number;
  number: number;
  type: 'Sales' | 'Receipt';
  date: string;
  partyGuid: string;
  /** Rupees. */
  amount: number;
  billName: string;
  isCancelled?: boolean;
  isOptional?: boolean;
  isPostDated?: boolean;
}

type VoucherInput = Omit<FakeVoucher, 'guid' | 'alterId' | 'number'>;

/** One company in the Tally fake, with the operations that its user has. */
export class FakeBooks {
  guid = '7c1e52d0-93ab-4f06-8d27-5b40e6a9c311';
  number = 100001;
  isOpen = true;
  voucherCounter = 0;
  masterCounter = 200;
  ledgers = new Map<string, FakeLedger>();
  vouchers = new Map<string, FakeVoucher>();

  constructor(
    public name: string,
    public booksFrom: string,
  ) {
    this.addLedger({ name: 'HDFC Current', parent: 'Bank Accounts' });
    this.addLedger({ name: 'Sales', parent: 'Sales Accounts' });
  }

  addLedger(fields: Pick<FakeLedger, 'name'> & Partial<FakeLedger>): FakeLedger {
    const guid = this.createGuid(this.masterCounter + 1);
    return this.saveLedger({ guid, alterId: 0, parent: 'Sundry Debtors', openingBills: [], ...fields });
  }

  saveLedger(ledger: FakeLedger): FakeLedger {
    const saved = { ...ledger, alterId: ++this.masterCounter };
    this.ledgers.set(saved.guid, saved);
    return saved;
  }

  addVoucher(fields: VoucherInput): FakeVoucher {
    const number = this.voucherCounter + 1;
    return this.saveVoucher({ guid: this.createGuid(number), alterId: 0, number, ...fields });
  }

  saveVoucher(voucher: FakeVoucher): FakeVoucher {
    const saved = { ...voucher, alterId: ++this.voucherCounter };
    this.vouchers.set(saved.guid, saved);
    return saved;
  }

  deleteVoucher({ guid }: FakeVoucher): void {
    this.vouchers.delete(guid);
    this.voucherCounter += 1;
  }

  /** Returns a function that restores the books, with their counters, as they are now. */
  createBackup(): () => void {
    const { voucherCounter, masterCounter, ledgers, vouchers } = this;
    const backup = structuredClone({ voucherCounter, masterCounter, ledgers, vouchers });
    return () => void Object.assign(this, structuredClone(backup));
  }

  /** Returns the new year's company, which keeps the GUIDs and holds the unpaid bills as opening bills. */
  splitYear(name: string, booksFrom: string): FakeBooks {
    const ledgers = [...this.ledgers.values()].map((ledger) => ({
      ...ledger,
      openingBills: this.listPendingBills(ledger, (date) => date < booksFrom),
    }));
    return Object.assign(new FakeBooks(name, booksFrom), {
      ...this,
      name,
      booksFrom,
      number: this.number + 1,
      ledgers: new Map(ledgers.map((ledger) => [ledger.guid, ledger])),
      vouchers: new Map([...this.vouchers].filter(([, { date }]) => date >= booksFrom)),
    });
  }

  /** Returns the rupees that the ledger owes at the end of `lastDate`. */
  getClosingBalance(ledger: FakeLedger, lastDate: string): number {
    return sumBy(
      this.listPendingBills(ledger, (date) => date <= lastDate),
      ({ amount }) => amount,
    );
  }

  private listPendingBills(ledger: FakeLedger, includesDate: (date: string) => boolean): FakeLedger['openingBills'] {
    const bills = new Map(ledger.openingBills.map((bill) => [bill.name, bill]));
    for (const voucher of this.vouchers.values()) {
      const { partyGuid, billName: name, date, type, amount } = voucher;
      if (partyGuid !== ledger.guid || voucher.isCancelled || voucher.isOptional || !includesDate(date)) continue;
      const bill = bills.get(name) ?? { name, date, amount: 0 };
      bills.set(name, { ...bill, amount: bill.amount + (type === 'Sales' ? amount : -amount) });
    }
    return [...bills.values()].filter(({ amount }) => amount !== 0);
  }

  /** Masters and vouchers are numbered apart, so a ledger and a voucher can have the same GUID. */
  private createGuid(masterId: number): string {
    return `${this.guid}-${masterId.toString(16).padStart(8, '0')}`;
  }
}
