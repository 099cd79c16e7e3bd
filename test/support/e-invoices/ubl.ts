import { completed, type InvoiceValues, type Party } from './values';
import { elementsOf, xmlFile } from './xml';

const OASIS = 'urn:oasis:names:specification:ubl:schema:xsd';

const [root, cac, cbc] = [elementsOf(''), elementsOf('cac:'), elementsOf('cbc:')];

const VAT = cac('TaxScheme', [cbc('ID', 'VAT')]);

const party = ({ name, taxNumber, address }: Party) =>
  cac('Party', [
    cac('PostalAddress', [
      cbc('StreetName', address?.street),
      cbc('CityName', address?.town),
      cbc('PostalZone', address?.postcode),
      cac('Country', [cbc('IdentificationCode', address?.country)]),
    ]),
    cac('PartyTaxScheme', taxNumber && [cbc('CompanyID', taxNumber), VAT]),
    cac('PartyLegalEntity', [cbc('RegistrationName', name)]),
  ]);

export function ublInvoice(values: InvoiceValues = {}) {
  const invoice = completed(values);
  const { creditNote, dueDate, currency } = invoice;
  const kind = creditNote ? 'CreditNote' : 'Invoice';
  const amount = (name: string, value: string | undefined) => cbc(name, value, { currencyID: currency });

  const rates = invoice.rates.map(({ rate, category, net, tax }) =>
    cac('TaxSubtotal', [
      amount('TaxableAmount', net),
      amount('TaxAmount', tax),
      cac('TaxCategory', [cbc('ID', category), cbc('Percent', rate), VAT]),
    ]),
  );
  const lines = invoice.lines.map((line, index) =>
    cac(`${kind}Line`, [
      cbc('ID', String(index + 1)),
      cbc(creditNote ? 'CreditedQuantity' : 'InvoicedQuantity', line.quantity, { unitCode: line.unit }),
      amount('LineExtensionAmount', line.net),
      cac('OrderLineReference', [
        cbc('LineID', line.orderLine),
        cac('OrderReference', [cbc('ID', line.orderReference)]),
      ]),
      cac('Item', [
        cbc('Name', line.description),
        cac('ClassifiedTaxCategory', [cbc('ID', line.category), cbc('Percent', line.rate), VAT]),
      ]),
      cac('Price', [amount('PriceAmount', line.unitPrice)]),
    ]),
  );
  const content = [
    cbc('CustomizationID', 'urn:cen.eu:en16931:2017'),
    cbc('ID', invoice.number),
    cbc('IssueDate', invoice.issuedOn),
    cbc('DueDate', creditNote ? '' : dueDate),
    cbc(`${kind}TypeCode`, invoice.typeCode),
    cbc('Note', invoice.note),
    cbc('DocumentCurrencyCode', currency),
    cac('OrderReference', [cbc('ID', invoice.orderReference)]),
    ...(invoice.earlierInvoices ?? []).map((number) =>
      cac('BillingReference', [cac('InvoiceDocumentReference', [cbc('ID', number)])]),
    ),
    cac('AccountingSupplierParty', [party(invoice.seller)]),
    cac('AccountingCustomerParty', [party(invoice.buyer)]),
    cac('PaymentMeans', [
      cbc('PaymentMeansCode', invoice.paymentMeans),
      cbc('PaymentDueDate', creditNote ? dueDate : ''),
      cbc('PaymentID', invoice.paymentReference),
      cac('PayeeFinancialAccount', [cbc('ID', invoice.iban)]),
    ]),
    cac('PaymentTerms', [cbc('Note', invoice.terms)]),
    cac('TaxTotal', [amount('TaxAmount', invoice.tax), ...rates]),
    cac('LegalMonetaryTotal', [
      amount('LineExtensionAmount', invoice.net),
      amount('TaxExclusiveAmount', invoice.net),
      amount('TaxInclusiveAmount', invoice.total),
      amount('PrepaidAmount', invoice.prepaid),
      amount('PayableAmount', invoice.payable),
    ]),
    ...lines,
  ];
  return xmlFile(
    root(kind, content, {
      xmlns: `${OASIS}:${kind}-2`,
      'xmlns:cac': `${OASIS}:CommonAggregateComponents-2`,
      'xmlns:cbc': `${OASIS}:CommonBasicComponents-2`,
    }),
  );
}
