export const isStopped = ({ status }) => status === 'rejected' || status === 'cancelled';
export const isOpen = ({ status }) => status === 'received' || status === 'shortlisted';
export const isComplete = (request, { lines = request.lines }) => lines.length === request.lines.length;

export const nextNumber = ({ requests }) => `PR-2031-${String(requests.length + 1).padStart(4, '0')}`;

/** Adds a request to the test's record. `group` is the one list that it shares with its linked requests. */
export function newRequest(company, fields) {
  const request = {
    number: nextNumber(company),
    version: 1,
    group: [],
    plan: [],
    routedTo: new Set(),
    askedToReview: new Set(),
    signatures: {},
    reviews: new Map(),
    approvals: [],
    offers: [],
    invitations: [],
    changes: [],
    deliveries: [],
    returns: [],
    invoices: [],
    shownInvoices: [],
    payments: [],
    acceptances: [],
    ...fields,
  };
  request.group.push(request);
  company.requests.push(request);
  return request;
}
