// The forms of the lists under Ledger, as entries of form-list.ts.

export const CODING_FORMS = {
  LedgerAccountDrawer: ({ admin, other }) => ({
    path: '/ledger/accounts',
    opener: 'Add account',
    typed: (round) => ({ Name: `Trial ${round}`, Code: `600${round}` }),
    submit: 'Add account',
    adds: () => admin.ledgerAccounts.list({ active: true }),
    conflict: (round) => other.ledgerAccounts.create({ code: `600${round}`, name: 'Rent', active: false }),
    told: '“Rent” already has this code',
    takesAnyText: true,
  }),
  async TaxCodeDrawer({ admin, other }) {
    const { id } = await admin.taxCodes.create({ code: 'V19', name: 'Input tax', rate: '19' });
    return {
      path: '/ledger/tax-codes',
      opener: 'Edit Input tax',
      typed: (round) => ({ 'Tax account': `Trial ${round}` }),
      submit: 'Save changes',
      edits: () => admin.taxCodes.get(id),
      conflict: () => other.taxCodes.update(id, { rate: '20' }),
      told: 'Otto Other changed Rate from 19% to 20%.',
      merged: { rate: '20' },
    };
  },
  CreditorNumberDrawer: ({ admin, other, supplier }) => ({
    path: '/ledger/creditor-numbers',
    opener: `Edit ${supplier.name}`,
    typed: (round) => ({ 'Creditor number': `Trial ${round}` }),
    submit: 'Save changes',
    edits: () => admin.suppliers.get(supplier.id),
    conflict: () => other.suppliers.update(supplier.id, { creditorNumber: 'Trial 4, corrected' }),
    told: 'Someone else changed Creditor number from Trial 4 to Trial 4, corrected',
    mayBeEmpty: true,
  }),
};
