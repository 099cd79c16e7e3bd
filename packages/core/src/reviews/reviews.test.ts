import * as core from '@countersign/core';
import { expect, test } from 'vitest';
import { ARON, BEA, companyData, person, requestContent, RITA } from '../../../../test/support/approved-purchase';

const [MONA, INES] = [person('Mona', ['requester']), person('Ines', ['requester'])];
const rule = (fields = {}) => ({
  id: 'it',
  name: 'IT',
  reviewerIds: [INES.id],
  categoryId: 'software',
  costCentreKey: null,
  above: core.money('500', 'EUR'),
  ...fields,
});

/** A pre-approved request for software. Each action answers `ok` or its refusal's code. */
function software(estimate, { rules = [rule()], owner, lines = [[1, estimate]] } = {}) {
  const data = {
    ...companyData(),
    rates: { EUR: '1', USD: '2' },
    categories: new Map(['software', 'books'].map((id) => [id, { id, name: id, active: true }])),
    reviewRules: rules,
    ownerIds: new Map(owner ? [['lab', owner.id]] : []),
    reviewers: new Map([MONA, INES, BEA, RITA].map((each) => [each.id, each])),
  };
  const content = { ...requestContent(lines, data), categoryId: 'software' };
  const story = { data, purchase: core.submit(data, { id: 'r', number: 'PR-1', content }).purchase };
  story.act = (actor, name, input = {}, itemId = undefined) => {
    const { purchase } = story;
    const outcome = core.perform({ purchase, actor, data }, { name, input, itemId, version: purchase.version });
    if (outcome.ok) Object.assign(story, { purchase: outcome.purchase, created: outcome.created });
    return outcome.ok ? 'ok' : outcome.code;
  };
  story.select = (amount, terms = {}) => {
    const offer = { supplierId: 'birch', amount, currency: 'EUR', leadTimeDays: 1, validUntil: data.today, ...terms };
    story.act(BEA, 'add_offer', offer);
    expect(story.act(ARON, 'select_offer', { reason: 'Best' }, story.purchase.offers.at(-1).id)).toBe('ok');
    return story;
  };
  story.open = (purchase = story.purchase) => core.openReviews(purchase, data).map(({ review }) => review.name);
  story.act(BEA, 'pre_approve');
  return story;
}

test.each([
  ['at the threshold', '500', rule(), []],
  ['a cent above it', '500.01', rule(), ['IT']],
  ['in another category', '900', rule({ categoryId: 'books' }), []],
  ['in another cost centre', '900', rule({ costCentreKey: 'yard' }), []],
  ['by a rule with no conditions', '0', rule({ categoryId: null, above: null }), ['IT']],
  ['whose only reviewer is the requester', '900', rule({ reviewerIds: [RITA.id] }), []],
])('a purchase %s', (_, estimate, only, expected) => {
  expect(software(estimate, { rules: [only] }).open()).toEqual(expected);
});

test('nobody reviews their own request', () => {
  const story = software('900', { owner: RITA, rules: [rule({ reviewerIds: [RITA.id, INES.id] })] });
  expect([story.open(), story.act(RITA, 'approve_review')]).toEqual([['IT'], 'own_request']);
});

test('a low estimate avoids nothing, nor does a currency without a rate', () => {
  const story = software('100').select('501');
  expect(story.act(ARON, 'final_approve')).toBe('review_open');
  expect(core.openTasks(story.purchase, story.data).map(({ action }) => action)).not.toContain('final_approve');
  expect([story.act(INES, 'approve_review'), story.act(ARON, 'final_approve')]).toEqual(['ok', 'ok']);

  expect(software('100').select('1000', { currency: 'USD' }).open()).toEqual([]);
  expect(software('100').select('1', { currency: 'CHF' }).open()).toEqual(['IT']);
});

test.each([
  ['1100', {}, []],
  ['1100.01', {}, ['IT']],
  ['1190', { recoverableTax: '190' }, []],
  ['4800', { recoverableTax: '3800' }, ['IT']],
  ['2201', { currency: 'USD' }, ['IT']],
])('a review of €1,000 and then an offer of %s %o', (amount, terms, expected) => {
  const story = software('1000');
  story.act(INES, 'approve_review');
  expect(story.select(amount, terms).open()).toEqual(expected);
});

test('a pre-approval counts as that person’s review of the estimate', () => {
  const asBea = { owner: BEA, rules: [rule({ reviewerIds: [BEA.id, INES.id] })] };
  expect(software('480', asBea).select('528').open()).toEqual([]);
  const story = software('480', asBea).select('529');
  expect(story.open()).toEqual(['LAB', 'IT']);
  story.act(BEA, 'approve_review');
  expect(story.open()).toEqual([]);
});

test('another category or a lower offer removes no review that was asked, and can add one', () => {
  const story = software('900', { rules: [rule(), rule({ id: 'library', name: 'Library', categoryId: 'books' })] });
  expect(story.act(RITA, 'correct_category', { categoryId: 'books' })).toBe('not_allowed');
  expect(story.act(BEA, 'correct_category', { categoryId: 'books' })).toBe('ok');
  expect(story.select('100').open()).toEqual(['IT', 'Library']);
});

test('the parts of a split are tested on their total, and keep the reviews that were given', () => {
  const lines = [
    [1, 200],
    [1, 200],
  ];
  const story = software('400', { owner: MONA, lines });
  story.act(MONA, 'approve_review');
  story.act(BEA, 'split', { parts: [{ lineIds: [story.purchase.lines[1].id] }], numbers: ['PR-2'], timeline: [] });
  const beside = (amount) => ({
    ...story.created[0].purchase,
    linked: [{ countsAs: { amount: core.money(amount, 'EUR'), offers: [] } }],
  });
  expect([story.open(beside('200')), story.open(beside('301'))]).toEqual([[], ['LAB', 'IT']]);
});

test('a part that was reviewed on its own cannot grow into the room that a cancelled part leaves', () => {
  const story = software('100');
  const large = { countsAs: { amount: core.money('4000', 'EUR'), offers: [] } };
  story.purchase.linked = [large];
  expect(story.act(INES, 'approve_review')).toBe('ok');
  large.countsAs = null;
  expect([story.select('510').open(), story.select('511').open()]).toEqual([[], ['IT']]);
});

test('small changes to an order add up, and a refusal rejects only the change', () => {
  const story = software('1000');
  story.act(INES, 'approve_review');
  story.select('1000').act(ARON, 'final_approve');
  const propose = (amount) => story.act(BEA, 'change_order', { amount, comment: 'Dearer' });

  expect([propose('1080'), story.act(ARON, 'approve_change')]).toEqual(['ok', 'ok']);
  expect([propose('1160'), story.act(ARON, 'approve_change')]).toEqual(['ok', 'review_open']);
  expect(story.act(INES, 'refuse_review', { comment: 'Too dear' })).toBe('ok');
  expect([story.purchase.stage, core.totalOf(story.purchase).minor, story.open()]).toEqual(['delivery', 108_000, []]);

  propose('1160');
  expect([story.act(INES, 'approve_review'), story.act(ARON, 'approve_change')]).toEqual(['ok', 'ok']);
});
