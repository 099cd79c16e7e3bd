// Shows the app or the console in the pseudo-language, and finds what is not translated or does not fit.
import { currenciesIn, SAME_SITE_HEADER } from '@countersign/core';
import { LANGUAGE_NAMES } from '@countersign/messages';
import { expect } from '@playwright/test';
import { PSEUDO_LANGUAGE, PSEUDO_MARKS, pseudoCatalogue, teachServerPseudoLanguage } from './pseudo-language';

const speakers = new WeakSet();

/** Answers in place of the real language's files, also on the server. So no browser test can use that language. */
export async function servePseudoLanguage(context) {
  if (speakers.has(context)) return;
  speakers.add(context);
  teachServerPseudoLanguage();
  const answer = (part) => (route) =>
    route.fulfill({ json: { ...pseudoCatalogue('shared'), ...pseudoCatalogue(part) } });
  await context.route(`**/console/languages/${PSEUDO_LANGUAGE}.json`, answer('console'));
  await context.route(`**/app/languages/${PSEUDO_LANGUAGE}.json`, answer('app'));
}

/** As the person's other device would. */
export async function chooseElsewhere(page, language) {
  await servePseudoLanguage(page.context());
  const call = { data: { language }, headers: { [SAME_SITE_HEADER]: 'test' } };
  await expect(await page.request.put(new URL('/me/language', page.url()).href, call)).toBeOK();
}

/** Runs in the page. Lists the texts that no scrolling would show whole, and amounts that break across lines. */
export function findCutOff() {
  const AXES = [
    { overflow: 'overflowX', from: 'left', to: 'right', size: 'width' },
    { overflow: 'overflowY', from: 'top', to: 'bottom', size: 'height' },
  ];
  const SMALLEST_SCROLLER = 44;
  const front = document.querySelector('[role=dialog]') ?? document.body;
  const pageScrolls = front === document.body && getComputedStyle(front).overflowY !== 'hidden';
  const isOnlySpoken = (element) =>
    element !== null &&
    (element.offsetWidth === 1 ||
      getComputedStyle(element).clipPath === 'inset(50%)' ||
      isOnlySpoken(element.parentElement));

  function isCut(box, element, axis) {
    const atTop = !front.contains(element);
    const frame = atTop ? new DOMRect(0, 0, innerWidth, innerHeight) : element.getBoundingClientRect();
    if (atTop && pageScrolls && axis.size === 'height') return false;
    const overflow = atTop ? 'hidden' : getComputedStyle(element)[axis.overflow];
    if (overflow === 'auto' || overflow === 'scroll')
      return frame[axis.size] < SMALLEST_SCROLLER || isCut(frame, element.parentElement, axis);
    const outside = box[axis.from] < frame[axis.from] - 1 || box[axis.to] > frame[axis.to] + 1;
    return (outside && overflow !== 'visible') || (!atTop && isCut(box, element.parentElement, axis));
  }

  const faults = [];
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const element = text.parentElement;
    if (!text.data.trim() || !element.checkVisibility({ visibilityProperty: true })) continue;
    if (isOnlySpoken(element)) continue;
    const range = new Range();
    range.selectNode(text);
    if (AXES.some((axis) => isCut(range.getBoundingClientRect(), element, axis))) faults.push(`Cut: ${text.data}`);
    for (const { 0: amount, index } of text.data.matchAll(/\d[\d,.]+\d/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + amount.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`Broken: ${text.data}`);
    }
  }
  return faults;
}

/** Runs in the page. All that is shown or read aloud, and apart from that, what is typed into its fields. */
function readTexts() {
  const SPOKEN = ['aria-label', 'aria-valuetext', 'alt', 'placeholder', 'title'];
  const elements = [...document.body.querySelectorAll('*')].filter((each) =>
    each.checkVisibility({ visibilityProperty: true }),
  );
  const texts = elements.flatMap((element) => [
    [...element.childNodes].map((node) => (node instanceof Text ? node.data : ' ')).join(''),
    ...SPOKEN.map((name) => element.getAttribute(name) ?? ''),
  ]);
  const typed = [...document.querySelectorAll('input, textarea')].map(({ value }) => value);
  return { texts: [document.title, ...texts], typed };
}

