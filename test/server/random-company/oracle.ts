// The rules, said a second time over the test's own record of the company. Nothing here asks the product.
// A scene is `{ company, person, request, item }`, where the item is an offer, delivery, invoice or payment.
// With `inNameOf`, the person may wear only that colleague's hat, or their own.
import { converted } from './amounts';
import { awaitsGoods, here, isAny, isDeliveryOpen, stillNeeded, notVoided, ordered, selection } from './goods';
import { withLinked } from './linked';
import {
  afterCredits,
  atBank,
  balance,
  canBeValued,
  invoiced,
  isApproved,
  isDisputed,
  isOnHold,
  openInvoices,
  openOn,
  paid,
  payable,
  toAccept,
  uninvoiced,
} from './money';
import { isComplete, isOpen, isStopped } from './requests';
import { isNamed, openReviews } from './reviews';

export const holds = (person, role) => person.active && person.roles.includes(role);

export const isUsable = ({ today }, offer) => offer.validUntil >= today && offer.supplier.active;
export const isAwaited = ({ today }, { ended, replyBy, supplier }) => !ended && replyBy >= today && supplier.active;
const sameDepartment = (person, request) => person.department.toLowerCase() === request.department.toLowerCase();

function preApprovesFor({ people }, person, request) {
  const isLocal = (other) => holds(other, 'pre_approver') && other !== request.owner && sameDepartment(other, request);
  return holds(person, 'pre_approver') && (sameDepartment(person, request) || !people.some(isLocal));
}

export const preApprovers = (company, request) =>
  company.people.filter((person) => person !== request.owner && preApprovesFor(company, person, request));

export const coverToday = ({ delegations, today }) =>
  delegations.filter(({ startsOn, endsOn }) => startsOn <= today && today <= endsOn);

/** The hats that a person wears today: their own, and one for each colleague whom they stand in for. */
export function hatsOf(company, person) {
  const lent = coverToday(company)
    .filter(({ to }) => to.id === person.id)
    .map(({ from, lends }) => ({
      ...from,
      of: from,
      roles: ['pre_approver', 'buyer', 'final_approver'].filter(
        (role) => holds(from, role) && (holds(person, role) || (lends && role !== 'buyer')),
      ),
      limit: lends ? from.limit : person.limit,
    }));
  return [{ ...person, of: person }, ...lent];
}

export function sees(company, person, request) {
  return hatsOf(company, person).some((hat) => {
    if (person === request.owner || holds(hat, 'admin')) return true;
    if (holds(hat, 'pre_approver') && (sameDepartment(hat, request) || request.routedTo.has(hat.of))) return true;
    if (isNamed(company, hat.of) && request.askedToReview.has(hat.of)) return true;
    if (request.reachedOffer && (holds(hat, 'buyer') || holds(hat, 'final_approver'))) return true;
    return holds(hat, 'finance') && isApproved(request);
  });
}

export function inTheRunning({ today }, request) {
  const usable = (offer) => offer?.supplier.active && offer.validUntil >= today;
  return request.offers
    .filter((offer) => isComplete(request, offer))
    .filter((offer) =>
      offer.status === 'declined'
        ? offer.passedOver && offer.supplier.active && (usable(offer) || usable(selection(request)))
        : usable(offer),
    );
}

export function isCheapest(company, request, offer) {
  const { rates } = company;
  const rivals = inTheRunning(company, request);
  const common = rivals.every(({ currency }) => currency === offer.currency) ? offer.currency : 'EUR';
  return rivals.every((rival) => converted(offer, common, rates) <= converted(rival, common, rates));
}

// All of a person's authority passes through `actsAs` and `decidingHats`.
const owns = ({ person, request }) => person === request.owner;
const actsAs = ({ person }, role) => holds(person, role);
const decidingHats = (scene, role) =>
  owns(scene)
    ? []
    : hatsOf(scene.company, scene.person).filter(
        (hat) => holds(hat, role) && hat.of !== scene.request.owner && hat.of === (scene.inNameOf ?? hat.of),
      );
