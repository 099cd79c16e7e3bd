import {
  changedFields,
  invalid,
  problemAt,
  recordFields,
  taxKeyOf,
  valuesOf,
  type GoodRow,
  type ListKind,
  type Refusal,
  type RejectedRow,
  type RowOutcome,
  type RowValues,
  type SheetReading,
} from '@countersign/core';
import type { Circumstances } from '../company/administration';
import { costCentreRegister } from '../company/cost-centres';
import { rateRegister } from '../company/exchange-rates';
import type { Edit, OpenRegister } from '../company/register';
import { userRegister } from '../people/saving';
import { unpackInTurns, type Packed } from '../platform/packing';
import { supplierRegister } from '../suppliers/saving';

export interface PackedSheet extends Omit<SheetReading, 'rows'> {
  rows: Packed<GoodRow | RejectedRow>;
}

/** Rows have passed their kind's schema by now, which is why its register can take them as its input. */
const REGISTERS: Record<ListKind, OpenRegister<object, object>> = {
  users: userRegister,
  suppliers: supplierRegister,
  'cost-centres': costCentreRegister,
  'exchange-rates': rateRegister,
};

/** The field by which a row was matched to its record, and what to call it. */
const MATCHED_BY: Record<ListKind, (values: RowValues) => [field: string, words: string]> = {
  users: () => ['email', 'e-mail address'],
  suppliers: ({ taxNumber = '' }) => (taxKeyOf(String(taxNumber)) ? ['taxNumber', 'supplier'] : ['name', 'supplier']),
  'cost-centres': () => ['code', 'code'],
  'exchange-rates': () => ['currency', 'currency'],
};

/** What became of a sheet's rows. */
export interface Tally {
  rows: RowValues[];
  outcomes: RowOutcome[];
  rejected: RejectedRow[];
}

const pick = (values: RowValues, names: string[]) => Object.fromEntries(names.map((name) => [name, values[name]]));

/** Judges a sheet's rows against the records and against each other. It only reads. */
export function enterRows(circumstances: Circumstances, kind: ListKind, sheet: PackedSheet) {
  const register = REGISTERS[kind](circumstances);
  const fields = recordFields(kind);
  const tally: Tally = { rows: [], outcomes: [], rejected: [] };
  const rowOf = new Map<object, number>();
  const edits: Edit<object>[] = [];

  function enter({ row, values }: GoodRow): Refusal | undefined {
    const record = register.find(values);
    const earlier = record && rowOf.get(record);
    if (earlier) {
      const [field, words] = MATCHED_BY[kind](values);
      return invalid(field, `Same ${words} as row ${earlier}`);
    }

    const changed = record ? changedFields(fields, valuesOf(record), values) : [];
    if (record && changed.length === 0) {
      rowOf.set(record, row);
      if (register.savesUnchanged) edits.push({ ok: true, before: record, after: record });
      tally.outcomes.push({ row, outcome: 'unchanged' });
    } else {
      const edit = register.propose(record, record ? { ...record, ...pick(values, changed) } : values);
      if (!edit.ok) return edit;
      edits.push(edit);
      rowOf.set(edit.after, row);
      tally.outcomes.push(
        record ? { row, outcome: 'updated', before: pick(valuesOf(record), changed) } : { row, outcome: 'created' },
      );
    }
    tally.rows.push(values);
    return undefined;
  }

  function reject({ row, cells }: GoodRow, { message, path }: Refusal): void {
    tally.rejected.push({ row, cells, problems: [problemAt(sheet, { row, message }, path)] });
  }

  async function* batchesOfEdits(): AsyncGenerator<Edit<object>[]> {
    const postponed: GoodRow[] = [];
    for await (const rows of unpackInTurns(sheet.rows)) {
      const good = rows.filter((row) => 'values' in row);
      tally.rejected.push(...rows.filter((row) => 'problems' in row));
      if (good.length > 0) await register.load(good.map(({ values }) => values));
      for (const row of good) {
        const refusal = enter(row);
        // A later row may name the successor.
        if (refusal?.code === 'last_administrator') postponed.push(row);
        else if (refusal) reject(row, refusal);
      }
      yield edits.splice(0);
    }
    for (const row of postponed) {
      const refusal = enter(row);
      if (refusal) reject(row, refusal);
    }
    yield edits;
  }

  return { register, tally, batches: batchesOfEdits() };
}
