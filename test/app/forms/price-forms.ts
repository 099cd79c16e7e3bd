// The forms for prices by line and for splitting. `list.ts` says what an entry holds.

export const PRICE_FORMS = {
  PastePricesSheet: ({ buyer, preApproved }) => ({
    by: buyer,
    prepare: preApproved,
    screen: '/offer',
    local: true,
    noConflict: 'It only fills in the offer editor',
    open: ['Add prices by line', 'Paste a column'],
    choose: (app) => app.sheet.fill({ 'Unit prices': '240\n45.50' }),
    submit: 'Fill in prices',
    read: async (_, app) => ({ amount: await app.page.getByLabel('Amount', { exact: true }).inputValue() }),
    stored: { amount: '947.50' },
    shows: ['Sum of 2 lines'],
  }),

  SplitSheet: ({ buyer, offered }) => ({
    by: buyer,
    prepare: offered,
    open: ['More actions', 'Split request'],
    async choose(app) {
      await app.page.getByRole('checkbox', { name: /^Soft jaws/ }).click();
      await app.press('Move 1 line');
      await app.press('Split into 2 requests');
      await app.sheet.sees('The offer from Birch Supplies has no prices by line, and will be declined');
    },
    submit: 'Split request',
    stored: { lines: [{ description: 'Vice' }], linked: [{ stage: 'offer', total: { amount: '250.00' } }] },
    shows: ['Linked requests'],
  }),
};
