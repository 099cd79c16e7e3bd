import type { StatedCharge, StatedInvoice, StatedLine, StatedParty, StatedTerms } from '@countersign/core';
import type { PathTable } from './path-table';

const NAMES = {
  document: 'ExchangedDocument',
  transaction: 'SupplyChainTradeTransaction',
  headerTrade: 'ApplicableHeaderTrade',
  lineTrade: 'SpecifiedLineTrade',
  headerSums: 'SpecifiedTradeSettlementHeaderMonetarySummation',
  lineSums: 'SpecifiedTradeSettlementLineMonetarySummation',
  documentId: 'IssuerAssignedID',
  percent: 'RateApplicablePercent',
};
type Names = typeof NAMES;

/** ZUGFeRD 1 has the same structure under older names. */
const OLDER_NAMES: Names = {
  document: 'HeaderExchangedDocument',
  transaction: 'SpecifiedSupplyChainTradeTransaction',
  headerTrade: 'ApplicableSupplyChainTrade',
  lineTrade: 'SpecifiedSupplyChainTrade',
  headerSums: 'SpecifiedTradeSettlementMonetarySummation',
  lineSums: 'SpecifiedTradeSettlementMonetarySummation',
  documentId: 'ID',
  percent: 'ApplicablePercent',
};

/** The draft of ZUGFeRD 1 has no element inside a date's. */
const date = (path: string) => [`${path}/DateTimeString`, path];

const PARTY: PathTable<StatedParty> = {
  name: 'Name',
  tradingName: 'SpecifiedLegalOrganization/TradingBusinessName',
  registerId: 'SpecifiedLegalOrganization/ID',
  taxIds: { each: 'SpecifiedTaxRegistration/ID', fields: { id: '.', scheme: '@schemeID' } },
  otherIds: { each: ['ID', 'GlobalID'], fields: { id: '.', scheme: '@schemeID' } },
  email: 'DefinedTradeContact/EmailURIUniversalCommunication/URIID',
  streets: {
    each: ['LineOne', 'LineTwo', 'LineThree'].map((part) => `PostalTradeAddress/${part}`),
    fields: { text: '.' },
  },
  postcode: 'PostalTradeAddress/PostcodeCode',
  town: 'PostalTradeAddress/CityName',
  country: 'PostalTradeAddress/CountryID',
};

const TERMS: PathTable<StatedTerms> = {
  text: 'Description',
  dueDate: date('DueDateDateTime'),
  discountPercent: 'ApplicableTradePaymentDiscountTerms/CalculationPercent',
  discountBase: 'ApplicableTradePaymentDiscountTerms/BasisAmount',
  discountFrom: date('ApplicableTradePaymentDiscountTerms/BasisDateTime'),
  discountPeriod: 'ApplicableTradePaymentDiscountTerms/BasisPeriodMeasure',
  discountPeriodUnit: 'ApplicableTradePaymentDiscountTerms/BasisPeriodMeasure/@unitCode',
  discountUntil: [],
};

const chargeTable = (percent: string): PathTable<StatedCharge> => ({
  isCharge: ['ChargeIndicator/Indicator', 'ChargeIndicator/IndicatorString'],
  reason: ['Reason', 'Description'],
  net: ['ActualAmount', 'AppliedAmount'],
  taxRate: [`CategoryTradeTax/${percent}`, `AppliedTradeTax/${percent}`],
});

const lineTable = ({ lineTrade, lineSums, documentId, percent }: Names): PathTable<StatedLine> => ({
  id: 'AssociatedDocumentLineDocument/LineID',
  parentId: 'AssociatedDocumentLineDocument/ParentLineID',
  subtype: 'AssociatedDocumentLineDocument/LineStatusReasonCode',
  note: 'AssociatedDocumentLineDocument/IncludedNote/Content',
  name: 'SpecifiedTradeProduct/Name',
  description: 'SpecifiedTradeProduct/Description',
  itemNumber: 'SpecifiedTradeProduct/SellerAssignedID',
  quantity: `${lineTrade}Delivery/BilledQuantity`,
  unit: `${lineTrade}Delivery/BilledQuantity/@unitCode`,
  price: `${lineTrade}Agreement/NetPriceProductTradePrice/ChargeAmount`,
  pricePer: `${lineTrade}Agreement/NetPriceProductTradePrice/BasisQuantity`,
  grossPricePer: `${lineTrade}Agreement/GrossPriceProductTradePrice/BasisQuantity`,
  net: `${lineTrade}Settlement/${lineSums}/LineTotalAmount`,
  charges: { each: `${lineTrade}Settlement/SpecifiedTradeAllowanceCharge`, fields: chargeTable(percent) },
  taxRate: `${lineTrade}Settlement/ApplicableTradeTax/${percent}`,
  orderLine: `${lineTrade}Agreement/BuyerOrderReferencedDocument/LineID`,
  orderReference: `${lineTrade}Agreement/BuyerOrderReferencedDocument/${documentId}`,
});

