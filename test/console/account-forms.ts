// The forms for bank accounts. form-list.ts says what an entry holds.
import { openConsole } from '../support/console';

const IBAN = 'DE89370400440532013000';

export const ACCOUNT_FORMS = {
  AccountDrawer: ({ page, url, admin, other, supplier }) => ({
    async open(round) {
      if (round === 1) await other.bankAccounts.enter(supplier.id, { iban: IBAN, holder: 'Birch' });
      await openConsole(page, { url }, admin, `/suppliers/${supplier.id}`);
    },
    opener: 'Change account',
    typed: (round) => ({ 'Account holder': `Trial ${round}`, IBAN }),
    submit: 'Save account',
    edits: async () => (await admin.bankAccounts.ofSupplier(supplier.id)).account.holder,
    conflict: () => other.bankAccounts.enter(supplier.id, { iban: IBAN, bic: 'COBADEFF', holder: 'Trial 4' }),
    told: 'Otto Other changed Bank account',
  }),
  RefuseAccountDrawer: ({ page, url, admin, finance, supplier }) => {
    const enter = (holder) => finance.bankAccounts.enter(supplier.id, { iban: IBAN, holder });
    return {
      async open() {
        await enter('Birch');
        await openConsole(page, { url }, admin, `/suppliers/${supplier.id}`);
      },
      opener: 'Refuse the account of Birch Supplies',
      typed: (round) => ({ Reason: `Trial ${round}` }),
      submit: 'Refuse',
      adds: async () => (await admin.bankAccounts.ofSupplier(supplier.id)).earlier.map(({ comment }) => comment),
      keepsFirst: 'the first reason stays',
      conflict: () => enter('Birch Ltd'),
      told: 'no longer the supplier’s bank account',
    };
  },
};
