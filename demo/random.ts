/** Returns an integer from `min` to `max`. */
export type IntegerGenerator = (min: number, max: number) => number;

/** The Park–Miller generator, because `Math.random` takes no seed. `seed` is a positive integer. */
export function createIntegerGenerator(seed: number): IntegerGenerator {
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}
