import { expect, test } from 'vitest';
import { approvedPurchase, FAY } from '../../../../test/support/approved-purchase';
import { t } from '../../../../test/support/english';
import { DAY } from '../calendar';
import { TypedInvoice } from '../finance/form-schemas';
import { money } from '../money/money';
import { checkIncomingInvoice } from './findings';
import { invoiceFormValues } from './form-values';
import { withOverrides } from './invoice-values';
import { findSupplier } from './match-parties';
import { orderNumbersOf } from './order-numbers';
import { NOTHING_READ } from './read-invoice';
import { requestLinesFrom } from './request-lines';

const BIRCH = { name: 'Birch', taxNumber: 'DE111111111' };
const US = { name: 'Aldergate Works', taxNumber: 'DE999999999' };

const reading = (fields) => ({
  ...NOTHING_READ,
  invoiceNumber: 'R-70',
  issuedOn: '2031-03-08',
  dueDate: '2031-04-07',
  currency: 'EUR',
  total: '1000.00',
  sellerName: 'Birch GmbH & Co. KG',
  buyerName: 'Aldergate Works Ltd, Purchasing',
  ...fields,
});
const waiting = (fields) => ({ name: 'earlier.xml', source: 'e_invoice', addedAt: 0, read: reading(fields) });
const line = (quantity, unitPrice, more) => ({
  description: 'Pipette',
  quantity: String(quantity),
  unitPrice: String(unitPrice),
  net: String(quantity * unitPrice),
  charges: [],
  ...more,
});

function delivered(terms) {
  const order = approvedPurchase(terms);
  order.complete([10]);
  return order;
}

/** `tax` is the order's recoverable tax. */
function check(order, fields, { tax, ...context } = {}) {
  const stored = order.purchase();
  const purchase = {
    ...stored,
    number: 'PR-2031-0001',
    lines: stored.lines.map((each) => ({ ...each, description: 'Pipette' })),
    offers: stored.offers.map((offer) => ({ ...offer, recoverableTax: tax ? money(tax, 'EUR') : null })),
  };
  const { values, findings } = checkIncomingInvoice({
    ...waiting(fields),
    company: { ...order.data, ...US },
    order: { purchase, data: order.data, actor: FAY, supplier: BIRCH },
    ...{
      orderNumbers: [],
      furtherOrders: [],
      unknownOrders: [],
      shares: [],
      similar: [],
      earlierWithDigits: [],
      earlierForOrder: [],
    },
    ...context,
  });
  return { values, codes: findings.map(({ code }) => code).join(' '), said: findings.map(({ message }) => t(message)) };
}

test.for([
  ['', {}],
  ['', { total: '1050.00' }],
  ['', { sellerName: 'Birch Trading', sellerTaxNumber: 'DE 111 111 111' }],
  ['', { buyerName: 'AW Purchasing', buyerTaxNumber: 'DE999999999' }],
  ['', { lines: [line(10, 110, { net: '1000' })] }],
  ['', { lines: [line(10, 100, { net: '1040', charges: [{ net: '40' }] })], total: '1040' }],
  ['', { lines: [line(2, 500, { unit: 'XBX' })] }],
  ['', { lines: [line(1000, 1)] }],
  ['', { lines: [line(1, 1000)] }],
  ['', { lines: [line(1, 1040, { description: 'Goods and freight' })], total: '1040' }],
  ['', { lines: [line(1, 300, { description: 'Advance for pipette' })], total: '300', typeCode: '386' }],
  ['above_order', { lines: [line(5, 200, { unit: 'H87' })] }],
  ['above_order', { lines: [line(2, 510, { unit: 'XBX' })], total: '1020' }],
  ['above_order', { lines: [line(1100, 1)] }],
  ['replaces_invoice', { typeCode: '384', earlierInvoices: [{ invoiceNumber: 'R-69' }] }],
  ['above_order', { total: '1050.01' }],
  ['above_order', { lines: [line(10, 102)], total: '1020' }],
  ['above_order', { lines: [line(6, 90), line(5, 90)], total: '990' }],
  ['other_supplier', { sellerName: 'Alder' }],
  ['other_supplier', { sellerTaxNumber: 'DE222222222' }],
  ['other_currency', { currency: 'USD' }],
  ['other_buyer', { buyerName: 'Aldergate Works Holding' }],
  ['other_buyer', { buyerTaxNumber: 'DE888888888' }],
  ['already_paid', { prepaid: '1000', payable: '0', alreadyPaid: true }],
  ['other_sums', { total: '990', payable: '1000' }],
  ['cannot_record', { issuedOn: '2031-03-11' }],
  ['cannot_record', { total: '-100' }],
  ['cannot_record', { total: '0' }],
  ['cannot_record', { invoiceNumber: 'R'.repeat(81) }],
  ['incomplete', { invoiceNumber: null, total: '9'.repeat(20) }],
])('finds “%s” in %j', ([codes, fields]) => {
  expect(check(delivered({ prices: [100] }), fields).codes).toBe(codes);
});

