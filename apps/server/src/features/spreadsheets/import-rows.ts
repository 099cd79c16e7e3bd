import {
  changedFields,
  costCentreToRow,
  dayIn,
  furtherBudgetFields,
  invalid,
  problemAt,
  recordFields,
  rowToSupplierInput,
  ruleToRow,
  supplierToRow,
  taxKeyOf,
  valuesOf,
  type AnyField,
  type Category,
  type CompanyData,
  type CostCentre,
  type GoodRow,
  type ImportNote,
  type ListKind,
  type ReadProblem,
  type Refusal,
  type RejectedRow,
  type ReviewRuleView,
  type RowOutcome,
  type RowValues,
  type SheetReading,
  type Supplier,
} from '@countersign/core';
import { msg, translatorFor } from '../../platform/messages';
import { unpackInTurns, type Packed } from '../../platform/packed-lists';
import type { EditContext } from '../administration/administer';
import type { Edit, OpenListEditor } from '../administration/list-editor';
import { accountEditor } from '../bank-accounts/enter';
import { accountRowResolver } from '../bank-accounts/sheet-rows';
import { categoryEditor, categoryToRow } from '../categories/save';
import { creditorNumberEditor } from '../coding/creditor-numbers';
import { editorOf, LEDGER_ACCOUNTS, TAX_CODES } from '../coding/lists';
import { costCentreEditorFor } from '../cost-centres/save';
import { rateEditor } from '../exchange-rates/save';
import { userEditor } from '../people/save';
import { ruleEditor } from '../reviews/save-rule';
import { supplierEditor } from '../suppliers/save';
import { referenceResolver, REFERRING_FIELDS, type ResolvedRow } from './references';

export interface PackedSheet extends Omit<SheetReading, 'rows'> {
  rows: Packed<GoodRow | RejectedRow>;
}

export interface SheetImport {
  kind: ListKind;
  sheet: PackedSheet;
  /** The importer has confirmed that the file may take away their own Administrator role. */
  stepDown?: boolean;
}

/** Rows have passed their kind's schema by now, so its editor can take them as input. */
const EDITORS: Record<ListKind, (sheet: PackedSheet) => OpenListEditor<object, object>> = {
  users: () => userEditor,
  suppliers: () => supplierEditor,
  'cost-centres': ({ budgetYear, columns }) => {
    const furtherYears = furtherBudgetFields('cost-centres', Object.keys(columns)).map(({ year }) => year);
    return costCentreEditorFor(budgetYear, furtherYears);
  },
  'exchange-rates': () => rateEditor,
  categories: () => categoryEditor,
  'review-rules': () => ruleEditor,
  'bank-accounts': () => accountEditor,
  'ledger-accounts': () => editorOf(LEDGER_ACCOUNTS),
  'tax-codes': () => editorOf(TAX_CODES),
  'creditor-numbers': () => creditorNumberEditor,
};

/** The field by which a row was matched to its record. */
const MATCHED_BY: Record<ListKind, (values: RowValues) => string> = {
  users: () => 'email',
  suppliers: ({ taxNumber = '' }) => (taxKeyOf(String(taxNumber)) ? 'taxNumber' : 'name'),
  'cost-centres': () => 'code',
  'exchange-rates': () => 'currency',
  categories: () => 'name',
  'review-rules': () => 'name',
  'bank-accounts': () => 'name',
  'ledger-accounts': () => 'code',
  'tax-codes': () => 'code',
  'creditor-numbers': () => 'name',
};

/** What became of a sheet's rows. */
export interface RowResults {
  rows: RowValues[];
  outcomes: RowOutcome[];
  rejected: RejectedRow[];
  notes: ImportNote[];
}

const TO_ROW: Partial<Record<ListKind, (record: object, company: CompanyData) => object>> = {
  suppliers: (record) => supplierToRow(record as Supplier),
  'cost-centres': (record) => costCentreToRow(record as CostCentre),
  categories: (record, company) => categoryToRow(record as Category, company),
  'review-rules': (record) => ruleToRow(record as ReviewRuleView),
};

const rowOfRecord = (kind: ListKind, record: object, { company }: EditContext) =>
  valuesOf(TO_ROW[kind]?.(record, company) ?? record);
const inputOfRow = (kind: ListKind, values: RowValues) => (kind === 'suppliers' ? rowToSupplierInput(values) : values);

/** An account's row names its supplier, which is no part of the record and cannot be changed by it. */
const identity = (kind: ListKind, { name, taxNumber }: RowValues) =>
  kind === 'bank-accounts' ? { name, taxNumber } : {};

/** In a list of creditor numbers, the other columns only say which supplier is meant. */
const writtenFields = (kind: ListKind, fields: AnyField[]) =>
  kind === 'creditor-numbers' ? fields.filter(({ name }) => name === 'creditorNumber') : fields;

