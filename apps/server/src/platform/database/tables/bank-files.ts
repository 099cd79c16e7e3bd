import type { BankFileStatus, ByHandReason, Day, Instant, TransferItem, TransferStatus } from '@countersign/core';
import type { Bit, OfRequest } from './columns';

export interface BankFileTables {
  bankFiles: {
    id: string;
    /** Both its `MsgId` and its `PmtInfId`. */
    messageId: string;
    status: BankFileStatus;
    /** The company's account. */
    iban: string;
    executeOn: Day;
    madeOn: Day;
    /** This and `closedBy` are names. */
    madeBy: string;
    downloadedAt: Instant | null;
    closedAt: Instant | null;
    closedBy: string | null;
    comment: string | null;
    /** JSON of the requests that were left out, for the answer to a repeated call. */
    refused: string;
    /** Null if all of its transfers are to be entered by hand. */
    xml: string | null;
  };
  /** Each keeps the account as it was when the file was made. */
  bankTransfers: {
    /** The file's `messageId`, a hyphen and a number. */
    endToEndId: string;
    fileId: string;
    position: number;
    supplierId: string;
    holder: string;
    iban: string;
    bic: string | null;
    amount: number;
    currency: string;
    reference: string;
    /** Set on those that are not in the XML. */
    byHand: ByHandReason | null;
    newAccount: Bit;
    status: TransferStatus;
    paidOn: Day | null;
    /** The booking day of its debit on the first statement (camt.053) that showed one. */
    debitedOn: Day | null;
  };
  transferItems: OfRequest & Omit<TransferItem, 'amount' | 'discount'> & { amount: number; discount: number };
  /** One row, from a restore until finance has checked the bank for files that the backup did not hold. */
  uncheckedRestore: { id: 1; takenAt: Instant };
}
