import { expect, test } from 'vitest';
import { ADA, approvedPurchase, BEA, person, RITA } from '../../../../test/support/approved-purchase';
import { toDecimal } from '../money/money';
import { estimatedTotal } from '../requests/estimate';
import { linesAsAgreed, nextTerm } from './next-term';

const MONA = person('Mona', ['requester']);
const owning = (owner) => ({ ownerIds: new Map([['lab', owner.id]]), reviewers: new Map([[owner.id, owner]]) });
const left = (someone) => ({ ...someone, active: false });

/** Today is 10 March, and notice is due on 1 May. */
const contract = (company) => approvedPurchase({ request: { renewsOn: '2031-06-30', noticeDays: 60 }, ...company });
const names = ({ people }) => people.map(({ name }) => name);

test('it is due from 30 days before notice, and stays due after the renewal day, without being a task', () => {
  const { detail, passDays, tasks } = contract();
  const statusAfter = (days) => (passDays(days), detail(RITA).renewal.status);
  expect(detail(RITA).renewal.noticeDueOn).toBe('2031-05-01');
  expect([21, 1, 400].map(statusAfter)).toEqual(['upcoming', 'due', 'due']);
  expect(tasks()).toEqual(approvedPurchase().tasks());
});

test('the requester and the owner answer, and the administrators only once both have left', () => {
  const asked = (company) => names(contract(company).detail().renewal);
  expect(asked({})).toEqual(['Rita']);
  expect(asked(owning(MONA))).toEqual(['Rita', 'Mona']);
  expect(asked(owning(RITA))).toEqual(['Rita']);
  expect(asked({ ...owning(MONA), requester: left(RITA) })).toEqual(['Mona']);
  expect(asked({ ...owning(left(MONA)), requester: left(RITA) })).toEqual(['Ada']);
  expect(asked({ ...owning({ ...MONA, roles: ['auditor'] }), requester: left(RITA) })).toEqual(['Ada']);

  expect([ADA, BEA, MONA].map((actor) => contract(owning(MONA)).act(actor, 'let_end'))).toEqual([
    'not_allowed',
    'not_allowed',
    'ok',
  ]);
  expect(contract({ requester: left(RITA) }).detail(ADA).renewal.actions).toMatchObject([
    { name: 'renew', enabled: false, reason: expect.stringContaining('needs the Requester role') },
    { name: 'let_end', enabled: true },
  ]);
});

test('it takes one answer at a time, and the other person is told of each', () => {
  const { act, told } = contract(owning(MONA));
  const next = { id: 'next', number: 'PR-2' };
  expect([act(RITA, 'undo_let_end'), act(MONA, 'let_end')]).toEqual(['wrong_stage', 'ok']);
  expect(told()).toEqual(['Rita: Mona is letting a contract end']);
  expect([act(RITA, 'renew', next), act(RITA, 'undo_let_end'), act(RITA, 'renew', next)]).toEqual([
    'already_ending',
    'ok',
    'ok',
  ]);
  expect(told()).toEqual(['Mona: Rita has asked to renew a contract']);
  expect([act(MONA, 'renew', next), act(MONA, 'let_end')]).toEqual(['already_renewed', 'already_renewed']);
});

test('an ended order renews only if something was received', () => {
  const [empty, short] = [contract(), contract()];
  short.receive([4]);
  expect([empty.end(), short.end()]).toEqual(['ok', 'ok']);
  expect([empty.detail().renewal, empty.act(RITA, 'let_end')]).toEqual([null, 'no_renewal']);
  expect(short.detail().renewal.status).toBe('upcoming');
  expect(approvedPurchase().act(RITA, 'let_end')).toBe('no_renewal');
});

test.for([
  ['a year', '2030-04-15', '2031-04-01', { neededBy: '2031-04-01', renewsOn: '2032-04-01' }],
  ['a year, bought midway', '2030-08-01', '2031-04-01', { renewsOn: '2032-04-01' }],
  ['three years', '2028-03-20', '2031-04-01', { renewsOn: '2034-04-01' }],
  ['a quarter, to the month’s end', '2031-02-01', '2031-04-30', { renewsOn: '2031-07-31' }],
  ['a month, renewed late', '2030-12-30', '2031-01-30', { neededBy: '2031-03-10', renewsOn: '2031-03-30' }],
  ['no term at all', '2031-04-01', '2031-04-01', { renewsOn: '2032-04-01' }],
])('the term after %s', ([, neededBy, renewsOn, expected]) => {
  expect(nextTerm({ neededBy, renewsOn }, '2031-03-10')).toMatchObject(expected);
});

test('a renewal starts from the agreed prices, or shares the agreed total out to the cent', () => {
  function agreed(terms) {
    const { lines, order } = approvedPurchase(terms).detail();
    const next = linesAsAgreed(lines, order.price);
    return [next.map(({ estUnitPrice }) => estUnitPrice), toDecimal(estimatedTotal(next, 'EUR'))];
  }
  expect(agreed({ amount: '900', prices: [90] })).toEqual([['90'], '900.00']);
  expect(agreed({ amount: '1000', lines: [[3, 400]] })).toEqual([['333.333'], '1000.00']);
  expect(
    agreed({
      amount: '100',
      lines: [
        [1, 50],
        [1, 0],
        [2, 50],
      ],
    }),
  ).toEqual([['33.33', '0', '33.335'], '100.00']);
  expect(
    agreed({
      amount: '90',
      lines: [
        [1, 0],
        [2, 0],
      ],
    }),
  ).toEqual([['30', '30'], '90.00']);
});
