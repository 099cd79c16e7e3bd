// Real touches at one fixed spot. The page's clock moves only between them, so a busy machine cannot stretch the gap.
import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { fileForm } from '../support/sample-files';

/** The fake clock cannot cancel a timer that was set before it was installed, so it is installed before any press. */
async function openWithTouch(openApp, person, path) {
  const app = await openApp(person, path, { hasTouch: true });
  await app.page.clock.install();
  return app;
}

/** Near its right end, where a bar's or a sheet's main action will be. */
async function spotOn(button) {
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  return { x: x + width - Math.min(width / 2, 40), y: y + height / 2 };
}

async function withClockHeld(page, act) {
  // The clock cannot pause at a time that has passed, as it may have on a busy machine.
  await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)).toPass();
  await act();
  await page.clock.resume();
}

/** Taps once, and again after each of the gaps. Returns the writes to requests and files from the first tap on. */
async function tapRepeatedly(button, ...gaps) {
  const page = button.page();
  const { x, y } = await spotOn(button);
  const writes = [];
  page.on('request', (call) => {
    if (call.method() !== 'GET' && /\/(requests|files)/.test(call.url())) writes.push(call.url());
  });
  await withClockHeld(page, async () => {
    await page.touchscreen.tap(x, y);
    for (const gap of gaps) {
      await page.clock.runFor(gap);
      await page.touchscreen.tap(x + 3, y - 3);
    }
  });
  return writes;
}

test('a double tap on a decision opens its sheet and decides nothing', async ({ company, openApp }) => {
  const chief = await company.hire('Cleo Chief', ['pre_approver', 'final_approver'], { approvalLimit: null });
  const requests = { 'Pre-approve': await company.submitted(), 'Final approve': await company.selected() };
  const app = await openWithTouch(openApp, chief, '/');

  for (const [decision, request] of Object.entries(requests)) {
    await app.visit(pathOf(request));
    for (const gaps of [[120], [330], [330, 330]]) {
      const writes = await tapRepeatedly(app.button(decision), ...gaps);
      await app.finish('Go back');
      expect(writes).toEqual([]);
    }
    const writes = await tapRepeatedly(app.button(decision), 600, 120);
    await expect(app.button(decision)).toHaveCount(0);
    expect(writes).toEqual([`${company.url}/requests/${request.id}/decisions`]);
  }
});

test('a second tap that lingers decides nothing either', async ({ company, openApp }) => {
  const request = await company.submitted();
  const app = await openWithTouch(openApp, company.head, pathOf(request));
  const { page } = app;
  const spot = await spotOn(app.button('Pre-approve'));
  const input = await page.context().newCDPSession(page);
  await withClockHeld(page, async () => {
    await page.touchscreen.tap(spot.x, spot.y);
    await page.clock.runFor(330);
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot] });
    await page.clock.runFor(200);
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  });
  await app.finish('Go back');
  expect(await company.head.requests.get(request.id)).toMatchObject({ stage: 'pre_approval' });
});

test('no double tap on the way through the editor submits the request', async ({ company, openApp }) => {
  const submitted = await company.submitted();
  const request = await company.head.requests.decide(submitted, { outcome: 'returned', comment: 'Add the jaws' });
  const app = await openWithTouch(openApp, company.requester, pathOf(request));

  const writes = await tapRepeatedly(app.button('Edit request'), 330);
  await app.press('Add line');
  await app.sheet.fill({ Description: 'Soft jaws', 'Estimated unit price': '12' });
  await tapRepeatedly(app.sheet.button('Save line'), 120);

  await app.press('Import from a spreadsheet');
  await app.sheet.fill({ 'Or paste cells': 'Handle\t2\t1.50\nSpindle\t1\t9.00' });
  await app.sheet.press('Continue');
  await tapRepeatedly(app.sheet.button('Add 2 lines'), 330);

  await app.press('Add line');
  await app.sheet.fill({ Description: 'Anvil' });
  await app.sheet.press('Go back');
  await tapRepeatedly(app.sheet.button('Discard'), 200);

  await app.sees(`Lines · ${request.lines.length + 3}`);
  await app.button('Add line').tap({ trial: true });
  expect(writes).toEqual([]);
});

test('a double tap on a file’s Delete leaves the question open', async ({ company, openApp }) => {
  await company.requester.files.upload(fileForm({ name: 'Floor plan.pdf' }));
  const app = await openWithTouch(openApp, company.requester, '/files');
  await app.press(/^Floor plan\.pdf/);
  const writes = await tapRepeatedly(app.sheet.button('Delete'), 200);
  await app.finish('Go back');
  expect(writes).toEqual([]);
});

test('a stepper takes every one of several quick taps', async ({ company, openApp }) => {
  const lines = [{ description: 'Vice', quantity: '9', unit: 'pcs', estUnitPrice: '10' }];
  const request = await company.approved({ request: { lines } });
  const app = await openWithTouch(openApp, company.buyer, pathOf(request, '/delivery'));
  const quantity = app.field(/Vice/);
  await quantity.clear();
  await expect(quantity).toHaveAttribute('placeholder', '0');
  await tapRepeatedly(app.button('One more: Vice'), 120, 120);
  await expect(quantity).toHaveValue('3');
});