const pick = (values: RowValues, names: string[]) => Object.fromEntries(names.map((name) => [name, values[name]]));

function stepsDown({ actor }: EditContext, { id, roles, active }: RowValues): boolean {
  const isImporter = id !== undefined && id === actor?.id;
  return isImporter && Array.isArray(roles) && !(active && roles.includes('admin'));
}

function replacesNewerRate({ company }: EditContext, { currency, date }: RowValues): boolean {
  const stored = typeof date === 'string' ? company.ratesUpdatedAt[String(currency)] : undefined;
  return stored !== undefined && String(date) < dayIn(company.timeZone, stored);
}

/** Checks a sheet's rows against the stored records and each other, and yields the edits. It saves nothing. */
export function checkRows(context: EditContext, { kind, sheet, stepDown }: SheetImport) {
  const t = translatorFor(context);
  const editor = EDITORS[kind](sheet)(context);
  const references = kind === 'bank-accounts' ? accountRowResolver(context) : referenceResolver(context, kind);
  const fields = [...recordFields(kind), ...furtherBudgetFields(kind, Object.keys(sheet.columns))];
  const results: RowResults = { rows: [], outcomes: [], rejected: [], notes: [] };
  const outdated: string[] = [];
  const rowOf = new Map<object, number>();
  const edits: Edit<object>[] = [];

  function checkRow({ row, values, ids }: GoodRow & ResolvedRow): (Refusal & Pick<ReadProblem, 'choice'>) | undefined {
    const ambiguity = editor.checkUnambiguous?.({ ...values, ...ids });
    if (ambiguity) return ambiguity;
    const record = editor.find({ ...values, ...ids });
    const earlier = record && rowOf.get(record);
    if (earlier) return invalid(MATCHED_BY[kind](values), msg(`importRow.repeated.${kind}`, { row: earlier }));

    const stored = record && { ...identity(kind, values), ...rowOfRecord(kind, record, context) };
    const changed = stored ? changedFields(writtenFields(kind, fields), stored, values) : [];
    if (record && changed.length === 0) {
      rowOf.set(record, row);
      if (editor.renew) edits.push(editor.renew(record, values));
      results.outcomes.push({ row, outcome: 'unchanged' });
    } else {
      const input = stored ? { ...values, ...stored, ...pick(values, changed) } : values;
      const losesRole = stepsDown(context, input);
      if (losesRole && !stepDown) {
        const field = input.active ? 'roles' : 'active';
        return {
          ...invalid(field, msg('importRow.confirmStepDown')),
          choice: 'stepDown',
        };
      }
      const edit = editor.propose(record, { ...inputOfRow(kind, input), ...ids });
      if (!edit.ok) return edit;
      if (losesRole) results.notes.push({ code: 'step_down', row, message: t('importRow.stepDown', { row }) });
      if (replacesNewerRate(context, values)) outdated.push(String(values.currency));
      edits.push(edit);
      rowOf.set(edit.after, row);
      results.outcomes.push(
        stored ? { row, outcome: 'updated', before: pick(stored, changed) } : { row, outcome: 'created' },
      );
    }
    results.rows.push(values);
    return undefined;
  }

  function reject({ row, cells }: GoodRow, { message, path, choice }: Refusal & Pick<ReadProblem, 'choice'>): void {
    const field = path && (REFERRING_FIELDS[path] ?? path);
    results.rejected.push({ row, cells, problems: [problemAt(sheet, { row, message: t(message), choice }, field)] });
  }

  async function withReferences(rows: GoodRow[]): Promise<(GoodRow & ResolvedRow)[]> {
    await references.load(rows.map(({ values }) => values));
    return rows.flatMap((row) => {
      const resolved = references.resolve(row.values);
      if (resolved.ok) return { ...row, ...resolved };
      reject(row, resolved);
      return [];
    });
  }

  async function* batchesOfEdits(): AsyncGenerator<Edit<object>[]> {
    const postponed: (GoodRow & ResolvedRow)[] = [];
    for await (const rows of unpackInTurns(sheet.rows)) {
      const good = await withReferences(rows.filter((row) => 'values' in row));
      results.rejected.push(...rows.filter((row) => 'problems' in row));
      if (good.length > 0) await editor.load(good.map(({ values, ids }) => ({ ...values, ...ids })));
      for (const row of good) {
        const refusal = checkRow(row);
        // A later row may make someone else an administrator.
        if (refusal?.code === 'last_administrator') postponed.push(row);
        else if (refusal) reject(row, refusal);
      }
      yield edits.splice(0);
    }
    for (const row of postponed) {
      const refusal = checkRow(row);
      if (refusal) reject(row, refusal);
    }
    if (outdated.length > 0) {
      const message = t('importRow.olderRates', { currencies: outdated });
      results.notes.push({ code: 'replaces_newer_rates', row: null, message });
    }
    yield edits;
  }

  return { editor, results, batches: batchesOfEdits() };
}
