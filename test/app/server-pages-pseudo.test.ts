import { expect } from '@playwright/test';
import { test as withCompany } from '../support/browser';
import { approvedWithPrices, mailOrder } from '../support/priced-order';
import { PSEUDO_LANGUAGE, PSEUDO_MARKS, teachServerPseudoLanguage } from '../support/pseudo-language';
import { linkMailedTo } from '../support/quoting';

const test = withCompany.extend({
  // A worker's fixture gives these tests a process of their own.
  pseudoLanguage: [({ browserName: _ }, run) => run(teachServerPseudoLanguage()), { scope: 'worker', auto: true }],
});
test.use({ viewport: { width: 320, height: 568 }, locale: PSEUDO_LANGUAGE });

const SENTENCE = new RegExp(`${PSEUDO_MARKS.start}[^${PSEUDO_MARKS.start}]*?${PSEUDO_MARKS.end}`, 'gs');
const NOT_OURS = /Countersign|Aldergate Works|Bench vices|Soft jaws|Vice|pairs|pcs|Gate 2|\d+ de \w+ de \d+/g;

async function expectTranslatedAndWhole(page) {
  const { text, tooWide } = await page.evaluate(() => {
    for (const details of document.querySelectorAll('details')) details.open = true;
    const spills = (element) => element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0;
    const all = [...document.querySelectorAll('html, main *:not(input, select, option)')];
    const tooWide = all.filter(spills).map((element) => element.outerHTML.slice(0, 80));
    for (const select of document.querySelectorAll('select')) select.remove();
    return { text: document.body.innerText, tooWide };
  });
  expect(tooWide).toEqual([]);
  expect(text).toContain(PSEUDO_MARKS.start);
  // A sentence may hold another, such as the words of its link.
  const unmarked = text.replace(SENTENCE, '').replace(SENTENCE, '').replace(NOT_OURS, '');
  expect(unmarked.match(/\p{L}{2,}/gu)).toBeNull();
}

test('in a longer language, the sign-in and suppliers’ pages are all translated and fit a small phone', async ({
  page,
  company,
}) => {
  const { admin, buyer, supplier, day, url } = company;
  const link = { redirect_uri: `${url}/app/signed-in`, state: 'state', code_challenge: 'c'.repeat(43) };
  await page.goto(`${url}/auth/sign-in?${new URLSearchParams(link)}`);
  await expectTranslatedAndWhole(page);
  await page.locator('#email').fill('nobody@aldergate.test');
  await page.keyboard.press('Enter');
  await page.locator('#code').waitFor();
  await expectTranslatedAndWhole(page);

  await admin.suppliers.update(supplier.id, { language: PSEUDO_LANGUAGE });
  await buyer.requests.inviteSuppliers(await company.preApproved(), { supplierIds: [supplier.id], replyBy: day(3) });
  await page.goto(await linkMailedTo(company, supplier));
  await expectTranslatedAndWhole(page);
  await page.goto(await mailOrder(company, await approvedWithPrices(company)));
  await expectTranslatedAndWhole(page);
});
