export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 ok  ok   GET /{ledger-exports,ledger-exports/without-tax-code,closed-period,closed-period/unrecorded,fixed-accounts}
  403 403 403 403 403 ok  ok   GET /ledger-exports/{:id,:id/journal.csv,:id/journal.xlsx,:id/documents.zip}
  403 403 403 403 403 ok  403  POST /ledger-exports
  403 403 403 403 403 ok  403  DELETE /ledger-exports/restore-notice
  403 403 403 403 403 ok  403  PUT /closed-period
  403 403 403 403 403 ok  ok   PATCH /fixed-accounts
`;

export function goodCalls({ finance: as, day }) {
  const onOne = async () => ({ as, params: await as.ledger.export({ through: day() }) });
  return {
    'POST /ledger-exports': () => ({ as, body: { through: day() } }),
    'DELETE /ledger-exports/restore-notice': () => ({ as }),
    'GET /ledger-exports/without-tax-code': () => ({ as, query: { through: day() } }),
    'GET /ledger-exports/:id': onOne,
    'GET /ledger-exports/:id/journal.csv': onOne,
    'GET /ledger-exports/:id/journal.xlsx': onOne,
    'GET /ledger-exports/:id/documents.zip': onOne,
    'GET /closed-period/unrecorded': () => ({ as, query: { through: day() } }),
    'PUT /closed-period': () => ({ as, body: { through: day(-400) } }),
    'PATCH /fixed-accounts': () => ({ as, body: { bank: '1200' } }),
  };
}
