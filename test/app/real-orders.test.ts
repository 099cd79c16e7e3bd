import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { readPdf } from '../support/documents';
import { mailOrder } from '../support/priced-order';
import { linkMailedTo, post } from '../support/quoting';
import { APPROVE } from '../support/stories';

/** Item, quantity, estimate, and the unit prices of Alder, Birch and Cedar. Each has four lines for least. */
const ITEMS = [
  // Alder 1,200 + 600 + 200 + 400 = 2,400. Birch 2,700. Cedar does not sell these.
  ['Centrifuge', '1', '1300', '1200', '1300', ''],
  ['Balance', '2', '350', '300', '350', ''],
  ['Hotplate', '2', '120', '100', '110', ''],
  ['Vortex mixer', '4', '125', '100', '120', ''],
  // Birch 800 + 200 + 250 + 250 = 1,500. Alder 1,850. Cedar 1,755.
  ['Pipette', '10', '100', '100', '80', '90'],
  ['Burette', '5', '50', '50', '40', '45'],
  ['Flask', '20', '15', '15', '12.50', '14'],
  ['Beaker', '50', '6', '6', '5', '7'],
  // Cedar 300 + 100 + 150 + 50 = 600. Alder 850. Birch 830.
  ['Lab coat', '10', '40', '40', '45', '30'],
  ['Face shield', '10', '15', '15', '14', '10'],
  ['Apron', '20', '10', '10', '9', '7.50'],
  ['Wash bottle', '10', '10', '10', '6', '5'],
];
const LINES = ITEMS.map(([description, quantity, estUnitPrice]) => ({
  description,
  quantity,
  unit: 'pcs',
  estUnitPrice,
}));
const [ALDER_PRICES, BIRCH_PRICES, CEDAR_PRICES] = [3, 4, 5].map((column) =>
  ITEMS.map((item) => item[column]).join('\n'),
);

const group = ({ locator }, name) => locator.getByRole('group', { name });
const pdfIn = ({ attachments }) => attachments.find(({ filename }) => filename?.endsWith('.pdf'));

async function mailedOrder({ mail }, { email }, name = /^Purchase order/) {
  const found = await mail.waitFor(email, (each) => name.test(pdfIn(each)?.filename ?? ''));
  const { text: pdf } = await readPdf(pdfIn(found).content);
  const items = LINES.map(({ description }) => description).filter((item) => pdf.includes(item));
  return { text: found.text, pdf, items };
}

