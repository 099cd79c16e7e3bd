import * as core from '@countersign/core';
import { expect, test } from 'vitest';
import { companyData, person, requestContent, RITA } from '../../../../test/support/approved-purchase';

const approver = (name, limit) => person(name, ['final_approver'], limit);
const [low, mid, top] = [approver('Low', '500'), approver('Mid', '5000'), approver('Top')];
const [bea, bob, ben] = ['Bea', 'Bob', 'Ben'].map((name) => person(name, ['buyer']));
const hugo = person('Hugo', ['pre_approver']);
const TEAM = [hugo, bea, bob, ben, low, mid, top];
const away = (from, to, lendsAuthority = false) => ({ from, to, lendsAuthority, startsOn: '2031', endsOn: '2032' });

/** A submitted request. Each step answers with the names of those who are mailed at once. */
function story(company) {
  const data = { ...companyData(), roleHolders: TEAM, ...company };
  let { purchase } = core.submit(data, { id: 'request', number: 'PR-1', content: requestContent([[1, 40]], data) });
  const timeline = [];
  function step(actor, name, input = {}, itemId = undefined) {
    const before = core.assign(core.openTasks(purchase, data), data);
    const change = core.perform({ purchase, actor, data }, { name, input, itemId, version: purchase.version });
    purchase = change.purchase;
    timeline.push(change.event);
    const update = { ...change, data, before, after: core.assign(core.openTasks(purchase, data), data) };
    return core
      .notificationsFor(update, core.needsTimeline(update) ? timeline : [])
      .filter((each) => core.isMailed(each) && !each.forDailyMail && each.person !== RITA)
      .map((each) => each.person.name);
  }
  const terms = { supplierId: 'birch', currency: 'EUR', leadTimeDays: 0, validUntil: data.today };
  return {
    data,
    preApproved: step(hugo, 'pre_approve'),
    offer: (amount, by = bea) => step(by, 'add_offer', { ...terms, amount }),
    select: (by) => step(by, 'select_offer', {}, purchase.offers[0].id),
    approve: (by) => step(by, 'final_approve'),
    remind: () => core.reminderNotifications({ purchase, actor: hugo, data }),
  };
}

const inDollars = { ...approver('Dollar'), approvalLimit: core.money('600', 'USD') };

test.for([
  ['the lowest limit', '40', {}, ['Low']],
  ['a limit that just suffices', '500', {}, ['Low']],
  ['the next limit', '500.01', {}, ['Mid']],
  ['the approver with no limit', '9000', {}, ['Top']],
  ['all who share the limit', '40', { roleHolders: [...TEAM, approver('Twin', '500')] }, ['Low', 'Twin']],
  [
    'a limit that is lower once converted',
    '40',
    { roleHolders: [...TEAM, inDollars], rates: { EUR: '1', USD: '2' } },
    ['Dollar'],
  ],
  ['no limit that lacks a rate', '550', { roleHolders: [...TEAM, inDollars] }, ['Mid']],
  ['the absent approver’s deputy', '40', { delegations: [away(low, top)] }, ['Top']],
  ['a deputy with lent authority', '900', { delegations: [away(mid, low, true)] }, ['Low']],
  ['the next limit, if the deputy’s is too low', '900', { delegations: [away(mid, low)] }, ['Top']],
  ['the next limit, if the deputy is away too', '40', { delegations: [away(low, top), away(top, low)] }, ['Mid']],
  ['everyone, if nobody at work can sign', '9000', { delegations: [away(top, low)] }, ['Low', 'Mid', 'Top']],
])('an offer is mailed to %s', ([, amount, company, names]) => {
  expect(story(company).offer(amount)).toEqual(names);
});

test.for([
  [mid, []],
  [low, ['Mid']],
  [top, ['Mid']],
])('a selection by $0.name calls the lowest signer, unless it was theirs', ([by, names]) => {
  const { offer, select } = story();
  offer('900');
  expect(select(by)).toEqual(names);
});

test('where two must sign, somebody else is mailed after the selection and after the first signature', () => {
  const { offer, select, approve } = story({ secondApprovalAbove: '10' });
  offer('40');
  expect([select(low), approve(low)]).toEqual([['Mid'], ['Mid']]);
});

test.for([
  ['the buyer who worked on it last', {}, ['Bob']],
  ['their deputy', { delegations: [away(bob, ben)] }, ['Ben']],
  ['the one before, if the last has left', { roleHolders: TEAM.filter((each) => each !== bob) }, ['Bea']],
  ['those at work, if both are gone', { roleHolders: [low, bea, ben], delegations: [away(bea, low)] }, ['Ben']],
  ['everyone, if all are away', { delegations: [bea, bob, ben].map((each) => away(each, low)) }, ['Bea', 'Bob', 'Ben']],
])('an approval is mailed to %s', ([, later, names]) => {
  const { data, preApproved, offer, select, approve } = story();
  expect(preApproved).toEqual(['Bea', 'Bob', 'Ben']);
  offer('40');
  offer('45', bob);
  select(low);
  Object.assign(data, later);
  expect(approve(low)).toEqual(names);
});

test('a reminder by hand is mailed to everyone', () => {
  const { offer, remind } = story();
  offer('40');
  expect(remind().filter(({ forDailyMail }) => !forDailyMail)).toHaveLength(6);
});
