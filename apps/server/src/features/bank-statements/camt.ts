import type { StatedAmount, StatedDetail, StatedEntry, StatedFile, StatedStatement } from '@countersign/core';
import type { PathTable } from '../invoice-reading/xml/path-table';

// One table serves camt.053 and camt.054 from .02 on. Where versions differ, it lists each one's path.

const AMOUNT: PathTable<StatedAmount> = { value: '.', currency: '@Ccy' };
const AMOUNT_INSIDE = { value: 'Amt', currency: 'Amt@Ccy' };
const dayPaths = (element: string) => [`${element}/Dt`, `${element}/DtTm`];
const namePaths = (party: string) => [`RltdPties/${party}/Nm`, `RltdPties/${party}/Pty/Nm`];
const textsAt = (...each: string[]) => ({ each, fields: { text: '.' } });

const MOVEMENT = {
  direction: 'CdtDbtInd',
  family: 'BkTxCd/Domn/Fmly/Cd',
  subFamily: 'BkTxCd/Domn/Fmly/SubFmlyCd',
  amount: { each: ['Amt', 'AmtDtls/TxAmt/Amt'], fields: AMOUNT },
  instructed: { each: 'AmtDtls/InstdAmt/Amt', fields: AMOUNT },
  charges: { each: 'Chrgs/Rcrd', fields: { ...AMOUNT_INSIDE, included: 'ChrgInclInd' } },
  otherCharges: {
    each: 'Chrgs',
    fields: { value: ['Amt', 'TtlChrgsAndTaxAmt'], currency: ['Amt@Ccy', 'TtlChrgsAndTaxAmt@Ccy'] },
  },
};

const DETAIL: PathTable<StatedDetail> = {
  ...MOVEMENT,
  bankReference: 'Refs/AcctSvcrRef',
  endToEndId: 'Refs/EndToEndId',
  messageId: 'Refs/MsgId',
  batchId: 'Refs/PmtInfId',
  mandateId: 'Refs/MndtId',
  creditor: namePaths('Cdtr'),
  creditorIban: 'RltdPties/CdtrAcct/Id/IBAN',
  debtor: namePaths('Dbtr'),
  debtorIban: 'RltdPties/DbtrAcct/Id/IBAN',
  texts: textsAt(
    'RmtInf/Ustrd',
    'RmtInf/Strd/CdtrRefInf/Ref',
    'RmtInf/Strd/RfrdDocInf/Nb',
    'RmtInf/Strd/AddtlRmtInf',
    'AddtlTxInf',
  ),
  returns: { each: 'RtrInf', fields: { code: ['Rsn/Cd', 'Rsn/Prtry'], text: 'AddtlInf' } },
};

const ENTRY: PathTable<StatedEntry> = {
  ...MOVEMENT,
  bankReference: 'AcctSvcrRef',
  status: ['Sts', 'Sts/Cd'],
  reversal: 'RvslInd',
  bookedOn: dayPaths('BookgDt'),
  valueOn: dayPaths('ValDt'),
  texts: textsAt('AddtlNtryInf'),
  batches: { each: 'NtryDtls/Btch', fields: { messageId: 'MsgId', batchId: 'PmtInfId', count: 'NbOfTxs' } },
  details: { each: 'NtryDtls/TxDtls', fields: DETAIL },
};

const STATEMENT: PathTable<StatedStatement> = {
  id: 'Id',
  createdAt: 'CreDtTm',
  page: ['StmtPgntn/PgNb', 'NtfctnPgntn/PgNb'],
  lastPage: ['StmtPgntn/LastPgInd', 'NtfctnPgntn/LastPgInd'],
  account: ['Acct/Id/IBAN', 'Acct/Id/Othr/Id'],
  currency: 'Acct/Ccy',
  balances: { each: 'Bal', fields: { ...AMOUNT_INSIDE, type: 'Tp/CdOrPrtry/Cd', direction: 'CdtDbtInd' } },
  entries: { each: 'Ntry', fields: ENTRY },
};

/** The first element is the `Document`, or an envelope around it. */
const messages = (name: string, statement: string) => ({
  each: [name, `Document/${name}`],
  fields: {
    createdAt: 'GrpHdr/CreDtTm',
    page: 'GrpHdr/MsgPgntn/PgNb',
    lastPage: 'GrpHdr/MsgPgntn/LastPgInd',
    statements: { each: statement, fields: STATEMENT },
  },
});

export const CAMT: PathTable<StatedFile> = {
  camt053: messages('BkToCstmrStmt', 'Stmt'),
  camt054: messages('BkToCstmrDbtCdtNtfctn', 'Ntfctn'),
};
