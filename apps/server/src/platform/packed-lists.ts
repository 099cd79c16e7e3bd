import { batchesOf, inTurns } from './event-loop-turns';

/** A long list as batches of JSON, because taking 50,000 objects from another thread at once would hold up this one. */
export interface Packed<Item> {
  batches: string[];
  /** Never set. It carries the type. */
  of?: Item;
}

export function pack<Item>(items: Iterable<Item>): Packed<Item> {
  return { batches: Array.from(batchesOf(items), (batch) => JSON.stringify(batch)) };
}

export async function* unpackInTurns<Item>({ batches }: Packed<Item>): AsyncGenerator<Item[]> {
  for await (const batch of inTurns(batches)) yield JSON.parse(batch) as Item[];
}

export async function unpack<Item>(packed: Packed<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const batch of unpackInTurns(packed)) items.push(...batch);
  return items;
}
