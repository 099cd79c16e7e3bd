import { plainPdf } from '../../../dev/plain-pdf';
import { completed, type InvoiceValues, type Party } from './values';
import { elementsOf, xmlFile } from './xml';

type Invoice = ReturnType<typeof completed>;

const UNECE = 'urn:un:unece:uncefact:data:standard';

const [rsm, ram, udt] = [elementsOf('rsm:'), elementsOf('ram:'), elementsOf('udt:')];

const date = (name: string, day: string | undefined) =>
  ram(name, [udt('DateTimeString', day?.replaceAll('-', ''), { format: '102' })]);

const party = ({ name, taxNumber, address }: Party) => [
  ram('Name', name),
  ram('PostalTradeAddress', [
    ram('PostcodeCode', address?.postcode),
    ram('LineOne', address?.street),
    ram('CityName', address?.town),
    ram('CountryID', address?.country),
  ]),
  ram('SpecifiedTaxRegistration', [ram('ID', taxNumber, { schemeID: 'VA' })]),
];

const lineItem = (line: Invoice['lines'][number], index: number) =>
  ram('IncludedSupplyChainTradeLineItem', [
    ram('AssociatedDocumentLineDocument', [ram('LineID', String(index + 1))]),
    ram('SpecifiedTradeProduct', [ram('Name', line.description)]),
    ram('SpecifiedLineTradeAgreement', [
      ram('BuyerOrderReferencedDocument', [
        ram('IssuerAssignedID', line.orderReference),
        ram('LineID', line.orderLine),
      ]),
      ram('NetPriceProductTradePrice', [ram('ChargeAmount', line.unitPrice)]),
    ]),
    ram('SpecifiedLineTradeDelivery', [ram('BilledQuantity', line.quantity, { unitCode: line.unit })]),
    ram('SpecifiedLineTradeSettlement', [
      ram('ApplicableTradeTax', [
        ram('TypeCode', 'VAT'),
        ram('CategoryCode', line.category),
        ram('RateApplicablePercent', line.rate),
      ]),
      ram('SpecifiedTradeSettlementLineMonetarySummation', [ram('LineTotalAmount', line.net)]),
    ]),
  ]);

const settlement = (invoice: Invoice) => [
  ram('PaymentReference', invoice.paymentReference),
  ram('InvoiceCurrencyCode', invoice.currency),
  ram('SpecifiedTradeSettlementPaymentMeans', [
    ram('TypeCode', invoice.paymentMeans),
    ram('PayeePartyCreditorFinancialAccount', [ram('IBANID', invoice.iban)]),
  ]),
  ...invoice.rates.map(({ rate, category, net, tax }) =>
    ram('ApplicableTradeTax', [
      ram('CalculatedAmount', tax),
      ram('TypeCode', 'VAT'),
      ram('BasisAmount', net),
      ram('CategoryCode', category),
      ram('RateApplicablePercent', rate),
    ]),
  ),
  ram('SpecifiedTradePaymentTerms', [ram('Description', invoice.terms), date('DueDateDateTime', invoice.dueDate)]),
  ram('SpecifiedTradeSettlementHeaderMonetarySummation', [
    ram('LineTotalAmount', invoice.net),
    ram('TaxBasisTotalAmount', invoice.net),
    ram('TaxTotalAmount', invoice.tax, { currencyID: invoice.currency }),
    ram('GrandTotalAmount', invoice.total),
    ram('TotalPrepaidAmount', invoice.prepaid),
    ram('DuePayableAmount', invoice.payable),
  ]),
  ...(invoice.earlierInvoices ?? []).map((number) =>
    ram('InvoiceReferencedDocument', [ram('IssuerAssignedID', number)]),
  ),
];

export function ciiInvoice(values: InvoiceValues = {}) {
  const invoice = completed(values);
  const content = [
    rsm('ExchangedDocumentContext', [
      ram('GuidelineSpecifiedDocumentContextParameter', [ram('ID', 'urn:cen.eu:en16931:2017')]),
    ]),
    rsm('ExchangedDocument', [
      ram('ID', invoice.number),
      ram('TypeCode', invoice.typeCode),
      date('IssueDateTime', invoice.issuedOn),
      ram('IncludedNote', [ram('Content', invoice.note)]),
    ]),
    rsm('SupplyChainTradeTransaction', [
      ...invoice.lines.map(lineItem),
      ram('ApplicableHeaderTradeAgreement', [
        ram('SellerTradeParty', party(invoice.seller)),
        ram('BuyerTradeParty', party(invoice.buyer)),
        ram('BuyerOrderReferencedDocument', [ram('IssuerAssignedID', invoice.orderReference)]),
      ]),
      '<ram:ApplicableHeaderTradeDelivery/>',
      ram('ApplicableHeaderTradeSettlement', settlement(invoice)),
    ]),
  ];
  return xmlFile(
    rsm('CrossIndustryInvoice', content, {
      'xmlns:rsm': `${UNECE}:CrossIndustryInvoice:100`,
      'xmlns:ram': `${UNECE}:ReusableAggregateBusinessInformationEntity:100`,
      'xmlns:udt': `${UNECE}:UnqualifiedDataType:100`,
    }),
  );
}

/** A page that shows the invoice, with its CII embedded. It lacks the PDF/A metadata of a real one. */
export function facturXInvoice(values: InvoiceValues = {}) {
  const { seller, buyer, creditNote, number, issuedOn, orderReference, lines, tax, total, currency } =
    completed(values);
  const page = [
    seller.name,
    `${creditNote ? 'Credit note' : 'Invoice'} ${number}`,
    `Date: ${issuedOn}`,
    `Billed to: ${buyer.name}`,
    orderReference ? `Order: ${orderReference}` : '',
    ...lines.map((line) => `${line.quantity} × ${line.description}: ${line.net}`),
    `Tax: ${tax}`,
    `Total: ${total} ${currency}`,
  ];
  return plainPdf(page, { 'factur-x.xml': ciiInvoice(values) });
}