const decidesAs = (scene, role) => decidingHats(scene, role).length > 0;

function needsTwo(scene, minor) {
  const { secondAbove, rates } = scene.company;
  return secondAbove !== null && !(converted(withLinked(scene, minor), 'EUR', rates) <= secondAbove);
}

// What is signed is `{ kind, minor }`: the approval, a change, or one of the three kinds of excess.
function signersSoFar(scene, { kind, minor }) {
  const signature = scene.request.signatures[kind];
  const stillHolds = signature?.minor === minor && withLinked(scene, minor).known <= signature.known;
  return stillHolds && needsTwo(scene, minor) ? signature.people : [];
}

export const recorders = (request) => notVoided(request.invoices).flatMap(({ by, minor }) => (minor > 0 ? by : []));

function signsFor(scene, signed) {
  const amount = withLinked(scene, signed.minor);
  const covers = (limit) =>
    limit === null || (limit.minor > 0 && converted(amount, limit.currency, scene.company.rates) <= limit.minor);
  const authors = signed.kind === 'change' ? [scene.request.change.by] : recorders(scene.request);
  const barred = [...signersSoFar(scene, signed), ...authors];
  return decidingHats(scene, 'final_approver').some(
    ({ of, limit }) => covers(limit) && !barred.includes(of) && !barred.includes(scene.person),
  );
}

export const lacksBothSignatures = (scene, signed) =>
  needsTwo(scene, signed.minor) && signersSoFar(scene, signed).length === 0;

/** Records a signature, and says whether it completes the approval. */
export function sign(scene, signed) {
  const whole = !lacksBothSignatures(scene, signed);
  const first = { ...signed, known: withLinked(scene, signed.minor).known, people: [scene.person, scene.inNameOf] };
  scene.request.signatures[signed.kind] = whole ? undefined : first;
  return whole;
}

export const at = ({ request }, ...stages) => !isStopped(request) && stages.includes(request.stage);
const isItsPreApprover = (scene) =>
  decidingHats(scene, 'pre_approver').some((hat) => preApprovesFor(scene.company, hat, scene.request));
const preApproves = (scene) => at(scene, 'pre_approval') && isItsPreApprover(scene);
const invites = (scene) => at(scene, 'offer') && actsAs(scene, 'buyer');
const sources = (scene) => at(scene, 'offer', 'final_approval') && actsAs(scene, 'buyer');
const selects = (scene) => at(scene, 'offer', 'final_approval') && decidesAs(scene, 'final_approver');
const orders = (scene) => at(scene, 'delivery') && actsAs(scene, 'buyer');
const buys = (scene) => isApproved(scene.request) && actsAs(scene, 'buyer');
export const sends = (scene) => orders(scene) || (buys(scene) && Boolean(scene.request.unsent) && !scene.request.ended);
const receives = (scene) => isApproved(scene.request) && (owns(scene) || actsAs(scene, 'buyer'));
const books = (scene) => isApproved(scene.request) && actsAs(scene, 'finance');

/** With a rule as the item, only that rule's review counts. */
function givesReview({ company, person, request, item, inNameOf }) {
  const open = openReviews(company, request).filter(({ rule }) => rule === (item ?? rule));
  const givesFor = (reviewer) =>
    reviewer === (inNameOf ?? reviewer) && hatsOf(company, person).some(({ of }) => of === reviewer);
  return person !== request.owner && open.some(({ reviewers }) => reviewers.some(givesFor));
}

export const isReviewed = ({ company, request }) => openReviews(company, request).length === 0;

export function signsSelection(scene) {
  const offer = selection(scene.request);
  return (
    at(scene, 'final_approval') &&
    isUsable(scene.company, offer) &&
    signsFor(scene, { kind: 'approval', minor: offer.minor })
  );
}

