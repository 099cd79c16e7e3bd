import { banking } from '../bank-files';
import { BECAUSE } from '../stories';

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 ok  ok   GET /{bank-status,bank-files}
  403 403 403 403 403 ok  ok   GET /bank-files/{:id,:id/pain.001.xml,:id/by-hand.csv,:id/by-hand.xlsx}
  403 403 403 403 403 ok  403  POST /{bank-status/checked,bank-files,bank-files/preview}
  403 403 403 403 403 ok  403  POST /bank-files/:id/{confirm,cancel,transfers/:endToEndId/return}
`;

export function goodCalls(company) {
  const { finance: as } = company;
  const bank = banking(company);
  const toMake = async () => ({ as, body: bank.inputFor(await bank.payable()) });
  const onOne = (body) => async () => ({ as, params: await bank.send(await bank.payable()), body });

  return {
    'POST /bank-files': toMake,
    'POST /bank-files/preview': toMake,
    'POST /bank-status/checked': () => ({ as, body: {} }),
    'GET /bank-files/:id': onOne(),
    'GET /bank-files/:id/pain.001.xml': onOne(),
    'GET /bank-files/:id/by-hand.csv': onOne(),
    'GET /bank-files/:id/by-hand.xlsx': onOne(),
    'POST /bank-files/:id/confirm': () => onOne({ paidOn: company.day() })(),
    'POST /bank-files/:id/cancel': onOne(BECAUSE),
    async 'POST /bank-files/:id/transfers/:endToEndId/return'() {
      const { id, transfers } = await bank.confirm(await bank.send(await bank.payable()));
      return { as, params: { id, endToEndId: transfers[0].endToEndId }, body: BECAUSE };
    },
  };
}
