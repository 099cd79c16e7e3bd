// Forms that more than one test fills in.

export async function addLine(app, description, quantity, price) {
  await app.press('Add line');
  await app.sheet.fill({ Description: description, Quantity: quantity, 'Estimated unit price': price });
  await app.finish('Save line');
}

export async function fillInvoice(app, number, amount, dueDate) {
  await app.press('Record invoice');
  await app.sheet.fill({ 'Invoice number': number, 'Invoice amount': amount, 'Due date': dueDate });
}

export async function score(app, scores) {
  for (const [criterion, stars] of Object.entries(scores))
    await app.within(app.page.getByRole('radiogroup', { name: criterion })).choose(`${stars} stars`);
}

/** By its handle, which lies just above its heading. */
export async function pullSheetDown({ page, sheet }) {
  const { y } = await sheet.locator.getByRole('heading').boundingBox();
  const x = page.viewportSize().width / 2;
  await page.mouse.move(x, y - 16);
  await page.mouse.down();
  await page.mouse.move(x, y + 100, { steps: 4 });
  await page.mouse.up();
}

/** All that the app keeps in the browser where a script could read it, as one text. */
export function storedText({ page }) {
  return page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stored = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const table of database.objectStoreNames)
        stored.push(await resultOf(database.transaction(table).objectStore(table).getAll()));
      database.close();
    }
    return JSON.stringify(stored);
  });
}
