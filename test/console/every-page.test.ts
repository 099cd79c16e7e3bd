// Each page and drawer is visited once in the worst case: a small phone, and a language 40% longer than English.
import { expect } from '@playwright/test';
import { lastMonthEnd } from '@countersign/core';
import { statements } from '../support/bank-statements';
import { SWEEP, test } from '../support/browser';
import { openConsole, press } from '../support/console';
import { ibanOf } from '../support/ibans';
import { invoicing } from '../support/incoming-invoices';
import { PSEUDO_LANGUAGE } from '../support/pseudo-language';
import { expectTranslatedAndWhole, servePseudoLanguage, tryPseudoLanguage } from '../support/pseudo-screens';
import { SAMPLES } from '../support/sample-files';
import { FORMS } from './form-list';

test.use({ viewport: { width: 320, height: 568 } });

/** The console asks who is signed in whenever its tab comes back into sight. */
const inspect = (page, company, name) =>
  tryPseudoLanguage(page, company, name, {
    notice: () => page.evaluate(() => dispatchEvent(new Event('visibilitychange'))),
  });

const linksIn = (scope) =>
  scope.evaluateAll((links) =>
    links.map(({ pathname, search }) => pathname + search).filter((to) => to.startsWith('/console')),
  );

/** As a link would, which spares a page load. */
async function goTo(page, address) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
}

test('every page follows a change of language, and fits', SWEEP, async ({ page, company }) => {
  const { admin, supplier } = company;
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '1500' });
  await admin.reviewRules.create({ name: 'Board', reviewerIds: [admin.id], above: '9000' });
  await admin.exchangeRates.set('USD', { rate: '1.1' });
  await admin.integrations.createKey({ name: 'Ledger' });
  await company.paid();
  await company.invoiced();
  await company.submitted();
  const { bank, suggestion, alert } = statements(company);
  const file = await bank.send(await bank.payable());
  await suggestion();
  await alert();
  await bank.enterAccount(await admin.suppliers.create({ name: 'Cedar Tools' }), { iban: ibanOf(2) });
  const through = lastMonthEnd(company.day());
  await company.invoice(await company.delivered(), '1000', { issuedOn: through });
  await company.finance.ledger.export({ through });
  await company.finance.ledger.close({ through });
  const scan = await invoicing(company).addFile(SAMPLES.png, 'Scan.png');
  await openConsole(page, company, await company.hire('Maxi Chief', ['finance', 'admin']));
  const entries = page.getByRole('navigation', { name: 'Console' }).getByRole('link');
  await expect(entries).toContainText(['Overview', 'Bank', 'Ledger', 'Settings']);

  const others = [
    ...[`/suppliers/${supplier.id}`, `/incoming-invoices/${scan.id}`, `/bank/files/${file.id}`],
    ...['/bank-accounts', '/bank-accounts/import', '/ledger/import', '/nowhere'],
  ];
  const addresses = new Set([...(await linksIn(entries)), ...others.map((path) => `/console${path}`)]);
  for (const address of addresses) {
    await goTo(page, address);
    await inspect(page, company, address);
    // A page's tabs join the walk.
    for (const tab of await linksIn(page.locator('main nav a'))) addresses.add(tab);
  }
});

// The other forms are pages, or start an installation of their own.
for (const [name, describe] of Object.entries(FORMS).filter(([each]) => /^\w+Drawer(, adding)?$/.test(each))) {
  test(`${name} follows a change of language, and fits`, SWEEP, async ({ page, company }) => {
    const form = await describe({ ...company, other: company.admin, page });
    await (form.open?.(1) ?? openConsole(page, company, company.admin, form.path));
    await press(page, form.opener);
    await page.getByRole('dialog').locator('form').waitFor();
    await inspect(page, company, name);
  });
}

test.describe(() => {
  test.use({ locale: PSEUDO_LANGUAGE });

  test('sign-in is in the browser’s language, and fits', async ({ page, context, company }) => {
    await servePseudoLanguage(context);
    await page.goto(`${company.url}/console/`);
    await page.getByRole('button').waitFor();
    await expectTranslatedAndWhole(page, company, 'Sign-in');
  });
});
