// What a camt.053 or camt.054 file states, as the texts that stand in it.

type Texts<Name extends string> = Partial<Record<Name, string>>;

export type StatedAmount = Texts<'value' | 'currency'>;

/** What both an entry and each of its details may state. */
export interface StatedMovement extends Texts<'direction' | 'bankReference' | 'family' | 'subFamily'> {
  amount: StatedAmount[];
  instructed: StatedAmount[];
  charges: (StatedAmount & Texts<'included'>)[];
  /** Without a word on whether the amount includes them: those of version .02, or a total. */
  otherCharges: StatedAmount[];
  texts: Texts<'text'>[];
}

export interface StatedDetail
  extends
    StatedMovement,
    Texts<'endToEndId' | 'messageId' | 'batchId' | 'mandateId'>,
    Texts<'creditor' | 'creditorIban' | 'debtor' | 'debtorIban'> {
  returns: Texts<'code' | 'text'>[];
}

export interface StatedEntry extends StatedMovement, Texts<'status' | 'reversal' | 'bookedOn' | 'valueOn'> {
  batches: Texts<'messageId' | 'batchId' | 'count'>[];
  details: StatedDetail[];
}

type StatedPage = Texts<'page' | 'lastPage' | 'createdAt'>;

export interface StatedStatement extends StatedPage, Texts<'id' | 'account' | 'currency'> {
  balances: (StatedAmount & Texts<'type' | 'direction'>)[];
  entries: StatedEntry[];
}

export interface StatedMessage extends StatedPage {
  statements: StatedStatement[];
}

export interface StatedFile {
  camt053: StatedMessage[];
  camt054: StatedMessage[];
}
