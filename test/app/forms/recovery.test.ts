import { expect } from '@playwright/test';
import { drive, pathOf, test } from '../../support/app';
import { dropReply } from '../../support/form-trials';
import { SAMPLES } from '../../support/sample-files';
import { addLine, storedText } from '../steps';

async function attach(app, name, content = SAMPLES.pdf) {
  await app.press('Attach');
  await app.sheet.pickFiles('Pick a file', { [name]: content });
  await app.sees(name);
}

/** Submits a new request with one file, and loses the answer. Gives a way to read the names of its author's files. */
async function submitUnanswered(app, { day, requester, url }) {
  await app.fill({ Title: 'Hand tools', 'Needed by': day(14), 'Cost centre': 'WS' });
  await addLine(app, 'File', '3', '10');
  await attach(app, 'first.pdf');
  await dropReply(
    app.page,
    () => app.press('Submit'),
    (call) => call.url() === `${url}/requests` && call.method() === 'POST',
  );
  return async () =>
    (await requester.files.list()).items.map(({ name, request }) => `${name} on ${request?.title}`).sort();
}

test('swapping a file after an unanswered Submit takes nothing off the request', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/requests/new');
  const files = await submitUnanswered(rita, company);
  await rita.press('Remove first.pdf');
  await attach(rita, 'second.png', SAMPLES.png);
  await rita.press('Preview second.png');
  await expect(rita.sheet.locator.locator('img')).toHaveJSProperty('naturalWidth', 1);
  await rita.finish('Close');

  await rita.press('Submit');
  await rita.sees('second.png has now been attached to it. first.pdf is still attached.');
  await rita.press('Show what was saved');
  await rita.isAtStage('Pre-approval');
  expect(await files()).toEqual(['first.pdf on Hand tools', 'second.png on Hand tools']);
});

test('a draft that is submitted again after a reload stores nothing twice', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/requests/new');
  const files = await submitUnanswered(rita, company);
  await rita.press('Delete draft');
  await rita.sheet.sees('it may have been saved');
  await rita.page.reload();

  await rita.press('Submit');
  await rita.isAtStage('Pre-approval');
  expect(await files()).toEqual(['first.pdf on Hand tools']);
});

test('a half-typed line comes back after a reload, until it is discarded', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/requests/new');
  rita.page.on('dialog', (question) => question.accept());
  await rita.press('Add line');
  await rita.sheet.fill({ Description: 'Torque wre', Quantity: '' });
  await expect.poll(() => storedText(rita)).toMatch(/Torque wre\W+quantity\W+unit/);

  await rita.page.reload();
  await expect(rita.sheet.field('Description')).toHaveValue('Torque wre');
  await expect(rita.sheet.field('Quantity')).toHaveValue('');
  await rita.sheet.press('Go back');
  await rita.finish('Discard');
  await expect.poll(() => storedText(rita)).not.toContain('Torque wre');
});

test('edits to a returned request can be discarded', async ({ company, openApp }) => {
  const request = await company.head.requests.decide(await company.submitted(), {
    outcome: 'returned',
    comment: 'Why?',
  });
  const rita = await openApp(company.requester, pathOf(request));
  await rita.press('Edit request');
  await rita.fill({ Title: 'Anvils' });
  await rita.press(/^Soft jaws/);
  await rita.finish('Remove line');
  await rita.press('Back');

  await rita.press('Edit request');
  await expect(rita.field('Title')).toHaveValue('Anvils');
  await rita.press('Discard changes');
  await rita.finish('Discard');
  await rita.press('Edit request');
  await expect(rita.field('Title')).toHaveValue('Bench vices');
  await rita.sees('Soft jaws');
  await rita.seesNo('Discard changes');
});

test('a returned request leaves no draft after a lost reply and a reload', async ({ company, openApp }) => {
  const request = await company.head.requests.decide(await company.submitted(), {
    outcome: 'returned',
    comment: 'Why?',
  });
  const rita = await openApp(company.requester, pathOf(request, '/edit'));
  await rita.fill({ Title: 'Anvils' });
  await attach(rita, 'anvil.pdf');
  await expect.poll(() => storedText(rita)).toContain('basedOn');
  await dropReply(
    rita.page,
    () => rita.press('Submit'),
    (call) => call.url().includes(request.id) && call.method() !== 'GET',
  );
  await rita.page.reload();
  await rita.press('Back');
  await rita.isAtStage('Pre-approval');
  await expect.poll(() => storedText(rita)).not.toContain('basedOn');
});

// Without `openApp`, which fails a test whose page logs a crash.
test('a crash stays in its screen, which gives back what was entered', async ({ company, browser }) => {
  const request = await company.delivered();
  const context = await browser.newContext();
  const fay = drive(await context.newPage(), company);
  await fay.visit(pathOf(request, '/finance'));
  await fay.signIn(company.finance);
  await fay.press('Record invoice');
  await fay.sheet.fill({ 'Invoice number': 'BS-1', 'Invoice amount': '600', 'Due date': company.day(14) });
  await fay.sheet.press('Attach the invoice to fill this in');
  await fay.sheet.pickFiles('Pick a file', { 'invoice.pdf': SAMPLES.pdf });
  await fay.sees('invoice.pdf');

  let broken;
  await fay.page.route(`${company.url}/requests/${request.id}`, (route) =>
    broken ? route.fulfill({ json: { ...request, finance: { currency: 'EUR' } } }) : route.fallback(),
  );
  async function crash() {
    broken = true;
    await company.requester.requests.comment(request, { text: 'Any news?' });
    await fay.sees('Something went wrong');
    broken = false;
  }

  await crash();
  await fay.press('Back');
  await fay.finish('Keep editing');
  await fay.press('Retry');
  await fay.finish('Save invoice');
  expect(await company.finance.requests.get(request.id)).toMatchObject({
    finance: { invoices: [{ invoiceNumber: 'BS-1', invoiceAmount: '600.00' }] },
    files: [{ name: 'invoice.pdf' }],
  });

  await crash();
  await fay.press('Back');
  await fay.sees('Waiting for me');
  await context.close();
});