test('findings state their figures, and follow the goods and the agreed advance', () => {
  const order = approvedPurchase({ prices: [100] });
  const whole = { lines: [line(10, 100)] };
  expect(check(order, whole).said).toEqual([
    'With this invoice, €1,000.00 is billed on PR-2031-0001, but nothing has been received.',
  ]);
  order.receive([4]);
  expect(check(order, whole).said).toEqual([
    'It bills 10 of “Pipette”, but we have received 4.',
    'With this invoice, €1,000.00 is billed on PR-2031-0001, but the goods received are worth €400.00.',
  ]);
  expect(check(order, { lines: [line(3, 120)], total: '360' }).said).toEqual([
    '“Pipette” is billed at €120.00 each, but was ordered at €100.00.',
  ]);
  expect(check(delivered(), { dueDate: '9999-12-31' }).said).toEqual([
    'Its due date cannot be recorded as it stands. Check the year.',
  ]);
  order.end();
  expect(check(order, {}).codes).toBe('not_received');
  expect(check(approvedPurchase({ advancePercent: '30' }), { lines: [line(10, 30)], total: '300' }).codes).toBe('');
});

test('without agreed prices, the estimate tells pieces of a pack from too many', () => {
  expect(check(delivered(), { lines: [line(1000, 0.84)] }).codes).toBe('');
  expect(check(delivered(), { lines: [line(20, 84)] }).codes).toBe('above_order');
});

test('a person looks at a voided invoice, a late advance invoice and a credit for an unrecorded invoice', () => {
  const order = delivered();
  order.invoice('1000', { invoiceNumber: 'R-70' });
  order.act(FAY, 'void_invoice', undefined, order.invoiceId(0));
  expect(check(order, {}).codes).toBe('voided');

  order.invoice('600', { invoiceNumber: 'R-71', prepaid: '300' });
  expect(check(order, { invoiceNumber: 'A-1', total: '300' }).said).toEqual([
    expect.stringContaining('R-71 is recorded with €300.00 paid in advance'),
  ]);
  expect(check(order, { invoiceNumber: 'R-72', total: '400' }).codes).toBe('');
  const credit = { invoiceNumber: 'C-1', total: '-100', earlierInvoices: [{ invoiceNumber: 'R-70' }] };
  expect(check(order, credit).codes).toBe('replaces_invoice');
});

test('invoices that are still waiting count as twins, and towards the order if they agree with it', () => {
  const order = delivered();
  const beside = (...earlier) =>
    check(order, { total: '600' }, { earlierForOrder: earlier, earlierWithDigits: earlier });
  expect(beside(waiting({ invoiceNumber: 'R-69', total: '400' })).codes).toBe('');
  expect(beside(waiting({ invoiceNumber: 'R-69', total: '600' })).said).toEqual([
    expect.stringMatching(/€1,200.00 is billed.*includes invoice R-69/),
  ]);
  expect(beside(waiting({ invoiceNumber: 'R-69', total: '5000' }), waiting({ sellerName: 'Alder' })).codes).toBe('');
  expect(beside(waiting({ invoiceNumber: 'r 070', total: '600' })).codes).toBe('duplicate');
  expect(beside({ ...waiting({ issuedOn: '2029-03-08' }), addedAt: -730 * DAY }).codes).toBe('');
  expect(beside({ ...waiting({ sellerName: null, total: '600.00' }), source: 'text' }).codes).toBe('duplicate');
});

