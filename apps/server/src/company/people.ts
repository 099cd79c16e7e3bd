import { readsEverything, ROLES, toDecimal, type Person, type User } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import { only } from '../platform/database/rows';
import type { Row } from '../platform/database/tables';

export function toPerson(row: Row<'users'>): Person {
  const held = row.roles.split(' ');
  return {
    id: row.id,
    name: row.name,
    email: row.email,
    department: row.department,
    roles: ROLES.filter((role) => held.includes(role)),
    approvalLimit: row.approvalLimit === null ? null : { minor: row.approvalLimit, currency: row.currency },
    active: row.active === 1,
    language: row.language,
  };
}

export function toUser(row: Row<'users'>): User {
  const { roles, approvalLimit, language: _, ...person } = toPerson(row);
  const { authSubject, phone, currency, version } = row;
  return {
    ...person,
    roles: [...roles],
    approvalLimit: approvalLimit && toDecimal(approvalLimit),
    authSubject,
    phone,
    currency,
    version,
  };
}

export function userSeenBy(viewer: Person, row: Row<'users'>): User {
  return toUser(viewer.id === row.id || readsEverything(viewer) ? row : { ...row, phone: null });
}

export function findUser(db: Database, by: 'id' | 'email', value: string): Promise<Row<'users'> | undefined> {
  return db.query.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function loadPeople(db: Database, ids: readonly string[]): Promise<Person[]> {
  if (ids.length === 0) return [];
  return (await db.query.selectFrom('users').selectAll().where('id', 'in', ids).execute()).map(toPerson);
}

const userById = prepared((query, id: Given<string>) => query.selectFrom('users').selectAll().where('id', '=', id));

export async function loadPerson(db: Database, id: string): Promise<Person> {
  return toPerson(only(await userById(db, id)));
}