const accepts = (kind) => (scene) => {
  const minor = decidesAs(scene, 'final_approver') && toAccept(scene.request, kind);
  return minor !== false && signsFor(scene, { kind, minor });
};

export const signsChange = (scene) =>
  scene.request.change !== undefined && signsFor(scene, { kind: 'change', minor: scene.request.change.minor });

export const isBelowReceived = (request, lines) =>
  lines.some(({ quantity }, line) => quantity < Math.min(here(request)[line], ordered(request)[line]));

export const ACCEPTS = { accept_overrun: 'overrun', release_early: 'early', accept_loss: 'loss' };
export const DECISIONS = [
  'pre_approve',
  'reject',
  'return',
  'approve_review',
  'refuse_review',
  'select_offer',
  'final_approve',
  'approve_change',
  'reject_change',
  'decline_ask',
  ...Object.keys(ACCEPTS),
];

/** The kind of excess that finance can put to the approvers. An overrun goes to them by itself. */
export const askable = (request) => ['loss', 'early'].find((kind) => toAccept(request, kind));

const isAsked = ({ asked }) => asked !== undefined;
export const isPutToApprovers = (request, kind) =>
  kind === 'overrun' || kind === request.asked || (kind === 'early' && !canBeValued(request));

/** A question and a first signature go with the excess that they were about. */
export function dropWhatIsSettled(request) {
  if (isAsked(request) && !toAccept(request, request.asked)) request.asked = undefined;
  for (const kind of Object.values(ACCEPTS))
    if (request.signatures[kind]?.minor !== toAccept(request, kind)) request.signatures[kind] = undefined;
}

export function whyNotPayable(request) {
  const open = openInvoices(request).filter(({ sent }) => !sent);
  if (open.length === 0) return 'sent_to_bank';
  return awaitsGoods(request) && open.some((invoice) => !isDisputed(request, invoice))
    ? 'not_received'
    : 'payment_held';
}

/** Whether the balance can fall by this much, and still cover what is at the bank. */
export const canFallBy = (request, minor) =>
  minor <= 0 || atBank(request) === 0 || balance(request) - minor >= atBank(request);

export const isDueForCheck = ({ today }, { heldOn }) => heldOn + 7 <= today;

