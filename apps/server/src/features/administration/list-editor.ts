import type { CheckResult, Refusal, SomeRequests } from '@countersign/core';
import { sql } from 'kysely';
import { accepted } from '../../platform/http/refused';
import type { Administration, EditContext } from './administer';

export interface Edit<Item> {
  ok: true;
  before: Item | null;
  after: Item;
}

/**
 * Holds the rules for saving one kind of record, whether one is edited or a file of them is imported.
 * Only `save` writes, so a dry run is the same work without it.
 */
interface ListEditor<Item, Input> {
  /** Reads the stored records that these inputs could mean or clash with. Call it first. */
  load(inputs: readonly Input[]): Promise<void>;
  /** The record that an imported row means. */
  find(input: Input): Item | null;
  /** Refuses an imported row that could mean several records. */
  checkUnambiguous?(input: Input): CheckResult;
  /** Once an edit is accepted, later ones are judged as if it were saved. */
  propose(before: Item | null, input: Input): Edit<Item> | Refusal;
  /** For records whose date is updated even when an imported row changes nothing, such as exchange rates. */
  renew?(record: Item, input: Input): Edit<Item>;
  /** The waiting requests that the accepted edits would leave with nobody who can act. */
  stranded?(): Promise<SomeRequests> | undefined;
  save(administration: Administration, edits: readonly Edit<Item>[]): Promise<void>;
}

export type OpenListEditor<Item, Input> = (context: EditContext) => ListEditor<Item, Input>;

export async function saveOne<Item, Input>(
  administration: Administration,
  open: OpenListEditor<Item, Input>,
  before: NoInfer<Item> | null,
  input: NoInfer<Input>,
): Promise<Item> {
  const editor = open(administration);
  await editor.load([input]);
  const edit = accepted(editor.propose(before, input));
  await editor.save(administration, [edit]);
  return edit.after;
}

/** For `doUpdateSet`: a row that is already stored takes the new values of all these rows' columns. */
export function overwriting([row = {}]: readonly object[]) {
  const columns = Object.keys(row).filter((column) => column !== 'id');
  return Object.fromEntries(columns.map((column) => [column, sql.ref<never>(`excluded.${column}`)]));
}
