// Writes statements as banks do. Every part is optional, as it is in their files.

type Text = string | number | boolean | undefined;

interface Detail {
  amount?: string;
  currency?: string;
  credit?: boolean;
  id?: string;
  batchId?: string;
  mandate?: string;
  name?: string;
  iban?: string;
  text?: string;
  /** The reason's code. */
  returned?: string;
  charges?: string;
  instructed?: [amount: string, currency: string];
}

/** Without `details`, what it says of a party or an id makes its one detail. */
export interface Entry extends Detail {
  amount: string;
  day?: string;
  status?: string;
  reversal?: boolean;
  reference?: string;
  batch?: { id?: string; count?: number };
  details?: Detail[];
}

export interface Statement {
  account: string;
  day: string;
  kind?: '053' | '054';
  version?: '02' | '04' | '08';
  id?: string;
  page?: [number: number, isLast: boolean];
  balances?: [opening: string, closing: string];
}

const tag = (path: string, ...inside: (string | false | undefined)[]) => {
  const content = inside.filter(Boolean).join('');
  return content && path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content);
};
const text = (path: string, value: Text) =>
  tag(path, value !== undefined && String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
const amountOf = (amount?: string, currency = 'EUR') => amount && `<Amt Ccy="${currency}">${amount}</Amt>`;
const directionOf = (credit?: boolean) => text('CdtDbtInd', credit ? 'CRDT' : 'DBIT');

function detailXml(detail: Detail, version: string) {
  const { amount, currency, charges, instructed } = detail;
  const isOld = version === '02';
  return tag(
    'TxDtls',
    tag('Refs', text('PmtInfId', detail.batchId), text('EndToEndId', detail.id), text('MndtId', detail.mandate)),
    !isOld && amountOf(amount, currency),
    !isOld && detail.credit !== undefined && directionOf(detail.credit),
    tag(
      'AmtDtls',
      instructed && tag('InstdAmt', amountOf(...instructed)),
      isOld && tag('TxAmt', amountOf(amount, currency)),
    ),
    charges &&
      (isOld ? tag('Chrgs', amountOf(charges)) : tag('Chrgs/Rcrd', amountOf(charges), text('ChrgInclInd', true))),
    tag(
      'RltdPties',
      text(version === '08' ? 'Cdtr/Pty/Nm' : 'Cdtr/Nm', detail.name),
      text('CdtrAcct/Id/IBAN', detail.iban),
    ),
    text('RmtInf/Ustrd', detail.text),
    text('RtrInf/Rsn/Cd', detail.returned),
  );
}

function entryXml(entry: Entry, { day, version = '08' }: Statement) {
  const { batch, details = [{ ...entry, amount: undefined, credit: undefined }] } = entry;
  const bookedOn = entry.day ?? day;
  return tag(
    'Ntry',
    amountOf(entry.amount, entry.currency),
    directionOf(entry.credit),
    text('RvslInd', entry.reversal),
    text(version === '08' ? 'Sts/Cd' : 'Sts', entry.status ?? 'BOOK'),
    bookedOn && text(bookedOn.includes('T') ? 'BookgDt/DtTm' : 'BookgDt/Dt', bookedOn),
    text('AcctSvcrRef', entry.reference),
    tag(
      'NtryDtls',
      tag('Btch', text('PmtInfId', batch?.id), text('NbOfTxs', batch?.count)),
      ...details.map((detail) => detailXml(detail, version)),
    ),
  );
}

export function camt(statement: Statement, entries: Entry[]): string {
  const { account, day, kind = '053', version = '08', id = day, page, balances = [] } = statement;
  const header = tag(
    'GrpHdr',
    text('MsgId', id),
    text('CreDtTm', `${day}T22:00:00+01:00`),
    page && tag('MsgPgntn', text('PgNb', page[0]), text('LastPgInd', page[1])),
  );
  const body = tag(
    kind === '053' ? 'Stmt' : 'Ntfctn',
    text('Id', id),
    text(/^[A-Z]{2}/.test(account) ? 'Acct/Id/IBAN' : 'Acct/Id/Othr/Id', account),
    ...balances.map((amount, index) =>
      tag('Bal', text('Tp/CdOrPrtry/Cd', index ? 'CLBD' : 'OPBD'), amountOf(amount), directionOf(true)),
    ),
    entries.map((entry) => `${entryXml(entry, statement)}\n`).join(''),
  );
  const message = tag(kind === '053' ? 'BkToCstmrStmt' : 'BkToCstmrDbtCdtNtfctn', header, body);
  return `<?xml version="1.0" encoding="UTF-8"?>\n<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.${kind}.001.${version}">${message}</Document>\n`;
}

/** The debit of a bank file's transfer. */
export const debitOf = (transfer: {
  amount: string;
  endToEndId: string;
  holder: string;
  iban: string;
  reference: string;
}): Entry => ({
  amount: transfer.amount,
  id: transfer.endToEndId,
  name: transfer.holder,
  iban: transfer.iban,
  text: transfer.reference,
});

export function statementForm(content: string | Uint8Array<ArrayBuffer>, name = 'statement.xml'): FormData {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}
