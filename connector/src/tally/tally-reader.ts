import { countSyncRecords } from '@chukta/core';
import { ImportError } from '@chukta/importers';
import { difference, isEqual, pick } from 'es-toolkit';

import { SourceError } from '../connector-error';
import { getLocalDate } from '../dependencies';
import { formatCount } from '../format-count';
import type { TallySource } from '../state/pairings';
import type { SentState } from '../state/sent-state';
import type { SyncUpdate } from '../sync/outbox';
import type { BookItem } from '../sync/plan-sync';
import type { ReadContext, SourceReader } from '../sync/source-reader';
import { CompanyReader } from './company-reader';
import { findCompany, type OpenCompany } from './find-company';
import { planUpdate } from './plan-update';
import { readChanges, type Snapshot } from './read-changes';
import type { TallyClient } from './tally-client';

const RESCAN_INTERVAL_MS = 60 * 60_000;

/** Follows one Tally company by its change counters. A poll that finds them unchanged costs one request. */
export class TallyReader implements SourceReader {
  readonly isLive = true;
  private snapshot: Snapshot | null = null;
  private nextRescanTime = 0;
  private rereadsAll = false;
  private readonly cache = new Map<string, BookItem>();

  constructor(
    private readonly client: TallyClient,
    private readonly source: TallySource,
    private readonly getNow: () => Date,
  ) {}

  requestRescan(): void {
    this.nextRescanTime = 0;
  }

  async readUpdate(context: ReadContext): Promise<SyncUpdate | null> {
    try {
      return await this.readCompany(await this.findCompany(), context);
    } catch (error) {
      // A backup can be restored while the company is closed, and later edits hide the fall of its counters.
      this.requestRescan();
      throw error instanceof ImportError ? new SourceError('books-unreadable', error.message) : error;
    }
  }

  private async findCompany(): Promise<OpenCompany> {
    return findCompany(await this.client.listCompanies(), this.source);
  }

  private async readCompany(company: OpenCompany, context: ReadContext): Promise<SyncUpdate | null> {
    const { state, signal } = context;
    const now = this.getNow();
    const today = getLocalDate(now);
    this.rereadsAll ||= hasCounterDecreased(company, state);
    const isSamePeriod = this.snapshot?.today === today && this.snapshot.company.booksFrom === company.booksFrom;
    const previous = isSamePeriod && !this.rereadsAll && now.getTime() < this.nextRescanTime ? this.snapshot : null;
    if (isEqual(previous?.company, company)) return null;
    if (!previous) this.nextRescanTime = now.getTime() + RESCAN_INTERVAL_MS;

    const reader = new CompanyReader(this.client, company, today, signal);
    const changes = await readChanges(reader, { ...context, previous, rereadsAll: this.rereadsAll, cache: this.cache });
    const companyAfter = await this.findCompany();
    // A voucher that was just read may name a ledger that the masters lack.
    if (companyAfter.masterCounter !== company.masterCounter) {
      this.requestRescan();
      return this.readCompany(companyAfter, context);
    }

    const isConsistent = isEqual(companyAfter, company);
    const update = planUpdate(changes, state, isConsistent);
    if (!this.rereadsAll && hasNewImbalance(state, update.state)) {
      this.rereadsAll = true;
      this.cache.clear();
      return this.readCompany(companyAfter, context);
    }

    this.snapshot = pick(changes, ['company', 'today', 'masters', 'customers']);
    this.rereadsAll = false;
    this.cache.clear();
    if (!isConsistent && changes.allGuids) this.requestRescan();
    reportCustomers(changes, update.state, context);
    return countSyncRecords(update.records) > 0 ||
      changes.voucherItems.size > 0 ||
      !isEqual(state.tally, update.state.tally)
      ? update
      : null;
  }
}

function hasCounterDecreased(company: OpenCompany, { tally }: SentState): boolean {
  return (
    tally !== null && (company.voucherCounter < tally.voucherCounter || company.masterCounter < tally.masterCounter)
  );
}

/** A difference that outlasts a read of every voucher is remembered, so that it causes no second one. */
function hasNewImbalance(before: SentState, after: SentState): boolean {
  if (!before.tally || !after.tally) return false;
  return difference(after.tally.unbalancedRefs, before.tally.unbalancedRefs).length > 0;
}

function reportCustomers({ customers }: Snapshot, nextState: SentState, { state, status }: ReadContext): void {
  if (!state.tally) status.addActivity(`${formatCount(customers.length, 'customer')} found`);

  const invalidNames = customers.filter(({ hasInvalidMobile }) => hasInvalidMobile).map(({ name }) => name);
  status.addWarning(`${formatCount(invalidNames.length, 'mobile number')} couldn’t be read`, invalidNames.sort());

  const unbalancedRefs = new Set(nextState.tally?.unbalancedRefs);
  const unbalancedNames = customers
    .filter(({ externalRef }) => unbalancedRefs.has(externalRef))
    .map(({ name }) => name);
  status.addWarning(
    `Reminders wait for ${formatCount(unbalancedNames.length, 'customer')} whose balance differs from Tally`,
    unbalancedNames.sort(),
  );
}
