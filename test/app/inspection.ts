import { expect } from '@playwright/test';
import { findViolations } from '../support/browser';

/** Runs in the page. Lists the texts that no scrolling would show whole, and amounts that break across lines. */
function findCutOff() {
  const AXES = [
    { overflow: 'overflowX', from: 'left', to: 'right', size: 'width' },
    { overflow: 'overflowY', from: 'top', to: 'bottom', size: 'height' },
  ];
  const SMALLEST_SCROLLER = 44;
  const front = document.querySelector('[role=dialog]') ?? document.body;

  function isCut(box, element, axis) {
    const atTop = !front.contains(element);
    const frame = atTop ? new DOMRect(0, 0, innerWidth, innerHeight) : element.getBoundingClientRect();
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

/** The two modes differ in nothing but colour. */
const RULES = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

/** Holds what is on show to axe in light and dark, and finds nothing cut off. One fault does not hide the next. */
export async function inspect({ page }, name) {
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findCutOff), { message: name })
    .toEqual([]);

  // axe judges the contrast only of what is in sight.
  const size = page.viewportSize();
  await page.setViewportSize({ ...size, height: 2400 });
  for (const [colorScheme, rules] of Object.entries(RULES)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    expect.soft(await findViolations(page, rules), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(size);
}

/**
 * Opens a screen with `open`, and stays on it. It must have an address of its own, which the browser's Back leaves
 * and its Forward and Reload find again.
 */
export async function enter(app, open, address, title) {
  const { page } = app;
  const heading = page.getByRole('main').getByRole('heading').first();
  const isHere = ({ pathname }) => pathname === `/app${address}`;
  await open();
  await expect(heading).toHaveText(title);
  await expect(page).toHaveURL(isHere);

  await page.goBack();
  await expect(page).not.toHaveURL(isHere);
  await expect(heading).not.toHaveText(title);
  await page.goForward();
  await expect(heading).toHaveText(title);
  await page.reload();
  await expect(heading).toHaveText(title);
  await inspect(app, await page.title());
}

/** Presses the button that opens a sheet, and inspects that. */
export async function openSheet(app, button, title = button) {
  await app.button(button).last().click();
  await expect(app.sheet.locator).toHaveAccessibleName(title);
  await inspect(app, title);
}

/** As `openSheet`, after which Escape must close it. */
export async function peek(app, button, title) {
  await openSheet(app, button, title);
  await app.page.keyboard.press('Escape');
  await expect(app.sheet.locator).toHaveCount(0);
}
