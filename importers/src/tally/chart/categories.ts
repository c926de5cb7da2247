import { memoize } from 'es-toolkit';

import { getNameKey, type TallyCategory } from '../parsing/masters';

/**
 * Returns a function from a group's or a voucher type's name to the class of its nearest built-in ancestor.
 * That function returns undefined when `categories` do not lead to one.
 */
export function createClassifier<Class extends string>(
  categories: TallyCategory[],
  builtInNames: Record<Class, string[]>,
): (name: string) => Class | undefined {
  const categoriesByKey = new Map(categories.map((category) => [getNameKey(category.name), category]));
  const classes = Object.keys(builtInNames) as Class[];
  const classesByKey = new Map(
    classes.flatMap((value) => builtInNames[value].map((name) => [getNameKey(name), value])),
  );

  return memoize((name: string) => {
    const visitedKeys = new Set<string>();
    let key = getNameKey(name);
    while (!visitedKeys.has(key)) {
      visitedKeys.add(key);
      const category = categoriesByKey.get(key);
      const builtInClass = classesByKey.get(getNameKey(category?.reservedName ?? key));
      if (builtInClass || !category) return builtInClass;
      key = getNameKey(category.parent);
    }
    return undefined;
  });
}
