import { addDays, DAY, dayIn, HOUR, type Day, type Instant, type User } from '@countersign/core';
import type { Chance } from './chance';
import { COMPANY, COST_CENTRES, RATES } from './company';
import { NEEDS } from './needs';
import { ORDER_STORIES } from './orders';
import type { Chapter, Plot, World } from './plot';
import { reviewBesideSourcing, waitingReviews } from './reviews';
import { story } from './story';
import { ABSENCES, UNDER_WAY } from './under-way';

type Plan = Omit<Plot, 'requesterId' | 'buyerId'> & { daysAgo: number; raises: (colleague: User) => boolean };

/** The past begins with this need, which keeps it from repeating an undecided one within a month. */
const LATEST_PAST_NEED = 10;

/** The first moment from this one on at which the office is open. */
function inOfficeHours(instant: Instant): Instant {
  const date = new Date(instant);
  const open = date.getUTCDay() % 6 !== 0 && date.getUTCHours() >= 7 && date.getUTCHours() < 16;
  return open ? instant : inOfficeHours(instant + 5 * HOUR);
}

function* planPurchases(chance: Chance): Generator<Plan> {
  for (const { by, ...plan } of UNDER_WAY)
    yield { ...plan, raises: ({ name, roles }) => (by ? name === by : !roles.includes('pre_approver')) };

  for (let daysAgo = 36, turn = LATEST_PAST_NEED; daysAgo < 360; daysAgo += chance.between(1.8, 4.6), turn++) {
    yield {
      daysAgo,
      need: chance.pick(NEEDS.filter((_, position) => position === turn % NEEDS.length)),
      ending: chance.oneIn(9) ? chance.pick(['rejected', 'cancelled'] as const) : 'closed',
      dearerWins: chance.oneIn(7),
      raises: () => true,
    };
  }
}

export async function enterRates({ as, administratorId }: World): Promise<void> {
  for (const [currency, rate] of Object.entries(RATES))
    await (await as(administratorId)).exchangeRates.set(currency, { rate });
}

async function* keepRatesFresh(world: World): Chapter<void> {
  for (let times = 0; times < 13; times++) {
    await enterRates(world);
    yield 28;
  }
}

async function* arrangeDeputies({ as, chance }: World, people: User[], lastDay: Day): Chapter<void> {
  const idOf = (name: string) => chance.pick(people.filter((person) => person.name === name)).id;
  for (const { absent, deputy, first, last } of ABSENCES) {
    const days = { startsOn: addDays(lastDay, first), endsOn: addDays(lastDay, last) };
    await (await as(idOf(absent))).delegations.create({ toUserId: idOf(deputy), ...days });
    yield 8;
  }
}

/** Plays a year of purchases side by side, moving the clock to each next step. */
export async function playYear(world: World, people: User[], clock: { now: Instant }, end: Instant): Promise<void> {
  const { chance } = world;
  const purchases = [...planPurchases(chance)].map(({ daysAgo, raises, ...plot }) => {
    const department = COST_CENTRES.find(({ code }) => code === plot.need.costCentre)?.department;
    const requesterId = chance.pick(people.filter((person) => person.department === department && raises(person))).id;
    const buyerId = chance.pick(world.buyerIds.filter((id) => id !== requesterId));
    return { at: end - daysAgo * DAY, steps: story(world, { ...plot, requesterId, buyerId }) };
  });
  const running = [
    ...purchases,
    ...ORDER_STORIES.map(({ daysAgo, tell }) => ({ at: end - daysAgo * DAY, steps: tell(world) })),
    { at: end - 5.5 * DAY, steps: waitingReviews(world) },
    { at: end - 2.5 * DAY, steps: reviewBesideSourcing(world) },
    { at: clock.now, steps: keepRatesFresh(world) },
    { at: end - 21 * DAY, steps: arrangeDeputies(world, people, dayIn(COMPANY.timeZone, end)) },
  ];

  const takeNext = () => running.sort((a, b) => b.at - a.at).pop();
  for (let next = takeNext(); next; next = takeNext()) {
    clock.now = Math.min(Math.max(inOfficeHours(next.at), clock.now), end);
    const { done, value } = await next.steps.next();
    if (!done) running.push({ ...next, at: next.at + value * DAY });
  }
}