test('12 items are split among three suppliers, who confirm, raise a price and cancel, and two go back', async ({
  company,
  openApp,
  page,
}) => {
  const { admin, buyer, approver, supplier: birch, day } = company;
  const current = ({ id }) => buyer.requests.get(id);
  await admin.company.update({ address: 'Kaistraße 4, Kiel' });
  await admin.costCentres.create({ code: 'LAB', name: 'Lab', budget: '10000' });
  const alder = await admin.suppliers.create({
    name: 'Alder Lab',
    email: 'sales@alder.test',
    address: { street: '4 Quay Road', town: 'Hull' },
  });
  const cedar = await admin.suppliers.create({ name: 'Cedar Safety', email: 'sales@cedar.test' });
  const equipment = await company.preApproved({ request: { title: 'Teaching lab', costCentre: 'LAB', lines: LINES } });
  await buyer.requests.inviteSuppliers(equipment, { supplierIds: [alder.id, cedar.id], replyBy: day(3) });
  const quoteLink = await linkMailedTo(company, alder);

  await test.step('Two suppliers quote on their pages', async () => {
    // Lines of 2,400 + 1,850 + 850 = 5,100, and 5% for freight.
    await page.goto(quoteLink);
    await page.getByLabel('Total amount').fill('5355');
    await page.getByLabel('Lead time in days').fill('7');
    await page.getByLabel('Valid until').fill(day(20));
    await page.getByText('Add prices by item').click();
    await page.getByLabel('Paste a column of prices').fill(ALDER_PRICES);
    await page.getByRole('button', { name: 'Send quote' }).click();
    await expect(page.getByRole('status')).toContainText(/Freight.*€255.00/);

    // Lines of 1,755 + 600 = 2,355, and 20% of recoverable tax.
    const terms = { currency: 'EUR', leadTimeDays: '7', validUntil: day(20) };
    await post(await linkMailedTo(company, cedar), {
      ...terms,
      amount: '2826',
      recoverableTax: '471',
      pastedPrices: CEDAR_PRICES,
    });
    expect((await current(equipment)).offers).toMatchObject([{ incomplete: false }, { incomplete: true }]);
  });

  const bea = await openApp(buyer, pathOf(equipment, '/offer'));
  await test.step('The buyer pastes the third quote, and splits by best price', async () => {
    await bea.pick('Supplier', 'Birch');
    await bea.fill({ 'Lead time': '5', 'Valid until': day(20) });
    await bea.press('Add prices by line');
    await bea.press('Paste a column');
    await bea.sheet.fill({ 'Unit prices': BIRCH_PRICES });
    await bea.finish('Fill in prices');
    // 2,700 + 1,500 + 830, with no freight.
    await expect(bea.field('Amount')).toHaveValue('5030.00');
    await bea.press('Save offer');
    await expect(bea.button('Actions for Birch Supplies')).toBeVisible();

    await bea.press('Split by best price');
    // 2,400 with 5% of freight, 1,500, and 600 with 20% of tax.
    await expect(group(bea, 'This request')).toHaveText(/Alder Lab€2,520.00.*Centrifuge.*Vortex mixer/);
    await expect(group(bea, 'New request 1')).toHaveText(/Cedar Safety€720.00.*Lab coat.*Wash bottle/);
    await expect(group(bea, 'New request 2')).toHaveText(/Birch Supplies€1,500.00.*Pipette.*Beaker/);
    await bea.press('Split into 3 requests');
    await bea.finish('Split request');
    await bea.sees('Linked requests', 'All its lines were split off');
  });

  const [clothing, glassware] = (await current(equipment)).linked;
  const aron = await openApp(approver, pathOf(equipment, '/offers'));
  await test.step('The approver signs each part for the total of all three', async () => {
    // 2,520, and the other parts at their estimates of 1,850 and 850 until their offers are selected.
    await aron.choose(/Alder.*Cheapest/);
    await aron.sees('this comes to €5,220.00, which your limit must cover');
    await aron.press('Select offer');
    await aron.sees('Above your limit');
    for (const part of [clothing, glassware]) {
      const request = await current(part);
      await approver.requests.selectOffer(request, { offerId: request.offers.find(({ cheapest }) => cheapest).id });
    }

    // 2,520 + 720 + 1,500 is within the limit of 5,000.
    await aron.sees('this comes to €4,740.00');
    expect((await current(equipment)).warnings).toEqual([]);
    await aron.press('Final approve');
    await aron.sheet.sees('this comes to €4,740.00');
    await aron.confirm('Final approve');
    for (const part of [clothing, glassware]) await approver.requests.decide(await current(part), APPROVE);
    // The budget leaves out Cedar's 120 of tax.
    expect((await current(equipment)).budget).toMatchObject({ committed: '4620.00', pending: '0.00' });
  });

  await test.step('Three orders go out, each with its own lines and unit prices', async () => {
    await bea.press('Place order');
    await bea.press('Mail to supplier');
    await bea.sees('Not confirmed yet');
    await mailOrder(company, clothing);
    await mailOrder(company, glassware);

    const [toAlder, toBirch, toCedar] = await Promise.all(
      [alder, birch, cedar].map((supplier) => mailedOrder(company, supplier)),
    );
    expect(toAlder.items).toEqual(['Centrifuge', 'Balance', 'Hotplate', 'Vortex mixer']);
    expect(toAlder.pdf).toMatch(/4 Quay Road.*Balance 2 pcs €300.00 €600.00.*Freight.*€120.00.*€2,520.00/);
    expect(toBirch.items).toEqual(['Pipette', 'Burette', 'Flask', 'Beaker']);
    expect(toBirch.pdf).toMatch(/Pipette 10 pcs €80.00 €800.00.*€1,500.00/);
    expect(toCedar.items).toEqual(['Lab coat', 'Face shield', 'Apron', 'Wash bottle']);
    expect(toCedar.pdf).toMatch(/Apron 20 pcs €7.50 €150.00.*€120.00.*€720.00/);
  });

  await test.step('Alder confirms by its link', async () => {
    await page.goto(await linkMailedTo(company, alder, [quoteLink]));
    await page.getByLabel('Delivery date').fill(day(7));
    await page.getByRole('button', { name: 'Confirm order' }).click();
    await bea.sees('Confirmed for');
  });

  await test.step('Birch raises a price, and gets the revision once it is approved', async () => {
    await bea.press(new RegExp(`^${glassware.number}`));
    await bea.sees('Mailed to sales@birch.test');
    await bea.press('More actions');
    await bea.finish('Change order');
    await expect(bea.field('Unit price: Flask')).toHaveValue('12.50');
    await bea.fill({ 'Unit price: Pipette': '95', Reason: 'The maker raised its price' });
    // 1,500 + 10 × 15.
    await expect(bea.field('New total')).toHaveValue('1650.00');
    await bea.press('Save change');
    await bea.sees('A change waits for approval', '3 lines stay the same');
    expect((await current(glassware)).total.amount).toBe('1500.00');

    await aron.press(new RegExp(`^${glassware.number}`));
    await aron.press('Approve change');
    await expect(group(aron.sheet, 'Pipette')).toHaveText('Pipette10 pcs × €80.0010 pcs × €95.00');
    // 2,520 + 720 + 1,650.
    await aron.sheet.sees('this comes to €4,890.00');
    await aron.confirm('Approve change');

    await bea.sees('Not sent yet');
    await bea.press('Send revision 2');
    await bea.press('Mail to supplier');
    await bea.sees('Not confirmed yet');
    const revision = await mailedOrder(company, birch, /revision 2/);
    expect(revision.text).toMatch(/Pipette.*€95.00 \(was €80.00\)/);
    expect(revision.pdf).toMatch(/Pipette 10 pcs €95.00 €950.00.*€1,650.00/);
  });

  await test.step('Cedar cancels', async () => {
    await bea.press(new RegExp(`^${clothing.number}`));
    await bea.sees('Mailed to sales@cedar.test');
    await bea.press('More actions');
    await bea.sheet.press('End order');
    await bea.sheet.fill({ Reason: 'Cedar cannot deliver' });
    await bea.finish('End order');
    await bea.sees('Order ended on');
    await bea.seesNo(/^Delivered/);
    await company.mail.waitFor(cedar.email, ({ text }) => text.includes('Cedar cannot deliver'));
  });

  await test.step('A receiver records the goods, and sends two back', async () => {
    const receiver = await company.hire('Wim Warehouse', ['receiver']);
    const wim = await openApp(receiver, '/goods-in');
    await expect(wim.button(/On its way/)).toHaveCount(2);
    await wim.seesNo('Cedar Safety');
    await wim.press(/Alder Lab.*Vortex mixer/);
    await wim.press('Record delivery');
    await wim.fill({ 'Delivery-note number': 'A-1' });
    await wim.press('Save delivery');
    await wim.press('Return goods');
    await wim.fill({ 'Returned: Vortex mixer': '2', Reason: 'The housings are cracked' });
    await wim.choose('No');
    await wim.press('Save return');
    await wim.sees('No replacement', '2 here · 2 returned');
    await wim.seesNo('€');
    await company.deliver(await current(glassware));
  });

  await test.step('Every figure is right', async () => {
    // Two mixers are 200 of Alder's 2,400, so 210 of its 2,520. It bills them anyway, and then credits them.
    const billed = await company.invoice(await current(equipment), '2520');
    expect(billed.finance).toMatchObject({ held: true, payable: '0.00' });
    await aron.visit(pathOf(equipment, '/finance'));
    await aron.sees('what is left is worth €2,310.00', '€210.00 short after returns', 'the supplier’s credit note');
    await company.invoice(billed, '-210', { creditsInvoiceId: billed.finance.invoices[0].id });
    await company.invoice(await current(glassware), '1650');
    expect(await Promise.all([equipment, glassware, clothing].map(current))).toMatchObject([
      { total: { amount: '2520.00' }, finance: { received: '2310.00', payable: '2310.00' } },
      { total: { amount: '1650.00' }, finance: { received: '1650.00', payable: '1650.00' } },
      { total: { amount: '720.00' }, finance: { received: '0.00', payable: '0.00' }, orderState: 'ended' },
    ]);

    await company.pay(await current(equipment), '2310');
    await bea.visit('/requests');
    await expect(bea.button(new RegExp(equipment.number))).toContainText('€2,520.00');
    await expect(bea.button(new RegExp(clothing.number))).toContainText('Order ended');
    await expect(bea.button(new RegExp(glassware.number))).toContainText('€1,650.00');
    await bea.press(new RegExp(equipment.number));
    await expect(bea.button(new RegExp(`^${clothing.number} Evaluation Order ended`))).toBeVisible();
    // Of 10,000, Alder's 2,310 are paid and Birch's 1,650 committed.
    await expect(group(bea, 'Lab budget')).toContainText('Spent€2,310.00Committed€1,650.00Left€6,040.00');
  });
});
