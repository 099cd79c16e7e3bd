import type { RequestDetail } from '@countersign/core';
import { askForRelease, deliver, settle } from './fulfilment';
import { approverOf, raise, type Chapter, type Plot, type World } from './plot';
import { giveReviews } from './reviews';
import { collectOffers, inviteSuppliers } from './sourcing';

const PRAISE = ['Well packed and on time.', 'Good quality, though slow to answer.', 'Exactly as quoted.', null, null];

/** The request is loaded anew, since an absence may have begun or ended. */
async function preApproverOf({ as, chance }: World, { id, requester }: RequestDetail) {
  const { people } = (await (await as(requester.id)).requests.get(id)).waitingFor;
  return (await as((people.find(({ onBehalfOf }) => onBehalfOf) ?? chance.pick(people)).id)).requests;
}

async function* discuss(world: World, request: RequestDetail, { talk, requesterId }: Plot): Chapter<void> {
  if (!talk) return;
  const [question, answer] = talk;
  yield 0.1;
  await (await preApproverOf(world, request)).comment(request, { text: question });
  yield 0.1;
  await (await world.as(requesterId)).requests.comment(request, { text: answer });
}

export async function* story(world: World, plot: Plot): Chapter<unknown> {
  const { chance, as } = world;
  const { need, requesterId, buyerId, ending, dearerWins = false } = plot;
  const usualDays = chance.pick([40, 50, 60]);
  let request = await raise(world, requesterId, need, plot.neededInDays ?? usualDays);
  yield* discuss(world, request, plot);
  if (ending === 'submitted') return;

  yield chance.between(0.2, 1.5);
  if (ending === 'cancelled')
    return (await as(requesterId)).requests.cancel(request, { comment: 'We found some in the store room.' });
  const head = await preApproverOf(world, request);
  if (ending === 'rejected')
    return head.decide(request, {
      outcome: 'rejected',
      comment: 'Not this quarter. Please raise it again in the next.',
    });
  if (ending === 'returned')
    return head.decide(request, { outcome: 'returned', comment: 'Would half as many do for now?' });
  request = await head.decide(request, {
    outcome: 'approved',
    comment: chance.oneIn(3) ? 'Agreed in the plan for the quarter.' : null,
  });
  if (ending === 'pre-approved') return;
  if (ending === 'invited') return yield* inviteSuppliers(world, request, plot);

  request = yield* collectOffers(world, request, plot);
  if (ending === 'offered') return;

  yield chance.between(0.3, 1.2);
  const offer = request.offers.find(({ cheapest }) => cheapest !== dearerWins) ?? chance.pick(request.offers);
  const reason = offer.cheapest ? null : 'They have never let us down on a date.';
  request = await (await approverOf(world, request)).requests.selectOffer(request, { offerId: offer.id, reason });
  request = await giveReviews(world, request);
  if (ending === 'selected') return;

  while (request.stage === 'final_approval') {
    yield chance.between(0.1, 1.2);
    const signer = await approverOf(world, request, ending === 'half signed' ? -1 : 0);
    request = await signer.requests.decide(request, { outcome: 'approved' });
    if (ending === 'half signed') return;
  }
  if (ending === 'approved') return;

  yield chance.between(0.1, 0.5);
  // Mailing makes a PDF, which would be slow for a whole year of orders.
  request = await (await as(buyerId)).requests[ending === 'ordered' ? 'sendOrder' : 'markOrdered'](request, {});
  if (ending === 'ordered') return;
  if (ending === 'invoiced early') return yield* askForRelease(world, request);

  request = yield* deliver(world, request, plot);
  if (ending === 'part delivered' || ending === 'delivered') return;
  request = yield* settle(world, request, ending);
  if (ending !== 'closed') return;

  yield chance.between(0.5, 2);
  const score = () => chance.pick([3, 4, 4, 5, 5]);
  const scores = { quality: score(), timeliness: score(), price: score(), communication: score() };
  return (await as(buyerId)).requests.evaluate(request, { ...scores, comment: chance.pick(PRAISE) });
}
