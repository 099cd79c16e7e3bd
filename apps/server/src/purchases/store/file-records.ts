import { fold, type Attachments, type Person, type StoredFile } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { bit, type Row } from '../../platform/database/tables';

const ownerName = sql<string>`coalesce(users.name, (select name from suppliers where suppliers.id = files."ownerId"))`;

export const selectFiles = ({ query }: Pick<Database, 'query'>) =>
  query
    .selectFrom('files')
    .leftJoin('users', 'users.id', 'ownerId')
    .leftJoin('requests', 'requests.seq', 'files.requestSeq')
    .selectAll('files')
    .select([ownerName.as('ownerName'), 'requests.id as requestId']);

export function toStoredFile(row: Row<'files'> & Pick<StoredFile, 'ownerName' | 'requestId'>): StoredFile {
  return { ...row, decidedOn: row.decidedOn === 1, hidden: row.hidden === 1 };
}

export async function findFile(db: Database, id: string): Promise<StoredFile | undefined> {
  const row = await selectFiles(db).where('files.id', '=', id).executeTakeFirst();
  return row && toStoredFile(row);
}

const filesOf = prepared((query, seq: Given<number>) =>
  selectFiles({ query }).where('files.requestSeq', '=', seq).orderBy('files.id'),
);

export async function filesOfRequest(db: Database, seq: number): Promise<StoredFile[]> {
  return (await filesOf(db, seq)).map(toStoredFile);
}

/** Keeps a person's unattached files from being attached twice, deleted while attached, or miscounted. */
export const lockPrivateFiles = (db: Database, owner: Person) => db.lock(`files of ${owner.id}`);

export async function claimFiles(db: Database, owner: Person, ids: string[] = []): Promise<Attachments> {
  if (ids.length === 0) return [];
  await lockPrivateFiles(db, owner);
  const files = (await selectFiles(db).where('files.id', 'in', ids).execute()).map(toStoredFile);
  return ids.map((id) => files.find((file) => file.id === id));
}

export async function saveFile(db: Database, requestSeq: number | null, file: StoredFile): Promise<void> {
  const { id, ownerId, name, mimeType, sizeBytes, sha256, storagePath, uploadedAt } = file;
  const place = { requestSeq, attachedTo: file.attachedTo, decidedOn: bit(file.decidedOn), hidden: bit(file.hidden) };
  await db.query
    .insertInto('files')
    .values({ ...place, id, ownerId, name, search: fold(name), mimeType, sizeBytes, sha256, storagePath, uploadedAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(place))
    .execute();
}

export async function saveRequestFiles(
  db: Database,
  seq: number,
  before: readonly StoredFile[],
  after: readonly StoredFile[],
): Promise<void> {
  for (const file of after.filter((each) => !before.includes(each))) await saveFile(db, seq, file);
  const erased = before.map(({ id }) => id).filter((id) => after.every((file) => file.id !== id));
  if (erased.length > 0) await db.query.deleteFrom('files').where('id', 'in', erased).execute();
}
