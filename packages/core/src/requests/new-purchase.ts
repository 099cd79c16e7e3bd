import type { CompanyData } from '../model/action-context';
import type { Purchase } from '../model/purchase';

type Header = Pick<
  Purchase,
  | 'id'
  | 'number'
  | 'requesterId'
  | 'title'
  | 'department'
  | 'costCentre'
  | 'categoryId'
  | 'neededBy'
  | 'justification'
  | 'lines'
  | 'estimatedTotal'
>;

/** A draft to which nothing has happened yet. */
export function newPurchase(header: Header, data: CompanyData): Purchase {
  const { now } = data;
  return {
    ...header,
    enteredById: null,
    suggestedSupplierId: null,
    renewsOn: null,
    noticeDays: null,
    renewalOfId: null,
    renewalId: null,
    letEndOn: null,
    stage: 'request',
    status: 'draft',
    stageSince: now,
    reachedOffer: false,
    preApproval: null,
    reviews: [],
    selectedOfferId: null,
    firstSignatures: [],
    approvedOn: null,
    approvedAt: null,
    countsWhenNeeded: false,
    tolerancePercent: '0',
    order: null,
    orderChanges: [],
    orderEndedOn: null,
    reorderId: null,
    groupId: null,
    linked: [],
    financeId: null,
    deliveryReopened: false,
    askedFor: null,
    acceptances: [],
    transferItems: [],
    invoicingClosedOn: null,
    settledOn: null,
    version: 1,
    createdAt: now,
    createdOn: data.today,
    submittedAt: now,
    updatedAt: now,
    offers: [],
    invitations: [],
    approvalRates: [],
    missedDates: [],
    deliveries: [],
    returns: [],
    invoices: [],
    payments: [],
    evaluation: null,
    files: [],
  };
}
