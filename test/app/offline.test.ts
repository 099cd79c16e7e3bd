import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { SAMPLES } from '../support/sample-files';
import { addLine, storedText } from './steps';

/** The app's own files still load, as they do once it is installed. Returns the function that reconnects. */
async function cutOffServer({ page }) {
  const isCall = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/');
  let reachable = false;
  await page.route(isCall, (route) => (reachable ? route.continue() : route.abort()));
  return () => (reachable = true);
}

test('what waits for me can be read after a restart without the server', async ({ company, openApp }) => {
  await company.approved({ request: { title: 'Gloves', justification: 'Worn' } });
  await company.submitted();
  const hugo = await openApp(company.head);
  await expect.poll(() => storedText(hugo)).toContain('The old ones slip');
  const reconnect = await cutOffServer(hugo);
  await hugo.page.reload();

  await hugo.sees('Last updated');
  await hugo.press('Pre-approval: 1 waiting');
  await hugo.press(/Bench vices/);
  await hugo.sees('The old ones slip', 'Last updated', 'Reconnect to act on this request');
  await expect(hugo.button('Pre-approve')).toBeDisabled();

  await hugo.press('Back');
  const chip = (name) => hugo.page.getByRole('checkbox', { name, exact: true }).click();
  await chip('All');
  await chip('Approved');
  await expect(hugo.button(/^PR-/)).toHaveText([/Gloves/]);
  await chip('All');
  await hugo.page.getByRole('searchbox').fill('VICE');
  await expect(hugo.button(/^PR-/)).toHaveText([/Bench vices/]);
  await hugo.sees('Only what is on this device', 'Last updated');

  await hugo.openTab('Home');
  await hugo.press('Files');
  await hugo.sees('This is not on your device yet');
  reconnect();
  await hugo.sees('No files yet');
});

test('one kind of call that a proxy breaks fails alone, and is not repeated', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/', { liveUpdates: false });
  let calls = 0;
  await rita.page.route(`${company.url}/files?*`, (route) =>
    ++calls === 1 ? route.fulfill({ status: 502, contentType: 'text/html', body: 'Bad gateway' }) : route.continue(),
  );
  await Promise.all([rita.page.waitForResponse('**/installation'), rita.press('Files')]);
  await rita.sees('The server cannot be reached');
  await rita.press('Retry');
  await rita.sees('No files yet');
  expect(calls).toBe(2);
});

test('a decision that found no server is not sent later', async ({ company, openApp }) => {
  const request = await company.submitted();
  const hugo = await openApp(company.head, pathOf(request));
  await hugo.page.route('**/decisions', (route) => route.abort(), { times: 1 });
  await hugo.press('Pre-approve');
  await hugo.sheet.press('Pre-approve');
  await hugo.sheet.sees('The server cannot be reached');

  await expect(hugo.sheet.button('Pre-approve')).toBeEnabled();
  await hugo.page.reload();
  await hugo.isAtStage('Pre-approval');
  expect((await company.head.requests.get(request.id)).version).toBe(request.version);
});

test('a draft typed offline keeps its lines and file across a restart, until sent', async ({ company, openApp }) => {
  const rita = await openApp(company.requester);
  await rita.press('New request');
  await rita.fill({ 'Cost centre': 'WS' });
  await rita.page.context().setOffline(true);
  await rita.fill({ Title: 'Extractor fan', 'Needed by': company.day(20) });
  await addLine(rita, 'Fan', '2', '41,75');
  await rita.press('Attach');
  await rita.sheet.pickFiles('Pick a file', { 'duct.pdf': SAMPLES.pdf });
  await rita.sees('duct.pdf');
  await rita.fill({ Justification: 'Solder fumes' });
  await expect(rita.button('Submit')).toBeDisabled();
  await expect.poll(() => storedText(rita)).toContain('Solder fumes');

  await rita.page.context().setOffline(false);
  await rita.visit('/requests');
  await rita.press(/^Extractor fan.*€83\.50/);
  await expect(rita.field('Justification')).toHaveValue('Solder fumes');
  await rita.press('Submit');
  await rita.isAtStage('Pre-approval');

  const [file] = (await company.head.files.list()).items;
  const content = await company.head.fetch('GET', `/files/${file.id}`);
  expect(Buffer.from(await content.arrayBuffer())).toEqual(SAMPLES.pdf);
  await rita.press('Back');
  await expect(rita.button(/Extractor fan/)).toHaveText([/Pre-approval/]);
});
