import { DAY, HOUR, type Instant, type User } from '@countersign/core';
import { COST_CENTRES } from './company';
import { NEEDS } from './needs';
import { story, type Ending, type World } from './story';

/** The latest purchases, by how many days ago they began. Between them they wait at every stage. */
const UNDER_WAY: [daysAgo: number, ending: Ending][] = [
  [31, 'paid'],
  [29, 'paid'],
  [27, 'part paid'],
  [24, 'overrun'],
  [22, 'delivered'],
  [19, 'part delivered'],
  [15, 'approved'],
  [13, 'approved'],
  [11, 'selected'],
  [10, 'selected'],
  [9, 'selected'],
  [7, 'offered'],
  [6.5, 'offered'],
  [6, 'rejected'],
  [5, 'returned'],
  [4, 'pre-approved'],
  [3, 'submitted'],
  [2, 'submitted'],
  [1, 'submitted'],
  [0.2, 'submitted'],
];

/** The first moment from this one on at which the office is open. */
function inOfficeHours(instant: Instant): Instant {
  const date = new Date(instant);
  const open = date.getUTCDay() % 6 !== 0 && date.getUTCHours() >= 7 && date.getUTCHours() < 16;
  return open ? instant : inOfficeHours(instant + 5 * HOUR);
}

/** Plays a year of purchases side by side, moving the clock to each next step. */
export async function playYear(world: World, people: User[], clock: { now: Instant }, end: Instant): Promise<void> {
  const { chance } = world;
  const plans = [...UNDER_WAY];
  for (let daysAgo = 34; daysAgo < 360; daysAgo += chance.between(1.5, 4.5)) {
    plans.unshift([daysAgo, chance.oneIn(9) ? chance.pick(['rejected', 'cancelled'] as const) : 'closed']);
  }

  // Counted from the newest, so that the same needs are under way however many came before.
  const running = plans.reverse().map(([daysAgo, ending], index) => {
    const need = chance.pick(NEEDS.filter((_, position) => position === (index + 12) % NEEDS.length));
    const department = COST_CENTRES.find(({ code }) => code === need.costCentre)?.department;
    const requester = chance.pick(people.filter((person) => person.department === department));
    return { at: end - daysAgo * DAY, steps: story(world, { need, ending, requesterId: requester.id }) };
  });

  for (let next = running.pop(); next; next = running.sort((a, b) => b.at - a.at).pop()) {
    clock.now = Math.min(Math.max(inOfficeHours(next.at), clock.now), end);
    const { done, value } = await next.steps.next();
    if (!done) running.push({ ...next, at: next.at + value * DAY });
  }
}
