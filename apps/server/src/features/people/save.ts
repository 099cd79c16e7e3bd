import {
  canTakeWork,
  caseless,
  checkAmount,
  checkPersonChange,
  fold,
  holds,
  isRoleHolder,
  money,
  refuse,
  toDecimal,
  type CheckResult,
  type Person,
  type User,
  type UserChange,
  type UserInput,
} from '@countersign/core';
import { findUser, loadPerson, toUser } from '../../company/people';
import { bit, type Row } from '../../platform/database/tables';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg, translatorFor } from '../../platform/messages';
import { indexNewNames } from '../../purchases/listing/search-index';
import { keepRoutedVisible } from '../../purchases/store/routings';
import { queueOf } from '../../purchases/tasks/task-store';
import { accessChange, newAuthority, type AccountHolder } from '../administration/access-mail';
import type { Administration } from '../administration/administer';
import { overwriting, saveOne, type Edit, type OpenListEditor } from '../administration/list-editor';
import { checkVersion, listedColumns } from '../administration/list-records';
import { cancelCodes } from '../sign-in/codes';
import { forgetLink } from '../sign-in/provider-accounts';
import { endLapsedSessions, endSessions } from '../sign-in/sessions';
import { endDelegationsOf } from './deputies';
import { strandedByAll } from './workload';

const limitOf = ({ approvalLimit, currency }: User) => (approvalLimit === null ? null : money(approvalLimit, currency));
const personOf = (user: User): AccountHolder => ({ ...user, approvalLimit: limitOf(user), language: null });

/** A person's language is their own to change. */
function toRow(user: User): Omit<Row<'users'>, 'language'> {
  const { authSubject, email, phone, department, currency } = user;
  return {
    authSubject,
    email,
    phone,
    department,
    departmentSortKey: fold(department),
    roles: user.roles.join(' '),
    officer: bit(isRoleHolder(user)),
    approvalLimit: limitOf(user)?.minor ?? null,
    currency,
    ...listedColumns(user, [user.name, email, department]),
  };
}

function newUser(input: UserInput, currency: string): User {
  return {
    id: newId(),
    authSubject: newId(),
    phone: null,
    department: '',
    roles: ['requester'],
    approvalLimit: '0',
    currency,
    active: true,
    version: 1,
    ...input,
  };
}

/** Ends the sessions, sign-in codes and deputy arrangements that a change to existing people makes invalid. */
async function applyConsequences(administration: Administration, edits: readonly Edit<User>[]) {
  const {
    services: { db },
    company,
    changed,
    accessChanges,
  } = administration;
  const changes = edits.flatMap(({ before, after }) =>
    before ? { before: personOf(before), after: personOf(after), queue: queueOf({ personId: after.id }) } : [],
  );
  if (changes.length === 0) return;
  const queues = changes.map(({ queue }) => queue);
  const waiting = await db.query.selectFrom('tasks').select('queue').distinct().where('queue', 'in', queues).execute();

  for (const { before, after, queue } of changes) {
    const left = before.active && !after.active;
    if (left) await endSessions(db, { userId: after.id });
    if (holds(before, 'admin')) await endLapsedSessions(db, before, company.now);
    if (left || after.email !== before.email || after.phone !== before.phone) await cancelCodes(db, before);
    if (after.email !== before.email) await forgetLink(db, after.id);
    const lostRole = before.roles.includes('pre_approver') && !after.roles.includes('pre_approver');
    if (lostRole || caseless(after.department) !== caseless(before.department)) await keepRoutedVisible(db, before);
    const rolesOrStatusChanged = before.active !== after.active || before.roles.join() !== after.roles.join();
    if (rolesOrStatusChanged && waiting.some((task) => task.queue === queue)) changed.people.push(before);
    const access = accessChange(before, after);
    if (access) accessChanges.push({ ...access, person: await loadPerson(db, after.id) });
  }
  await endDelegationsOf(
    administration,
    changes.flatMap(({ after }) => (after.active ? [] : after.id)),
  );
}

async function save(administration: Administration, edits: readonly Edit<User>[]): Promise<void> {
  const rows = edits.map(({ after }) => toRow(after));
  await administration.services.db.query
    .insertInto('users')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
    .execute();
  await indexNewNames(administration.services.db, 'requesterId', edits);
  await applyConsequences(administration, edits);
  administration.accessChanges.push(
    ...edits.flatMap(({ before, after }) => (before ? [] : newAuthority(personOf(after)))),
  );
  await administration.audit(
    ...edits.map(({ before, after }) => ({
      subject: 'user' as const,
      subjectId: after.id,
      subjectName: after.name,
      before,
      after,
    })),
  );
}

export const userEditor: OpenListEditor<User, UserInput> = ({ services: { db }, actor, company, language }) => {
  const byEmail = new Map<string, User>();
  const originalAdministrators = company.roleHolders.filter((holder) => holds(holder, 'admin'));
  const administrators = new Map(originalAdministrators.map((person) => [person.id, person]));
  const reassigned: Person[] = [];
  let mayStrand = false;

  function checkChange(before: Person, after: Person): CheckResult {
    // A raise is checked against the administrators from before the import, or a file could remove the others first.
    const stepsDown = holds(before, 'admin') && !holds(after, 'admin');
    const roleHolders = stepsDown ? [...administrators.values()] : originalAdministrators;
    return checkPersonChange({ ...company, actorId: actor?.id, before, after, roleHolders });
  }

  return {
    save,
    async load(inputs) {
      const emails = inputs.map(({ email }) => email);
      for (const row of await db.query.selectFrom('users').selectAll().where('email', 'in', emails).execute())
        if (!byEmail.has(row.email)) byEmail.set(row.email, toUser(row));
    },
    find: ({ email }) => byEmail.get(email) ?? null,
    stranded: () => (mayStrand ? strandedByAll(translatorFor({ language }), db, company, reassigned) : undefined),
    propose(before, input) {
      const after = before ? { ...before, ...input, version: before.version + 1 } : newUser(input, company.currency);
      const badLimit = checkAmount('approvalLimit', after.approvalLimit ?? '0', after.currency);
      if (badLimit) return badLimit;
      const holder = byEmail.get(after.email);
      if (holder && holder.id !== after.id)
        return refuse('already_exists', {
          path: 'email',
          message: msg('companyEdit.emailTaken', { name: holder.name }),
        });
      const person = personOf(after);
      const refusal = before && checkChange(personOf(before), person);
      if (refusal) return refusal;

      after.approvalLimit = person.approvalLimit && toDecimal(person.approvalLimit);
      byEmail.set(after.email, after);
      if (holds(person, 'admin')) administrators.set(person.id, person);
      else administrators.delete(person.id);
      const mayLoseWork = before !== null && (isRoleHolder(before) || !canTakeWork(after));
      if (mayLoseWork || isRoleHolder(person)) reassigned.push(person);
      mayStrand ||= mayLoseWork;
      return { ok: true, before, after };
    },
  };
};

export function createUser(administration: Administration, input: UserInput): Promise<User> {
  return saveOne(administration, userEditor, null, input);
}

export async function changeUser(administration: Administration, id: string, change: UserChange): Promise<User> {
  const before = toUser(found(await findUser(administration.services.db, 'id', id)));
  enforce(checkVersion(before, change));
  return saveOne(administration, userEditor, before, { ...before, ...change });
}
