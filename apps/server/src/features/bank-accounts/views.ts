import {
  accountWarnings,
  confirmersOf,
  CURRENT_ACCOUNT_STATUSES,
  groupBy,
  isCurrentAccount,
  itemOf,
  mayConfirmAccount,
  toTimestamp,
  whyNobodyConfirms,
  type Instant,
  type Named,
  type SupplierAccount,
  type SupplierAccounts,
  type SupplierAccountView,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { loadPeople } from '../../company/people';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import { found } from '../../platform/http/refused';
import { translatorFor } from '../../platform/messages';
import { accountHistories } from './store';

const MAX_EARLIER = 20;

const named = ({ id, name }: Named): Named => ({ id, name });

async function suppliersByIban(db: Database, ibans: string[]) {
  const holders = db.query
    .selectFrom('supplierAccounts')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['iban', 'supplierId', 'name'])
    .where('iban', 'in', ibans)
    .where('status', 'in', CURRENT_ACCOUNT_STATUSES)
    .orderBy('sortKey');
  return groupBy(ibans.length > 0 ? await holders.execute() : [], ({ iban }) => iban);
}

export async function accountViews(
  db: Database,
  { person, language, company: { roleHolders } }: Caller,
  accounts: readonly SupplierAccount[],
): Promise<SupplierAccountView[]> {
  const t = translatorFor({ language });
  const supplierIds = [...new Set(accounts.map(({ supplierId }) => supplierId))];
  const suppliers = await loadSuppliers(db, supplierIds);
  const histories = await accountHistories(db, supplierIds);
  const holders = await suppliersByIban(
    db,
    accounts.flatMap(({ status, iban }) => (status === 'waiting' ? iban : [])),
  );
  const personIds = accounts.flatMap((each) =>
    [each.enteredByIds, each.confirmedById ?? [], each.endedById ?? []].flat(),
  );
  const people = await loadPeople(db, [...new Set(personIds)]);
  const byWhom = (id: string | null, at: Instant | null) =>
    id === null || at === null ? null : { by: named(itemOf(people, id)), at: toTimestamp(at) };

  return accounts.map((account) => {
    const { id, supplierId, iban, bic, holder, status, comment } = account;
    const waits = status === 'waiting';
    const stuck = waits && whyNobodyConfirms(account, roleHolders);
    const sharedWith = (holders.get(iban) ?? []).flatMap((other) =>
      other.supplierId === supplierId ? [] : other.name,
    );
    return {
      id,
      supplier: named(itemOf(suppliers, supplierId)),
      iban,
      bic,
      holder,
      status,
      comment,
      enteredBy: account.enteredByIds.map((each) => named(itemOf(people, each))),
      enteredAt: toTimestamp(account.enteredAt),
      confirmed: byWhom(account.confirmedById, account.confirmedAt),
      ended: byWhom(account.endedById, account.endedAt),
      canConfirm: waits && mayConfirmAccount(person, account),
      waitsFor: waits ? confirmersOf(account, roleHolders).map(named) : [],
      stuck: stuck ? t(stuck) : null,
      warnings: accountWarnings(account, { history: histories.get(supplierId) ?? [], sharedWith }).map((each) =>
        t(each),
      ),
    };
  });
}

export const accountView = async (db: Database, caller: Caller, account: SupplierAccount) =>
  only(await accountViews(db, caller, [account]));

export async function supplierAccountViews(
  db: Database,
  caller: Caller,
  supplierId: string,
): Promise<SupplierAccounts> {
  found((await loadSuppliers(db, [supplierId]))[0]);
  const history = (await accountHistories(db, [supplierId])).get(supplierId) ?? [];
  const views = await accountViews(db, caller, history.slice(-MAX_EARLIER).reverse());
  return { account: views.find(isCurrentAccount) ?? null, earlier: views.filter((view) => !isCurrentAccount(view)) };
}
