import { expect, test } from 'vitest';
import { sourcingStory } from '../../../../test/support/sourcing-story';
import { daysLate } from './late-delivery';

/** Due on 17 March. */
function ordered() {
  const story = sourcingStory();
  story.offer('Birch', '1000');
  story.select('Birch');
  story.approve();
  return { ...story, moveTo: (deliverBy) => story.asBuyer('update_order', { deliverBy }) };
}

test('a date that is moved on or before its day is not missed', () => {
  const { passDays, moveTo, detail } = ordered();
  passDays(7);
  moveTo('2031-03-25');
  passDays(8);
  expect(detail().order).toMatchObject({ dueOn: '2031-03-25', daysLate: 0, missedDates: [] });
});

test('a new date keeps the days that were already late, and missing it adds more', () => {
  const { passDays, moveTo, detail } = ordered();
  passDays(17);
  moveTo('2031-04-01');
  passDays(5);
  expect(detail().order.daysLate).toBe(10);
  passDays(2);
  moveTo('2031-04-01');
  expect(detail().order).toMatchObject({ daysLate: 12, missedDates: [{ dueOn: '2031-03-17', movedOn: '2031-03-27' }] });
});

test('goods that turn out to have come before the date was moved are late only until then', () => {
  const dates = { dueOn: '2031-04-01', missedDates: [{ dueOn: '2031-03-17', movedOn: '2031-03-27' }] };
  const late = ['2031-03-16', '2031-03-20'].map((deliveredOn) => daysLate({ ...dates, deliveredOn }, '2031-05-01'));
  expect(late).toEqual([0, 3]);
});
