import { addDays, type RequestDetail } from '@countersign/core';
import { COMPANY, COST_CENTRES, OWNERS, REVIEW_RULES } from './company';
import { CONFIGURATOR, GUARD_RAILS } from './needs';
import { MAYA } from './people';
import { approverOf, raise, type Chapter, type World } from './plot';

export async function enterCostCentresAndRules({ as, administratorId, idOf }: World): Promise<void> {
  const { costCentres, reviewRules } = await as(administratorId);
  for (const costCentre of COST_CENTRES) {
    const owner = OWNERS[costCentre.code];
    await costCentres.create({ ...costCentre, ownerId: owner && idOf(owner) });
  }
  for (const { category, reviewers, ...rule } of REVIEW_RULES)
    await reviewRules.create({ ...rule, categoryId: category && idOf(category), reviewerIds: reviewers.map(idOf) });
}

export async function giveReviews(world: World, request: RequestDetail): Promise<RequestDetail> {
  const reviewer = request.reviews.find(({ status }) => status === 'open')?.reviewers[0];
  if (!reviewer) return request;
  return giveReviews(world, await (await world.as(reviewer.id)).requests.review(request, { outcome: 'approved' }));
}

/** Its offer is selected, and final approval waits for the budget's owner and for IT. */
export async function* waitingReviews(world: World): Chapter {
  const { as, idOf, today } = world;
  let request = await raise(world, idOf('Jonas Weber'), CONFIGURATOR, 50);
  yield 0.3;
  request = await (await as(idOf('Amara Okafor'))).requests.decide(request, { outcome: 'approved' });
  yield 0.5;
  request = await (
    await as(idOf('Ravi Nair'))
  ).requests.addOffer(request, {
    supplierId: idOf('Tessellate Software'),
    amount: request.estimatedTotal,
    currency: COMPANY.currency,
    leadTimeDays: 5,
    validUntil: addDays(today(), 60),
  });
  yield 0.4;
  return (await approverOf(world, request)).requests.selectOffer(request, { offerId: String(request.offers[0]?.id) });
}

/** It waits for the buyers and for a review at the same time. */
export async function* reviewBesideSourcing(world: World): Chapter {
  const request = await raise(world, world.idOf('Owen Pryce'), GUARD_RAILS, 40);
  yield 0.3;
  return (await world.as(world.idOf(MAYA.name))).requests.decide(request, { outcome: 'approved' });
}
