import { expect, test } from 'vitest';
import { sourcingStory } from '../../../../test/support/sourcing-story';

test('offers follow today’s rates until final approval, and keep that day’s afterwards', () => {
  const story = sourcingStory({ rates: { USD: '1.25', GBP: '0.8' } });
  story.offer('Alder', '1250', { currency: 'USD' });
  story.offer('Birch', '880', { currency: 'GBP' });
  const shown = () => story.detail().offers.map(({ converted, rate, cheapest }) => [converted, rate, cheapest]);
  story.select('Alder');
  story.data.rates = { EUR: '1', USD: '1.6', GBP: '0.8' };
  const atApproval = [
    ['781.25', '1.6', true],
    ['1100.00', '0.8', false],
  ];
  expect(shown()).toEqual(atApproval);

  story.approve();
  story.data.rates = { EUR: '1', USD: '0.5' };
  expect(shown()).toEqual(atApproval);
});
