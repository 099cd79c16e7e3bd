// What the app's and the console's walks through every form have in common.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

const DECLARATION = /^(?=(?:export )?(?:default )?(?:async )?(?:function|const|class) )/m;

/**
 * The names of the top-level functions under a folder whose source matches `sign`, sorted. For example,
 * `findForms('apps/console/src', /useSavingForm[(<]/)`. The function that `sign` names does not count itself.
 */
export function findForms(folder, sign) {
  return readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(join(ROOT, folder, file), 'utf8').split(DECLARATION))
    .flatMap((source) => {
      const [, name, body = ''] = /^[a-z ]*(?:function|const|class) (\w+)(.*)/s.exec(source) ?? [];
      return sign.test(body) ? [name] : [];
    })
    .sort();
}

/** Markup and other scripts, half a number, a number that fits nowhere, and last of all nothing. */
export const JUNK_TEXTS = ['<b>{{x}}</b> $t(y) \'"\\ %s 💥 مرحبا', '-', '-1,.e9', '9'.repeat(29), '0.0000000001', ''];
const JUNK_BY_TYPE = { date: ['0002-01-01', '9999-12-31', ''], number: ['-1', '9'.repeat(29), ''] };

/** The kinds of junk that a browser lets into a field of this type. */
export const junkFor = (type) => JUNK_BY_TYPE[type] ?? JUNK_TEXTS;

const NOT_TYPED = '[type=checkbox], [type=radio], [type=file], [type=color], [type=range], [readonly], :disabled';

/** The fields in a part of the page that can be typed in. */
export const fieldsIn = (scope) => scope.locator(`:is(input, textarea):not(${NOT_TYPED}):visible`);

/**
 * Fills every field with one kind of junk after another, and ends with all of them empty. `afterEach` runs while each
 * kind stands in them. Gives a function that types back what they held.
 */
export async function typeJunk(scope, afterEach = () => undefined) {
  // Handles, so that a field which a crash took away fails here and is not passed over.
  const fields = await fieldsIn(scope).elementHandles();
  const before = await Promise.all(fields.map((field) => field.evaluate(({ type, value }) => ({ type, value }))));
  for (const round of fields.length > 0 ? JUNK_TEXTS.keys() : []) {
    for (const [at, field] of fields.entries()) {
      const junk = junkFor(before[at].type)[round];
      if (junk !== undefined) await field.fill(junk);
    }
    await afterEach();
  }
  return async () => {
    for (const [at, field] of fields.entries()) await field.fill(before[at].value);
  };
}

/** Taps a button, and then the same spot again, whatever has come to lie there. */
export async function doubleTap(button, gapMs = 200) {
  const page = button.page();
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
  // A finger does not wait for the page, so neither tap waits for the browser to have dealt with the one before.
  const input = await page.context().newCDPSession(page);
  const tap = (at) =>
    ['mousePressed', 'mouseReleased'].map((type) =>
      input.send('Input.dispatchMouseEvent', { ...spot, type, timestamp: at / 1000 }),
    );
  const start = Date.now();
  const first = tap(start);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await Promise.all([...first, ...tap(start + gapMs)]);
  await input.detach();
}

const isWrite = (request) => request.method() !== 'GET';

/** Runs `act`, and gives the route of the first call that `matches`, which has not yet reached the server. */
export async function holdCall(page, act, matches = isWrite) {
  let take;
  const taken = new Promise((resolve) => (take = resolve));
  let armed = true;
  // The route stays, since taking one away can strand the calls that are passing through it.
  await page.route(
    () => armed,
    (route) => {
      if (!armed || !matches(route.request())) return route.fallback();
      armed = false;
      return take(route);
    },
  );
  await Promise.all([page.waitForRequest(matches), act()]);
  return taken;
}

/**
 * Runs `act`, lets the server carry out the first call that `matches`, and drops its answer. Gives the status that the
 * page never saw.
 */
export async function dropReply(page, act, matches) {
  const route = await holdCall(page, act, matches);
  const reply = await route.fetch();
  await route.abort();
  return reply.status();
}
