import { setImmediate } from 'node:timers/promises';

import type { Random } from './random';

/**
 * Runs concurrent tasks one operation at a time, in a seeded order. Firestore's transactions are serializable, so any
 * concurrent execution equals some order of whole transactions and single reads.
 */
export class Interleaver {
  private readonly waitingOperations: (() => Promise<void>)[] = [];
  private readonly errors: unknown[] = [];

  startTask(task: () => Promise<unknown>): void {
    task().catch((error) => this.errors.push(error));
  }

  /** A task must do all of its I/O through this. */
  scheduleOperation<T>(operation: () => T | Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.waitingOperations.push(() => Promise.resolve().then(operation).then(resolve, reject));
    });
  }

  /** Throws the first error of a task. */
  async runUntilIdle(random: Random): Promise<void> {
    for (await setImmediate(); this.waitingOperations.length > 0; await setImmediate()) {
      const index = random.drawInteger(0, this.waitingOperations.length - 1);
      await this.waitingOperations.splice(index, 1)[0]!();
    }
    if (this.errors.length > 0) throw this.errors[0];
  }
}
