import * as z from 'zod';

// An archive holds, in this order: the manifest, the key if it is a generated one, the files, and the records.
// Records are JSON, a batch of rows to an entry, with each table after those that it refers to.

export const MANIFEST_ENTRY = 'countersign.json';
export const KEY_ENTRY = 'secret.key';

export const Manifest = z.object({
  release: z.string(),
  takenAt: z.iso.datetime(),
  company: z.string(),
  migrations: z.array(z.string()).min(1),
  /** Each table's, in the order of the values in its rows. */
  columns: z.record(z.string(), z.array(z.string())),
});
export type Manifest = z.infer<typeof Manifest>;

export const timeTaken = ({ takenAt }: Manifest) => `${takenAt.slice(0, 16).replace('T', ' ')} UTC`;

export const fileEntry = (storagePath: string) => `files/${storagePath}`;
export const recordsEntry = (table: string, batch: number) => `records/${table}/${batch}.json`;

/** No name that passes can lead out of a folder. */
export const storagePathIn = (entry: string) => /^files\/([\w-]+(?:\/[\w-]+)*)$/.exec(entry)?.[1];
export const tableIn = (entry: string) => /^records\/(\w+)\/\d+\.json$/.exec(entry)?.[1];
