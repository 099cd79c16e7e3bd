import type { StatedCharge, StatedInvoice, StatedLine, StatedParty } from '@countersign/core';
import type { PathTable } from './path-table';

const PARTY: PathTable<StatedParty> = {
  name: 'PartyLegalEntity/RegistrationName',
  tradingName: 'PartyName/Name',
  registerId: 'PartyLegalEntity/CompanyID',
  taxIds: { each: 'PartyTaxScheme', fields: { id: 'CompanyID', scheme: 'TaxScheme/ID' } },
  otherIds: { each: 'PartyIdentification/ID', fields: { id: '.', scheme: '@schemeID' } },
  email: 'Contact/ElectronicMail',
  streets: {
    each: ['StreetName', 'AdditionalStreetName', 'BuildingNumber', 'AddressLine/Line'].map(
      (part) => `PostalAddress/${part}`,
    ),
    fields: { text: '.' },
  },
  postcode: 'PostalAddress/PostalZone',
  town: 'PostalAddress/CityName',
  country: 'PostalAddress/Country/IdentificationCode',
};

const CHARGE: PathTable<StatedCharge> = {
  isCharge: 'ChargeIndicator',
  reason: 'AllowanceChargeReason',
  net: 'Amount',
  taxRate: 'TaxCategory/Percent',
};

/** A line's amount includes its `SubInvoiceLine`s, so those are not read. */
const LINE: PathTable<StatedLine> = {
  id: 'ID',
  parentId: [],
  subtype: [],
  name: 'Item/Name',
  description: 'Item/Description',
  note: 'Note',
  itemNumber: 'Item/SellersItemIdentification/ID',
  quantity: ['InvoicedQuantity', 'CreditedQuantity'],
  unit: ['InvoicedQuantity/@unitCode', 'CreditedQuantity/@unitCode'],
  price: 'Price/PriceAmount',
  pricePer: 'Price/BaseQuantity',
  grossPricePer: [],
  net: 'LineExtensionAmount',
  charges: { each: 'AllowanceCharge', fields: CHARGE },
  taxRate: 'Item/ClassifiedTaxCategory/Percent',
  orderLine: 'OrderLineReference/LineID',
  orderReference: 'OrderLineReference/OrderReference/ID',
};

/** For both `Invoice` and `CreditNote`. */
export const UBL: PathTable<StatedInvoice> = {
  number: 'ID',
  typeCode: ['InvoiceTypeCode', 'CreditNoteTypeCode'],
  issuedOn: 'IssueDate',
  dueDate: ['DueDate', 'PaymentMeans/PaymentDueDate'],
  currency: ['DocumentCurrencyCode', 'LegalMonetaryTotal/PayableAmount/@currencyID'],
  notes: { each: ['Note', 'Annotation/AnnotationContent'], fields: { text: '.' } },

  net: 'LegalMonetaryTotal/TaxExclusiveAmount',
  total: 'LegalMonetaryTotal/TaxInclusiveAmount',
  prepaid: 'LegalMonetaryTotal/PrepaidAmount',
  rounding: 'LegalMonetaryTotal/PayableRoundingAmount',
  payable: 'LegalMonetaryTotal/PayableAmount',
  taxTotals: { each: 'TaxTotal/TaxAmount', fields: { tax: '.', currency: '@currencyID' } },
  taxRates: {
    each: 'TaxTotal/TaxSubtotal',
    fields: {
      rate: ['Percent', 'TaxCategory/Percent'],
      category: 'TaxCategory/ID',
      net: 'TaxableAmount',
      tax: 'TaxAmount',
      currency: 'TaxAmount/@currencyID',
      exemptionReason: 'TaxCategory/TaxExemptionReason',
    },
  },
  charges: { each: 'AllowanceCharge', fields: CHARGE },

  sellers: { each: 'AccountingSupplierParty/Party', fields: PARTY },
  buyers: { each: 'AccountingCustomerParty/Party', fields: PARTY },

  orderReference: 'OrderReference/ID',
  buyerReference: ['BuyerReference', 'BuyerAssignedReference/BuyerReference'],
  deliveryNote: 'DespatchDocumentReference/ID',
  deliveredOn: 'Delivery/ActualDeliveryDate',
  periodFrom: 'InvoicePeriod/StartDate',
  periodTo: 'InvoicePeriod/EndDate',
  earlierInvoices: {
    each: 'BillingReference/InvoiceDocumentReference',
    fields: { number: 'ID', issuedOn: 'IssueDate' },
  },
  attachments: {
    each: 'AdditionalDocumentReference/Attachment/EmbeddedDocumentBinaryObject',
    fields: { name: '@filename' },
  },

  payeeName: 'PayeeParty/PartyName/Name',
  paymentReference: 'PaymentMeans/PaymentID',
  paymentMeans: {
    each: 'PaymentMeans',
    fields: {
      code: 'PaymentMeansCode',
      account: 'PayeeFinancialAccount/ID',
      holder: 'PayeeFinancialAccount/Name',
      bic: [
        'PayeeFinancialAccount/FinancialInstitutionBranch/ID',
        'PayeeFinancialAccount/FinancialInstitutionBranch/FinancialInstitution/ID',
      ],
    },
  },
  terms: {
    each: 'PaymentTerms',
    fields: {
      text: 'Note',
      dueDate: 'PaymentDueDate',
      discountPercent: 'SettlementDiscountPercent',
      discountUntil: 'SettlementPeriod/EndDate',
      discountBase: [],
      discountFrom: [],
      discountPeriod: [],
      discountPeriodUnit: [],
    },
  },

  lines: { each: ['InvoiceLine', 'CreditNoteLine'], fields: LINE },
};
