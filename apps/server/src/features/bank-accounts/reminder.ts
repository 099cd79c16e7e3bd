import {
  confirmersOf,
  dayIn,
  holds,
  isAway,
  whyNobodyConfirms,
  type Person,
  type ReminderLine,
  type ReminderSection,
} from '@countersign/core';
import { verbatim } from '@countersign/messages';
import { loadPeople } from '../../company/people';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { msg } from '../../platform/messages';
import { countOf, waitingAccountGroups, waitsInOneOf, type WaitingGroup } from './waiting';

const MOST_LINES = 10;

/** Those who can confirm, or else the administrators. Someone who is away is left alone while another can act. */
function readersOf(group: WaitingGroup, company: CompanySnapshot): Person[] {
  const confirmers = confirmersOf(group, company.roleHolders);
  const people = confirmers.length > 0 ? confirmers : company.roleHolders.filter((each) => holds(each, 'admin'));
  const atWork = people.filter((person) => !isAway(person, company));
  return atWork.length > 0 ? atWork : people;
}

async function linesOf(db: Database, company: CompanySnapshot, group: WaitingGroup): Promise<ReminderLine[]> {
  const names = (await loadPeople(db, group.enteredByIds)).map(({ name }) => name);
  const stuck = whyNobodyConfirms(group, company.roleHolders);
  const rows = await db.query
    .selectFrom('supplierAccounts')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['name', 'enteredAt'])
    .where(waitsInOneOf([group]))
    .orderBy('enteredAt')
    .orderBy('sortKey')
    .limit(MOST_LINES)
    .execute();
  return rows.map(({ name, enteredAt }) => ({
    requestId: null,
    path: stuck ? 'console/bank-accounts?status=waiting' : 'app/bank-accounts',
    label: verbatim(name),
    notes: [
      msg('bankAccount.enteredBy', { names, day: dayIn(company.timeZone, enteredAt) }),
      ...(stuck ? [stuck] : []),
    ],
  }));
}

/** Gives each person's part of the daily mail on accounts that wait. */
export async function unconfirmedAccounts(db: Database, company: CompanySnapshot) {
  const groups: (WaitingGroup & { readers: Person[]; lines: ReminderLine[] })[] = [];
  for (const group of await waitingAccountGroups(db))
    groups.push({ ...group, readers: readersOf(group, company), lines: await linesOf(db, company, group) });

  return (person: Person): ReminderSection[] => {
    const theirs = groups.filter(({ readers }) => readers.some(({ id }) => id === person.id));
    const lines = theirs.flatMap((group) => group.lines).slice(0, MOST_LINES);
    return lines.length > 0 ? [{ topic: 'account', lines, more: countOf(theirs) - lines.length }] : [];
  };
}
