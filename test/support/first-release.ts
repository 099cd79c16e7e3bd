import { join } from 'node:path';
import { restore } from '../../apps/server/src/operations/backup/restore';
import { MIGRATIONS } from '../../apps/server/src/platform/database/migrations';
import { REACTIONS } from '../../apps/server/src/wiring/reactions';
import { newDatabaseUrl } from './server';
import { newPlace } from './stored-company';

const FIRST_BACKUP = join(import.meta.dirname, '../releases/0.1.0/backup.tar.gz');

/** The migrations of release 0.1.0. */
export const FIRST_MIGRATIONS = {
  ...Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 8)),
  // A restore fills the search tables. These migrations make those and change no other.
  '016-search': MIGRATIONS['016-search'],
  '037-stopped-search': MIGRATIONS['037-stopped-search'],
};

/** A backup, by default that of release 0.1.0, as a release with these migrations restores it. */
export async function restored(migrations, archive = FIRST_BACKUP) {
  const place = await newPlace(await newDatabaseUrl());
  await restore(place.settings, archive, { progress: () => undefined, reactions: REACTIONS, migrations, moving: true });
  return { ...place, db: await place.connect() };
}
