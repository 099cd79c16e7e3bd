import type { Message } from '@countersign/messages';

/** Derived rows that differ from what the records give. `verify` reports them and `rebuild` repairs them. */
export interface Discrepancy {
  /** What people would look up: a request's number, a person, a supplier. */
  place: string;
  fault: Message;
  /** Call it in the transaction that found the discrepancy, with the company's lock. */
  repair: () => Promise<void>;
}

/** Whether both lists have the same rows, in any order. Only the stored columns are compared. */
export function sameRows<Row extends object>(stored: readonly Row[], expected: readonly Row[]): boolean {
  if (stored.length !== expected.length) return false;
  const columns = Object.keys(stored[0] ?? {}) as (keyof Row)[];
  const asText = (rows: readonly Row[]) =>
    rows
      .map((row) => JSON.stringify(columns.map((column) => row[column])))
      .sort()
      .join();
  return asText(stored) === asText(expected);
}
