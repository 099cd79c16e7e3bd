import { holds, isAway, unconfirmedFilesSection, type Person, type ReminderSection } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { selectBankFiles, summariseBankFiles } from './views';

/**
 * The part of a person's daily mail that lists the files which the bank should have paid by now. Their requests have no
 * task meanwhile, so the administrators get it while nobody in finance is at work.
 */
export async function unconfirmedFiles(db: Database, company: CompanySnapshot) {
  const open = await selectBankFiles(db).where('status', '=', 'open').orderBy('executeOn').orderBy('id').execute();
  const sections = unconfirmedFilesSection(await summariseBankFiles(db, open), company.today);
  const role = company.roleHolders.some((each) => holds(each, 'finance') && !isAway(each, company))
    ? 'finance'
    : 'admin';
  return (person: Person): ReminderSection[] => (holds(person, role) && !isAway(person, company) ? sections : []);
}
