import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { DAY } from '../calendar';
import { checkLoosening, lostOversight, policyLoosenings, rateLoosening } from './spending-controls';

const person = (name, ...roles) => ({ id: name, name, roles, active: true, approvalLimit: null });
const [ada, abe] = [person('Ada', 'admin', 'buyer', 'pre_approver'), person('Abe', 'admin')];
const [max, fay] = [person('Max', 'admin', 'final_approver'), person('Fay', 'admin', 'finance')];
const aron = person('Aron', 'final_approver');

const staff = (roleHolders, ...delegations) => ({ roleHolders, delegations, today: '2027-03-10' });
const lent = (from, to, fields) => ({
  from,
  to,
  startsOn: '2027-03-01',
  endsOn: '2027-03-10',
  lendsAuthority: true,
  ...fields,
});
const tolerance = (percent) => ({ currency: 'EUR', invoiceTolerancePercent: percent, secondApprovalAbove: null });
const [RAISING] = policyLoosenings(tolerance('5'), tolerance('6'));
function answerTo(actor, ...company) {
  const refusal = checkLoosening(actor, RAISING, staff(...company));
  return refusal && t(refusal.message);
}

test.for([
  [{ invoiceTolerancePercent: '5.01' }, ['Invoice tolerance: now 5.01%; was 5%.']],
  [{ invoiceTolerancePercent: '10' }, ['Invoice tolerance: now 10%; was 5%.']],
  [{ secondApprovalAbove: '10000.00' }, ['Second signature: now above €10,000.00; was above €9,000.00.']],
  [{ secondApprovalAbove: null }, ['Second signature: now never; was above €9,000.00.']],
  [{ invoiceTolerancePercent: '5.00', secondApprovalAbove: '9000' }, []],
  [{ invoiceTolerancePercent: '0', secondApprovalAbove: '0.00' }, []],
])('a policy change of %o loosens %o', ([change, announcements]) => {
  const policy = { currency: 'EUR', invoiceTolerancePercent: '5', secondApprovalAbove: '9000.00' };
  expect(policyLoosenings(policy, { ...policy, ...change }).map(({ announcement }) => t(announcement))).toEqual(
    announcements,
  );
});

test('switching the second signature on loosens nothing', () => {
  const policy = { currency: 'EUR', invoiceTolerancePercent: '5', secondApprovalAbove: null };
  expect(policyLoosenings(policy, { ...policy, secondApprovalAbove: '900000.00' })).toEqual([]);
});

test.for([
  [undefined, '1.1', {}, 'enter the first rate for USD'],
  ['1.1', '1000', {}, '(from 1.1)'],
  ['1.1', '1.21', {}, undefined],
  ['1.1', '1.2101', {}, '(from 1.1)'],
  ['1.1', '0.99', {}, undefined],
  ['1.1', '0.9899', {}, '(from 1.1)'],
  ['1.2', '1.22', { 1.1: 30.9 }, '(from 1.1)'],
  ['1.0', '0.98', { 1.1: 30.9 }, '(from 1.1)'],
  ['1.2', '1.22', { 1.1: 31 }, undefined],
  ['1.1', '1.15', { 1.12: 20, 1.02: 10, 1.08: 5 }, '(from 1.02)'],
  ['2', '2.00', { 1.1: 1 }, undefined],
])('a rate from %s to %s, with these replaced so many days ago: %o', ([from, to, replaced, request]) => {
  const now = 100 * DAY;
  const formerRates = Object.entries(replaced).map(([rate, days]) => ({ rate, replacedAt: now - days * DAY }));
  const loosening = rateLoosening({ currency: 'USD', from, to, formerRates }, { currency: 'EUR', now });
  expect(loosening && t(loosening.refusalMessage('finance', ['Ada']))).toEqual(
    request && expect.stringContaining(request),
  );
});

test('an administrator who approves or pays must ask one who does neither, if there is one', () => {
  expect(checkLoosening(max, RAISING, staff([ada, max]))).toMatchObject({ code: 'own_authority', path: RAISING.path });
  expect(answerTo(max, [abe, ada, fay, max])).toBe(
    'You are a final approver, so ask Abe or Ada to raise the invoice tolerance',
  );
  expect(answerTo(fay, [ada, fay, max])).toBe('You are in finance, so ask Ada to raise the invoice tolerance');
  expect(answerTo(ada, [abe, ada, max])).toBeUndefined();
  expect(answerTo(max, [fay, max, person('Bea', 'buyer')])).toBeUndefined();
  expect(answerTo(max, [{ ...ada, active: false }, max])).toBeUndefined();
  expect(answerTo(null, [ada, max])).toBeUndefined();
});

test('lent authority binds the borrower until it has ended, and never frees the lender', () => {
  const roleHolders = [abe, ada, aron, max];
  const refusal = 'A final approver’s authority is lent to you, so ask Abe to raise the invoice tolerance';
  expect(answerTo(ada, roleHolders, lent(aron, ada))).toBe(refusal);
  expect(answerTo(ada, roleHolders, lent(aron, ada, { startsOn: '2027-06-01', endsOn: '2027-06-02' }))).toBe(refusal);
  expect(answerTo(ada, roleHolders, lent(aron, ada, { endsOn: '2027-03-09' }))).toBeUndefined();
  expect(answerTo(ada, roleHolders, lent(person('Hugo', 'pre_approver'), ada))).toBeUndefined();

  expect(answerTo(max, [ada, max], lent(max, ada))).toBe(
    'You are a final approver, so ask Ada to raise the invoice tolerance',
  );
  expect(answerTo(ada, roleHolders, lent(aron, ada), lent(max, abe))).toBeUndefined();
});

test('removing the last administrator whom one had to ask is announced', () => {
  const announcement = (actor, before, after) => lostOversight(actor.id, staff(before), staff(after));
  expect(t(announcement(max, [ada, max], [max]))).toMatch(/^Max can now change .* without asking Ada\.$/);
  expect(announcement(max, [ada, max], [person('Ada', 'admin', 'finance'), max])).toBeDefined();
  expect(announcement(max, [ada, max], [person('Max', 'admin')])).toBeDefined();
  expect(announcement(max, [abe, ada, max], [abe, max])).toBeUndefined();
  expect(announcement(max, [fay, max], [max])).toBeUndefined();
  expect(announcement(max, [ada, max], [ada, person('Max', 'admin')])).toBeUndefined();
});
