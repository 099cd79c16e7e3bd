import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { money } from '../money/money';
import { assign } from './assignment';
import { stuckView } from './detail/waiting-view';
import { laterTasks } from './later-tasks';
import { newlyStuckTask } from './stuck';

const euros = (amount) => money(amount, 'EUR');
const approver = (name, limit, currency = 'EUR') => ({
  id: name,
  name,
  active: true,
  roles: ['final_approver'],
  approvalLimit: money(limit, currency),
});
const [ann, bob, cy, jo, rita] = [
  ['Ann', '9000'],
  ['Bob', '9000'],
  ['Cy', '9000'],
  ['Jo', '100'],
  ['Rita', '9000'],
].map((each) => approver(...each));
const march = (day) => `2031-03-${day}`;
const away = (from, to, first, last, lendsAuthority = false) => ({
  from,
  to,
  startsOn: march(first),
  endsOn: march(last),
  lendsAuthority,
});

/** Rita's request at final approval on 10 March. Two sign above €5,000. */
function signing(amount, roleHolders, delegations = [], signedBy = []) {
  const [task] = laterTasks({ stage: 'final_approval', requesterId: rita.id, tasks: [], amounts: [euros(amount)] });
  const policy = { today: march(10), currency: 'EUR', rates: { EUR: '1' }, secondApprovalAbove: '5000' };
  const data = { ...policy, roleHolders, delegations, requester: rita };
  const assignments = assign([{ ...task, signedBy }], data);
  return { assignments, ...stuckView(assignments, data, t) };
}

test.each([
  ['nobody else', [ann], 'give someone else the role Final approver'],
  ['only the requester', [ann, rita], 'give someone else the role Final approver'],
  ['a low limit', [ann, jo], 'raise another approver’s limit'],
  ['a limit with no rate', [ann, approver('Gus', '9000', 'GBP')], 'enter a rate for GBP'],
])('one signer and %s cannot give two signatures', (_, roleHolders, remedy) => {
  expect(signing('5000', roleHolders).stuck).toBeNull();
  expect(signing('5000.01', roleHolders).stuck).toBe(
    `Two signatures are needed, and only Ann can sign. An administrator can ${remedy}.`,
  );
});

test('lending the only signer’s authority makes no second signer', () => {
  expect(signing('6000', [ann, jo], [away(ann, jo, 10, 12, true)])).toMatchObject({
    stuck: expect.stringContaining('only Ann can sign'),
    away: null,
  });
});

test.each([
  ['the deputy’s limit is too low', '1000', [ann, jo], [away(ann, jo, 10, 12)], 'Ann 12'],
  ['the deputy’s limit is enough', '100', [ann, jo], [away(ann, jo, 10, 12)], null],
  ['authority is lent', '1000', [ann, jo], [away(ann, jo, 10, 12, true)], null],
  ['the absence begins tomorrow', '1000', [ann, jo], [away(ann, jo, 11, 12)], null],
  ['the deputy is the requester', '1000', [ann, rita], [away(ann, rita, 10, 12, true)], 'Ann 12'],
  [
    'one absence follows another',
    '1000',
    [ann, jo],
    [away(ann, jo, 13, 14), away(ann, jo, 10, 12), away(ann, jo, 16, 20)],
    'Ann 14',
  ],
  ['the deputy is away too', '1000', [ann, bob, jo], [away(ann, bob, 10, 14), away(bob, jo, 10, 11)], 'Bob 11'],
  ['one of two signers is away', '6000', [ann, bob], [away(ann, bob, 10, 12)], 'Ann 12'],
  ['both signers are away', '6000', [ann, bob, jo], [away(ann, jo, 10, 14), away(bob, jo, 10, 11)], 'Ann 14'],
  ['one of three signers is away', '6000', [ann, bob, cy], [away(ann, bob, 10, 12)], null],
])('who is waited for when %s', (_, amount, roleHolders, delegations, expected) => {
  const view = signing(amount, roleHolders, delegations);
  expect(view.away && `${view.away.name} ${view.away.until.slice(-2)}`).toBe(expected);
  expect(view.stuck).toEqual(expected && expect.stringContaining(expected.replace(' ', ' is away until ')));
});

test('a step is stuck anew when its cause is another, and not when the only signer signs', () => {
  const isNew = (before, after) => newlyStuckTask(before.assignments, after.assignments) !== undefined;
  const alone = signing('6000', [ann]);
  expect(isNew(signing('6000', [ann, bob]), alone)).toBe(true);
  expect(isNew(signing('6000', [ann, bob], [away(bob, ann, 10, 12)]), alone)).toBe(true);
  expect(isNew(alone, signing('6000', [ann], [], [ann.id]))).toBe(false);
});
