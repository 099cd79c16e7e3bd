import type { Link } from '../../company/seal-chain';
import { t } from '../../platform/english';
import type { Progress } from '../../platform/progress';
import { damaged, readArchive } from './archive';
import { KEY_ENTRY, Manifest, MANIFEST_ENTRY, recordsEntry, storagePathIn, tableIn } from './format';
import { rowsIn } from './records';

export interface Inspection {
  manifest: Manifest;
  key: string | undefined;
  /** The start of the audit log, which tells the right key from a wrong one. */
  firstLinks: Link[];
}

const FIRST_LINKS_ENTRY = recordsEntry('audit', 1);

/** Reads the whole archive and changes nothing. */
export async function inspect(path: string, progress: Progress): Promise<Inspection> {
  const texts = new Map<string, string>();
  for await (const { name, content } of readArchive(path, (share) =>
    progress(t('backupArchive.progress.checking'), share),
  )) {
    if ([MANIFEST_ENTRY, KEY_ENTRY, FIRST_LINKS_ENTRY].includes(name)) texts.set(name, content.toString());
    else if (!storagePathIn(name) && !tableIn(name))
      throw damaged(path, t('backupArchive.damage.strangeEntry', { name: JSON.stringify(name) }));
  }

  const { data: manifest } = Manifest.safeParse(JSON.parse(texts.get(MANIFEST_ENTRY) ?? '{}'));
  if (!manifest) throw damaged(path, t('backupArchive.damage.noManifest'));
  return {
    manifest,
    key: texts.get(KEY_ENTRY),
    firstLinks: rowsIn(texts.get(FIRST_LINKS_ENTRY) ?? '[]', manifest.columns.audit ?? []) as Link[],
  };
}
