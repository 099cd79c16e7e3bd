// The rules, said a second time over the test's own record of the company. Nothing here asks the product.
// A scene is `{ company, person, request, item }`, where the item is an offer, delivery, invoice or payment.
// With `inNameOf`, the person may wear only that colleague's hat, or their own.
import { converted } from './amounts';
import {
  afterCredits,
  awaitsGoods,
  balance,
  canBeValued,
  invoiced,
  isApproved,
  paid,
  payable,
  selection,
  standing,
  takesDeliveries,
  toAccept,
  uninvoiced,
} from './money';

export const holds = (person, role) => person.active && person.roles.includes(role);

const isStopped = ({ status }) => status === 'rejected' || status === 'cancelled';
export const isOpen = ({ status }) => status === 'received' || status === 'shortlisted';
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
    if (request.reachedOffer && (holds(hat, 'buyer') || holds(hat, 'final_approver'))) return true;
    return holds(hat, 'finance') && isApproved(request);
  });
}

export function inTheRunning({ today }, request) {
  const usable = (offer) => offer?.supplier.active && offer.validUntil >= today;
  return request.offers.filter((offer) =>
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

function needsTwo({ company: { secondAbove, rates }, request }, minor) {
  return (
    secondAbove !== null && !(converted({ minor, currency: selection(request).currency }, 'EUR', rates) <= secondAbove)
  );
}

// What is signed is `{ kind, minor }`: the approval, or one of the three kinds of excess.
function signersSoFar(scene, { kind, minor }) {
  const signature = scene.request.signatures[kind];
  return signature?.minor === minor && needsTwo(scene, minor) ? signature.people : [];
}

export const recorders = (request) => standing(request.invoices).flatMap(({ by, minor }) => (minor > 0 ? by : []));

function signsFor(scene, signed) {
  const { minor } = signed;
  const amount = { minor, currency: selection(scene.request).currency };
  const covers = (limit) =>
    limit === null || (limit.minor > 0 && converted(amount, limit.currency, scene.company.rates) <= limit.minor);
  const barred = [...signersSoFar(scene, signed), ...recorders(scene.request)];
  return decidingHats(scene, 'final_approver').some(
    ({ of, limit }) => covers(limit) && !barred.includes(of) && !barred.includes(scene.person),
  );
}

export const lacksBothSignatures = (scene, signed) =>
  needsTwo(scene, signed.minor) && signersSoFar(scene, signed).length === 0;

/** Records a signature, and says whether it completes the approval. */
export function sign(scene, signed) {
  const whole = !lacksBothSignatures(scene, signed);
  scene.request.signatures[signed.kind] = whole ? undefined : { ...signed, people: [scene.person, scene.inNameOf] };
  return whole;
}

export const at = ({ request }, ...stages) => !isStopped(request) && stages.includes(request.stage);
const preApproves = (scene) =>
  at(scene, 'pre_approval') &&
  decidingHats(scene, 'pre_approver').some((hat) => preApprovesFor(scene.company, hat, scene.request));
const invites = (scene) => at(scene, 'offer') && actsAs(scene, 'buyer');
const sources = (scene) => at(scene, 'offer', 'final_approval') && actsAs(scene, 'buyer');
const reviews = (scene) => at(scene, 'offer', 'final_approval') && decidesAs(scene, 'final_approver');
const orders = (scene) => at(scene, 'delivery') && actsAs(scene, 'buyer');
const receives = (scene) => isApproved(scene.request) && (owns(scene) || actsAs(scene, 'buyer'));
const books = (scene) => isApproved(scene.request) && actsAs(scene, 'finance');

const accepts = (kind) => (scene) => {
  const minor = toAccept(scene.request, kind);
  return minor !== false && signsFor(scene, { kind, minor });
};

export const ACCEPTS = { accept_overrun: 'overrun', release_early: 'early', accept_loss: 'loss' };
export const DECISIONS = [
  'pre_approve',
  'reject',
  'return',
  'select_offer',
  'final_approve',
  'decline_ask',
  ...Object.keys(ACCEPTS),
];

/** The kind of excess that finance can put to the approvers. An overrun goes to them by itself. */
export const askable = (request) => ['early', 'loss'].find((kind) => toAccept(request, kind));

const isAsked = ({ asked }) => asked !== undefined;
export const isPutToApprovers = (request) =>
  isAsked(request) || (askable(request) === 'early' && !canBeValued(request));

/** A question and a first signature go with the excess that they were about. */
export function dropWhatIsSettled(request) {
  if (isAsked(request) && !toAccept(request, request.asked)) request.asked = undefined;
  for (const kind of Object.values(ACCEPTS))
    if (request.signatures[kind]?.minor !== toAccept(request, kind)) request.signatures[kind] = undefined;
}

export const whyNotPayable = (request) => (awaitsGoods(request) ? 'not_received' : 'payment_held');

/** When each button is enabled. */
export const MAY = {
  edit: (scene) => at(scene, 'request') && owns(scene) && actsAs(scene, 'requester'),
  cancel: (scene) => ['draft', 'pending'].includes(scene.request.status) && (owns(scene) || actsAs(scene, 'admin')),
  pre_approve: preApproves,
  reject: (scene) => preApproves(scene) || reviews(scene),
  return: (scene) => preApproves(scene) || reviews(scene) || (at(scene, 'offer') && decidesAs(scene, 'buyer')),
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
  select_offer: (scene) => reviews(scene) && isOpen(scene.item) && isUsable(scene.company, scene.item),
  final_approve(scene) {
    const offer = selection(scene.request);
    return (
      at(scene, 'final_approval') &&
      isUsable(scene.company, offer) &&
      signsFor(scene, { kind: 'approval', minor: offer.minor })
    );
  },
  mark_ordered: (scene) => orders(scene) && !scene.request.ordered,
  update_order: orders,
  record_delivery: (scene) => receives(scene) && takesDeliveries(scene.request),
  void_delivery: (scene) => receives(scene) && !scene.item.voided,
  record_invoice: books,
  void_invoice: (scene) =>
    books(scene) &&
    !scene.item.voided &&
    invoiced(scene.request) >= scene.item.minor &&
    afterCredits(scene.request, scene.item) === scene.item.minor,
  accept_overrun: accepts('overrun'),
  release_early: accepts('early'),
  accept_loss: accepts('loss'),
  ask_approver: (scene) => books(scene) && askable(scene.request) !== undefined && !isPutToApprovers(scene.request),
  withdraw_ask: (scene) => books(scene) && isAsked(scene.request),
  decline_ask: (scene) => decidesAs(scene, 'final_approver') && isAsked(scene.request),
  record_payment: (scene) => books(scene) && (balance(scene.request) < 0 || payable(scene.request) > 0),
  void_payment: (scene) => books(scene) && !scene.item.voided && paid(scene.request) >= scene.item.minor,
  close_finance: (scene) =>
    books(scene) &&
    (at(scene, 'finance')
      ? balance(scene.request) === 0 && !toAccept(scene.request, 'loss')
      : uninvoiced(scene.request) > 0),
  evaluate: (scene) => at(scene, 'evaluation') && actsAs(scene, 'buyer'),
};
