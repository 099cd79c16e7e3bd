import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ibanOf, OWN_ACCOUNT } from './ibans';
import { ISO_SCHEMAS_JAR } from './programs';

export { ibanOf, OWN_ACCOUNT };

/** Short ways to pay the test company's suppliers by bank file. */
export function banking({ admin, finance, supplier, invoiced, day }) {
  const enterAccount = ({ id, name }, account) => finance.bankAccounts.enter(id, { holder: name, ...account });
  const confirmAccount = (to, { iban }) => admin.bankAccounts.confirm({ supplier: to, iban });
  const giveAccount = (to, account) => enterAccount(to, account).then(() => confirmAccount(to, account));
  let opened;
  const open = () =>
    (opened ??= admin.company
      .update({ bankAccount: OWN_ACCOUNT })
      .then(() => giveAccount(supplier, { iban: ibanOf(1) })));

  /** All that is open on these requests, and not at the bank. */
  const inputFor = (...requests) => ({
    executeOn: day(),
    payments: requests.map(({ id, version, finance: { invoices } }) => ({
      requestId: id,
      version,
      invoiceIds: invoices.filter((each) => Number(each.outstanding) > 0 && !each.sentToBank).map((each) => each.id),
    })),
  });
  return {
    /** Gives the company and its usual supplier their accounts. */
    open,
    enterAccount,
    confirmAccount,
    giveAccount,
    inputFor,
    payable: (fields) => open().then(() => invoiced(fields)),
    send: (...requests) => finance.bankFiles.make(inputFor(...requests)),
    confirm: ({ id }, fields) => finance.bankFiles.confirm(id, { paidOn: day(), ...fields }),
    xmlOf: async ({ id }) => Buffer.from(await finance.bankFiles.xml(id)).toString(),
  };
}

/** The text of each element of this name. */
export const textsOf = (xml, name) =>
  Array.from(xml.matchAll(new RegExp(`<${name}(?: [^>]*)?>([^<]*)</${name}>`, 'g')), ([, text]) => text);

/** Throws xmllint's complaint unless the file passes ISO's schema, which Debian ships inside a Java library. */
export function validateWithIsoSchema(xml) {
  const folder = mkdtempSync(join(tmpdir(), 'countersign-schema-'));
  try {
    const schema = join(folder, 'pain.xsd');
    writeFileSync(schema, execFileSync('unzip', ['-p', ISO_SCHEMAS_JAR, '*pain.001.001.09.xsd']));
    execFileSync('xmllint', ['--noout', '--nonet', '--schema', schema, '-'], { input: xml, stdio: 'pipe' });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
