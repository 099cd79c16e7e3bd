import { expect, test } from 'vitest';
import { linkedStory } from '../../../../test/support/linked-story';
import { toDecimal } from '../money/money';
import { previewSplit } from './split-preview';

const LINES = [100, 200, 400].map((estimate) => [1, estimate]);

function preview(request, ...groups) {
  const { parts, declined } = previewSplit(
    request,
    groups.map((group) => group.map((line) => request.lines[line].id)),
  );
  return {
    parts: parts.map(
      ({ cheapest, estimate }) =>
        `${cheapest?.offer.supplierId ?? 'Estimate'} ${toDecimal(cheapest?.amount ?? estimate)}`,
    ),
    declined: declined.map(({ supplierId }) => supplierId),
  };
}

test('the preview names the offers and amounts that the split then gives each part', () => {
  const { offer, offers, split, detail } = linkedStory(LINES);
  offer(0, 'Alder', '770', [100, 200, 400]);
  offer(0, 'Birch', '590', [null, 210, 380]);
  offer(0, 'Cedar', '650');
  expect(preview(detail(0), [0], [1, 2])).toEqual({ parts: ['Alder 110.00', 'Birch 590.00'], declined: ['Cedar'] });

  split(0, [1, 2]);
  expect(offers(0)).toEqual(['Alder 110.00 received', 'Birch 590.00 declined', 'Cedar 650.00 declined']);
  expect(offers(1)).toEqual(['Alder 660.00 received', 'Birch 590.00 received']);
  expect(detail(1).offers.map(({ linkedTotal }) => linkedTotal.amount)).toEqual(['770.00', '700.00']);
});

test('a part that no offer covers is shown at its estimate', () => {
  const { offer, detail } = linkedStory(LINES);
  offer(0, 'Birch', '590', [null, 210, 380]);
  expect(preview(detail(0), [0, 1], [2]).parts).toEqual(['Estimate 300.00', 'Birch 380.00']);
  expect(detail(0).offers[0].linkedTotal).toBeNull();
});
