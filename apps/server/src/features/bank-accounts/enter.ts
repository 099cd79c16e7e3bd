import {
  enterAccount,
  isCurrentAccount,
  refuse,
  type AccountResult,
  type Person,
  type Supplier,
  type SupplierAccount,
  type SupplierAccountInput,
} from '@countersign/core';
import { loadSuppliers } from '../../company/suppliers';
import { found, Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Administration, EditContext } from '../administration/administer';
import { saveOne, type OpenListEditor } from '../administration/list-editor';
import { formerAddresses } from './former-addresses';
import { staffMails, supplierMails, type AccountNews } from './mails';
import { accountHistories, saveAccounts } from './store';

type AccountToEnter = SupplierAccountInput & { supplierId: string };

/** The server's own command names nobody, so whoever ran it could go on to confirm the account. */
export function actorOf({ actor }: EditContext): Person {
  if (!actor) throw new Refused(refuse('not_allowed'));
  return actor;
}

/** Enters accounts, from the form or from a file. It never confirms one. */
export const accountEditor: OpenListEditor<SupplierAccount, AccountToEnter> = (context) => {
  const { services, company } = context;
  const actor = actorOf(context);
  const suppliers = new Map<string, Supplier>();
  const latest = new Map<string, SupplierAccount | undefined>();
  const results = new WeakMap<SupplierAccount, AccountResult>();
  const news: AccountNews[] = [];
  let addresses: Map<string, string[]> | undefined;

  return {
    async load(entries) {
      const ids = entries.map(({ supplierId }) => supplierId).filter((id) => !suppliers.has(id));
      for (const supplier of await loadSuppliers(services.db, ids)) suppliers.set(supplier.id, supplier);
      for (const [id, history] of await accountHistories(services.db, ids)) latest.set(id, history.at(-1));
    },
    find({ supplierId }) {
      const account = latest.get(supplierId);
      return account && isCurrentAccount(account) ? account : null;
    },
    propose(before, entry) {
      const { supplierId } = entry;
      if (!suppliers.has(supplierId)) return refuse('not_found');
      const result = enterAccount(
        { actor, now: company.now, latest: latest.get(supplierId), id: newId(), supplierId, ownIban: company.iban },
        entry,
      );
      if (!result.ok) return result;
      latest.set(supplierId, result.account);
      results.set(result.account, result);
      return { ok: true, before, after: result.account };
    },
    async save(administration, edits) {
      const entered = edits.flatMap(({ after: account }) => {
        const changes = results.get(account)?.changes ?? [];
        return changes.length > 0 ? { account, changes, supplier: found(suppliers.get(account.supplierId)) } : [];
      });
      await saveAccounts(
        administration,
        entered.flatMap(({ changes, supplier }) =>
          changes.map((change) => ({ ...change, supplierName: supplier.name })),
        ),
      );

      if (!addresses) {
        addresses = await formerAddresses(services.db, company.now);
        // These are read after the commit, when `news` has the rows of every batch.
        administration.mails.push(
          staffMails({ ...context, actor }, 'waiting', news),
          supplierMails({ ...context, actor }, news),
        );
      }
      for (const { supplier, account, changes } of entered) {
        const replaced = changes[0]?.before ?? undefined;
        news.push({ supplier, account, replaced, formerAddresses: addresses.get(supplier.id) });
      }
    },
  };
};

export const enterOne = (administration: Administration, supplierId: string, input: SupplierAccountInput) =>
  saveOne(administration, accountEditor, null, { ...input, supplierId });