test('an advance is neither counted twice nor lost', () => {
  const final = { tax: '160', prepaid: '300', payable: '700', earlierInvoices: [{ invoiceNumber: 'A-1' }] };
  const order = delivered();
  expect(check(order, final)).toMatchObject({
    codes: 'advance',
    values: { invoiceAmount: '1000.00', prepaid: '300.00' },
  });

  order.invoice('300', { invoiceNumber: 'A 01', recoverableTax: '48' });
  const rest = { codes: '', values: { invoiceAmount: '700.00', recoverableTax: '112.00' } };
  expect(check(order, final, { tax: '160' })).toMatchObject(rest);
  expect(check(order, { ...final, prepaid: null, earlierInvoices: [] }, { tax: '160' })).toMatchObject(rest);
  expect(check(order, { prepaid: '200', payable: '800' }).codes).toBe('above_order advance');
  expect(check(order, { ...final, prepaid: '500', payable: '500' }).values).toMatchObject({
    invoiceAmount: '700.00',
    prepaid: '200.00',
  });
  expect(check(order, { ...final, total: '250', payable: '-50' }).values.invoiceAmount).toBe('-50.00');
  expect(check(order, { ...final, total: '300', payable: '0', alreadyPaid: true }).codes).toBe('cannot_record');
  expect(check(order, { total: '300', prepaid: '300', payable: '0', alreadyPaid: true })).toMatchObject({
    codes: 'already_paid',
    values: { invoiceAmount: '300.00', alreadyPaid: true },
  });

  expect(order.invoice('700', { prepaid: '701' })).toBe('invalid');
  order.invoice('700', { prepaid: '200' });
  expect(order.purchase().payments).toMatchObject([{ amount: { minor: 20_000 }, invoiceIds: [order.invoiceId(1)] }]);
});

test('the values follow rounding, payment days, discounts, credit notes and the order’s tax', () => {
  const order = delivered();
  const values = (...given) => check(order, ...given).values;
  expect(values({ total: '999.98', rounding: '0.02', payable: '1000', tax: '160', dueDate: null })).toEqual({
    invoiceNumber: 'R-70',
    invoiceAmount: '1000.00',
    issuedOn: '2031-03-08',
    dueDate: '2031-03-08',
  });
  order.data.suppliers[0].paymentDays = 14;
  expect(values({ dueDate: null }).dueDate).toBe('2031-03-22');
  expect(values({ currency: 'USD' }).invoiceAmount).toBeUndefined();
  const discounts = [
    { percent: '3', until: '2031-03-09', base: null },
    { percent: '2', until: '2031-03-20', base: '500' },
  ];
  expect(values({ discounts })).toMatchObject({ discountPercent: '1', discountUntil: '2031-03-20' });

  order.data.newId = () => crypto.randomUUID();
  order.invoice('1000', { invoiceNumber: 'R-1' });
  const note = { total: '-119', tax: '-19', directDebit: true, earlierInvoices: [{ invoiceNumber: 'R-1' }] };
  const credit = values(note, { tax: '160' });
  expect(credit).toMatchObject({
    invoiceAmount: '-119.00',
    recoverableTax: '-19.00',
    creditsInvoiceId: order.invoiceId(0),
  });
  expect(order.invoice('-119', TypedInvoice.parse(invoiceFormValues({ read: reading(note), values: credit })))).toBe(
    'ok',
  );
});

test('an invoice for several orders is shared by its lines, and the last order takes the rest', () => {
  const lines = [line(5, 100, { orderReference: 'PR-2031-0001' }), line(10, 100, { details: 'Your order pr 2031/2' })];
  const spread = { lines, total: '1785.00', tax: '285' };
  expect(orderNumbersOf(reading({ lines, notes: ['See PR-2031-0009'], orderReference: 'PR-2031-0002' }))).toEqual([
    'PR-2031-0002',
    'PR-2031-0001',
    'PR-2031-0009',
  ]);
  expect(check(delivered(), spread, { furtherOrders: ['PR-2031-0002'], tax: '160' })).toMatchObject({
    codes: 'several_orders',
    values: { invoiceAmount: '595.00', recoverableTax: '95.00', sharedTotal: '1785.00' },
  });
  expect(check(delivered(), {}, { unknownOrders: ['PR-2031-0009'] }).codes).toBe('several_orders');
  const shares = [
    { number: 'R-70', amount: money('1190', 'EUR'), sharedTotal: money('1785', 'EUR'), requestNumber: 'PR-2' },
  ];
  expect(check(delivered(), spread, { shares }).values).toMatchObject({ invoiceAmount: '595.00', sharedInvoice: true });
});

test('an override takes the values that depend on it along', () => {
  const values = { invoiceAmount: '1190', recoverableTax: '190', alreadyPaid: true };
  expect(withOverrides(values, { invoiceAmount: '595', sharedInvoice: true, directDebit: true }, 'EUR')).toMatchObject({
    recoverableTax: '95.00',
    sharedTotal: '1190',
    alreadyPaid: false,
  });
});

