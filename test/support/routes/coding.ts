import { on } from '../request-call';

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 ok  ok   GET /{ledger-accounts,tax-codes,coding-choices}
  403 403 403 403 403 ok  ok   GET /{ledger-accounts,tax-codes}/:id
  403 403 403 403 403 ok  ok   POST /{ledger-accounts,tax-codes}
  403 403 403 403 403 ok  ok   PATCH /{ledger-accounts,tax-codes}/:id
  403 403 403 403 403 ok  ok   PUT /suppliers/:id/creditor-number
  404 404 403 403 403 ok  403  PUT /requests/:id/invoices/:itemId/coding
`;

export function goodCalls({ admin, finance, supplier, invoiced }) {
  let serial = 0;
  const account = () => ({ code: `A${++serial}`, name: 'Tools' });
  const taxCode = () => ({ ...account(), rate: '19', reverseCharge: false, taxAccount: '1406' });
  const newAccount = () => admin.ledgerAccounts.create(account());
  const newTaxCode = () => admin.taxCodes.create(taxCode());

  return {
    'GET /ledger-accounts/:id': async () => ({ params: await newAccount() }),
    'POST /ledger-accounts': () => ({ body: account() }),
    'PATCH /ledger-accounts/:id': async () => ({ params: await newAccount(), body: account() }),
    'GET /tax-codes/:id': async () => ({ params: await newTaxCode() }),
    'POST /tax-codes': () => ({ body: taxCode() }),
    'PATCH /tax-codes/:id': async () => ({ params: await newTaxCode(), body: taxCode() }),
    'PUT /suppliers/:id/creditor-number': () => ({ params: supplier, body: { creditorNumber: '70001' } }),
    async 'PUT /requests/:id/invoices/:itemId/coding'() {
      const request = await invoiced();
      const coding = [{ ledgerAccountId: (await newAccount()).id, amount: '1000' }];
      return on(
        () => request,
        finance,
        { coding },
        () => request.finance.invoices,
      )();
    },
  };
}
