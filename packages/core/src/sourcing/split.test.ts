import { describe, expect, test } from 'vitest';
import { ADA, ARON, BEA, FAY, JO, person, requestContent, RITA } from '../../../../test/support/approved-purchase';
import { t } from '../../../../test/support/english';
import { linkedStory } from '../../../../test/support/linked-story';
import { money } from '../money/money';
import { assess } from '../warnings/assess';
import { groupByBestPrice } from './best-price';
import { compareOffers } from './compare-offers';

const linesAt = (...estimates) => estimates.map((estimate) => [1, estimate]);

describe('splitting', () => {
  test('each part has its own number, keeps the requester and the pre-approval, and starts at Offer', () => {
    const { split, detail } = linkedStory(linesAt(100, 200, 400));
    split(0, [1, 2]);
    split(1, [1]);
    for (const [index, estimatedTotal] of ['100.00', '200.00', '400.00'].entries())
      expect(detail(index)).toMatchObject({
        number: `PR-${index}`,
        requesterId: 'rita',
        stage: 'offer',
        status: 'pending',
        estimatedTotal,
        linked: { length: 2 },
      });
    expect(detail(2).timeline).toMatchObject([{ kind: 'split_off', preApproval: { actor: { name: 'Bea' } } }]);
  });

  test('a line stays, none goes twice, and only a request at Offer can be split', () => {
    const { split, selectAt } = linkedStory(linesAt(100, 200, 400));
    expect(split(0, [0], [1, 2])).toBe('invalid');
    expect(split(0, [1], [1])).toBe('invalid');
    selectAt(0, '700');
    expect(split(0, [1])).toBe('wrong_stage');
  });

  test('offers with prices go with their lines in proportion, other offers are declined, and invitations end', () => {
    const { act, offer, offerOf, offers, split, purchase, data } = linkedStory(linesAt(1, 1, 1));
    act(0, BEA, 'invite_suppliers', { supplierIds: ['Cedar'], replyBy: data.today });
    offer(0, 'Alder', '100', [25, 25, 25], { recoverableTax: '10' });
    offer(0, 'Birch', '440', [null, 100, 300]);
    offer(0, 'Cedar', '90');
    split(0, [1], [2]);

    expect([0, 1, 2].map(offers)).toEqual([
      ['Alder 33.33 received', 'Birch 440.00 declined', 'Cedar 90.00 declined'],
      ['Alder 33.34 received', 'Birch 110.00 received'],
      ['Alder 33.33 received', 'Birch 330.00 received'],
    ]);
    expect([0, 1, 2].map((index) => offerOf(index, 'Alder').recoverableTax.minor)).toEqual([333, 334, 333]);
    expect(purchase(0).invitations).toMatchObject([{ closed: true }]);
  });

  test('an offer whose lines have all gone cannot be selected for those that stayed', () => {
    const { act, offer, offerOf, split, select } = linkedStory(linesAt(1, 1));
    offer(0, 'Birch', '440', [null, 400]);
    split(0, [1]);
    act(0, BEA, 'reinstate_offer', { status: 'received' }, offerOf(0, 'Birch').id);
    expect(select(0, 'Birch')).toBe('offer_incomplete');
  });

  test('by best price, a tie goes to the offer with more lines, and unpriced lines stay', () => {
    const { offer, detail } = linkedStory(linesAt(1, 1, 1, 1, 1));
    offer(0, 'Alder', '30', [10, 20, null, null, null]);
    offer(0, 'Birch', '70', [11, 20, 19, 20, null]);
    const { lines, offers } = detail(0);
    const groups = groupByBestPrice(lines, offers).map((group) => [group.offer?.supplierId, group.lineIds.length]);
    expect(groups).toEqual([
      [undefined, 1],
      ['Birch', 3],
      ['Alder', 1],
    ]);
  });

  test('a returned part needs a new pre-approval', () => {
    const { act, split, purchase, offer, data } = linkedStory(linesAt(100, 200));
    split(0, [1]);
    act(1, ARON, 'return');
    act(1, RITA, 'edit', requestContent(linesAt(200), data));
    expect(purchase(1).stage).toBe('pre_approval');
    expect(offer(1, 'Alder', '200')).toBe('wrong_stage');
  });

  test('a part still warns that one person pre-approved it and entered its offer', () => {
    const { offer, offerOf, split, purchase, detail, data } = linkedStory(linesAt(200, 200, 200));
    offer(0, 'Alder', '600', [200, 200, 200]);
    split(0, [1, 2]);
    split(1, [1]);
    const inputs = { comparison: compareOffers(purchase(2), data), timeline: detail(2).timeline, relatedOrders: [] };
    const { warnings } = assess({ purchase: purchase(2), actor: ARON, data }, inputs, offerOf(2, 'Alder'), t);
    expect(warnings.find(({ code }) => code === 'same_person').message).toMatch(/Bea.*pre-approved/);
  });
});

