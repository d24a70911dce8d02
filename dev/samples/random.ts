export type Random = {
  next: () => number;
  chance(probability: number): boolean;
  between(low: number, high: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** Like `pick`, but goes through the whole of this array before it repeats. */
  deal<Item>(items: readonly Item[]): Item;
};

/** The Park–Miller generator: the same seed gives the same journal everywhere. */
export function seededRandom(seed: number): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = ((Math.abs(Math.trunc(seed)) * 7_919) % (MODULUS - 1)) + 1;
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (low: number, high: number): number =>
    low + Math.floor(next() * (high - low + 1));
  const undealt = new WeakMap<readonly unknown[], number[]>();
  return {
    next,
    between,
    chance: (probability) => next() < probability,
    pick: (items) => items[between(0, items.length - 1)]!,
    deal(items) {
      if (!undealt.get(items)?.length) undealt.set(items, [...items.keys()]);
      const left = undealt.get(items)!;
      return items[left.splice(between(0, left.length - 1), 1)[0]!]!;
    },
  };
}
