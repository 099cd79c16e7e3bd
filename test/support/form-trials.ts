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

/** Runs in the page. Types as `fill` does, and says for each field whether it was ready for that. */
async function typeInPage(entries) {
  const typed = [];
  for (const [field, value] of entries) {
    field.focus();
    // Only text can be selected, and only a field that is on show and enabled takes the focus.
    const isReady = field.selectionStart !== null && !field.readOnly && field === document.activeElement;
    if (isReady) field.select();
    typed.push(
      isReady && (field.value === value || document.execCommand(value ? 'insertText' : 'delete', false, value)),
    );
    await Promise.resolve();
  }
  // React runs its effects after the page is drawn.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  return typed;
}

/**
 * Fills each `[handle, value]`. Where it can it does so in one call, since the page would draw itself after every
 * `fill`. The rest are left to `fill`, which waits for them or fails.
 */
export async function fillAll(page, entries) {
  const typed = await page.evaluate(typeInPage, entries);
  for (const [at, [field, value]] of entries.entries()) if (!typed[at]) await field.fill(value);
}

/**
 * Fills every field with one kind of junk after another, and ends with all of them empty. `afterEach` runs while each
 * kind stands in them. Gives a function that types back what they held.
 */
export async function typeJunk(scope, afterEach = () => undefined) {
  // Handles, so that a field which a crash took away fails here and is not passed over.
  const fields = await fieldsIn(scope).elementHandles();
  const page = scope.page?.() ?? scope;
  const before = await page.evaluate((all) => all.map(({ type, value }) => ({ type, value })), fields);
  const fillWith = (valueFor) =>
    fillAll(
      page,
      fields.map((field, at) => [field, valueFor(before[at])]).filter(([, value]) => value !== undefined),
    );
  for (const round of fields.length > 0 ? JUNK_TEXTS.keys() : []) {
    await fillWith(({ type }) => junkFor(type)[round]);
    await afterEach();
  }
  return () => fillWith(({ value }) => value);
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

/** A first visit also stores the browser's language, which is no form's doing. */
const isWrite = (request) => request.method() !== 'GET' && !request.url().endsWith('/me/language');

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
