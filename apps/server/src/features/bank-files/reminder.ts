import { unconfirmedFilesSection, type Day, type ReminderSection } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { selectFiles, summarise } from './views';

/** The part of finance's daily mail that lists the files which the bank should have paid by now. */
export async function unconfirmedFiles(db: Database, today: Day): Promise<ReminderSection[]> {
  const open = await selectFiles(db).where('status', '=', 'open').orderBy('executeOn').orderBy('id').execute();
  return unconfirmedFilesSection(await summarise(db, open), today);
}
