import { expect, test } from 'vitest';
import { invoiceForm, invoicing } from '../../../../../test/support/incoming-invoices';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { BECAUSE, outcome, startStory } from '../../../../../test/support/stories';

test('a file is recorded in one call, and no refusal leaves it among the incoming invoices', async () => {
  const story = await startStory();
  const { finance, delivered, services } = story;
  const { xmlFor, addFile } = invoicing(story);
  const statuses = async () => (await finance.incomingInvoices.list()).items.map(({ status }) => status);
  const record = (xml, { id, version }, key) =>
    finance.incomingInvoices.recordFile(invoiceForm(xml), { requestId: id, version, invoiceAmount: '990' }, { key });
  const order = await delivered({ offer: { recoverableTax: '160' } });
  const xml = xmlFor(order);

  expect(await outcome(record(xml, { ...order, version: 1 }))).toBe('409 stale_version');
  expect(await statuses()).toEqual([]);

  await record(xml, order, 'first');
  const recorded = await record(xml, order, 'first');
  expect(recorded).toMatchObject({ finance: { invoiceAmount: '990.00' }, files: [{ mimeType: 'application/pdf' }] });
  const original = await finance.fetch('GET', `/incoming-invoices/${recorded.timeline.at(-1).original.id}/original`);
  expect(await original.text()).toBe(String(xml));
  expect(await outcome(record(xml, recorded))).toBe('422 duplicate_invoice invoiceNumber');

  const other = await delivered();
  const known = xmlFor(other);
  const { id } = await addFile(known);
  expect(await outcome(record(known, { ...other, version: 1 }))).toBe('409 stale_version');
  await finance.incomingInvoices.dismiss(id, BECAUSE);
  await record(known, other);
  expect([await statuses(), await findingsIn(services)]).toEqual([['recorded', 'recorded'], []]);
});
