import { createIntegerGenerator } from '@/demo/random';

export class Random {
  readonly drawInteger;

  constructor(seed: number) {
    this.drawInteger = createIntegerGenerator(seed);
  }

  drawChance(percent: number): boolean {
    return this.drawInteger(1, 100) <= percent;
  }

  /** Returns undefined when there are no `items`. */
  drawItem<T>(items: readonly T[]): T | undefined {
    return items[this.drawInteger(0, Math.max(items.length - 1, 0))];
  }
}
