import {
  caseless,
  fold,
  groupBy,
  invalid,
  MAX_REVIEWERS,
  peopleCell,
  referenceKey,
  type ListKind,
  type Refusal,
  type RowValues,
} from '@countersign/core';
import type { Row } from '../../platform/database/tables';
import { batchesOf } from '../../platform/event-loop-turns';
import { msg } from '../../platform/messages';
import type { EditContext } from '../administration/administer';

// A sheet names people, categories and accounts in words. This finds the records that it means.

/** From an editor's field to the sheet's field that fills it. */
export const REFERRING_FIELDS: Partial<Record<string, string>> = {
  ownerId: 'owner',
  reviewerIds: 'reviewers',
  categoryId: 'category',
  ledgerAccountId: 'ledgerAccount',
};

type Candidate = Pick<Row<'users'>, 'id' | 'email' | 'sortKey' | 'active'>;

export interface ResolvedRow {
  ok: true;
  /** With each person and category spelled as an export would spell it. */
  values: RowValues;
  ids: RowValues;
}

const split = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** Of “Ines Roth <ines@example.com>”, the address counts. */
const keyOf = (mention: string) => fold(/[<(]([^<>()]+@[^<>()]+)[>)]$/.exec(mention.slice(-300))?.[1] ?? mention);

const ENTRIES = /[;\n]/;
const COMMAS = /,/;

export function referenceResolver({ services: { db }, company }: EditContext, kind: ListKind) {
  const byKey = new Map<string, Candidate[]>();
  const categories = new Map(Array.from(company.categories.values(), (each) => [caseless(each.name), each]));

  const accounts = new Map(Array.from(company.ledgerAccounts.values(), (each) => [referenceKey(each.code), each]));

  async function load(rows: readonly RowValues[]): Promise<void> {
    const entries = rows.flatMap(({ owner, reviewers }) => split(String(owner ?? reviewers ?? ''), ENTRIES));
    const keys = new Set(entries.flatMap((entry) => [entry, ...split(entry, COMMAS)]).map(keyOf));
    const users = db.query.selectFrom('users').select(['id', 'email', 'sortKey', 'active']);
    for (const batch of batchesOf([...keys].filter((key) => !byKey.has(key))))
      for (const column of ['sortKey', 'email'] as const)
        for (const [key, found] of groupBy(await users.where(column, 'in', batch).execute(), (user) => user[column]))
          byKey.set(key, found);
  }

  function findPeople(path: string, cell: RowValues[string]): Candidate[] | Refusal {
    // A comma parts two people, unless it is within a name.
    const mentions = split(String(cell ?? ''), ENTRIES).flatMap((entry) =>
      byKey.has(fold(entry)) ? entry : split(entry, COMMAS),
    );
    const people = new Map<string, Candidate>();
    for (const text of mentions) {
      const namesakes = byKey.get(keyOf(text)) ?? [];
      const [person, other] = namesakes.some(({ active }) => active)
        ? namesakes.filter(({ active }) => active)
        : namesakes;
      if (!person || other)
        return invalid(path, msg(other ? 'importRow.severalPeople' : 'importRow.unknownPerson', { text }));
      people.set(person.id, person);
    }
    return [...people.values()];
  }

  function withOwner(values: RowValues): ResolvedRow | Refusal {
    const people = findPeople('owner', values.owner);
    if ('code' in people) return people;
    if (people.length > 1) return invalid('owner', msg('importRow.oneOwner'));
    return { ok: true, values: { ...values, owner: peopleCell(people) }, ids: { ownerId: people[0]?.id ?? null } };
  }

  function withReviewersAndCategory(row: RowValues): ResolvedRow | Refusal {
    const people = findPeople('reviewers', row.reviewers);
    if ('code' in people) return people;
    if (people.length === 0) return invalid('reviewers', msg('review.chooseReviewers'));
    if (people.length > MAX_REVIEWERS)
      return invalid('reviewers', msg('adminField.tooManyPeople', { max: MAX_REVIEWERS }));
    const [values, ids] = [{ ...row, reviewers: peopleCell(people) }, { reviewerIds: people.map(({ id }) => id) }];
    if (row.category === undefined) return { ok: true, values, ids };

    const text = String(row.category ?? '');
    const { id: categoryId = null, name = null } = categories.get(caseless(text)) ?? {};
    if (text && !categoryId) return invalid('category', msg('importRow.unknownCategory', { text }));
    return { ok: true, values: { ...values, category: name }, ids: { ...ids, categoryId } };
  }

  function withAccount(values: RowValues): ResolvedRow | Refusal {
    const text = String(values.ledgerAccount ?? '');
    const { id: ledgerAccountId = null, code = null } = accounts.get(referenceKey(text)) ?? {};
    if (text && !ledgerAccountId) return invalid('ledgerAccount', msg('coding.unknownAccount', { text }));
    return { ok: true, values: { ...values, ledgerAccount: code }, ids: { ledgerAccountId } };
  }

  function resolve(values: RowValues): ResolvedRow | Refusal {
    if (values.ledgerAccount !== undefined) return withAccount(values);
    if (kind === 'review-rules') return withReviewersAndCategory(values);
    return values.owner === undefined ? { ok: true, values, ids: {} } : withOwner(values);
  }

  return { load, resolve };
}