describe('the authority that a part needs', () => {
  function twoParts(estimates, company?) {
    const story = linkedStory(linesAt(...estimates), { roleHolders: [ADA, BEA, JO], ...company });
    story.split(0, [1]);
    story.selectAt(0, String(estimates[0]));
    return story;
  }

  test('a limit is tested on the total of all parts, which the approver sees and the timeline keeps', () => {
    const { approve, detail } = twoParts([3000, 2000.01]);
    expect(detail(0).linkedTotal.amount).toBe('5000.01');
    expect(approve(0, JO)).toBe('above_limit');
    approve(0, ARON);
    expect(detail(0).timeline.at(-1)).toMatchObject({
      amount: { amount: '3000.00' },
      linkedTotal: { amount: '5000.01' },
    });
    expect(twoParts([3000, 2000]).approve(0, JO)).toBe('ok');
  });

  test('a part counts at the higher of its estimate and cheapest open offer, then at its selection, then at its change', () => {
    const { act, offer, select, approve, detail } = twoParts([3000, 1000]);
    const total = () => detail(0).linkedTotal.amount;
    offer(1, 'Alder', '1500');
    offer(1, 'Birch', '1200');
    expect(total()).toBe('4200.00');
    offer(1, 'Cedar', '900');
    expect(total()).toBe('4000.00');
    select(1, 'Cedar');
    expect(total()).toBe('3900.00');
    approve(1, JO);
    act(1, BEA, 'change_order', { amount: '2500', comment: 'Steel is dearer' });
    expect(total()).toBe('3900.00');
    expect(act(1, JO, 'approve_change')).toBe('above_limit');
    act(1, ARON, 'approve_change');
    expect(total()).toBe('5500.00');
  });

  test.for([
    ['reject', ARON, 'ok'],
    ['cancel', RITA, 'ok'],
    ['return', ARON, 'above_limit'],
  ])('after “%s” a part counts only if it can still be bought', ([action, actor, outcome]) => {
    const { act, approve } = twoParts([3000, 3000]);
    act(1, actor, action);
    expect(approve(0, JO)).toBe(outcome);
  });

  test('two sign for a small part of a large whole, and the first signature lapses when the whole grows', () => {
    const { approve, offer, detail } = twoParts([600, 600], { secondApprovalAbove: '1000' });
    expect(detail(0).signatures).toMatchObject({ signed: [] });
    approve(0, JO);
    expect(detail(0)).toMatchObject({ stage: 'final_approval', signatures: { signed: [{ name: 'Jo' }] } });
    offer(1, 'Alder', '9000');
    approve(0, ARON);
    expect(detail(0)).toMatchObject({ stage: 'final_approval', signatures: { signed: [{ name: 'Aron' }] } });
    expect(approve(0, JO)).toBe('above_limit');
  });

  test('while a part’s currency has no rate no limit covers the total, and the request says what to do', () => {
    const dollars = { ...person('Dan', ['final_approver']), approvalLimit: money('9000', 'USD') };
    const { selectAt, approve, detail, data } = twoParts([3000, 1000], { roleHolders: [ADA, BEA, dollars] });
    selectAt(1, '2500', { currency: 'USD' });
    expect(approve(0, dollars)).toBe('no_exchange_rate');
    expect(approve(1, dollars)).toBe('no_exchange_rate');
    for (const index of [0, 1])
      expect(detail(index).waitingFor).toMatchObject({ people: [], stuck: expect.stringMatching(/rate.*USD/) });
    data.rates.USD = '1.25';
    expect([0, 1].map((index) => detail(index).linkedTotal.amount)).toEqual(['5000.00', '6250.00']);
    expect(approve(0, JO)).toBe('ok');
  });

  test('overruns on the parts together need the authority that one on the whole would', () => {
    const { act, selectAt, approve, data } = twoParts([2000, 2000]);
    selectAt(1, '2000');
    for (const index of [0, 1]) {
      approve(index, JO);
      act(index, FAY, 'record_invoice', {
        invoiceNumber: 'R',
        invoiceAmount: '3000',
        dueDate: data.today,
        similar: [],
      });
    }
    expect(act(0, JO, 'accept_overrun')).toBe('ok');
    expect(act(1, JO, 'accept_overrun')).toBe('above_limit');
  });
});
