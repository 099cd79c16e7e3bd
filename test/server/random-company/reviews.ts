// Which reviews a request has, worked out from docs/reviews.md over the test's own record.
// The cost centre's owner is the company's first rule, which has no conditions. A rule that is removed loses its reviewers.
// An approval is `{ people, minor, currency }`, and `request.reviews` maps each rule that was asked to its last one.
import { converted, inMinorUnits } from './amounts';
import { selection, total } from './goods';
import { withLinked } from './linked';
import { isStopped } from './requests';

export const isNamed = ({ rules }, person) => rules.some(({ reviewers }) => reviewers.includes(person));

export const estimateOf = ({ lines, currency }) =>
  inMinorUnits(total(lines.map(({ quantity, price }) => quantity * price)), currency);

/** Together with the linked requests. Undefined while there is nothing to review. */
export function amountUnderReview(company, request) {
  if (isStopped(request)) return undefined;
  const { stage, change } = request;
  const own = { offer: estimateOf, final_approval: selection }[stage]?.(request) ?? change;
  return own && { ...withLinked({ company, request }, own.minor), own: own.minor };
}

/** Every request is charged to WS. */
export const catches = ({ category, costCentre, above }, request, amount, rates) =>
  (!category || category === request.category) &&
  (!costCentre || costCentre === 'WS') &&
  (!above || !(converted(amount, 'EUR', rates) <= above));

export function reviewsOf(company, request) {
  const { rules, rates } = company;
  const amount = amountUnderReview(company, request);
  if (!amount && request.reviews.size === 0) return [];
  const calledFor = amount ? rules.filter((rule) => catches(rule, request, amount, rates)) : [];
  const given = [...request.reviews.values(), request.preApproval].filter(Boolean);
  function stillHolds({ minor, own, currency }) {
    if (!amount) return true;
    const [whole, part] = [minor, own].map((each) => converted({ minor: each, currency }, amount.currency, rates));
    return 10 * (amount.known - whole) <= whole && 10 * (amount.own - part) <= whole;
  }

  return [...new Set([...request.reviews.keys(), ...calledFor])].flatMap((rule) => {
    const reviewers = rule.reviewers.filter((person) => person !== request.owner);
    const theirs = amount ? given.filter(({ people }) => people.some((person) => reviewers.includes(person))) : [];
    const approvals = [request.reviews.get(rule), ...theirs].filter(Boolean);
    const open = amount !== undefined && reviewers.length > 0 && !approvals.some(stillHolds);
    const approval = approvals.find(stillHolds) ?? approvals[0];
    return open || approval ? { rule, reviewers, open, approval } : [];
  });
}

export const openReviews = (company, request) => reviewsOf(company, request).filter(({ open }) => open);

/** From any action on, a review stays even if nothing calls for it any more. */
export function keepReviews({ company, request }, group = request.group.filter((other) => other !== request)) {
  request.reviews = new Map(reviewsOf(company, { ...request, group }).map(({ rule, approval }) => [rule, approval]));
}

export function noteApproval({ person, inNameOf, request }, { minor, own = minor, currency }) {
  const approval = { people: [person, inNameOf], minor, own, currency };
  request.approvals = [...request.approvals, approval];
  return approval;
}
