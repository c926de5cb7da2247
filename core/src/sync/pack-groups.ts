import { sum } from 'es-toolkit';

interface PackingOptions<T> {
  getGroupKey: (item: T) => unknown;
  getWeight: (item: T) => number;
  maxWeight: number;
  maxGroupCount?: number;
}

/** Splits `items` into batches. Items with one key share a batch, in their order, unless they exceed `maxWeight`. */
export function packGroups<T>(items: T[], options: PackingOptions<T>): T[][] {
  const { getGroupKey, getWeight, maxWeight, maxGroupCount = Infinity } = options;
  const groups = new Map<unknown, T[]>();
  for (const item of items) {
    const group = groups.get(getGroupKey(item)) ?? [];
    group.push(item);
    groups.set(getGroupKey(item), group);
  }

  let batch = { items: [] as T[], weight: 0, groupCount: 0 };
  const batches = [batch];
  function startBatch(groupCount: number): void {
    batch = { items: [], weight: 0, groupCount };
    batches.push(batch);
  }

  for (const group of groups.values()) {
    const weightedItems = group.map((item) => ({ item, weight: getWeight(item) }));
    const groupWeight = sum(weightedItems.map(({ weight }) => weight));
    if (batch.groupCount === maxGroupCount || batch.weight + groupWeight > maxWeight) startBatch(0);
    batch.groupCount += 1;
    for (const { item, weight } of weightedItems) {
      if (batch.weight + weight > maxWeight) startBatch(1);
      batch.items.push(item);
      batch.weight += weight;
    }
  }
  return batches.map(({ items }) => items).filter((items) => items.length > 0);
}
