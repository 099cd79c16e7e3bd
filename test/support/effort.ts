/** Runs in the page. The counts are kept in session storage, so that they outlast a page load. */
function countInPage() {
  const add = (what) => sessionStorage.setItem(what, Number(sessionStorage.getItem(what)) + 1);
  const isField = (element) => element.matches('textarea, input:not([type=checkbox], [type=radio], [type=file])');
  const typedIn = new Set();
  addEventListener('pointerdown', ({ target }) => !isField(target) && add('taps'), true);
  addEventListener(
    'input',
    ({ target }) => {
      if (isField(target) && !typedIn.has(target)) add('fields');
      typedIn.add(target);
    },
    true,
  );
}

/**
 * Counts what people do, from the page's own events: taps, and the fields that they type in. A tap that only focuses a
 * field is left out. `await effort.watch(await openApp(person))` starts counting once that person is signed in, and gives
 * the app back. `await effort.total()` gives `{ taps, fields }` for everyone together.
 */
export function countEffort() {
  const pages = [];
  async function sum(what) {
    const counts = await Promise.all(pages.map((page) => page.evaluate((key) => sessionStorage.getItem(key), what)));
    return counts.reduce((total, count) => total + Number(count), 0);
  }
  return {
    async watch(app) {
      pages.push(app.page);
      await app.page.addInitScript(countInPage);
      await app.page.evaluate(countInPage);
      return app;
    },
    total: async () => ({ taps: await sum('taps'), fields: await sum('fields') }),
  };
}
