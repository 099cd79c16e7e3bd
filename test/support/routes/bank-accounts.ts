import { BECAUSE } from '../stories';

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 ok  ok  ok   GET /bank-accounts
  403 403 403 403 ok  ok  ok   GET /bank-accounts/summary
  403 403 403 403 ok  ok  ok   POST /bank-accounts/confirm
  403 403 403 403 403 ok  ok   GET /suppliers/:id/bank-account
  403 403 403 403 403 ok  ok   PUT /suppliers/:id/bank-account
  403 403 403 403 403 ok  ok   DELETE /suppliers/:id/bank-account
  403 403 403 403 ok  ok  ok   POST /suppliers/:id/bank-account/{confirm,refuse}

  403 403 403 403 403 ok  ok   GET /exports/bank-accounts.{csv,xlsx}
  403 403 403 403 403 ok  ok   POST /imports/bank-accounts
  403 403 403 403 403 ok  ok   POST /imports/bank-accounts/problems.{csv,xlsx}
  403 403 403 403 403 ok  ok   GET /imports/bank-accounts/template.{csv,xlsx}
`;

const iban = 'BE68539007547034';

export function goodCalls({ admin, finance }) {
  let serial = 0;
  async function waiting() {
    const { id } = await admin.suppliers.create({ name: `Payee ${++serial}` });
    return admin.bankAccounts.enter(id, { iban, holder: 'Payee' });
  }
  const on = (body) => async () => ({ as: finance, params: (await waiting()).supplier, body });

  return {
    'GET /suppliers/:id/bank-account': on(),
    'PUT /suppliers/:id/bank-account': on({ iban, bic: 'GKCCBEBB', holder: 'Payee' }),
    'DELETE /suppliers/:id/bank-account': on(),
    'POST /suppliers/:id/bank-account/confirm': on({ iban }),
    'POST /suppliers/:id/bank-account/refuse': on({ iban, ...BECAUSE }),
    'POST /bank-accounts/confirm': async () => ({ as: finance, body: { accountIds: [(await waiting()).id] } }),
  };
}
