import { describe, expect, test } from 'vitest';
import { DecisionInput } from '../approval/schemas';
import { EvaluationInput } from '../evaluation/schemas';
import { TypedInvoice, TypedPayment } from '../finance/form-schemas';
import { InvoiceInput } from '../finance/input-schemas';
import { OfferChange, OfferInput } from '../sourcing/offer-schemas';
import { RequestInput } from './request-validation';
import { RequestQuery } from './schemas';

const faults = (schema, input) => [...new Set(schema.safeParse(input).error?.issues.map(({ path }) => path.join('.')))];

describe('a request', () => {
  const line = { description: 'Vice', quantity: '3', unit: 'pcs', estUnitPrice: '10' };
  const request = { title: 'Vices', neededBy: '2030-05-01', costCentre: 'WS', currency: 'EUR', lines: [line] };
  const withLine = (fields) => ({ lines: [line, { ...line, ...fields }] });

  test('is tidied, and takes numbers as well as strings', () => {
    const typed = {
      title: ' Bench\nvices ',
      currency: 'eur',
      ...withLine({ quantity: 1e-6, estUnitPrice: ' 07.50 ' }),
    };
    expect(RequestInput.parse({ ...request, ...typed })).toMatchObject({
      title: 'Bench vices',
      currency: 'EUR',
      lines: [line, { quantity: '0.000001', estUnitPrice: '7.5' }],
    });
  });

  test.each([
    ['a title of 3', { title: 'Ink' }],
    ['a title of 120', { title: 'x'.repeat(120) }],
    ['a title of 120 rare characters', { title: '𠮷'.repeat(120) }],
    ['100 lines', { lines: Array(100).fill(line) }],
    ['a free item', withLine({ estUnitPrice: '0' })],
    ['a leap day', { neededBy: '2032-02-29' }],
  ])('may have %s', (_, fields) => {
    expect(faults(RequestInput, { ...request, ...fields })).toEqual([]);
  });

  test.each([
    ['a title of 2', { title: ' ab ' }, 'title'],
    ['a title of 121', { title: 'x'.repeat(121) }, 'title'],
    ['no lines', { lines: [] }, 'lines'],
    ['101 lines', { lines: Array(101).fill(line) }, 'lines'],
    ['a blank description', withLine({ description: '  ' }), 'lines.1.description'],
    ['a quantity of 0', withLine({ quantity: '0' }), 'lines.1.quantity'],
    ['a quantity in words', withLine({ quantity: 'two' }), 'lines.1.quantity'],
    ['seven decimals', withLine({ quantity: '0.0000001' }), 'lines.1.quantity'],
    ['a negative price', withLine({ estUnitPrice: '-0.01' }), 'lines.1.estUnitPrice'],
    ['a total of a trillion', withLine({ quantity: '1000000', estUnitPrice: '1000000' }), 'lines'],
    ['a total far above that', withLine({ quantity: '999999999999', estUnitPrice: '999999999999' }), 'lines'],
    ['an unknown currency', { currency: 'EURO' }, 'currency'],
    ['a day that does not exist', { neededBy: '2031-02-29' }, 'neededBy'],
    ['a moment for a day', { neededBy: '2031-02-01T00:00:00Z' }, 'neededBy'],
  ])('may not have %s', (_, fields, path) => {
    expect(faults(RequestInput, { ...request, ...fields })).toEqual([path]);
  });
});

describe('an offer', () => {
  const supplierId = '0190a3c2-7b1e-7c55-9d0a-3f6f1c2b4a10';
  const offer = { supplierId, amount: '10', currency: 'EUR', leadTimeDays: 7, validUntil: '2030-05-01' };

  test.each([
    [{ amount: '0.01', leadTimeDays: 0 }, []],
    [{ amount: '0.001', currency: 'KWD', leadTimeDays: '365' }, []],
    [{ amount: 0 }, ['amount']],
    [{ amount: '0.001' }, ['amount']],
    [{ amount: '10.5', currency: 'JPY' }, ['amount']],
    [{ amount: 1e12 }, ['amount']],
    [{ recoverableTax: '1.999' }, ['recoverableTax']],
    [{ leadTimeDays: -1 }, ['leadTimeDays']],
    [{ leadTimeDays: 366 }, ['leadTimeDays']],
    [{ leadTimeDays: 1.5 }, ['leadTimeDays']],
    [{ leadTimeDays: '' }, ['leadTimeDays']],
  ])('with %j has the faults %j', (fields, paths) => {
    expect(faults(OfferInput, { ...offer, ...fields })).toEqual(paths);
  });

  test('is changed only where the change says so, and never to selected', () => {
    expect(OfferChange.parse({ notes: ' ' })).toEqual({ notes: null });
    expect(faults(OfferChange, { status: 'selected' })).toEqual(['status']);
  });
});

test('a comment of spaces is no comment', () => {
  expect(DecisionInput.parse({ outcome: 'rejected', comment: ' \n\u00a0' }).comment).toBeNull();
});

test('scores are whole numbers from 1 to 5', () => {
  const scores = { quality: 0, timeliness: 6, price: 4.5, communication: 5 };
  expect(faults(EvaluationInput, scores)).toEqual(['quality', 'timeliness', 'price']);
});

test('credit notes and refunds are typed as positive amounts and sent as negative ones, never as 0', () => {
  const invoice = { invoiceNumber: 'C-1', invoiceAmount: '119', recoverableTax: '19', dueDate: '2030-05-01' };
  expect(TypedInvoice.parse({ ...invoice, credit: false })).toEqual(invoice);
  expect(TypedInvoice.parse({ ...invoice, credit: true })).toEqual({
    ...invoice,
    invoiceAmount: '-119',
    recoverableTax: '-19',
  });
  expect(TypedPayment.parse({ paidOn: '2030-05-01', amount: '5', refund: true }).amount).toBe('-5');
  expect(faults(InvoiceInput, { ...invoice, invoiceAmount: '-0.00' })).toEqual(['invoiceAmount']);
});

test('empty filters are no filters, and a page holds 25 to at most 100', () => {
  expect(RequestQuery.parse({ status: '', stage: '', q: '' })).toEqual({ limit: 25 });
  expect(faults(RequestQuery, { limit: '101', stage: 'paid' })).toEqual(['limit', 'stage']);
});
