import {
  caseless,
  checkAmount,
  checkPersonChange,
  isOfficer,
  money,
  refuse,
  type User,
  type UserChange,
  type UserInput,
} from '@countersign/core';
import type { Administration } from '../company/administration';
import { checkVersion, listedColumns } from '../company/records';
import { bit, type Row } from '../platform/database/tables';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import { keepRoutedVisible } from '../requests/routings';
import { cancelCodes } from '../sign-in/codes';
import { endSessions } from '../sign-in/sessions';
import { mailAccessChange } from './access-mail';
import { findUser, toPerson, toUser } from './users';

async function toRow({ services }: Administration, user: User): Promise<Row<'users'>> {
  const { authSubject, email, phone, department, approvalLimit, currency } = user;
  enforce(checkAmount('approvalLimit', approvalLimit ?? '0', currency));
  const holder = await findUser(services.db, 'email', email);
  if (holder && holder.id !== user.id) {
    enforce(refuse('already_exists', { path: 'email', message: `${holder.name} already has this e-mail address` }));
  }
  return {
    ...listedColumns(user, [user.name, email, department]),
    authSubject,
    email,
    phone,
    department,
    roles: user.roles.join(' '),
    officer: bit(isOfficer(user)),
    approvalLimit: approvalLimit === null ? null : money(approvalLimit, currency).minor,
    currency,
  };
}

export async function createUser(administration: Administration, input: UserInput): Promise<User> {
  const { services, company } = administration;
  const row = await toRow(administration, {
    id: newId(),
    authSubject: newId(),
    phone: null,
    department: '',
    roles: ['requester'],
    approvalLimit: '0',
    currency: company.currency,
    active: true,
    version: 1,
    ...input,
  });
  await services.db.query.insertInto('users').values(row).execute();
  const user = toUser(row);
  await administration.audit({
    subject: 'user',
    subjectId: user.id,
    subjectName: user.name,
    before: null,
    after: user,
  });
  return user;
}

export async function changeUser(administration: Administration, id: string, change: UserChange): Promise<User> {
  const { services, actor, company } = administration;
  const { db } = services;
  const stored = found(await findUser(db, 'id', id));
  enforce(checkVersion(stored, change));

  const row = await toRow(administration, { ...toUser(stored), ...change, version: stored.version + 1 });
  const [before, after] = [toPerson(stored), toPerson(row)];
  enforce(checkPersonChange({ actorId: actor?.id, before, after, officers: company.officers, rates: company.rates }));
  await db.query.updateTable('users').set(row).where('id', '=', id).execute();

  if (!after.active) await endSessions(db, { userId: id });
  if (!after.active || after.email !== before.email) await cancelCodes(db, before.email);
  if (caseless(after.department) !== caseless(before.department)) await keepRoutedVisible(db, before);
  administration.changed.people.push(before);
  mailAccessChange(administration, before, after);

  const user = toUser(row);
  await administration.audit({
    subject: 'user',
    subjectId: id,
    subjectName: user.name,
    before: toUser(stored),
    after: user,
  });
  return user;
}