/** When each button is enabled. */
export const MAY = {
  edit: (scene) => at(scene, 'request') && owns(scene) && actsAs(scene, 'requester'),
  cancel: (scene) => ['draft', 'pending'].includes(scene.request.status) && (owns(scene) || actsAs(scene, 'admin')),
  pre_approve: preApproves,
  reject: (scene) => preApproves(scene) || selects(scene),
  return: (scene) => preApproves(scene) || selects(scene) || (at(scene, 'offer') && decidesAs(scene, 'buyer')),
  approve_review: givesReview,
  refuse_review: givesReview,
  correct_category: (scene) =>
    scene.company.categories.some(({ active }) => active) &&
    ((sources(scene) && !owns(scene)) ||
      (at(scene, 'pre_approval', 'offer', 'final_approval') && isItsPreApprover(scene))),
  invite_suppliers: invites,
  remind_supplier: (scene) =>
    invites(scene) && isAwaited(scene.company, scene.item) && scene.item.remindedOn !== scene.company.today,
  revoke_invitation: (scene) => invites(scene) && isAwaited(scene.company, scene.item),
  add_offer: sources,
  correct_offer: (scene) => sources(scene) && isOpen(scene.item),
  extend_offer: (scene) => sources(scene) && scene.item.status === 'selected',
  shortlist_offer: (scene) => sources(scene) && scene.item.status === 'received',
  unshortlist_offer: (scene) => sources(scene) && scene.item.status === 'shortlisted',
  decline_offer: (scene) => sources(scene) && isOpen(scene.item),
  reinstate_offer: (scene) => sources(scene) && scene.item.status === 'declined' && scene.item.supplier.active,
  select_offer: (scene) =>
    selects(scene) &&
    isOpen(scene.item) &&
    isUsable(scene.company, scene.item) &&
    isComplete(scene.request, scene.item),
  split: (scene) => invites(scene) && scene.request.lines.length > 1,
  final_approve: (scene) => signsSelection(scene) && isReviewed(scene),
  mark_ordered: (scene) => sends(scene) && (!scene.request.ordered || scene.request.unsent),
  update_order: orders,
  confirm_order: (scene) => orders(scene) && scene.request.ordered && !scene.request.confirmed,
  change_order: (scene) => orders(scene) && !scene.request.change,
  withdraw_change: (scene) => buys(scene) && scene.request.change,
  approve_change: (scene) =>
    signsChange(scene) && !isBelowReceived(scene.request, scene.request.change.lines) && isReviewed(scene),
  reject_change(scene) {
    const proposer = scene.request.change?.by;
    return (
      proposer && scene.person !== proposer && decidingHats(scene, 'final_approver').some(({ of }) => of !== proposer)
    );
  },
  end_order(scene) {
    const { request } = scene;
    return buys(scene) && awaitsGoods(request) && here(request).some((count, line) => count < ordered(request)[line]);
  },
  reorder(scene) {
    const { request } = scene;
    const hasEnded = request.ended && !(isDeliveryOpen(request) && awaitsGoods(request));
    return buys(scene) && hasEnded && !request.reordered && isAny(stillNeeded(request));
  },
  record_delivery: (scene) => receives(scene) && (isDeliveryOpen(scene.request) || awaitsGoods(scene.request)),
  void_delivery: (scene) =>
    receives(scene) &&
    !scene.item.voided &&
    here(scene.request).every((count, line) => scene.item.quantities[line] <= count),
  return_goods: (scene) => receives(scene) && isAny(here(scene.request)),
  void_return: (scene) => receives(scene) && !scene.item.voided,
  record_invoice: books,
  void_invoice: (scene) =>
    books(scene) &&
    !scene.item.voided &&
    !scene.item.takenBy &&
    !scene.item.sent &&
    canFallBy(scene.request, scene.item.minor) &&
    invoiced(scene.request) >= scene.item.minor &&
    afterCredits(scene.request, scene.item) === scene.item.minor,
  hold_invoice: (scene) =>
    books(scene) &&
    openOn(scene.request, scene.item) > 0 &&
    (!isOnHold(scene.item) || isDueForCheck(scene.company, scene.item)),
  release_invoice: (scene) => books(scene) && openOn(scene.request, scene.item) > 0 && isOnHold(scene.item),
  correct_coding: (scene) => books(scene) && !scene.item.voided && !scene.item.takenBy,
  accept_overrun: accepts('overrun'),
  release_early: accepts('early'),
  accept_loss: accepts('loss'),
  ask_approver(scene) {
    const kind = books(scene) && !isAsked(scene.request) && askable(scene.request);
    return kind && !isPutToApprovers(scene.request, kind);
  },
  withdraw_ask: (scene) => books(scene) && isAsked(scene.request),
  decline_ask: (scene) => decidesAs(scene, 'final_approver') && isAsked(scene.request),
  record_payment: (scene) =>
    books(scene) &&
    (balance(scene.request) < 0 ||
      payable(scene.request) > 0 ||
      openInvoices(scene.request).some(({ debit }) => debit)),
  void_payment: (scene) =>
    books(scene) &&
    !scene.item.voided &&
    paid(scene.request) >= scene.item.minor &&
    canFallBy(scene.request, -scene.item.minor),
  close_finance: (scene) =>
    books(scene) &&
    (at(scene, 'finance')
      ? balance(scene.request) === 0 && !toAccept(scene.request, 'loss')
      : uninvoiced(scene.request) > 0),
  evaluate: (scene) => at(scene, 'evaluation') && actsAs(scene, 'buyer'),
};
