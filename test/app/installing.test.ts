import { LOGO, palette } from '@countersign/design';
import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { storedText } from './steps';

const INSTALLABLE = { serviceWorkers: 'allow' };

const untilInstalled = ({ page }) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

/** From now on the server has a page with another mark, another sentence, and a service worker that knows of it. */
async function release({ url, app: { server } }, mark) {
  const read = async (path) => (await fetch(url + path)).text();
  const files = {
    '/app/index.html': ['text/html', (await read('/app/')).replace('<html', `<html data-release="${mark}"`)],
    '/app/languages/en.json': [
      'application/json',
      (await read('/app/languages/en.json')).replaceAll('Waiting for me', `Waiting in ${mark}`),
    ],
    '/app/service-worker.js': [
      'text/javascript',
      (await read('/app/service-worker.js')).replace(/(?<="index\.html",revision:")\w+/, mark),
    ],
  };
  const [answer] = server.listeners('request');
  server.removeListener('request', answer).on('request', (call, reply) => {
    const [type, content] = files[call.url] ?? [];
    return content ? reply.writeHead(200, { 'content-type': type }).end(content) : answer(call, reply);
  });
}

test('the page is branded before any script runs, and has all that a home screen needs', async ({ company, page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(`${company.url}/app/requests/new`);
  await expect(page.getByRole('img', { name: 'Countersign' }).locator('path')).toHaveAttribute('d', LOGO.path);
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', palette('light').start);

  const browser = await page.context().newCDPSession(page);
  const { url, errors, data } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Countersign',
    start_url: '/app/',
    display: 'standalone',
    theme_color: palette('light').start,
  });

  const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: apple, sizes: '180x180' }]) {
    const size = await page.evaluate(async (address) => {
      const { width, height } = await createImageBitmap(await (await fetch(address)).blob());
      return `${width}x${height}`;
    }, new URL(src, url).href);
    expect(size).toBe(sizes);
  }
});

test('the installed app signs in, and reloads with the network off', async ({ company, openApp }) => {
  const request = await company.submitted();
  const app = await openApp(null, pathOf(request), INSTALLABLE);
  await untilInstalled(app);
  await app.signIn(company.head);
  await app.sees(request.justification);
  await expect.poll(() => storedText(app)).toContain(request.justification);

  await app.page.context().setOffline(true);
  expect((await app.page.reload()).fromServiceWorker()).toBe(true);
  await app.sees('Last updated', request.justification);
  await expect(app.button('Pre-approve')).toBeDisabled();

  const kept = await app.page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map((call) => new URL(call.url).pathname);
  });
  expect(kept.filter((path) => !/^\/app\/.*\.\w+$/.test(path))).toEqual([]);

  await app.page.context().setOffline(false);
  await expect(app.button('Pre-approve')).toBeEnabled();
});

test('a new release is taken up by itself, but not under an open form', async ({ company, openApp }) => {
  const request = await company.submitted();
  const app = await openApp(company.head, pathOf(request), INSTALLABLE);
  await untilInstalled(app);
  await app.press('Return');
  await app.sheet.field(/^Comment/).fill('Split it by site');

  await release(company, 'next');
  await app.page.evaluate(async () => {
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise((arrived) => navigator.serviceWorker.addEventListener('controllerchange', arrived));
    await new Promise((waited) => setTimeout(waited, 3000));
  });
  await expect(app.sheet.field(/^Comment/)).toHaveValue('Split it by site');

  await app.finish('Return');
  await app.press('Back');
  await expect(app.page.locator('html')).toHaveAttribute('data-release', 'next');
  await app.sees('Waiting in next');
});

test('a release that finds no catalogue on the device brings one, and so starts offline', async ({
  company,
  openApp,
}) => {
  const app = await openApp(null, '/', INSTALLABLE);
  await untilInstalled(app);
  await app.sees('Sign in');
  await release(company, 'next');
  await app.page.evaluate(async () => {
    await caches.delete('languages');
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise((arrived) => navigator.serviceWorker.addEventListener('controllerchange', arrived));
  });
  await app.page.context().setOffline(true);
  await app.page.reload();
  await app.sees('Sign in');
});
