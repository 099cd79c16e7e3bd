// `list.ts` says what an entry holds.

const proposed = async ({ buyer, preApproved }) =>
  buyer.supplierProposals.send(await preApproved(), { name: 'Cedar Tools', offer: { amount: '900' } });

export const PROPOSAL_FORMS = {
  ProposeSupplierSheet: ({ buyer, admin, preApproved }) => ({
    by: buyer,
    prepare: preApproved,
    open: ['Add offer', 'Supplier', 'Propose a new supplier'],
    fill: { Name: 'Cedar Tools', 'Tax number': 'DE123' },
    edit: { 'Tax number': 'DE124' },
    submit: 'Send',
    stored: { supplierProposals: [{ details: { name: 'Cedar Tools', taxNumber: 'DE123' } }] },
    shows: ['This offer is kept as you type'],
    race: {
      change: () => admin.suppliers.create({ name: 'Cedar', taxNumber: 'DE123' }),
      refused: 'Cedar is already listed with this tax number',
    },
  }),

  KeepForLater: (company) => ({
    by: company.buyer,
    prepare: () => proposed(company),
    open: ['Open offer'],
    submit: 'Keep for later',
    read: async ({ id }) => (await company.buyer.requests.get(id)).supplierProposals,
    stored: [{ offer: { amount: '900', currency: 'EUR' } }],
    shows: ['Waiting for an administrator to add it'],
    noConflict: 'Only its buyer can change the draft',
  }),

  OfferDraftButtons: (company) => ({
    by: company.buyer,
    prepare: () => proposed(company),
    open: ['Discard'],
    submit: 'Discard',
    stored: { supplierProposals: [] },
    removes: 'Waiting for an administrator to add it',
    race: {
      change: ({ id, supplierProposals: [proposal] }) => company.buyer.supplierProposals.discard(id, proposal.id),
    },
  }),
};
