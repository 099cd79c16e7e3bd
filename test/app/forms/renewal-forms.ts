// `list.ts` says what an entry holds.

const contract = ({ approved, day }) => approved({ request: { renewsOn: day(40), noticeDays: 30 } });

export const RENEWAL_FORMS = {
  LetEndSheet: (company) => ({
    by: company.requester,
    prepare: () => contract(company),
    open: ['Let it end'],
    fill: { 'Comment (optional)': 'Not used' },
    edit: { 'Comment (optional)': 'Too dear' },
    submit: 'Let it end',
    stored: { renewal: { status: 'ending' } },
    shows: ['Notice must still be given to Birch Supplies'],
  }),

  UndoLetEnd: (company) => ({
    by: company.requester,
    prepare: async () => company.requester.requests.letEnd(await contract(company), {}),
    submit: 'Undo letting it end',
    stored: { renewal: { status: 'due' } },
    removes: 'Notice must still be given',
    race: {
      change: (request) => company.buyer.requests.markOrdered(request, {}),
      refused: 'Changed by someone else',
    },
  }),
};