const wordsOf = (text) => text.replace(/https?:\S*/g, '').match(/\p{L}{2,}/gu) ?? [];

/** What the browser writes by itself in the language's place, and the names that no language changes. */
const FROM_LIBRARIES = [
  ...Array.from({ length: 12 }, (_, month) =>
    ['short', 'long'].map((style) => new Date(2031, month).toLocaleString(PSEUDO_LANGUAGE, { month: style })),
  ).flat(),
  ...['de', 'hace', 'minutos', 'horas', 'días', 'Countersign', ...Object.values(LANGUAGE_NAMES)],
  ...currenciesIn(PSEUDO_LANGUAGE).map(({ name }) => name),
  // Funds that the browser has no name for keep their own.
  'Mvdol, WIR Euro, WIR Franc, Unidad de Fomento, Unidad de Valor Real',
];

/** The words that people have stored. Codes and stored sentences are left out, since no screen may show those. */
async function storedWords({ services: { db } }) {
  const OURS = /^(message|warnings|body|sql)$/;
  function textsIn(value, name) {
    if (OURS.test(name) || value === null) return [];
    if (typeof value === 'object') return Object.entries(value).flatMap(([key, each]) => textsIn(each, key));
    if (/^(\{"|\[["{])/.test(value)) return textsIn(JSON.parse(value), name);
    const isCode = /^[a-z_][\w.]*$/.test(value) && !/^(unit|ending)$/.test(name) && !/\.(pdf|png|jpg|xml)$/.test(value);
    return typeof value === 'string' && !isCode ? [value] : [];
  }
  const tables = (await db.query.introspection.getTables()).filter(({ name }) => !/search/i.test(name));
  const rows = await Promise.all(tables.map(({ name }) => db.query.selectFrom(name).selectAll().execute()));
  return textsIn(rows, '');
}

/** Every word of the pseudo-language ends in ñ. Initials, numbers and currencies are in capitals. */
async function findUntranslated(page, company, alsoTyped) {
  const { texts, typed } = await page.evaluate(readTexts);
  const known = new Set(
    wordsOf([...FROM_LIBRARIES, ...(await storedWords(company)), ...typed, ...alsoTyped].join(' ')),
  );
  const isForeign = (word) => !word.endsWith('ñ') && word !== word.toUpperCase() && !known.has(word);
  return [...new Set(texts.filter((text) => wordsOf(text).some(isForeign)))].map((text) => `Untranslated: ${text}`);
}

/** One fault does not hide the next. `alsoTyped` is what the test has entered and not yet saved. */
export async function expectTranslatedAndWhole(page, company, name, alsoTyped = []) {
  await expect(page.locator('html')).toHaveAttribute('lang', 'es-ES');
  await expect(page.getByLabel(/^⟦Loadingñ+⟧$/).filter({ visible: true })).toHaveCount(0);
  const faults = async () => [
    ...(await findUntranslated(page, company, alsoTyped)),
    ...(await page.evaluate(findCutOff)),
  ];
  await expect
    .configure({ soft: true })
    .poll(faults, { message: `${name}, in the pseudo-language` })
    .toEqual([]);
}

/**
 * Changes the language under what is open, and back. This shows that it follows at once, fits a longer language, and
 * keeps what was typed. `notice` is what it takes for the page to hear of a change.
 */
export async function tryPseudoLanguage(page, company, name, { typed, notice }) {
  await chooseElsewhere(page, PSEUDO_LANGUAGE);
  await notice?.();
  await expectTranslatedAndWhole(page, company, name, typed);
  await chooseElsewhere(page, 'en');
  await notice?.();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-GB');
  await expect.soft(page.locator('body')).not.toContainText(PSEUDO_MARKS.start, { useInnerText: true });
}
