import { NOTHING_READ } from '@countersign/core';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { plainPdf } from '../../../../../dev/plain-pdf';
import { ciiInvoice, facturXInvoice, ublInvoice } from '../../../../../test/support/e-invoices';
import { documentIn, documentsIn } from '../../../../../test/support/invoice-reading';
import { SAMPLES, zip } from '../../../../../test/support/sample-files';

const ADDRESS = { street: 'Hafenstraße 1', postcode: '20457', town: 'Hamburg', country: 'DE' };
const VALUES = {
  number: '0012',
  dueDate: '2031-04-09',
  seller: { name: 'Müller & <Söhne>', taxNumber: 'DE123456789', address: ADDRESS },
  buyer: { name: 'Aldergate Works', taxNumber: 'NL000099998B57' },
  orderReference: 'PR-2031-0001',
  lines: [
    { description: 'Vice', quantity: '4', unitPrice: '250', orderLine: '2', orderReference: 'PR-2031-0002' },
    { description: 'Tea', quantity: '2.5', unit: 'KGM', unitPrice: '40.004', taxRate: '7' },
  ],
  prepaid: '300',
  earlierInvoices: ['A-7'],
  iban: 'DE02 1203 0000 0000 2020 51',
  paymentReference: 'RF18539007547034',
  discount: { percent: '2', days: 10 },
  note: 'Freight is free above 500 €',
};

const zugferd1Invoice = (values) =>
  String(ciiInvoice(values))
    .replace(/urn:[\w:]+:CrossIndustryInvoice:100/, 'urn:ferd:CrossIndustryDocument:invoice:1p0')
    .replaceAll(':CrossIndustryInvoice', ':CrossIndustryDocument')
    .replaceAll(':ExchangedDocument>', ':HeaderExchangedDocument>')
    .replaceAll(':SupplyChainTradeTransaction', ':SpecifiedSupplyChainTradeTransaction')
    .replace(/(Header|Line)Trade/g, 'SupplyChainTrade')
    .replace(/(Header|Line)(?=Monetary)|IssuerAssigned|Rate(?=Applicable)/g, '');

const FORMATS = Object.entries({
  UBL: ublInvoice,
  CII: ciiInvoice,
  'Factur-X': facturXInvoice,
  'ZUGFeRD 1': zugferd1Invoice,
});

test.for(FORMATS)('an invoice and a credit note in %s are read in full', async ([, build]) => {
  const line = { charges: [], details: null, itemNumber: null, orderLine: null, orderReference: null };
  const { source, read, original } = await documentIn(build(VALUES));
  expect(source).toBe('e_invoice');
  expect(original.bytes.equals(Buffer.from(build(VALUES)))).toBe(true);
  expect(read).toEqual({
    ...NOTHING_READ,
    invoiceNumber: '0012',
    typeCode: '380',
    issuedOn: '2031-03-10',
    dueDate: '2031-04-09',
    currency: 'EUR',
    net: '1100.01',
    tax: '197.00',
    total: '1297.01',
    prepaid: '300.00',
    payable: '997.01',
    taxRates: [
      { rate: '19', category: 'S', net: '1000.00', tax: '190.00', exemptionReason: null },
      { rate: '7', category: 'S', net: '100.01', tax: '7.00', exemptionReason: null },
    ],
    sellerName: 'Müller & <Söhne>',
    sellerTaxNumber: 'DE123456789',
    sellerAddress: ADDRESS,
    buyerName: 'Aldergate Works',
    buyerTaxNumber: 'NL000099998B57',
    orderReference: 'PR-2031-0001',
    earlierInvoices: [{ invoiceNumber: 'A-7', issuedOn: null }],
    iban: 'DE02120300000000202051',
    accounts: [{ number: 'DE02120300000000202051', isIban: true, holder: null, bic: null }],
    paymentReference: 'RF18539007547034',
    discounts: [{ percent: '2', until: '2031-03-20', base: null }],
    notes: [VALUES.note],
    lines: [
      { ...line, ...VALUES.lines[0], unit: 'H87', unitPrice: '250.00', net: '1000.00', taxRate: '19' },
      { ...line, ...VALUES.lines[1], net: '100.01' },
    ],
  });

  expect((await documentIn(build({ ...VALUES, creditNote: true }))).read).toMatchObject({
    creditNote: true,
    dueDate: '2031-04-09',
    total: '-1297.01',
    tax: '-197.00',
    payable: '-997.01',
    lines: [{ quantity: '-4', unit: 'H87', net: '-1000.00' }, { net: '-100.01' }],
  });
});

