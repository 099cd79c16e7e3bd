import { randomAmount, written } from './amounts';
import { selection } from './goods';
import { inTheRunning, isAwaited, isCheapest, MAY, sign } from './oracle';
import { estimateOf, keepReviews, noteApproval } from './reviews';

/** Nearly always today or a little later. */
const dayAhead = ({ today }, dice) => today + (dice.chance(8) ? -1 : dice.pick([0, 0, 1, 5]));

export const randomComment = (dice) => (dice.chance(85) ? 'As discussed' : dice.pick([undefined, '  ']));
export const isGiven = (text) => Boolean(text?.trim());

/** What submitting sends, and how it leaves the request, the first time and after a return alike. */
export function randomSubmission({ company, person }, dice) {
  const neededBy = dice.chance(50) ? company.today + 30 : dayAhead(company, dice);
  const category = dice.pick([...company.categories, undefined]);
  const estimates = [1 + dice.below(90), dice.pick([0, 0, 1, 2, 50]), ...(dice.chance(30) ? [20] : [])];
  const lines = estimates.map((price) => ({ quantity: dice.below(20), price }));
  const { currency } = randomAmount(dice);
  return {
    malformed: lines.some(({ quantity }) => quantity === 0),
    valid: neededBy >= company.today && category?.active !== false,
    body: {
      title: 'Bench vices',
      neededBy: company.date(neededBy),
      costCentre: 'WS',
      categoryId: category?.id,
      currency,
      lines: lines.map(({ quantity, price }) => ({ description: 'Vice', quantity, unit: 'pcs', estUnitPrice: price })),
    },
    fields: (detail) => ({
      stage: 'pre_approval',
      status: 'pending',
      department: person.department,
      category,
      currency,
      lines: lines.map((line, index) => ({ ...line, id: detail.lines[index].id })),
    }),
  };
}

/** Half of the offers have prices by line. Some of those come in packs, give a line away or leave one out. */
function randomPrices({ lines }, dice) {
  if (dice.chance(50)) return undefined;
  return lines
    .filter((_, line) => line === 0 || dice.chance(88))
    .map(({ id, quantity }) => ({
      id,
      quantity: quantity + dice.pick([0, 0, 3]),
      price: dice.pick([0, 5, 12, 40, 75, 90]),
    }));
}

function endRound(request, chosen, rivals = []) {
  for (const offer of request.offers)
    Object.assign(offer, { status: offer === chosen ? 'selected' : 'declined', passedOver: rivals.includes(offer) });
  for (const invitation of request.invitations) invitation.ended = true;
  request.signatures = {};
}

export function sendBack(request) {
  Object.assign(request, {
    stage: 'request',
    status: 'draft',
    reviews: new Map(),
    approvals: [],
    preApproval: undefined,
  });
  endRound(request, undefined);
}

function select({ company, request, item }) {
  request.stage = 'final_approval';
  endRound(request, item, inTheRunning(company, request));
}

/** The scene as it would be with its offer selected. The record stays as it is. */
export function onceSelected({ company, person, request, item }) {
  const copy = { ...request, invitations: [], offers: request.offers.map((offer) => ({ ...offer })) };
  copy.group = request.group.map((other) => (other === request ? copy : other));
  const scene = { company, person, request: copy };
  keepReviews(scene);
  select({ ...scene, item: copy.offers[request.offers.indexOf(item)] });
  return scene;
}

const decision = (outcome, effect) => (scene, dice) => {
  const comment = randomComment(dice);
  return {
    valid: outcome === 'approved' || isGiven(comment),
    call: ['decide', { outcome, comment }],
    apply: () => effect(scene.request, scene),
  };
};

/** `from` leaves out the statuses in which the same call means another button. */
const offerStatus = (status, from) => ({
  on: 'offers',
  fits: ({ item }) => from.includes(item.status),
  attempt: ({ item }) => ({
    valid: true,
    call: ['changeOffer', item.id, { status }],
    apply: () => Object.assign(item, { status, passedOver: false }),
  }),
});

