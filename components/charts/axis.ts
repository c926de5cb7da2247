const STEP_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns three round tick values from 0, the last of which is at least `maxValue`. */
export function listAxisTicks(maxValue: number): [number, number, number] {
  const minStep = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) ?? 10));
  return [0, step, 2 * step];
}
