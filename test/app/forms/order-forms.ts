// The forms that confirm, change and end an order. `list.ts` says what an entry holds.
import { BECAUSE } from '../../support/stories';

export const ORDER_FORMS = {
  ConfirmationSheet: ({ buyer, approved, day }) => ({
    by: buyer,
    prepare: async () => buyer.requests.markOrdered(await approved(), {}),
    open: ['More actions', 'Note confirmation'],
    fill: { 'Confirmed delivery date': day(25) },
    edit: { 'Confirmed delivery date': day(26) },
    submit: 'Save confirmation',
    stored: { order: { confirmedDeliveryOn: day(25) } },
    shows: ['Confirmed for', 'days later than ordered'],
  }),

  ChangeForm: ({ buyer, approved }) => ({
    by: buyer,
    prepare: approved,
    screen: '/change',
    fill: { 'Quantity: Vice': '2', Reason: 'Two will do' },
    edit: { Reason: 'One was found' },
    submit: 'Save change',
    stored: { total: { amount: '750.00' }, lines: [{ orderedQty: '2' }, { orderedQty: '5' }] },
    shows: ['Vice: from 3 pcs to 2 pcs'],
    conflict: {
      change: (colleague, request) =>
        colleague.requests.changeOrder(request, {
          ...BECAUSE,
          amount: '950',
          lines: [{ lineId: request.lines[1].id, quantity: '4' }],
        }),
      fields: { 'Quantity: Soft jaws': '4' },
      // The junk went into the total too, so that no longer follows the lines.
      notes: ['Cleo Colleague changed this from “5”', 'Follow the lines: €700.00', 'Needs approval'],
      stored: { order: { change: { amount: '750.00', lines: [{ quantity: '2' }, { quantity: '4' }] } } },
    },
  }),

  EndOrderSheet: ({ buyer, approved }) => ({
    by: buyer,
    prepare: approved,
    open: ['More actions', 'End order'],
    choose: (app) => app.sees('The supplier was never sent this order'),
    fill: { Reason: 'Out of stock' },
    edit: { Reason: 'Sold out' },
    submit: 'End order',
    stored: { stage: 'evaluation', orderState: 'ended' },
    shows: ['Order ended on', 'Nothing to pay'],
  }),

  ReorderSheet: ({ buyer, approved, invoice }) => ({
    by: buyer,
    prepare: async () => buyer.requests.endOrder(await invoice(await approved(), '10'), BECAUSE),
    open: ['Request what is missing'],
    submit: 'Start request',
    stored: { linked: [{ stage: 'offer' }] },
    shows: ['Started for an ended order'],
  }),
};
