import { found } from '../../apps/server/src/platform/http/refused';
import { COMPANY } from './company';
import type { World } from './plot';

/** A valid German IBAN at a bank code that no bank has. */
function sampleIban(account: number): string {
  const digits = `99999999${String(account).padStart(10, '0')}`;
  return `DE${String(98n - (BigInt(`${digits}131400`) % 97n)).padStart(2, '0')}${digits}`;
}

/** Finance enters an account for each supplier, and the administrator confirms them together. */
export async function enterBankAccounts({ as, administratorId, financeIds, suppliers }: World): Promise<void> {
  const [administrator, finance] = [await as(administratorId), await as(found(financeIds[0]))];
  await administrator.company.update({ bankAccount: { iban: sampleIban(100_200), holder: COMPANY.company } });
  const accountIds = [];
  for (const [index, { id, name }] of suppliers.entries())
    accountIds.push(
      (await finance.bankAccounts.enter(id, { iban: sampleIban(4_711_003 * (index + 7)), holder: name })).id,
    );
  await administrator.bankAccounts.confirmMany(accountIds);
}

/** One supplier has a new account, which waits for a second person. */
export async function changeOneAccount({ as, administratorId, idOf }: World): Promise<void> {
  const { bankAccounts } = await as(administratorId);
  await bankAccounts.enter(idOf('Verpakt BV'), { iban: sampleIban(862_041_577), holder: 'Verpakt BV' });
}
