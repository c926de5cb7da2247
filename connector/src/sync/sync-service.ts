import { memoize, Mutex } from 'es-toolkit';

import { pairDevice } from '../commands/pair';
import { UnpairedError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { DirectoryReader } from '../directory/directory-reader';
import { unpairDevice } from '../server/client';
import { loadPairings, replacePairing, type Pairing, type Source } from '../state/pairings';
import { TallyClient } from '../tally/tally-client';
import { TallyReader } from '../tally/tally-reader';
import { CompanySync } from './company-sync';
import type { SourceReader } from './source-reader';
import { SyncLoop } from './sync-loop';
import { SyncStatus } from './sync-status';

export interface PairedCompany {
  pairing: Pairing;
  status: SyncStatus;
  /** Null while the company is paused or has no source. */
  loop: SyncLoop | null;
}

/** Every paired company with its running sync, and what the window can do to them. */
export class SyncService {
  readonly companies = new Map<string, PairedCompany>();
  readonly getTallyClient = memoize((port: number) => new TallyClient(port, this.dependencies.tallyTimeoutMs));
  /** Orders the edits, so that no company ever has two loops. */
  private readonly mutex = new Mutex();

  constructor(readonly dependencies: ConnectorDependencies) {}

  startCompanies(): Promise<void> {
    return this.runExclusively(async () => {
      for (const pairing of await loadPairings(this.dependencies.configDirectory)) await this.restartCompany(pairing);
    });
  }

  async stopCompanies(): Promise<void> {
    for (const { loop } of this.companies.values()) await loop?.stopLoop();
  }

  pairCompany(code: string, server: string | undefined): Promise<Pairing> {
    return this.runExclusively(async () => {
      const pairing = await pairDevice(code, { server }, this.dependencies);
      const { status } = await this.restartCompany(pairing);
      status.addActivity('Paired');
      return pairing;
    });
  }

  updatePairing(pairing: Pairing): Promise<void> {
    return this.runExclusively(async () => {
      await replacePairing(this.dependencies.configDirectory, pairing.companyId, pairing);
      await this.restartCompany(pairing);
    });
  }

  unpairCompany(pairing: Pairing): Promise<void> {
    return this.runExclusively(async () => {
      try {
        await unpairDevice(pairing, this.dependencies);
      } catch (error) {
        if (!(error instanceof UnpairedError)) throw error;
      }
      await this.companies.get(pairing.companyId)?.loop?.stopLoop();
      await replacePairing(this.dependencies.configDirectory, pairing.companyId, null);
      this.companies.delete(pairing.companyId);
    });
  }

  private async restartCompany(pairing: Pairing): Promise<PairedCompany> {
    const { dependencies } = this;
    const { companyId, source, isPaused } = pairing;
    const previous = this.companies.get(companyId);
    await previous?.loop?.stopLoop();

    const status = previous?.status ?? new SyncStatus(dependencies.getNow);
    status.error = null;
    const company: PairedCompany = { pairing, status, loop: null };
    if (source && !isPaused) {
      const sync = new CompanySync({ ...pairing, source }, this.createReader(source), status, dependencies);
      company.loop = new SyncLoop(sync, status, dependencies);
    }
    this.companies.set(companyId, company);
    return company;
  }

  private createReader(source: Source): SourceReader {
    if (source.kind === 'Directory') return new DirectoryReader(source, this.dependencies);
    return new TallyReader(this.getTallyClient(source.port), source, this.dependencies.getNow);
  }

  private async runExclusively<T>(operation: () => Promise<T>): Promise<T> {
    await this.mutex.acquire();
    return operation().finally(() => this.mutex.release());
  }
}