test('a supplier is found by tax number, or else by a name that only one has', () => {
  const suppliers = [
    BIRCH,
    { name: 'Alder S.A.', taxNumber: '222222222' },
    { name: 'Elm AG', taxNumber: '' },
    { name: 'Elm Ltd', taxNumber: '' },
    { name: 'Fir', taxNumber: 'CHE-123.456.789' },
    US,
  ];
  const found = (fields) => findSupplier(reading(fields), suppliers, US)?.name;
  const mentioning = (taxNumbers, names) => ({ sellerName: null, mentions: { taxNumbers, names } });
  expect(found({ sellerTaxNumber: 'FR222222222' })).toBe('Alder S.A.');
  expect(found({ sellerTaxNumber: 'CHE123456789MWST' })).toBe('Fir');
  expect(found({ sellerName: 'ALDER' })).toBe('Alder S.A.');
  expect(found({ sellerName: 'Elm AG' })).toBe('Elm AG');
  expect(found({ sellerName: 'Elm' })).toBeUndefined();
  expect(found({ sellerTaxNumber: 'DE333333333' })).toBeUndefined();
  expect(found(mentioning(['DE999999999'], ['Aldergate Works', 'Birch']))).toBe('Birch');
});

test('a request’s lines come to the invoice’s total', () => {
  const lines = [line(3, 10), line(1, 70, { description: 'Rack' }), line(1, -10)];
  expect(requestLinesFrom(reading({ lines }), 'Lab', '107.10', 'EUR')).toMatchObject([
    { description: 'Pipette', quantity: '3', estUnitPrice: '10.71' },
    { description: 'Rack', quantity: '1', estUnitPrice: '74.97' },
  ]);
  expect(requestLinesFrom(reading(), 'Lab', '50', 'EUR')).toMatchObject([{ description: 'Lab', estUnitPrice: '50' }]);
});

const taxCodesOf = (...rates) =>
  new Map(
    rates.map((rate, at) => {
      const code = `C${at + 1}`;
      return [code, { id: code, code, active: true, rate: rate === 'RC' ? '19' : rate, reverseCharge: rate === 'RC' }];
    }),
  );
const taxed = (rate, net, category = 'S') => ({ rate, category, net, tax: String((net * rate) / 100) });
const AT_19 = { total: '476', tax: '76', taxRates: [taxed('19', '400')] };
const AT_19_AND_20 = { total: '596', tax: '96', taxRates: [taxed('19', '400'), taxed('20', '100')] };
const OWED = { total: '400', tax: '0', taxRates: [taxed('0', '400', 'AE')] };

test.for([
  ['no tax codes', [], AT_19, undefined, undefined],
  ['a code for its rate', ['19', '7'], AT_19, '76.00', undefined],
  ['a code for one of its rates', ['19'], AT_19_AND_20, '76.00', 'its tax of 20%'],
  ['no code for its rate', ['7'], AT_19, undefined, 'its tax of 19%'],
  ['two codes for its rate', ['19', '19'], AT_19, '76.00', 'C1, C2'],
  ['no code for tax that it is charged', ['RC', '0'], AT_19, undefined, undefined],
  ['a code for a reverse charge', ['19', 'RC'], OWED, undefined, undefined],
  ['no code for a reverse charge', ['19'], OWED, undefined, 'you owe the tax'],
  ['a code that gives a PDF’s tax', ['19'], { total: '476', tax: '76' }, '76.00', undefined],
  ['no code that gives a PDF’s tax', ['19'], { total: '480', tax: '80' }, undefined, undefined],
])('the tax on an order that states none, with %s', ([, rates, fields, recoverableTax, finding]) => {
  const { values, said } = check(delivered({ taxCodes: taxCodesOf(...rates) }), fields);
  expect([values.recoverableTax, said]).toEqual([recoverableTax, finding ? [expect.stringContaining(finding)] : []]);
});

test('the supplier’s last invoice decides between two codes, and a credit note takes back only tax that was claimed', () => {
  const order = delivered({ taxCodes: taxCodesOf('19', '19') });
  const [amount, tax] = [money('119', 'EUR'), money('19', 'EUR')];
  const lastCoding = [{ ledgerAccountId: null, taxCodeId: 'C2', amount, tax }];
  expect(check(order, AT_19, { lastCoding }).codes).toBe('');

  order.invoice('476', { invoiceNumber: 'R-1' });
  order.invoice('476', { invoiceNumber: 'R-2', recoverableTax: '76' });
  const credit = { creditNote: true, total: '-119', tax: '-19', taxRates: [taxed('19', '-100')] };
  const taxOn = (invoiceNumber) =>
    check(order, { ...credit, earlierInvoices: [{ invoiceNumber }] }).values.recoverableTax;
  expect([taxOn('R-1'), taxOn('R-2')]).toEqual([undefined, '-19.00']);
});
