// `list.ts` says what an entry holds.

const BIRCH = { iban: 'DE89370400440532013000', holder: 'Birch' };

function deciding({ admin, approver, supplier }, lead) {
  let serial = 0;
  return {
    by: approver,
    path: () => '/bank-accounts',
    prepare: () => admin.bankAccounts.enter(supplier.id, { ...BIRCH, holder: `Birch ${++serial}` }),
    async read({ id }) {
      const { account, earlier } = await admin.bankAccounts.ofSupplier(supplier.id);
      return [account, ...earlier].find((each) => each?.id === id);
    },
    shows: ['Nothing to confirm'],
    race: {
      change: () => admin.bankAccounts.enter(supplier.id, BIRCH),
      stored: { status: 'replaced' },
      shows: [lead, 'no longer the supplier’s bank account'],
    },
  };
}

export const ACCOUNT_FORMS = {
  ConfirmAccountsSheet: (company) => ({
    ...deciding(company, 'Not confirmed: Birch Supplies.'),
    open: ['Confirm the account of Birch Supplies'],
    submit: 'Confirm',
    stored: { status: 'confirmed' },
  }),

  RefuseAccountSheet: (company) => ({
    ...deciding(company, 'It was not refused.'),
    open: ['Refuse the account of Birch Supplies'],
    fill: { Reason: 'Not theirs' },
    edit: { Reason: 'Forged' },
    submit: 'Refuse',
    stored: { status: 'refused', comment: 'Not theirs' },
  }),
};
