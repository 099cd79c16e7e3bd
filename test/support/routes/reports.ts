import { on } from '../request-call';
import { fileForm } from '../sample-files';

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 ok  ok  ok  ok   GET /reports/{overview,attention,requests,waiting,budgets,spend,savings}
  403 403 403 ok  ok  ok  ok   GET /reports/{stage-times,late-deliveries,filters,rule-preview}
  403 403 403 ok  ok  ok  ok   GET /reports/{open-invoices,received-not-invoiced,invoiced-not-paid}
  403 403 403 ok  ok  ok  ok   GET /exports/{requests,waiting,budgets,spend,savings}.{csv,xlsx}
  403 403 403 ok  ok  ok  ok   GET /exports/{stage-times,late-deliveries,invoices,payments}.{csv,xlsx}
  403 403 403 ok  ok  ok  ok   GET /exports/{open-invoices,received-not-invoiced,invoiced-not-paid}.{csv,xlsx}
  403 403 403 404 404 404 ok   POST /reports/waiting/:id/remind
  403 403 403 403 403 ok  403  POST /payment-runs

  403 403 403 403 403 403 ok   GET /exports/{users,suppliers,cost-centres,exchange-rates,categories,review-rules}.{csv,xlsx}
  403 403 403 403 403 403 ok   GET /audit.{csv,xlsx}
  ok  ok  ok  ok  ok  ok  ok   GET /delegations.{csv,xlsx}
  403 403 403 403 403 403 ok   POST /imports/{users,suppliers,cost-centres,exchange-rates,categories,review-rules}
  403 403 403 403 403 403 ok   POST /imports/{users,suppliers,cost-centres,exchange-rates,categories,review-rules}/problems.{csv,xlsx}
  403 403 403 403 403 403 ok   GET /imports/{users,suppliers,cost-centres,exchange-rates,categories,review-rules}/template.{csv,xlsx}
  403 403 403 403 403 ok  ok   GET /exports/{ledger-accounts,tax-codes,creditor-numbers}.{csv,xlsx}
  403 403 403 403 403 ok  ok   POST /imports/{ledger-accounts,tax-codes,creditor-numbers}
  403 403 403 403 403 ok  ok   POST /imports/{ledger-accounts,tax-codes,creditor-numbers}/problems.{csv,xlsx}
  403 403 403 403 403 ok  ok   GET /imports/{ledger-accounts,tax-codes,creditor-numbers}/template.{csv,xlsx}
  ok  403 403 403 403 403 403  POST /imports/lines
  ok  403 403 403 403 403 403  POST /imports/lines/problems.{csv,xlsx}
  ok  403 403 403 403 403 403  GET /imports/lines/template.{csv,xlsx}
`;

const SHEETS = {
  users: 'name,email\nLou,lou@aldergate.test',
  suppliers: 'name\nCedar Tools',
  'cost-centres': 'code,name\nLAB,Laboratory',
  'exchange-rates': 'currency,rate\nGBP,0.85',
  categories: 'name\nBooks',
  'review-rules': 'name,reviewers,above\nFinance,Fay Finance,900000',
  'bank-accounts': 'name,iban\nBirch Supplies,DE89370400440532013000',
  'ledger-accounts': 'code,name\n6815,Office supplies',
  'tax-codes': 'code,name,rate\nV19,Input tax,19',
  'creditor-numbers': 'name,creditorNumber\nBirch Supplies,70001',
  lines: 'description,quantity,unit,estUnitPrice\nVice,1,pcs,250',
};

const importCalls = Object.entries(SHEETS).flatMap(([kind, content]) =>
  ['', '/problems.csv', '/problems.xlsx'].map((path) => [
    `POST /imports/${kind}${path}`,
    () => ({ body: fileForm({ name: `${kind}.csv`, content }) }),
  ]),
);

export function goodCalls({ admin, finance, day, submitted, invoiced }) {
  return {
    'POST /reports/waiting/:id/remind': on(submitted, admin),
    async 'POST /payment-runs'() {
      const { id, version, finance: record } = await invoiced();
      const payments = [{ requestId: id, version, invoiceIds: [record.invoices[0].id], amount: record.outstanding }];
      return { as: finance, body: { paidOn: day(), payments } };
    },
    ...Object.fromEntries(importCalls),
  };
}
