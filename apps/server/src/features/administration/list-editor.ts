import type { Refusal, SomeRequests } from '@countersign/core';
import { sql } from 'kysely';
import { accepted } from '../../platform/http/refused';
import type { Administration, EditContext } from './administer';

export interface Edit<Kept> {
  ok: true;
  before: Kept | null;
  after: Kept;
}

/**
 * Holds the rules for saving one kind of record, whether one is edited or a file of them is imported.
 * Only `save` writes, so a dry run is the same work without it.
 */
interface ListEditor<Kept, Input> {
  /** Reads the stored records that these inputs could mean or clash with. It comes before anything else. */
  load(inputs: readonly Input[]): Promise<void>;
  /** The record that an imported row means. */
  find(input: Input): Kept | null;
  /** Once an edit is accepted, later ones are judged as if it were saved. */
  propose(before: Kept | null, input: Input): Edit<Kept> | Refusal;
  /** Where an imported row that changes nothing is saved all the same, to renew the record's date. */
  renew?(record: Kept, input: Input): Edit<Kept>;
  /** The waiting requests that the accepted edits would leave with nobody. */
  stranded?(): Promise<SomeRequests> | undefined;
  save(administration: Administration, edits: readonly Edit<Kept>[]): Promise<void>;
}

export type OpenListEditor<Kept, Input> = (context: EditContext) => ListEditor<Kept, Input>;

export async function saveOne<Kept, Input>(
  administration: Administration,
  open: OpenListEditor<Kept, Input>,
  before: NoInfer<Kept> | null,
  input: NoInfer<Input>,
): Promise<Kept> {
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