test('a line’s allowances are kept apart from those on the whole invoice', async () => {
  const inUbl = (isCharge, net) =>
    `<cac:AllowanceCharge><cbc:ChargeIndicator>${isCharge}</cbc:ChargeIndicator><cbc:Amount>${net}</cbc:Amount></cac:AllowanceCharge>`;
  const inCii = (isCharge, net) =>
    `<ram:SpecifiedTradeAllowanceCharge><ram:ChargeIndicator><udt:Indicator>${isCharge}</udt:Indicator></ram:ChargeIndicator>
     <ram:ActualAmount>${net}</ram:ActualAmount></ram:SpecifiedTradeAllowanceCharge>`;
  const files = [
    String(ublInvoice())
      .replace('<cac:TaxTotal>', `${inUbl(true, 9)}$&`)
      .replace('<cac:Item>', `${inUbl(false, 5)}$&`),
    String(ciiInvoice())
      .replace('<ram:SpecifiedTradeSettlementHeader', `${inCii(true, 9)}$&`)
      .replace('<ram:SpecifiedTradeSettlementLine', `${inCii(false, 5)}$&`),
  ];
  for (const file of files)
    expect((await documentIn(file)).read).toMatchObject({
      charges: [{ net: '9.00' }],
      lines: [{ charges: [{ net: '-5.00' }] }],
    });
});

test('encodings, prefixes, CDATA and a Peppol envelope make no difference', async () => {
  const xml = String(ublInvoice(VALUES));
  const body = xml.replace(/<\?.*\?>/, '');
  const spellings = [
    `\ufeff${xml}`,
    `\r\n${xml}`,
    body,
    iconv.encode(xml.replace('UTF-8', 'windows-1252'), 'windows-1252'),
    ...['utf-16le', 'utf-16be', 'utf-8'].map((encoding) =>
      iconv.encode(xml.replace('UTF-8', 'UTF-16'), encoding, { addBOM: encoding !== 'utf-8' }),
    ),
    xml.replaceAll('cbc', 'ns2'),
    xml.replace('>0012<', '>\n 00<!-- a remark --><![CDATA[12]]> <'),
    `<StandardBusinessDocument><StandardBusinessDocumentHeader><ID>9</ID></StandardBusinessDocumentHeader>${body}</StandardBusinessDocument>`,
  ];
  const { read } = await documentIn(xml);
  for (const spelling of spellings) expect(await documentIn(spelling)).toMatchObject({ read });
});

test('the invoice in a PDF is found among other attachments, and never swapped for one of them', async () => {
  const others = {
    'hours.xml': Buffer.from('<hours/>'),
    'photo.png': SAMPLES.png,
    'old.xml': ublInvoice({ number: 'OLD' }),
  };
  const inPdf = (attachments) => documentIn(plainPdf(['Thank you for your order'], { ...others, ...attachments }));

  expect((await inPdf({ 'ZUGFeRD-invoice.xml': ciiInvoice({ number: 'NEW' }) })).read.invoiceNumber).toBe('NEW');
  expect((await inPdf({})).read.invoiceNumber).toBe('OLD');
  expect(await inPdf({ 'factur-x.xml': ciiInvoice().subarray(0, 900) })).toMatchObject({
    source: 'text',
    read: { invoiceNumber: null },
    embeddedProblem: { code: 'invoiceFile.xml.damaged' },
  });
});

test('an ordinary PDF is read from its text', async () => {
  const pdf = plainPdf(['Invoice no. 412', 'Date: 8 January 2027', 'Total EUR 119.00', 'Your order PR 2027/23']);
  expect(await documentIn(pdf)).toMatchObject({
    source: 'text',
    read: { invoiceNumber: '412', issuedOn: '2027-01-08', total: '119.00', orderReference: 'PR-2027-0023' },
  });
});

test('a ZIP gives each of its files by its content, and skips what is no document', async () => {
  const archive = zip({
    'March/': '',
    'March/a.xml': ublInvoice(),
    'March/.DS_Store': 'view',
    '__MACOSX/March/._a.xml': 'fork',
    'March\\cut.xml': ublInvoice().subarray(0, 700),
    '../b.PDF': facturXInvoice(),
    'scan.pdf': SAMPLES.pdf,
    'photo.jpg': SAMPLES.png,
  });
  expect(await documentsIn(archive)).toMatchObject([
    { name: 'a.xml', source: 'e_invoice', original: { extension: 'xml', mimeType: 'application/xml' } },
    { name: 'cut.xml', problem: expect.stringContaining('damaged or cut off') },
    { name: 'b.PDF', source: 'e_invoice', original: { extension: 'pdf', mimeType: 'application/pdf' } },
    { name: 'scan.pdf', source: 'scan', read: NOTHING_READ },
    { name: 'photo.jpg', source: 'scan', read: NOTHING_READ, original: { extension: 'png', mimeType: 'image/png' } },
  ]);
});
