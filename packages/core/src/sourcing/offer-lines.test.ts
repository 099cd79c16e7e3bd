import { expect, test } from 'vitest';
import { approvedPurchase, ARON, BEA, requestContent, RITA } from '../../../../test/support/approved-purchase';
import { linkedStory } from '../../../../test/support/linked-story';

const TWO_LINES = [
  [10, 20],
  [5, 100],
];

test('what the total holds beyond its lines and recoverable tax is freight or a discount', () => {
  const { offer, detail } = linkedStory(TWO_LINES);
  offer(0, 'Alder', '870', [20, 100], { recoverableTax: '140' });
  offer(0, 'Birch', '650', [20, 100]);
  offer(0, 'Cedar', '800');
  expect(detail(0).offers.map(({ freight }) => freight)).toEqual(['30.00', '-50.00', null]);
});

test('a pack may be larger than was asked for, and the lowest price is the line that costs least', () => {
  const { offer, detail } = linkedStory(TWO_LINES);
  expect(offer(0, 'Alder', '700', [[20, 9], 100])).toBe('invalid');
  offer(0, 'Alder', '716', [[18, 12], 100]);
  offer(0, 'Birch', '700', [20, 100]);
  expect(detail(0).offers.map(({ lines }) => lines.map(({ total, lowest }) => [total, lowest]))).toEqual([
    [
      ['216.00', false],
      ['500.00', true],
    ],
    [
      ['200.00', true],
      ['500.00', true],
    ],
  ]);
});

test('prices in another currency are compared once it has a rate', () => {
  const { offer, detail, data } = linkedStory(TWO_LINES);
  offer(0, 'Alder', '700', [20, 100]);
  offer(0, 'Birch', '890', [24, 130], { currency: 'USD' });
  const marks = () => detail(0).offers.flatMap(({ lines }) => lines.map(({ lowest }) => lowest));
  expect(marks()).toEqual([false, false, false, false]);
  data.rates.USD = '1.25';
  expect(marks()).toEqual([false, true, true, false]);
});

test('an offer that leaves lines out says so, is never the cheapest and cannot be selected', () => {
  const { offer, detail, select } = linkedStory(TWO_LINES);
  offer(0, 'Alder', '200', [20, null]);
  expect(detail(0).waitingFor.people.map(({ name }) => name)).toEqual(['Bea']);
  offer(0, 'Birch', '900');
  expect(detail(0).offers).toMatchObject([
    { incomplete: true, cheapest: false },
    { incomplete: false, cheapest: true },
  ]);
  expect(select(0, 'Alder')).toBe('offer_incomplete');
});

test.for([
  ['the same lines', TWO_LINES, 'ok'],
  ['a line more', [...TWO_LINES, [1, 5]], 'offer_incomplete'],
  ['a line less', [[10, 20]], 'offer_incomplete'],
  [
    'another quantity',
    [
      [10, 20],
      [6, 100],
    ],
    'offer_incomplete',
  ],
])('submitted again with %s, an earlier offer can be selected only if its prices still fit', ([, lines, outcome]) => {
  const { offer, offerOf, act, select, data } = linkedStory(TWO_LINES);
  offer(0, 'Alder', '700', [20, 100]);
  act(0, ARON, 'return');
  act(0, RITA, 'edit', requestContent(lines, data));
  act(0, BEA, 'pre_approve');
  act(0, BEA, 'reinstate_offer', { status: 'received' }, offerOf(0, 'Alder').id);
  expect(select(0, 'Alder')).toBe(outcome);
});

test('prices weigh a delivery in the estimates’ place, and a full one is worth the whole offer', () => {
  const { receive, finance } = approvedPurchase({
    amount: '1100',
    lines: [
      [10, 90],
      [10, 0],
    ],
    prices: [20, 80],
  });
  receive([10, 0]);
  expect(finance().received).toBe('220.00');
  receive([0, 10]);
  expect(finance().received).toBe('1100.00');
});

test('a line that is free is worth nothing, and where all are free the estimates weigh', () => {
  const lines = [
    [1, 750],
    [1, 250],
  ];
  const gift = approvedPurchase({ lines, prices: [0, 1000] });
  gift.receive([1, 0]);
  expect(gift.finance().received).toBe('0.00');
  const lumpSum = approvedPurchase({ lines, prices: [0, 0] });
  lumpSum.receive([1, 0]);
  expect(lumpSum.finance().received).toBe('750.00');
});
