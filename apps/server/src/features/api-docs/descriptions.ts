interface Subject {
  name: string;
  description: string;
  /** A summary for each route. `*` stands for any one word, and `$1` repeats the first. */
  routes: Record<string, string>;
}

export const SUBJECTS: Subject[] = [
  {
    name: 'Requests',
    description: 'Find, submit and decide them',
    routes: {
      'GET /home': 'What waits for me',
      'GET /home/next': 'The request that has waited longest for me',
      'GET /requests': 'List requests, or catch up on changes',
      'POST /requests': 'Submit a request',
      'GET /requests/:id': 'Read a request',
      'PUT /requests/:id': 'Submit a returned request again',
      'POST /requests/:id/decisions': 'Approve, reject or return',
      'GET /approvals': 'List the approvals that wait for me, with their budgets and warnings',
      'POST /approvals': 'Approve several requests together',
      'POST /requests/:id/cancel': 'Cancel',
      'POST /requests/:id/comments': 'Comment',
      'GET /requests/:id/dossier.pdf': 'Download the whole record',
    },
  },
  {
    name: 'Reviews',
    description: 'Who else must agree before final approval',
    routes: {
      'POST /requests/:id/reviews': 'Approve a review, or return the request',
      'POST /requests/:id/category': 'Correct a request’s category',
      'GET /approval-preview': 'Who would be asked about a request of mine',
      'GET /categories': 'List categories',
      'POST /categories': 'Add a category',
      'GET /categories/:id': 'Read a category',
      'PATCH /categories/:id': 'Rename or deactivate a category',
      'GET /review-rules': 'List review rules',
      'POST /review-rules': 'Add a review rule',
      'GET /review-rules/:id': 'Read a review rule',
      'PATCH /review-rules/:id': 'Change a review rule',
      'DELETE /review-rules/:id': 'Remove a review rule, and its open reviews',
    },
  },
  {
    name: 'Offers',
    description: 'Quotes from suppliers, and the choice among them',
    routes: {
      'POST /requests/:id/quote-invitations': 'Invite suppliers to quote',
      'POST /requests/:id/quote-invitations/:itemId/remind': 'Remind a supplier',
      'POST /requests/:id/quote-invitations/:itemId/revoke': 'Revoke an invitation',
      'POST /requests/:id/offers': 'Add an offer',
      'PATCH /requests/:id/offers/:itemId': 'Correct, shortlist or decline an offer',
      'POST /requests/:id/select-offer': 'Select an offer',
      'POST /requests/:id/split': 'Move lines into linked requests',
    },
  },
  {
    name: 'Orders',
    description: 'Place, change and end them, and evaluate the supplier',
    routes: {
      'GET /requests/:id/order.pdf': 'Download the purchase order',
      'POST /requests/:id/send-order': 'Mail the order to the supplier',
      'POST /requests/:id/mark-ordered': 'Note that it was ordered another way',
      'PATCH /requests/:id/order': 'Change the order’s terms',
      'POST /requests/:id/confirm-order': 'Note a confirmation that the supplier gave by phone or mail',
      'POST /requests/:id/change-order': 'Change quantities, prices or the total. An increase waits for approval',
      'POST /requests/:id/withdraw-change': 'Withdraw the change that waits',
      'POST /requests/:id/decide-change': 'Approve or reject the change that waits',
      'POST /requests/:id/end-order': 'End an order whose outstanding goods will not come',
      'POST /requests/:id/reorder': 'Start a linked request for what an ended order left missing',
      'POST /requests/:id/evaluation': 'Evaluate the supplier and close the request',
      'GET /evaluations/waiting': 'List the purchases that wait for my evaluation',
      'POST /evaluations': 'Give several purchases the same scores',
    },
  },
  {
    name: 'Goods-in',
    description: 'Deliveries and returns. Expected deliveries hold no prices',
    routes: {
      'GET /expected-deliveries': 'List the orders whose goods may still come, or have arrived',
      'GET /expected-deliveries/:id': 'Read an approved request’s goods',
      'POST /requests/:id/deliveries': 'Record a delivery',
      'POST /requests/:id/deliveries/:itemId/void': 'Void a delivery',
      'POST /requests/:id/returns': 'Return goods, with or without a replacement',
      'POST /requests/:id/returns/:itemId/void': 'Void a return',
    },
  },
  {
    name: 'Finance',
    description: 'Invoices and payments',
    routes: {
      'POST /requests/:id/invoices': 'Record an invoice, or a credit note (negative)',
      'POST /requests/:id/invoices/:itemId/void': 'Void an invoice',
      'POST /requests/:id/invoices/:itemId/hold': 'Put an invoice on hold, with a reason',
      'POST /requests/:id/invoices/:itemId/release': 'Release an invoice that is on hold',
      'POST /suppliers/:id/hold': 'Put all payments to a supplier on hold, with a reason',
      'POST /suppliers/:id/release': 'Release the payments to a supplier',
      'POST /requests/:id/accept-overrun': 'Accept an overrun or a loss, or release a payment early',
      'POST /requests/:id/ask-approver': 'Ask the final approvers for an early release, or to accept a loss',
      'POST /requests/:id/withdraw-ask': 'Stop asking the final approvers',
      'POST /requests/:id/decline-ask': 'Decline an early release or a loss',
      'POST /requests/:id/payments': 'Record a payment, or a refund (negative)',
      'POST /requests/:id/payments/:itemId/void': 'Void a payment',
      'POST /requests/:id/close-finance': 'Say that no more invoices will come',
      'POST /payment-runs': 'Record many payments at once',
    },
  },
  {
    name: 'Files',
    description: 'Attachments',
    routes: {
      'GET /files': 'List files',
      'POST /files': 'Upload a file',
      'GET /files/:id': 'Download a file',
      'DELETE /files/:id': 'Delete a file',
    },
  },
  {
    name: 'Reports',
    description: 'Figures over the requests that the caller sees',
    routes: {
      'GET /reports/filters': 'The values that reports can be filtered by',
      'GET /reports/*': 'The $1 report',
      'POST /reports/waiting/:id/remind': 'Remind those whom a request waits for',
    },
  },
  {
    name: 'Exports',
    description: 'Reports and lists as spreadsheets',
    routes: { 'GET /exports/*.csv': 'Export $1 as CSV', 'GET /exports/*.xlsx': 'Export $1 for Excel' },
  },
  {
    name: 'Imports',
    description: 'Lists from spreadsheets',
    routes: {
      'POST /imports/lines': 'Read a request’s lines, saving nothing',
      'POST /imports/*': 'Import $1',
      'GET /imports/*/template.*': 'Download a template for $1',
      'POST /imports/*/problems.*': 'Download a file’s problem rows',
    },
  },
  {
    name: 'People',
    description: 'Users and their deputies',
    routes: {
      'GET /users': 'List people',
      'POST /users': 'Add a person',
      'GET /users/:id': 'Read a person',
      'PATCH /users/:id': 'Change or deactivate a person',
      'POST /users/:id/preview': 'The requests that a change would strand',
      'GET /users/:id/activity': 'A person’s sessions and waiting work',
      'DELETE /users/:id/sessions': 'Sign a person out everywhere',
      'POST /welcome-mails': 'Mail people the app’s address',
      'GET /delegations': 'List deputies',
      'GET /delegations.*': 'Export the deputies',
      'POST /delegations': 'Name a deputy',
      'DELETE /delegations/:id': 'End a delegation',
    },
  },
  {
    name: 'Suppliers',
    description: 'Whom the company buys from',
    routes: {
      'GET /suppliers': 'List suppliers',
      'POST /suppliers': 'Add a supplier',
      'GET /suppliers/:id': 'Read a supplier',
      'PATCH /suppliers/:id': 'Change or deactivate a supplier',
      'GET /suppliers/:id/scores': 'A supplier’s average scores',
    },
  },
  {
    name: 'Company',
    description: 'Policy, cost centres, exchange rates and the audit log',
    routes: {
      'GET /company': 'Read the company and its policy',
      'PATCH /company': 'Change them',
      'GET /company/logo': 'Download the logo',
      'GET /company/summary': 'How far the company is set up',
      'GET /company/restore-notice': 'The backup that the records were restored from',
      'DELETE /company/restore-notice': 'Mark the restored records as checked',
      'POST /company/test-mail': 'Send a test mail',
      'GET /cost-centres': 'List cost centres',
      'POST /cost-centres': 'Add a cost centre',
      'GET /cost-centres/:id': 'Read a cost centre',
      'PATCH /cost-centres/:id': 'Change a cost centre or its budget',
      'GET /exchange-rates': 'List exchange rates',
      'PUT /exchange-rates/:currency': 'Set how many units one of the company’s currency buys',
      'DELETE /exchange-rates/:currency': 'Remove an exchange rate',
      'GET /audit': 'Read the audit log',
      'GET /audit.*': 'Export the audit log',
    },
  },
  {
    name: 'Sign-in',
    description: 'Sessions, and the ways to get one',
    routes: {
      'POST /auth/session': 'Exchange the sign-in page’s code for a session',
      'GET /me': 'Who I am',
      'GET /sessions': 'List my sessions',
      'DELETE /sessions': 'Revoke all my other sessions',
      'DELETE /sessions/:id': 'Revoke a session, or sign out with the id “current”',
      'GET /sign-in-methods': 'The ways to sign in',
      'PATCH /sign-in-methods': 'Switch codes on or off',
      'POST /sign-in-methods/test-text': 'Send a test text message',
      'DELETE /sign-in-methods/links/:id': 'Unlink a person from the company’s sign-in',
    },
  },
  {
    name: 'Notifications',
    description: 'What a person is told',
    routes: {
      'GET /notifications': 'List my notifications',
      'POST /notifications/:id/read': 'Mark one as read',
      'POST /notifications/read-all': 'Mark all as read',
      'GET /events': 'Follow the ids of what changes',
      'PUT /device-token': 'Register this device',
      'GET /me/mail': 'When I am mailed',
      'PUT /me/mail': 'Choose mail at once or daily',
    },
  },
  {
    name: 'Integrations',
    description: 'API keys and webhooks',
    routes: {
      'GET /api-keys': 'List API keys',
      'POST /api-keys': 'Create a key, which is shown only now',
      'DELETE /api-keys/:id': 'Revoke a key',
      'POST /api-keys/:id/resume': 'Resume a key that a restore paused',
      'GET /webhooks': 'List webhooks',
      'POST /webhooks': 'Add a webhook, whose secret is shown only now',
      'DELETE /webhooks/:id': 'Delete a webhook and its results',
      'POST /webhooks/:id/resume': 'Resume a webhook that a restore paused',
      'POST /webhooks/:id/test': 'Send a test message',
      'GET /webhooks/:id/deliveries': 'List a webhook’s results',
      'POST /webhooks/:id/retry': 'Try all undelivered messages now',
      'POST /webhooks/:id/deliveries/:deliveryId/retry': 'Try one undelivered message now',
    },
  },
  {
    name: 'Server',
    description: 'The installation itself',
    routes: {
      'GET /health': 'Whether it can serve',
      'GET /installation': 'Its company and address',
      'GET /metrics': 'Measurements for Prometheus',
      'POST /setup': 'Create the company, once',
    },
  },
];

const ENTRIES = SUBJECTS.flatMap(({ name, routes }) =>
  Object.entries(routes).map(([route, summary]) => ({
    tags: [name],
    summary,
    pattern: new RegExp(`^${route.replaceAll('.', '\\.').replaceAll('*', '([\\w-]+)')}$`),
  })),
);

export function entryOf(route: string) {
  const entry = ENTRIES.find(({ pattern }) => pattern.test(route));
  const word = entry?.pattern.exec(route)?.[1] ?? '';
  return entry && { tags: entry.tags, summary: entry.summary.replace('$1', word.replaceAll('-', ' ')) };
}
