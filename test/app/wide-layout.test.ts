import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { inspect, peek } from './inspection';

const DESK = { viewport: { width: 1440, height: 900 } };

test('a wide window has a side rail, and keeps the filtered list beside the detail', async ({ company, openApp }) => {
  const ladders = await company.submitted({ request: { title: 'Ladders' } });
  const vices = await company.submitted();
  await company.approved({ request: { title: 'Gloves' } });
  const hugo = await openApp(company.head, '/', DESK);
  await inspect(hugo, 'Home');

  await hugo.openTab('Requests');
  const list = hugo.within(hugo.page.getByRole('complementary', { name: 'Requests' }));
  const rows = list.button(/^PR-/);
  await expect(rows).toHaveCount(3);
  await hugo.page.getByRole('checkbox', { name: 'Pending' }).click();
  await expect(hugo.page).toHaveURL(/status=pending/);
  await hugo.page.reload();
  await expect(rows).toHaveText([/Bench vices/, /Ladders/]);

  for (const { title, number } of [ladders, vices]) {
    await list.press(new RegExp(title));
    await expect(hugo.heading(number)).toBeVisible();
  }
  await expect(hugo.page).toHaveURL(new RegExp(pathOf(vices)));
  const [rail, beside, detail] = await Promise.all(
    ['navigation', 'complementary', 'main'].map((role) => hugo.page.getByRole(role).boundingBox()),
  );
  expect([beside.x, detail.x]).toEqual([rail.width, rail.width + beside.width]);
  await inspect(hugo, 'The list beside the detail');
  await peek(hugo, 'Reject', 'Reject this request?');

  await hugo.page.goBack();
  await hugo.sees('Choose a request');
  await hugo.page.getByRole('searchbox').fill('ladd');
  await expect(rows).toHaveText([/Ladders/]);

  await hugo.openTab('Home');
  await hugo.press('New request');
  expect((await hugo.field('Title').boundingBox()).width).toBeLessThanOrEqual(720);
});

/** Keys only. A control that Tab never reaches fails the test. */
function keysOf({ page }) {
  async function reach(control) {
    await expect(control).toBeEnabled();
    for (let tabs = 0; tabs < 80 && !(await control.evaluate((each) => each === document.activeElement)); tabs++)
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  return {
    async press(control, key = 'Enter') {
      await reach(control);
      await expect(control).toHaveCSS('outline-style', 'solid');
      await page.keyboard.press(key);
    },
    async type(field, text) {
      await reach(field);
      await page.keyboard.type(text);
    },
  };
}

test('the keyboard alone raises a request, and selects and approves an offer', async ({ company, openApp }) => {
  await company.admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  const cedar = await company.admin.suppliers.create({ name: 'Cedar Tools' });
  await company.offer(await company.offered(), { supplierId: cedar.id, amount: '900' });
  const person = await company.hire('Kim Keys', ['requester', 'final_approver'], { approvalLimit: null });
  const kim = await openApp(person, '/', DESK);
  const keys = keysOf(kim);

  await keys.press(kim.button('New request'));
  await keys.type(kim.field('Title'), 'Keyboards');
  // Day and month are alike, since the system decides their order.
  await keys.type(kim.field('Needed by'), '12122099');
  await keys.press(kim.button('Cost centre'), 'Space');
  await keys.press(kim.sheet.button(/^WS/));
  await expect(kim.button('Cost centre: WS Workshop')).toBeFocused();
  await keys.press(kim.button('Add line'));
  await keys.type(kim.sheet.field('Description'), 'Keyboard');
  await keys.type(kim.sheet.field('Estimated unit price'), '45\n');
  await expect(kim.sheet.locator).toHaveCount(0);
  await keys.press(kim.button('Submit'));
  await kim.sees('needed by 12 Dec 2099', /^€45\.00$/);

  await keys.press(kim.page.getByRole('tab', { name: 'Requests' }));
  await keys.press(kim.button(/Bench vices/));
  await keys.press(kim.button('Select offer'));
  await keys.press(kim.radio(/Cedar Tools/), 'Space');
  await keys.press(kim.button('Select offer'));
  await keys.press(kim.button('Final approve'));
  await keys.press(kim.sheet.button('Final approve'));
  await kim.isAtStage('Delivery');
});

test('the browser’s Back and Reload ask before they lose what was typed', async ({ company, openApp }) => {
  const request = await company.preApproved();
  const bea = await openApp(company.buyer, pathOf(request), DESK);
  await bea.press('Add offer');
  await bea.fill({ Notes: 'Includes fitting' });

  await bea.page.goBack();
  await bea.finish('Keep editing');
  await expect(bea.page).toHaveURL(new RegExp(pathOf(request, '/offer')));

  const asked = bea.page.waitForEvent('dialog').then((question) => question.dismiss());
  await bea.page.evaluate(() => location.reload());
  await asked;
  await expect(bea.field('Notes')).toHaveValue('Includes fitting');

  await bea.openTab('Requests');
  await bea.finish('Discard');
  await bea.press(/Bench vices/);
  await bea.press('Add comment');
  await bea.sheet.fill({ Comment: 'Which size?' });
  await bea.page.goBack();
  await bea.sheet.press('Keep editing');
  await expect(bea.sheet.field('Comment')).toHaveValue('Which size?');
});
