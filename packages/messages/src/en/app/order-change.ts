export const orderChange = {
  quantity: 'Quantity',
  unitPrice: 'Unit price',
  arrived: '{{quantity}} arrived',
  addPrices: 'Add unit prices',
  linesHint: 'A quantity of 0 takes a line off the order.',
  manyLinesHint: 'Press a line to change it. A quantity of 0 takes it off the order.',
  newTotal: 'New total',
  totalFollows: 'With tax and freight. It follows the lines until you type a total.',
  followAgain: 'Follow the lines: {{amount}}',
  save: 'Save change',
  atOnce: 'Applies at once',
  needsApproval: 'Needs approval',
  outlook: {
    atOnce: 'Nothing costs more, so this needs no approval.',
    atOnceThenSend: 'Nothing costs more, so this needs no approval. Afterwards, send the supplier the new revision.',
    rises:
      'A final approver must sign this, because a quantity or a price is higher or new. The current order holds until then.',
    aboveCost:
      'A final approver must sign this, because the total is above the {{amount}} that these quantities cost before. The current order holds until then.',
    unvalued:
      'A final approver must sign this, because the order does not say what these quantities are worth. The current order holds until then.',
  },

  waits: 'A change waits for approval',
  oldHolds: 'The current order holds until then.',
  waitsInFinance: 'It would make the total {{amount}}. These figures follow the current order until then.',
  now: 'Now',
  proposed: 'Proposed',
  fromTo: 'from {{before}} to {{after}}',
  freightOrDiscount: 'Freight or discount',
  more: '{{amount}} more',
  less: '{{amount}} less',
  showAll: 'Show all {{count}} changed lines',
  unchanged_one: '{{count}} line stays the same',
  unchanged_other: '{{count}} lines stay the same',
} as const;
