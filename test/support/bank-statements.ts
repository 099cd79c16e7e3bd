import { banking } from './bank-files';
import { camt, debitOf, statementForm } from './camt';
import { OWN_ACCOUNT } from './ibans';
import { BECAUSE } from './stories';

/** Short ways to read statements of the test company's account. */
export function statements(company) {
  const { finance, day, delivered, invoice } = company;
  const bank = banking(company);
  const xmlOf = (entries, fields) => camt({ account: OWN_ACCOUNT.iban, day: day(), ...fields }, entries);
  const read = (entries, { dryRun, as = finance, ...fields } = {}) =>
    as.bankStatements.read(statementForm(xmlOf(entries, fields)), { dryRun });
  return {
    bank,
    xmlOf,
    read,
    async suggestion() {
      const request = await invoice(await delivered(), '1000', { directDebit: true });
      return (await read([{ amount: '1000', text: request.number }])).suggestions[0];
    },
    async alert() {
      const file = await bank.send(await bank.payable());
      await finance.bankFiles.cancel(file.id, BECAUSE);
      await read(file.transfers.map(debitOf));
      return (await finance.bankStatements.alerts()).items[0];
    },
  };
}
