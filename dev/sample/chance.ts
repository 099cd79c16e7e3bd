/** Seeded, so that the sample company is the same on every machine. */
export function seededChance(seed: number) {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const between = (low: number, high: number) => low + next() * (high - low);

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(between(0, items.length))];
    if (item === undefined) throw new RangeError('There is nothing to pick from');
    return item;
  }
  return { between, pick, oneIn: (times: number) => next() < 1 / times };
}
export type Chance = ReturnType<typeof seededChance>;
