import { isGiven, randomComment, sendBack } from './approval-moves';
import { dropChange } from './order-moves';
import { amountUnderReview, noteApproval, openReviews } from './reviews';

const approveReview = (scene) => ({
  valid: true,
  call: ['review', { outcome: 'approved' }],
  apply() {
    const { company, request, inNameOf } = scene;
    const { known: minor, own, currency } = amountUnderReview(company, request);
    const approval = noteApproval(scene, { minor, own, currency });
    for (const { rule, reviewers } of openReviews(company, request))
      if (reviewers.includes(inNameOf)) request.reviews.set(rule, approval);
  },
});

function refuseReview(scene, dice) {
  const comment = randomComment(dice);
  return {
    valid: isGiven(comment),
    call: ['review', { outcome: 'returned', comment }],
    apply: () => (scene.request.change ? dropChange(scene) : sendBack(scene.request)),
  };
}

function correctCategory({ company, request }, dice) {
  const category = dice.pick(company.categories);
  return {
    valid: category.active && category !== request.category,
    call: ['correctCategory', { categoryId: category.id }],
    apply: () => (request.category = category),
  };
}

export const REVIEW_MOVES = [
  { name: 'approve_review', weight: 30, attempt: approveReview },
  { name: 'refuse_review', weight: 3, attempt: refuseReview },
  { name: 'correct_category', weight: 5, attempt: correctCategory },
];
