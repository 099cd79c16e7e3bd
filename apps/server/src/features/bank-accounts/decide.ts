import {
  confirmAccount,
  itemOf,
  refuse,
  type AccountResult,
  type BankAccountContext,
  type ConfirmedAccounts,
  type Refusal,
  type SupplierAccount,
} from '@countersign/core';
import { loadSuppliers } from '../../company/suppliers';
import { accepted } from '../../platform/http/refused';
import type { Translator } from '../../platform/messages';
import type { Administration } from '../administration/administer';
import { actorOf } from './enter';
import { staffMails } from './mails';
import { accountHistories, saveAccounts } from './store';

type Decision = 'confirmed' | 'refused' | 'removed';

async function contextsOf(administration: Administration, supplierIds: string[]) {
  const histories = await accountHistories(administration.services.db, supplierIds);
  return (supplierId: string): BankAccountContext => ({
    actor: actorOf(administration),
    now: administration.company.now,
    latest: histories.get(supplierId)?.at(-1),
  });
}

async function saveDecisions(administration: Administration, decision: Decision, results: AccountResult[]) {
  const changes = results.flatMap((result) => result.changes);
  const suppliers = await loadSuppliers(
    administration.services.db,
    changes.map(({ after }) => after.supplierId),
  );
  await saveAccounts(
    administration,
    changes.map((change) => ({ ...change, supplierName: itemOf(suppliers, change.after.supplierId).name })),
  );
  const news = changes.map(({ after }) => ({ account: after, supplier: itemOf(suppliers, after.supplierId) }));
  administration.mails.push(staffMails({ ...administration, actor: actorOf(administration) }, decision, news));
}

export async function decideOne(
  administration: Administration,
  supplierId: string,
  decision: Decision,
  rule: (context: BankAccountContext) => AccountResult | Refusal,
): Promise<SupplierAccount> {
  const contextOf = await contextsOf(administration, [supplierId]);
  const result = accepted(rule(contextOf(supplierId)));
  await saveDecisions(administration, decision, [result]);
  return result.account;
}

/** An id stands for exactly the IBAN, BIC and holder that were shown with it. Each is confirmed or refused on its own. */
export async function confirmMany(
  administration: Administration,
  accountIds: string[],
  t: Translator,
): Promise<ConfirmedAccounts> {
  const answer: ConfirmedAccounts = { confirmed: [], refused: [] };
  if (accountIds.length === 0) return answer;
  const rows = await administration.services.db.query
    .selectFrom('supplierAccounts')
    .select(['id', 'supplierId', 'iban'])
    .where('id', 'in', accountIds)
    .execute();
  const contextOf = await contextsOf(
    administration,
    rows.map(({ supplierId }) => supplierId),
  );

  const results: AccountResult[] = [];
  for (const accountId of new Set(accountIds)) {
    const row = rows.find(({ id }) => id === accountId);
    const result = row ? confirmAccount(contextOf(row.supplierId), { iban: row.iban, accountId }) : refuse('not_found');
    if (result.ok) results.push(result);
    else answer.refused.push({ accountId, code: result.code, detail: t(result.message) });
  }
  await saveDecisions(administration, 'confirmed', results);
  return { ...answer, confirmed: results.map(({ account }) => account.id) };
}