export const APPROVAL_MOVES = [
  {
    name: 'edit',
    weight: 20,
    attempt(scene, dice) {
      const { body, fields, ...verdict } = randomSubmission(scene, dice);
      function apply(detail) {
        const { lines, offers } = Object.assign(scene.request, fields(detail));
        const isGone = ({ id }) => lines.every((line) => line.id !== id);
        for (const offer of offers) if (offer.lines?.some(isGone)) offer.lines = [];
      }
      return { ...verdict, call: ['resubmit', body], apply };
    },
  },
  {
    name: 'cancel',
    weight: 1,
    attempt: ({ request }) => ({ valid: true, call: ['cancel', {}], apply: () => (request.status = 'cancelled') }),
  },
  {
    name: 'pre_approve',
    weight: 30,
    fits: ({ request }) => request.stage !== 'final_approval',
    attempt: decision('approved', (request, scene) => {
      Object.assign(request, {
        stage: 'offer',
        reachedOffer: true,
        preApproval: noteApproval(scene, estimateOf(request)),
      });
    }),
  },
  { name: 'reject', weight: 1, attempt: decision('rejected', (request) => (request.status = 'rejected')) },
  { name: 'return', weight: 2, attempt: decision('returned', sendBack) },
  {
    name: 'invite_suppliers',
    weight: 8,
    attempt({ company, request }, dice) {
      const [supplier, replyBy] = [dice.pick(company.suppliers), dayAhead(company, dice)];
      const invited = request.invitations.some((each) => each.supplier === supplier && isAwaited(company, each));
      return {
        valid: supplier.active && supplier.email && !invited && replyBy >= company.today,
        call: ['inviteSuppliers', { supplierIds: [supplier.id], replyBy: company.date(replyBy) }],
        apply: ({ quotes }) => request.invitations.push({ id: quotes.invitations.at(-1).id, supplier, replyBy }),
      };
    },
  },
  {
    name: 'remind_supplier',
    weight: 6,
    on: 'invitations',
    attempt: ({ company, item }) => ({
      valid: true,
      call: ['remindSupplier', item.id],
      apply: () => (item.remindedOn = company.today),
    }),
  },
  {
    name: 'revoke_invitation',
    weight: 6,
    on: 'invitations',
    attempt: ({ item }) => ({ valid: true, call: ['revokeInvitation', item.id], apply: () => (item.ended = true) }),
  },
  {
    name: 'add_offer',
    weight: 14,
    attempt({ company, request }, dice) {
      const { minor, currency } = randomAmount(dice);
      const [supplier, validUntil] = [dice.pick(company.suppliers), dayAhead(company, dice)];
      const advance = dice.pick([0, 0, 30, 100]);
      const lines = randomPrices(request, dice);
      const terms = {
        lines: lines?.map(({ id, quantity, price }) => ({ lineId: id, quantity, unitPrice: price })),
        advancePercent: advance || undefined,
        amount: written(minor, currency),
        currency,
        leadTimeDays: 7,
        validUntil: company.date(validUntil),
      };
      return {
        valid: supplier.active && validUntil >= company.today,
        call: ['addOffer', { supplierId: supplier.id, ...terms }],
        apply: ({ offers }) =>
          request.offers.push({
            id: offers.at(-1).id,
            supplier,
            minor,
            currency,
            advance,
            lines,
            validUntil,
            status: 'received',
          }),
      };
    },
  },
  {
    name: 'correct_offer',
    weight: 4,
    on: 'offers',
    attempt({ item }, dice) {
      const minor = dice.pick([item.minor - 1, item.minor + 1, item.minor * 2, 0]);
      const call = ['changeOffer', item.id, { amount: written(minor, item.currency) }];
      return { malformed: minor === 0, valid: true, call, apply: () => (item.minor = minor) };
    },
  },
  {
    name: 'extend_offer',
    weight: 6,
    on: 'offers',
    fits: ({ item }) => ['selected', 'declined'].includes(item.status),
    attempt({ company, item }, dice) {
      const validUntil = dayAhead(company, dice);
      return {
        valid: validUntil >= company.today || validUntil === item.validUntil,
        call: ['changeOffer', item.id, { validUntil: company.date(validUntil) }],
        apply: () => (item.validUntil = validUntil),
      };
    },
  },
  { name: 'shortlist_offer', weight: 8, ...offerStatus('shortlisted', ['received', 'selected']) },
  { name: 'unshortlist_offer', weight: 20, ...offerStatus('received', ['shortlisted', 'selected']) },
  { name: 'decline_offer', weight: 4, ...offerStatus('declined', ['received', 'shortlisted', 'selected', 'declined']) },
  { name: 'reinstate_offer', weight: 6, ...offerStatus('received', ['declined']) },
  {
    name: 'select_offer',
    weight: 30,
    on: 'offers',
    attempt(scene, dice) {
      const { company, request, item } = scene;
      const [reason, approve] = [
        dice.chance(60) ? 'Arrives sooner' : undefined,
        dice.chance(MAY.final_approve(onceSelected(scene)) ? 60 : 20),
      ];
      return {
        valid: isGiven(reason) || isCheapest(company, request, item),
        approves: approve,
        call: ['selectOffer', { offerId: item.id, reason, approve }],
        apply: () => select(scene),
      };
    },
  },
  {
    name: 'final_approve',
    weight: 50,
    fits: ({ request }) => request.stage !== 'pre_approval',
    attempt: decision('approved', (request, scene) => {
      const { minor, currency } = selection(request);
      if (!sign(scene, { kind: 'approval', minor })) return;
      const { rates, tolerance } = scene.company;
      Object.assign(request, { stage: 'delivery', status: 'approved', rate: rates[currency], tolerance });
      endRound(request, selection(request));
    }),
  },
];
