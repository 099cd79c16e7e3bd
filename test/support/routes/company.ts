export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /users
  ok  ok  ok  ok  ok  ok  ok   GET /users/:id
  403 403 403 403 403 403 ok   POST /users
  403 403 403 403 403 403 ok   PATCH /users/:id
  403 403 403 403 403 403 ok   POST /users/:id/preview
  403 403 403 403 403 403 ok   GET /users/:id/activity
  403 403 403 403 403 403 ok   DELETE /users/:id/sessions
  403 403 403 403 403 403 ok   POST /welcome-mails
  ok  ok  ok  ok  ok  ok  ok   GET /suppliers
  ok  ok  ok  ok  ok  ok  ok   GET /suppliers/:id
  403 403 403 403 403 ok  ok   GET /suppliers/:id/scores
  403 403 403 ok  ok  ok  ok   GET /suppliers/:id/hold
  403 403 403 403 403 403 ok   POST /suppliers
  403 403 403 403 403 403 ok   PATCH /suppliers/:id
  403 403 403 403 403 ok  403  POST /suppliers/:id/{hold,release}
  ok  ok  ok  ok  ok  ok  ok   GET /cost-centres
  ok  ok  ok  ok  ok  ok  ok   GET /cost-centres/:id
  403 403 403 403 403 403 ok   POST /cost-centres
  403 403 403 403 403 403 ok   PATCH /cost-centres/:id
  403 403 403 403 403 403 ok   POST /budgets/copy
  ok  ok  ok  ok  ok  ok  ok   GET /exchange-rates
  403 403 403 403 403 403 ok   PUT /exchange-rates/:currency
  403 403 403 403 403 403 ok   DELETE /exchange-rates/:currency
  ok  ok  ok  ok  ok  ok  ok   GET /company
  ok  ok  ok  ok  ok  ok  ok   GET /company/logo
  403 403 403 403 403 403 ok   GET /company/summary
  ok  ok  ok  ok  ok  ok  ok   GET /company/restore-notice
  403 403 403 403 403 403 ok   DELETE /company/restore-notice
  403 403 403 403 403 403 ok   POST /company/test-mail
  403 403 403 403 403 403 ok   PATCH /company
  403 403 403 403 403 403 ok   GET /audit

  ok  ok  ok  ok  ok  ok  ok   GET /delegations
  403 403 403 403 403 403 ok   POST /delegations
  404 404 404 404 404 404 ok   DELETE /delegations/:id
`;

export function goodCalls({ requester, head, finance, admin, supplier, day }) {
  let serial = 0;
  const person = () => ({ name: 'Kim', email: `kim${++serial}@aldergate.test`, roles: ['requester'] });
  const centre = () => ({ code: `C${++serial}`, name: 'Yard' });
  const onPerson = (body) => async () => ({ params: await admin.users.create(person()), body: body?.() });
  const dispute = async () => ({
    as: finance,
    params: await admin.suppliers.create({ name: `Supplier ${++serial}` }),
    body: { comment: 'In dispute' },
  });
  async function absence() {
    const absent = await admin.users.create({ ...person(), roles: ['pre_approver'] });
    return { fromUserId: absent.id, toUserId: head.id, startsOn: day(5), endsOn: day(9), lendsAuthority: false };
  }

  return {
    'POST /users': () => ({ body: person() }),
    'GET /users/:id': onPerson(),
    'PATCH /users/:id': onPerson(person),
    'POST /users/:id/preview': onPerson(person),
    'GET /users/:id/activity': onPerson(),
    'DELETE /users/:id/sessions': onPerson(),
    'POST /welcome-mails': () => ({ body: { to: [requester.id] } }),
    'GET /suppliers/:id/scores': () => ({ params: supplier }),
    'GET /suppliers/:id': () => ({ params: supplier }),
    'GET /suppliers/:id/hold': () => ({ params: supplier }),
    'POST /suppliers/:id/hold': dispute,
    'POST /suppliers/:id/release': dispute,
    'POST /suppliers': () => ({ body: { name: `Supplier ${++serial}` } }),
    'PATCH /suppliers/:id': async () => ({
      params: await admin.suppliers.create({ name: `Supplier ${++serial}` }),
      body: {
        category: 'Tools',
        address: { street: 'Birkenweg 4', postcode: '01067', town: 'Dresden', country: 'DE' },
      },
    }),
    'GET /cost-centres/:id': async () => ({ params: await admin.costCentres.create(centre()) }),
    'POST /cost-centres': () => ({ body: centre() }),
    'PATCH /cost-centres/:id': async () => ({ params: await admin.costCentres.create(centre()), body: centre() }),
    'POST /budgets/copy': () => ({ body: { fromYear: 2030, toYear: 2031 } }),
    'PUT /exchange-rates/:currency': () => ({ params: { currency: 'USD' }, body: { rate: '1.1' } }),
    'DELETE /exchange-rates/:currency': async () => ({ params: await admin.exchangeRates.set('NOK', { rate: '11' }) }),
    'PATCH /company': () => ({ body: { name: 'Aldergate' } }),
    'POST /delegations': async () => ({ body: await absence() }),
    'DELETE /delegations/:id': async () => ({ params: await admin.delegations.create(await absence()) }),
  };
}
