import { expect } from '@playwright/test';
import { freePort } from '../../dev/free-port';
import { test as base } from '../support/browser';
import { openCommandFolder } from '../support/command';
import { FOUNDING } from '../support/company';
import { expectAccessibleInBothModes, press, rowsOf } from '../support/console';
import { eventually } from '../support/mailbox';
import { signIn } from '../support/signing-in';

const STAFF = `Name;E-mail;Department;Roles;Approval limit
Rita Roth;rita@aldergate.test;Workshop;Requester;
Hugo Häberle;hugo@aldergate.test;Workshop;Requester, Pre-approver;
Bea Brandt;bea@aldergate.test;Office;Buyer;
Aron Adler;aron@aldergate.test;Office;Final approver;5.000,00
`;
const SUPPLIERS = 'Supplier name,Tax number\nBirch Supplies,DE111\n"Ash, Elm & Co",DE222\n';
const COST_CENTRES = 'Code\tName\tBudget\n0410\tWorkshop\t20000\n';

const test = base.extend({
  timezoneId: FOUNDING.timeZone,
  command: async ({ browserName: _ }, run) => {
    const command = await openCommandFolder();
    await run(command);
    await command.close();
  },
});

async function openPrintedLink(page, server) {
  const link = await eventually('the link', () => /http\S+\/console\/setup#\S+/.exec(server.output.stdout)?.[0]);
  await page.goto(link);
  return link;
}

async function nameCompany(page) {
  await page.getByLabel('Company name').fill(FOUNDING.company);
  for (const key of ['Tab', ...'eur', 'Tab', 'Tab', 'Tab']) await page.keyboard.press(key);
  await expect(page.getByLabel('Your name')).toBeFocused();
  await expect(page.getByRole('combobox', { name: 'Currency' })).toHaveValue('EUR · Euro');
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue(FOUNDING.timeZone);
  await expect(page.getByRole('combobox', { name: 'Company language' })).toHaveValue('English');
  await page.getByLabel('Your name').fill(FOUNDING.adminName);
  await page.getByLabel('Your e-mail address').fill(FOUNDING.adminEmail);
  await page.getByRole('button', { name: 'Create the company' }).click();
}

const step = (page, title) =>
  page
    .getByRole('list', { name: 'Set-up steps' })
    .getByRole('listitem')
    .filter({ hasText: `: ${title}` });

test('from the printed link to the first approved request', async ({ page, command }) => {
  const link = await openPrintedLink(page, await command.serve());
  await page.getByRole('button', { name: 'Create the company' }).click();
  await expect(page.getByText('Enter the company’s name')).toBeVisible();
  await expectAccessibleInBothModes(page);
  await nameCompany(page);

  await expect(page.getByText('0 of 6 done')).toBeVisible();
  await expect(page.getByRole('link', { name: `${command.url}/app/` })).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expectAccessibleInBothModes(page);
  await page.getByRole('button', { name: 'Send test mail' }).click();
  await command.mail.waitFor(FOUNDING.adminEmail);
  await expect(step(page, 'Mail works')).toContainText('Done');

  for (const [what, text, rows] of [
    ['people', STAFF, '4 rows'],
    ['suppliers', SUPPLIERS, '2 rows'],
    ['cost centres', COST_CENTRES, '1 row'],
  ]) {
    await page.getByRole('link', { name: `Import ${what}` }).click();
    await page
      .getByLabel('Choose a file')
      .setInputFiles({ name: `${what}.csv`, mimeType: 'text/csv', buffer: Buffer.from(text) });
    await page.getByRole('button', { name: `Import ${rows}` }).click();
    await expect(page.getByText(`${rows} imported`)).toBeVisible();
    await page.getByRole('link', { name: 'Overview' }).click();
  }
  await expect(step(page, 'Someone for every stage')).toContainText('Still needed: Finance.');
  await page.getByRole('link', { name: 'Give roles' }).click();
  await press(page, 'Edit Bea Brandt');
  await page.getByRole('checkbox', { name: 'Finance' }).check();
  await press(page, 'Save changes');
  await page.getByRole('link', { name: 'Overview' }).click();

  await expect(page.getByText('5 of 6 done')).toBeVisible();
  expect(command.mail.to('rita@aldergate.test')).toEqual([]);
  await page.getByRole('button', { name: 'Send welcome mail' }).click();
  await page.getByRole('dialog', { name: 'Welcome 4 people?' }).getByRole('button', { name: 'Send' }).click();
  await command.mail.waitFor('rita@aldergate.test', ({ subject }) => subject.startsWith('Welcome'));

  const [rita, hugo, bea, aron] = await Promise.all(
    ['rita', 'hugo', 'bea', 'aron'].map((name) => signIn(command, `${name}@aldergate.test`)),
  );
  let request = await rita.requests.submit({
    title: 'Bench vices',
    neededBy: '2099-01-01',
    costCentre: '0410',
    currency: 'EUR',
    justification: 'The old ones slip',
    lines: [{ description: 'Vice', quantity: '3', unit: 'pcs', estUnitPrice: '250' }],
  });
  request = await hugo.requests.decide(request, { outcome: 'approved' });
  const [supplier] = (await bea.suppliers.list({ q: 'birch' })).items;
  request = await bea.requests.addOffer(request, {
    supplierId: supplier.id,
    amount: '720',
    currency: 'EUR',
    leadTimeDays: 7,
    validUntil: '2099-01-01',
  });
  request = await aron.requests.selectOffer(request, { offerId: request.offers[0].id });
  expect(await aron.requests.decide(request, { outcome: 'approved' })).toMatchObject({ status: 'approved' });

  await page.getByRole('link', { name: 'Cost centres', exact: true }).click();
  await expect(rowsOf(page, 'Cost centres')).toContainText(['€19,280.00']);
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await expect(page.getByText('Bench vices')).toBeVisible();
  await expect(page.getByText('Get your company ready')).toBeHidden();
});

test('the first administrator gets in without mail, and is told what is wrong with it', async ({ page, command }) => {
  const server = await command.serve({ SMTP_URL: '' });
  await openPrintedLink(page, server);
  await nameCompany(page);
  await expect(step(page, 'Mail works')).toContainText('Set SMTP_URL and MAIL_FROM');

  await server.stop('SIGTERM');
  await command.serve({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
  await page.reload();
  await page.getByRole('button', { name: 'Send test mail' }).click();
  await expect(step(page, 'Mail works')).toContainText(/To do.*ECONNREFUSED/);
});
