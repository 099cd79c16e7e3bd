// Brings the test's record up to date after a call has succeeded.
import { expect } from 'vitest';
import { MOVES } from './moves';
import { preApprovers } from './oracle';
import { keepReviews, openReviews } from './reviews';
import { namesFor } from './waiting';

export function noteRouting(company) {
  for (const request of company.requests) {
    const waits = request.stage === 'pre_approval' && request.status === 'pending';
    const reviewers = openReviews(company, request).flatMap((review) => review.reviewers);
    for (const person of waits ? preApprovers(company, request) : reviewers) request.routedTo.add(person);
    for (const person of reviewers) request.askedToReview.add(person);
  }
}

const attemptOf = (name, scene, dice) => MOVES.find((move) => move.name === name).attempt(scene, dice);

/** Checks in whose name the timeline has the request's next step, and applies that step. */
export async function recordStep(name, apply, scene, detail) {
  const { person, request } = scene;
  const { onBehalfOf } = detail.timeline[request.version];
  scene.inNameOf = namesFor(name, scene).find(({ id }) => id === (onBehalfOf ?? person).id);
  expect(scene.inNameOf, `acting for ${onBehalfOf?.name ?? 'nobody'}`).toBeDefined();
  if (request.stage === 'pre_approval' && onBehalfOf && name !== 'correct_category') request.routedTo.add(person);
  keepReviews(scene);
  const linked = request.group.filter((other) => other !== request);
  await apply(detail);
  // What a split's new parts call for is kept only from the next action on.
  keepReviews(scene, linked);
  // New parts are shown to whoever sees their origin, also through a review that only now came up on it.
  for (const part of request.group.filter((other) => other !== request && !linked.includes(other)))
    for (const reviewer of openReviews(scene.company, request).flatMap(({ reviewers }) => reviewers))
      for (const readers of [part.routedTo, part.askedToReview]) readers.add(reviewer);
  request.version++;
}

export const recordApproval = (name, scene, detail, dice) =>
  recordStep(name, attemptOf(name, scene, dice).apply, scene, detail);
