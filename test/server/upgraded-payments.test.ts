import { join } from 'node:path';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '../../apps/server/src/platform/database/migrations';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { FIRST_MIGRATIONS, restored } from '../support/first-release';
import { startInstallation } from '../support/server';
import { withSession } from '../support/signing-in';
import { BECAUSE, outcome } from '../support/stories';

/**
 * Release 0.1.0 made this backup just after midnight on 5 January, company time. Each purchase is four items approved at
 * €1,000, and is titled after its case. The tolerance was then raised from 5% to 10%.
 */
const BACKUP = join(import.meta.dirname, 'payments-0.1.0.tar.gz');
const TODAY = '2027-01-20';

test.for([
  ['at the first start', FIRST_MIGRATIONS],
  ['in a restore', MIGRATIONS],
])('invoices, payments and acceptances that release 0.1.0 stored are converted %s', async ([, migrations]) => {
  const place = await restored(migrations, BACKUP);
  const { db, fileStore, secretKey } = await openInstallation(place.settings, pino({ level: 'error' }));
  const installation = await startInstallation({ db, fileStore, secretKey, now: () => Date.parse(TODAY) });
  const users = await db.query.selectFrom('users').selectAll().execute();
  const signIn = (name) =>
    withSession(
      installation,
      users.find(({ email }) => email.startsWith(name)),
    );
  const [finance, approver, director] = [await signIn('finance'), await signIn('approver'), await signIn('director')];
  const { requests, reports } = finance;
  const { items } = await requests.list();
  const open = (title) => requests.get(items.find((item) => item.title === title).id);
  const pay = (request, amount) => outcome(requests.recordPayment(request, { paidOn: TODAY, amount }));
  const bill = (request, invoiceNumber) =>
    requests.recordInvoice(request, { invoiceNumber, invoiceAmount: '400', dueDate: TODAY });

  const { items: invoices } = await reports.openInvoices({ sort: 'number' });
  expect(invoices.map(({ request, heldBy }) => [request.title, request.payable.amount, heldBy])).toEqual([
    ['Invoiced early', '275.00', 'goods'],
    ['Accepted', '1400.00', null],
    ['Accepted', '1400.00', null],
    ['Accepted, then short', '900.00', null],
    ['Half accepted', '0.00', 'overrun'],
    ['Prepaid', '0.00', 'goods'],
  ]);
  expect(new Set(invoices.map(({ issuedOn }) => issuedOn))).toEqual(new Set(['2027-01-05']));
  const waiting = (await requests.list({ waiting: true })).items.map(({ title }) => title);
  expect(waiting).toEqual(['Paid for nothing', 'Accepted, then short', 'Accepted', 'Invoiced early']);
  expect((await finance.home()).waitingTotal).toBe(4);
  expect((await reports.requests({ stage: 'evaluation' })).items).toMatchObject([
    { title: 'First invoice only', spent: '400.00', committed: '0.00' },
    { title: 'Closed on nothing', spent: '500.00', committed: '0.00' },
  ]);
  expect((await open('Closed on nothing')).finance.excesses).toEqual([]);
  expect((await open('First invoice only')).finance.uninvoiced).toBe('0.00');
  expect(await outcome(requests.closeFinance(await open('Paid for nothing'), BECAUSE))).toBe('422 balance_open');

  let request = await open('Prepaid');
  request = await requests.voidPayment(request, request.finance.payments[0].id, BECAUSE);
  expect([await pay(request, '400.01'), await pay(request, '400')]).toEqual(['422 not_received amount', 'ok']);

  request = await open('Accepted');
  request = await requests.voidInvoice(request, request.finance.invoices[1].id, BECAUSE);
  expect(await outcome(bill(request, 'inv 077'))).toBe('422 duplicate_invoice sharedInvoice');
  expect(await pay(await bill(request, 'C-30'), '1')).toBe('422 payment_held');

  request = await open('Half accepted');
  expect(await outcome(approver.requests.acceptOverrun(request, BECAUSE))).toBe('403 already_signed');
  expect(await pay(await director.requests.acceptOverrun(request, BECAUSE), '20000')).toBe('ok');

  expect(await place.run(['verify'])).toMatchObject({ exitCode: 0, stderr: '' });
});
