import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { sourcingStory } from '../../../../test/support/sourcing-story';
import { assess } from '../warnings/assess';
import { compareOffers } from './compare-offers';

const marked = ({ detail }) => detail().offers.flatMap(({ cheapest, supplierId }) => (cheapest ? supplierId : []));

function notCheapest({ context, offerOf, data }, supplier) {
  const comparison = compareOffers(context().purchase, data);
  const { warnings } = assess(
    context(),
    { comparison, timeline: [], budget: null, relatedOrders: [] },
    offerOf(supplier),
    t,
  );
  return warnings.find(({ code }) => code === 'not_cheapest')?.message;
}

function threeOffers() {
  const story = sourcingStory();
  story.offer('Alder', '900', { validUntil: story.day(1) });
  story.offer('Birch', '1000');
  story.offer('Cedar', '950');
  return story;
}

test('the cheapest keeps its mark after a selection and after final approval', () => {
  for (const [chosen, warning] of [['Alder'], ['Birch', 'Alder offered it for €100.00 less.']]) {
    const story = threeOffers();
    story.select(chosen, 'Known quality');
    expect([marked(story), notCheapest(story, chosen)]).toEqual([['Alder'], warning]);

    expect(story.approve()).toBe('ok');
    story.passDays(400);
    story.deactivate('Alder');
    expect(marked(story)).toEqual(['Alder']);
  }
});

test('a reinstated offer is compared with those that were passed over too', () => {
  const story = threeOffers();
  story.select('Birch', 'Known quality');
  story.reinstate('Cedar');
  expect(marked(story)).toEqual(['Alder']);
  expect(story.select('Cedar')).toBe('reason_required');
  expect(story.select('Cedar', 'Sooner')).toBe('ok');
  expect(notCheapest(story, 'Cedar')).toBe('Alder offered it for €50.00 less.');
});

test('an inactive supplier’s offer is not the cheapest', () => {
  const story = threeOffers();
  story.deactivate('Alder');
  expect(marked(story)).toEqual(['Cedar']);
  expect(story.select('Cedar')).toBe('ok');
  expect([marked(story), notCheapest(story, 'Cedar')]).toEqual([['Cedar'], undefined]);
});

test('waiting does not make a selection the cheapest, but once it lapses only usable offers count', () => {
  const story = threeOffers();
  story.select('Cedar', 'Sooner');
  story.passDays(2);
  expect([marked(story), notCheapest(story, 'Cedar')]).toEqual([['Alder'], 'Alder offered it for €50.00 less.']);

  story.passDays(9);
  story.offer('Birch', '1200');
  expect(marked(story)).toEqual(['Birch']);
  expect(story.select('Birch')).toBe('ok');
  expect([marked(story), notCheapest(story, 'Birch')]).toEqual([['Birch'], undefined]);
});
