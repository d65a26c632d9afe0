import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Random = {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
};

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const getInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    getBoolean: (probability) => getInteger(0, 9999) < probability * 10_000,
    pickItem: <T>(items: readonly T[]) => items[getInteger(0, items.length - 1)] as T,
  };
}
