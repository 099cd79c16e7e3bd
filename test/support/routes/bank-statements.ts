import { statements } from '../bank-statements';
import { statementForm } from '../camt';
import { BECAUSE } from '../stories';

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 ok  403  POST /{bank-statements,bank-statements/accept}
  403 403 403 403 403 ok  ok   GET /bank-alerts
  403 403 403 403 403 ok  ok   POST /bank-alerts/:id/resolve
`;

export function goodCalls(company) {
  const { finance: as } = company;
  const { xmlOf, suggestion, alert } = statements(company);
  return {
    'POST /bank-statements': () => ({ as, body: statementForm(xmlOf([{ amount: '12.50' }])) }),
    'POST /bank-statements/accept': async () => ({ as, body: { tokens: [(await suggestion()).token] } }),
    'POST /bank-alerts/:id/resolve': async () => ({ as, params: await alert(), body: BECAUSE }),
  };
}
