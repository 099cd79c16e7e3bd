// The business terms of EN 16931 as a file spells them, whichever syntax it uses. No text is empty.

type Texts<Name extends string> = Partial<Record<Name, string>>;

export type StatedParty = Texts<'name' | 'tradingName' | 'registerId' | 'email' | 'postcode' | 'town' | 'country'> & {
  streets: Texts<'text'>[];
  taxIds: Texts<'id' | 'scheme'>[];
  otherIds: Texts<'id' | 'scheme'>[];
};

export type StatedTerms = Texts<
  | 'text'
  | 'dueDate'
  | 'discountPercent'
  | 'discountBase'
  | 'discountFrom'
  | 'discountPeriod'
  | 'discountPeriodUnit'
  | 'discountUntil'
>;

export type StatedCharge = Texts<'isCharge' | 'reason' | 'net' | 'taxRate'>;

export type StatedLine = Texts<
  | 'id'
  | 'parentId'
  | 'subtype'
  | 'name'
  | 'description'
  | 'note'
  | 'itemNumber'
  | 'quantity'
  | 'unit'
  | 'price'
  | 'pricePer'
  | 'grossPricePer'
  | 'net'
  | 'taxRate'
  | 'orderLine'
  | 'orderReference'
> & { charges: StatedCharge[] };

export type StatedInvoice = Texts<
  | 'number'
  | 'typeCode'
  | 'issuedOn'
  | 'dueDate'
  | 'currency'
  | 'net'
  | 'total'
  | 'prepaid'
  | 'rounding'
  | 'payable'
  | 'orderReference'
  | 'buyerReference'
  | 'deliveryNote'
  | 'deliveredOn'
  | 'periodFrom'
  | 'periodTo'
  | 'payeeName'
  | 'paymentReference'
> & {
  sellers: StatedParty[];
  buyers: StatedParty[];
  taxTotals: Texts<'tax' | 'currency'>[];
  taxRates: Texts<'rate' | 'category' | 'net' | 'tax' | 'currency' | 'exemptionReason'>[];
  charges: StatedCharge[];
  earlierInvoices: Texts<'number' | 'issuedOn'>[];
  paymentMeans: Texts<'code' | 'account' | 'holder' | 'bic'>[];
  terms: StatedTerms[];
  notes: Texts<'text'>[];
  attachments: Texts<'name'>[];
  lines: StatedLine[];
};
