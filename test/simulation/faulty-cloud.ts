import { DomainError } from '@chukta/core';
import { noop } from 'es-toolkit';

import type { DocumentWrite } from '@/functions/src/accounts/document-diff';
import { DeliveryError } from '@/functions/src/channels/delivery-error';
import type { OutgoingMessage } from '@/functions/src/channels/senders';
import { executeDailyRun } from '@/functions/src/followups/daily-run';
import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import type { Database } from '@/functions/src/runtime/database';
import type { Dependencies } from '@/functions/src/runtime/dependencies';

import { withCommitListener } from '../support/counted-database';
import { DocumentMirror } from '../support/document-mirror';
import type { TestServer } from '../support/test-server';
import { Interleaver } from './interleaver';
import type { Random } from './random';

/** So small that a change of a few records needs the write log. */
const MAX_TRANSACTION_BYTE_COUNT = 16_000;
const STALL_OPERATION_COUNT = 30;

/** The chance of each fault, in percent, wherever it can occur. */
const FAULT_PERCENTS = {
  crash: 7,
  stall: 4,
  lostResponse: 10,
  concurrentRepeat: 15,
  lostTrigger: 15,
  repeatedTrigger: 20,
  temporaryRefusal: 15,
  permanentRefusal: 8,
  providerTimeout: 12,
};
type Fault = keyof typeof FAULT_PERCENTS;

const TRIGGERS: Record<string, typeof deliverReminder> = { reminders: deliverReminder, dailyRuns: executeDailyRun };

type Handler = (dependencies: Dependencies) => Promise<unknown>;
type Outcome = 'applied' | 'refused' | 'crashed';
type BalancesByInvoiceId = Map<string, number>;

interface SentMessage extends OutgoingMessage {
  /** The wholly written balances at each moment from the start of the delivery on. */
  balanceStates: BalancesByInvoiceId[];
}

/** Runs the real handlers on the emulator as Cloud Functions may: concurrently, repeatedly and not to the end. */
export class FaultyCloud {
  readonly interleaver = new Interleaver();
  readonly mirror = new DocumentMirror();
  /** The messages that reached a customer. */
  readonly sentMessages: SentMessage[] = [];
  /** The faults, commits and other events that have occurred. */
  readonly events: string[] = [];
  hasFaults = true;
  private readonly balanceStates: BalancesByInvoiceId[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly random: Random,
  ) {
    const { dependencies } = server;
    dependencies.database = withCommitListener(dependencies.database, (writes) => this.handleCommit(writes));
  }

  /** Repeats a request until it is answered, as an outbox does. Returns false when the server refuses it. */
  async sendRequest(handler: Handler): Promise<boolean> {
    for (;;) {
      if (this.drawFault('concurrentRepeat')) this.startHandler(handler);
      const outcome = await this.invokeHandler(handler);
      if (outcome !== 'crashed' && !this.drawFault('lostResponse')) return outcome === 'applied';
    }
  }

  startHandler(handler: Handler): void {
    this.interleaver.startTask(() => this.invokeHandler(handler));
  }

  private invokeHandler(handler: Handler): Promise<Outcome> {
    const firstStateIndex = this.balanceStates.length - 1;
    return new Promise((resolve, reject) => {
      let hasCrashed = false;

      // After a crash no operation settles, so no `catch` or `finally` block of the handler runs.
      const runOperation = async <T>(operation: () => T | Promise<T>, canCrash: boolean): Promise<T> => {
        if (this.drawFault('stall')) await this.stallTask();
        hasCrashed ||= canCrash && this.drawFault('crash');
        if (!hasCrashed) return this.interleaver.scheduleOperation(operation);
        resolve('crashed');
        return new Promise(noop);
      };
      const sendMessage = (message: OutgoingMessage) =>
        runOperation(() => this.receiveMessage(message, firstStateIndex), true);

      handler({
        ...this.server.dependencies,
        database: this.createDatabase(runOperation),
        senders: { Email: sendMessage, SMS: sendMessage, WhatsApp: undefined, Call: undefined },
      }).then(
        () => resolve('applied'),
        (error) =>
          error instanceof DomainError && error.reason !== 'invalid-request' ? resolve('refused') : reject(error),
      );
    });
  }

  private createDatabase(runOperation: <T>(operation: () => Promise<T>, canCrash: boolean) => Promise<T>): Database {
    const { database } = this.server.dependencies;
    return {
      maxTransactionByteCount: MAX_TRANSACTION_BYTE_COUNT,
      getDocument: (path) => runOperation(() => database.getDocument(path), false),
      getDocuments: (paths) => runOperation(() => database.getDocuments(paths), false),
      listDocuments: (query) => runOperation(() => database.listDocuments(query), false),
      listGroupDocuments: (query) => runOperation(() => database.listGroupDocuments(query), false),
      runTransaction: (run) => runOperation(() => database.runTransaction(run), true),
      deleteTree: (path) => runOperation(() => database.deleteTree(path), true),
      deleteDocuments: (query) => runOperation(() => database.deleteDocuments(query), true),
    };
  }

  private async stallTask(): Promise<void> {
    for (let count = 0; count < STALL_OPERATION_COUNT; count++) await this.interleaver.scheduleOperation(noop);
  }

  private receiveMessage(message: OutgoingMessage, firstStateIndex: number): string {
    if (this.drawFault('temporaryRefusal')) throw new DeliveryError('refused-temporarily', 'simulated refusal');
    if (this.drawFault('permanentRefusal')) throw new DeliveryError('refused-permanently', 'simulated refusal');
    this.events.push('message');
    this.sentMessages.push({ ...message, balanceStates: this.balanceStates.slice(firstStateIndex) });
    if (this.drawFault('providerTimeout')) throw new DeliveryError('outcome-unknown', 'simulated timeout');
    return message.reminder.id;
  }

  private handleCommit(writes: DocumentWrite[]): void {
    this.events.push('commit');
    for (const { path, before, after } of this.mirror.applyWrites(writes)) {
      if (!before && after) this.handleCreation(path);
    }
    const customers = this.mirror.listDocuments('customers');
    const invoices = this.mirror
      .listDocuments('invoices')
      .filter(({ customerId }) => customers.some(({ id, isReconciling }) => id === customerId && !isReconciling));
    this.balanceStates.push(new Map(invoices.map(({ id, balance }) => [id, balance])));
  }

  private handleCreation(path: string): void {
    const [, companyId = '', collection = '', id = ''] = path.split('/');
    if (collection === 'writeLog' && id === 'head') this.events.push('loggedWrite');
    const runTrigger = TRIGGERS[collection];
    if (!runTrigger || this.drawFault('lostTrigger')) return;
    const handler: Handler = (dependencies) => runTrigger(dependencies, companyId, id);
    this.startHandler(handler);
    if (this.drawFault('repeatedTrigger')) this.startHandler(handler);
  }

  private drawFault(fault: Fault): boolean {
    const doesOccur = this.hasFaults && this.random.drawChance(FAULT_PERCENTS[fault]);
    if (doesOccur) this.events.push(fault);
    return doesOccur;
  }
}
