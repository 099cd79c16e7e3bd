import {
  leavesEea,
  sum,
  toDecimal,
  toTimestamp,
  type Day,
  type Instant,
  type Money,
  type StructuredReference,
  type TransferAccount,
} from '@countersign/core';
import { create } from 'xmlbuilder';
import type { SepaAddress } from './sepa-text';

interface SepaTransfer {
  endToEndId: string;
  account: TransferAccount;
  amount: Money;
  reference: StructuredReference | null;
  /** Sent only without a structured reference. */
  text: string;
}

export interface SepaFile {
  messageId: string;
  madeAt: Instant;
  executeOn: Day;
  payer: TransferAccount;
  address: SepaAddress | null;
  transfers: readonly SepaTransfer[];
}

const NAMESPACE = 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09';

function remittance({ reference, text }: SepaTransfer) {
  if (!reference) return { Ustrd: text };
  const Tp = { CdOrPrtry: { Cd: 'SCOR' }, Issr: reference.scheme === 'belgian' ? 'BBA' : 'ISO' };
  return { Strd: { CdtrRefInf: { Tp, Ref: reference.value } } };
}

function creditTransfer(transfer: SepaTransfer) {
  const { endToEndId, account, amount } = transfer;
  return {
    PmtId: { EndToEndId: endToEndId },
    Amt: { InstdAmt: { '@Ccy': amount.currency, '#text': toDecimal(amount) } },
    // Banks refuse a placeholder for the supplier's bank, but need one for the payer's.
    ...(account.bic && { CdtrAgt: { FinInstnId: { BICFI: account.bic } } }),
    Cdtr: { Nm: account.sepaName },
    CdtrAcct: { Id: { IBAN: account.iban } },
    RmtInf: remittance(transfer),
  };
}

/** A SEPA credit transfer, ISO 20022 pain.001.001.09, for at least one transfer in euros. */
export function writePain001({ messageId, madeAt, executeOn, payer, address, transfers }: SepaFile): string {
  const amounts = transfers.map(({ amount }) => amount);
  const totals = { NbOfTxs: transfers.length, CtrlSum: toDecimal(sum(amounts, 'EUR')) };
  const postalAddress = address &&
    transfers.some(({ account }) => leavesEea(payer, account)) && {
      PstlAdr: { TwnNm: address.town, Ctry: payer.iban.slice(0, 2), AdrLine: address.lines },
    };
  const CstmrCdtTrfInitn = {
    GrpHdr: {
      MsgId: messageId,
      CreDtTm: toTimestamp(madeAt).replace(/\.\d+/, ''),
      ...totals,
      InitgPty: { Nm: payer.sepaName },
    },
    PmtInf: {
      PmtInfId: messageId,
      PmtMtd: 'TRF',
      // Asks for an entry for each transfer on the statement. Many banks book one sum all the same.
      BtchBookg: 'false',
      ...totals,
      PmtTpInf: { SvcLvl: { Cd: 'SEPA' } },
      ReqdExctnDt: { Dt: executeOn },
      Dbtr: { Nm: payer.sepaName, ...postalAddress },
      DbtrAcct: { Id: { IBAN: payer.iban } },
      DbtrAgt: { FinInstnId: payer.bic ? { BICFI: payer.bic } : { Othr: { Id: 'NOTPROVIDED' } } },
      ChrgBr: 'SLEV',
      CdtTrfTxInf: transfers.map(creditTransfer),
    },
  };
  return create({ Document: { '@xmlns': NAMESPACE, CstmrCdtTrfInitn } }, { encoding: 'UTF-8' }).end({ pretty: true });
}
