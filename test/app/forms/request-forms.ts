// The forms that change a request. `list.ts` says what an entry holds.
import { MAX_FILES_PER_REQUEST } from '@countersign/core';
import { expect } from '@playwright/test';
import { linkMailedTo, post } from '../../support/quoting';
import { fileForm, SAMPLES } from '../../support/sample-files';
import { score } from '../steps';

const COMMENT = {
  fill: { 'Comment (required)': 'Wrong figures' },
  edit: { 'Comment (required)': 'Wrong supplier' },
};

async function invited({ offered, buyer, supplier, day }) {
  return buyer.requests.inviteSuppliers(await offered(), { supplierIds: [supplier.id], replyBy: day(5) });
}

export const REQUEST_FORMS = {
  ReturnedRequest: ({ requester, head, submitted, draft }) => ({
    by: requester,
    prepare: async () => head.requests.decide(await submitted(), { outcome: 'returned', comment: 'Name the size' }),
    screen: '/edit',
    keptAsDraft: true,
    fill: { Title: 'Bench vices, 150 mm' },
    edit: { Title: 'Bench vices, 125 mm' },
    submit: 'Submit',
    stored: { title: 'Bench vices, 150 mm' },
    shows: ['Bench vices, 150 mm', 'Submitted again'],
    conflict: {
      async change(colleague, request) {
        const lines = draft().lines.slice(1);
        const again = await requester.requests.resubmit(request, draft({ justification: 'They are bent', lines }));
        await colleague.requests.decide(again, { outcome: 'returned', comment: 'Still no size' });
      },
      fields: { Justification: 'They are bent' },
      stored: { title: 'Bench vices, 150 mm', justification: 'They are bent', lines: [{ description: 'Soft jaws' }] },
    },
  }),

  DecisionSheet: ({ head, submitted }) => ({
    ...COMMENT,
    by: head,
    prepare: submitted,
    open: ['Reject'],
    submit: 'Reject',
    stored: { status: 'rejected' },
    shows: ['Hugo Head: “Wrong figures”'],
  }),

  CategorySheet: ({ admin, head, submitted }) => ({
    by: head,
    async prepare() {
      if ((await admin.categories.list()).items.length === 0) await admin.categories.create({ name: 'Tools' });
      return submitted();
    },
    open: ['More actions', 'Correct category', 'Category', 'Tools'],
    submit: 'Save category',
    stored: { category: { name: 'Tools' } },
    shows: ['Category corrected', 'cost centre WS · Tools'],
    race: {
      change: (request) => head.requests.decide(request, { outcome: 'approved' }),
      refused: 'Changed by someone else',
    },
  }),

  AddCommentSheet: ({ requester, head, submitted }) => ({
    by: requester,
    prepare: submitted,
    open: ['Add comment'],
    fill: { Comment: 'Gate 2' },
    edit: { Comment: 'Gate 3' },
    submit: 'Send comment',
    stored: { timeline: [{}, { comment: 'Gate 2' }] },
    shows: ['Rita Requester commented', 'Gate 2'],
    race: {
      change: (request) => head.requests.decide(request, { outcome: 'rejected', comment: 'Too dear' }),
      stored: { timeline: [{}, { kind: 'rejected' }, { comment: 'Gate 2' }] },
      shows: ['Too dear', 'Gate 2'],
    },
  }),

  OfferForm: ({ admin, buyer, offered }) => ({
    by: buyer,
    prepare: () => offered({ offer: { amount: '900' } }),
    open: ['Actions for Birch Supplies', 'Correct offer', 'Add recoverable tax', 'Add an advance'],
    fill: { Notes: 'Freight included', 'Lead time': '9' },
    edit: { Notes: 'Freight extra' },
    submit: 'Save offer',
    stored: { offers: [{ amount: '900.00', notes: 'Freight included', leadTimeDays: 9 }] },
    shows: ['Freight included', '9 days'],
    conflict: {
      async change(colleague, request) {
        const { id: supplierId } = await admin.suppliers.create({ name: 'Cedar Tools' });
        const terms = { supplierId, amount: '990', leadTimeDays: 14, reference: 'Q-7' };
        await colleague.requests.changeOffer(request, request.offers[0].id, terms);
      },
      fields: { Amount: '990.00', 'Quotation number': 'Q-7' },
      notes: [
        'Cleo Colleague changed this from “900.00”',
        'changed this from “Birch Supplies”',
        'changed this to “14”',
      ],
      stored: {
        offers: [
          {
            supplier: { name: 'Cedar Tools' },
            amount: '990.00',
            reference: 'Q-7',
            notes: 'Freight included',
            leadTimeDays: 9,
          },
        ],
      },
    },
  }),

  useChangeOffer: ({ buyer, offered }) => ({
    by: buyer,
    prepare: offered,
    open: ['Actions for Birch Supplies'],
    submit: 'Shortlist',
    stored: { offers: [{ status: 'shortlisted' }] },
    shows: ['Offer shortlisted'],
  }),

  ValiditySheet: ({ buyer, selected, day }) => ({
    by: buyer,
    prepare: selected,
    open: ['Actions for Birch Supplies', 'Extend validity'],
    fill: { 'Valid until': day(20) },
    edit: { 'Valid until': day(21) },
    submit: 'Save date',
    stored: { offers: [{ validUntil: day(20) }] },
    shows: ['Offer extended'],
  }),

  WithdrawnSheet: ({ admin, buyer, offered, day, mail }) => ({
    by: buyer,
    async prepare() {
      const request = await offered();
      const cedar = await admin.suppliers.create({
        name: `Cedar ${request.number}`,
        email: `${request.id}@cedar.test`,
      });
      await buyer.requests.inviteSuppliers(request, { supplierIds: [cedar.id], replyBy: day(5) });
      const link = await linkMailedTo({ mail }, cedar);
      await post(link, { amount: '900', currency: 'EUR', leadTimeDays: '7', validUntil: day(10) });
      await post(link, { decline: 'yes' });
      return buyer.requests.get(request.id);
    },
    open: [/^Actions for Cedar/, 'Reinstate offer'],
    submit: 'Reinstate anyway',
    stored: { offers: [{}, { status: 'received', withdrawn: true }] },
    shows: ['Offer reinstated'],
  }),

  InviteSheet: ({ buyer, offered, day }) => ({
    by: buyer,
    prepare: offered,
    open: ['Invite suppliers'],
    async choose(app) {
      await app.page.getByRole('checkbox', { name: 'Birch Supplies' }).click();
      await app.press('Next');
    },
    fill: { 'Reply by': day(4), 'Message (optional)': 'With freight, please' },
    edit: { 'Reply by': day(6) },
    submit: 'Invite',
    stored: { quotes: { invitations: [{ replyBy: day(4) }] } },
    shows: ['Quotes invited'],
  }),

  MoreTimeSheet: (company) => ({
    by: company.buyer,
    prepare: () => invited(company),
    open: ['Actions for the invitation to Birch Supplies', 'Give more time'],
    fill: { 'Reply by': company.day(12) },
    edit: { 'Reply by': company.day(13) },
    submit: 'Send date',
    stored: { quotes: { invitations: [{ replyBy: company.day(12) }] } },
    shows: ['Quotes invited'],
  }),

  InvitationMenu: (company) => ({
    by: company.buyer,
    prepare: () => invited(company),
    open: ['Actions for the invitation to Birch Supplies', 'Revoke invitation'],
    submit: 'Revoke invitation',
    stored: { quotes: { invitations: [{ status: 'revoked' }] } },
    shows: ['Invitation revoked'],
  }),

  SelectionForm: ({ approver, offered }) => ({
    by: approver,
    prepare: offered,
    screen: '/offers',
    fill: { 'Reason for this choice': 'Known to us' },
    edit: { 'Reason for this choice': 'Close by' },
    submit: 'Select offer',
    stored: { offers: [{ status: 'selected' }] },
    shows: ['Aron Approver: “Known to us”'],
  }),

  SelectAndApproveSheet: ({ approver, offered }) => ({
    by: approver,
    prepare: offered,
    open: ['Select and approve'],
    fill: { 'Comment (optional)': 'Known to us' },
    edit: { 'Comment (optional)': 'Close by' },
    submit: 'Select and approve',
    steps: 2,
    stored: { status: 'approved' },
    shows: ['Known to us'],
  }),

  ApproveTogetherSheet: ({ head, requester, submitted }) => ({
    by: head,
    prepare: () => Promise.all([1, 2].map(() => submitted({ request: { title: crypto.randomUUID() } }))),
    path: () => '/requests?waiting=true',
    async choose(app) {
      await app.page.getByRole('checkbox', { name: 'Tick all 2' }).click();
      await app.press('Approve 2');
    },
    submit: 'Approve 2',
    read: (both) => Promise.all(both.map(async ({ id }) => (await head.requests.get(id)).timeline.length)),
    stored: [2, 2],
    shows: ['No matching requests'],
    race: {
      change: (both) => Promise.all(both.map((request) => requester.requests.cancel(request, {}))),
      refused: 'Nothing was approved',
    },
  }),

  OrderForm: ({ buyer, approved, day }) => ({
    by: buyer,
    prepare: approved,
    screen: '/order',
    fill: { 'Delivery address': 'Gate 2' },
    edit: { 'Delivery address': 'Gate 3' },
    submit: 'Mail to supplier',
    stored: { order: { deliverTo: 'Gate 2' } },
    shows: ['Order mailed'],
    afterEdit: { submit: 'Save changes', stored: { order: { deliverTo: 'Gate 3' } } },
    conflict: {
      async change(colleague, request) {
        await colleague.requests.sendOrder(request, { deliverTo: 'Gate 1', deliverBy: day(20) });
        await expect.poll(async () => (await colleague.requests.get(request.id)).order.mailedTo).toBeTruthy();
      },
      fields: { 'Delivery date': day(20) },
      notes: ['Mail again'],
      submit: 'Save changes',
      stored: { order: { deliverTo: 'Gate 2', deliverBy: day(20) } },
    },
  }),

  DeliveryForm: ({ buyer, approved, day }) => ({
    by: buyer,
    prepare: approved,
    screen: '/delivery',
    fill: { 'Delivery-note number': 'DN-7', 'Received: Vice': '1' },
    edit: { 'Received: Vice': '2' },
    submit: 'Save delivery',
    stored: { deliveries: [{ noteNumber: 'DN-7' }], lines: [{ receivedQty: '1' }, { receivedQty: '5' }] },
    shows: ['DN-7', '1 pcs · Vice'],
    conflict: {
      change(colleague, request) {
        const lines = [{ lineId: request.lines[1].id, receivedQty: '2' }];
        return colleague.requests.recordDelivery(request, {
          deliveredOn: day(),
          noteNumber: 'DN-6',
          status: 'partial',
          lines,
        });
      },
      fields: { 'Received: Soft jaws': '3' },
      stored: { lines: [{ receivedQty: '1' }, { receivedQty: '5' }] },
    },
  }),

  ReturnForm: ({ buyer, delivered }) => ({
    by: buyer,
    prepare: delivered,
    open: ['More actions', 'Return goods'],
    fill: { 'Returned: Vice': '2', Reason: 'Cracked' },
    edit: { 'Returned: Vice': '1' },
    submit: 'Save return',
    stored: {
      returns: [{ comment: 'Cracked', replacement: true }],
      lines: [{ receivedQty: '1' }, { receivedQty: '5' }],
    },
    shows: ['2 pcs · Vice', 'Replacement awaited'],
  }),

  VoidButton: ({ buyer, approved, deliver }) => ({
    ...COMMENT,
    by: buyer,
    async prepare() {
      const request = await approved();
      return deliver(request, { status: 'partial', lines: [{ lineId: request.lines[0].id, receivedQty: '1' }] });
    },
    open: [/^Void delivery/],
    submit: 'Void delivery',
    stored: { deliveries: [{ voided: true }] },
    shows: ['Bea Buyer: “Wrong figures”'],
  }),

  InvoiceSheet: ({ admin, finance, delivered, day }) => ({
    by: finance,
    // A supplier's invoice number can be used only once.
    prepare: async () =>
      delivered({ offer: { supplierId: (await admin.suppliers.create({ name: crypto.randomUUID() })).id } }),
    open: ['Record invoice', 'Add recoverable tax'],
    fill: { 'Invoice number': 'BS-1', 'Invoice amount': '600', 'Due date': day(14) },
    edit: { 'Invoice number': 'BS-2' },
    submit: 'Save invoice',
    stored: { finance: { invoiceAmount: '600.00' } },
    shows: ['BS-1', '€600.00'],
  }),

  CodingSheet: ({ finance, invoiced }) => ({
    by: finance,
    async prepare() {
      const { items } = await finance.ledgerAccounts.list();
      if (items.length === 0) await finance.ledgerAccounts.create({ code: '0650', name: 'Tools' });
      return invoiced();
    },
    screen: '/finance',
    open: [/^Correct the coding/, 'Add a row'],
    async choose(app) {
      await app.field('Amount with tax').first().fill('600');
      await app.field('Amount with tax').last().fill('400');
    },
    chooseTypes: true,
    submit: 'Save coding',
    stored: {
      finance: {
        invoices: expect.arrayContaining([expect.objectContaining({ coding: [expect.anything(), expect.anything()] })]),
      },
    },
    shows: ['€600.00', '€400.00'],
  }),

  HoldSheet: ({ finance, invoiced }) => ({
    ...COMMENT,
    by: finance,
    prepare: invoiced,
    screen: '/finance',
    open: [/^Hold invoice/],
    submit: 'Put on hold',
    stored: { finance: { payable: '0.00' } },
    shows: ['€1,000.00 on hold', '“Wrong figures”'],
  }),

  PaymentSheet: ({ finance, invoiced }) => ({
    by: finance,
    prepare: invoiced,
    open: ['Record payment'],
    fill: { Amount: '300' },
    edit: { Amount: '400' },
    submit: 'Save payment',
    stored: { finance: { payments: [{ amount: '300.00' }] } },
    shows: ['€300.00 of €1,000.00 paid'],
  }),

  EvaluationForm: ({ buyer, paid, pay }) => ({
    by: buyer,
    prepare: paid,
    screen: '/evaluation',
    choose: (app) => score(app, { Quality: 5, 'Delivery time': 4, Price: 3, Communication: 4 }),
    fill: { Comment: 'Well packed' },
    edit: { Comment: 'Badly packed' },
    submit: 'Save and close request',
    stored: { evaluation: { average: '4.0', comment: 'Well packed' } },
    shows: ['4.0 out of 5', 'Well packed'],
    conflict: {
      change: async (colleague, request) =>
        pay(
          await colleague.requests.voidPayment(request, request.finance.payments[0].id, { comment: 'Wrong day' }),
          '1000',
        ),
    },
  }),

  RequestFiles: ({ requester, head, submitted }) => ({
    by: requester,
    prepare: submitted,
    open: [/^Files/, 'Attach a file'],
    submit: (app) => app.sheet.pickFiles('Pick a file', { 'drawing.pdf': SAMPLES.pdf }),
    stored: { files: [{ name: 'drawing.pdf' }] },
    shows: ['File attached', 'drawing.pdf'],
    race: {
      async change({ id }) {
        for (let count = 0; count < MAX_FILES_PER_REQUEST; count++)
          await head.files.upload(fileForm({ requestId: id }));
      },
      refused: `A request can have at most ${MAX_FILES_PER_REQUEST} files`,
    },
  }),

  FileMenu: ({ requester, admin, submitted }) => ({
    by: requester,
    prepare: async () => submitted({ request: { fileIds: [(await requester.files.upload(fileForm())).id] } }),
    open: [/^Files/, /^offer\.pdf/, 'Delete'],
    submit: 'Delete',
    stored: { files: [] },
    shows: ['File deleted'],
    removes: /^offer\.pdf/,
    race: { change: ({ files }) => admin.files.remove(files[0].id) },
  }),
};