function invoiceTable(names: Names): PathTable<StatedInvoice> {
  const { document, transaction, headerTrade, headerSums, documentId, percent } = names;
  const agreement = `${transaction}/${headerTrade}Agreement`;
  const delivery = `${transaction}/${headerTrade}Delivery`;
  const settlement = `${transaction}/${headerTrade}Settlement`;
  const sums = `${settlement}/${headerSums}`;
  return {
    number: `${document}/ID`,
    typeCode: `${document}/TypeCode`,
    issuedOn: date(`${document}/IssueDateTime`),
    dueDate: [],
    currency: [`${settlement}/InvoiceCurrencyCode`, `${sums}/GrandTotalAmount/@currencyID`],
    notes: { each: `${document}/IncludedNote/Content`, fields: { text: '.' } },

    net: `${sums}/TaxBasisTotalAmount`,
    total: `${sums}/GrandTotalAmount`,
    prepaid: `${sums}/TotalPrepaidAmount`,
    rounding: `${sums}/RoundingAmount`,
    payable: `${sums}/DuePayableAmount`,
    taxTotals: { each: `${sums}/TaxTotalAmount`, fields: { tax: '.', currency: '@currencyID' } },
    taxRates: {
      each: `${settlement}/ApplicableTradeTax`,
      fields: {
        rate: percent,
        category: 'CategoryCode',
        net: 'BasisAmount',
        tax: 'CalculatedAmount',
        currency: 'CalculatedAmount/@currencyID',
        exemptionReason: 'ExemptionReason',
      },
    },
    charges: {
      each: [`${settlement}/SpecifiedTradeAllowanceCharge`, `${settlement}/SpecifiedLogisticsServiceCharge`],
      fields: chargeTable(percent),
    },

    sellers: { each: `${agreement}/SellerTradeParty`, fields: PARTY },
    buyers: { each: `${agreement}/BuyerTradeParty`, fields: PARTY },

    orderReference: `${agreement}/BuyerOrderReferencedDocument/${documentId}`,
    buyerReference: [`${agreement}/BuyerReference`, `${agreement}/BuyerReferenceID`],
    deliveryNote: [
      `${delivery}/DespatchAdviceReferencedDocument/${documentId}`,
      `${delivery}/DeliveryNoteReferencedDocument/${documentId}`,
    ],
    deliveredOn: date(`${delivery}/ActualDeliverySupplyChainEvent/OccurrenceDateTime`),
    periodFrom: date(`${settlement}/BillingSpecifiedPeriod/StartDateTime`),
    periodTo: date(`${settlement}/BillingSpecifiedPeriod/EndDateTime`),
    earlierInvoices: {
      each: [
        `${settlement}/InvoiceReferencedDocument`,
        `${settlement}/SpecifiedAdvancePayment/InvoiceSpecifiedReferencedDocument`,
      ],
      fields: { number: documentId, issuedOn: 'FormattedIssueDateTime/DateTimeString' },
    },
    attachments: {
      each: `${agreement}/AdditionalReferencedDocument/AttachmentBinaryObject`,
      fields: { name: '@filename' },
    },

    payeeName: `${settlement}/PayeeTradeParty/Name`,
    paymentReference: `${settlement}/PaymentReference`,
    paymentMeans: {
      each: `${settlement}/SpecifiedTradeSettlementPaymentMeans`,
      fields: {
        code: 'TypeCode',
        account: ['PayeePartyCreditorFinancialAccount/IBANID', 'PayeePartyCreditorFinancialAccount/ProprietaryID'],
        holder: 'PayeePartyCreditorFinancialAccount/AccountName',
        bic: 'PayeeSpecifiedCreditorFinancialInstitution/BICID',
      },
    },
    terms: { each: `${settlement}/SpecifiedTradePaymentTerms`, fields: TERMS },

    lines: { each: `${transaction}/IncludedSupplyChainTradeLineItem`, fields: lineTable(names) },
  };
}

export const CII = invoiceTable(NAMES);
export const ZUGFERD_1 = invoiceTable(OLDER_NAMES);
