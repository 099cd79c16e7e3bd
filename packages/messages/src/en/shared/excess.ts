export const excess = {
  overrun: {
    nothingToAccept: 'No payment is held by an overrun',
    sayWhy: 'Say why the higher total is right',
  },
  early: {
    nothingToAccept: 'No invoice is waiting for goods',
    sayWhy: 'Say why this may be paid before the goods arrive',
    withAdvance: '{{reason}} The approved advance is {{advancePercent, number}}%.',
  },
  loss: {
    nothingToAccept: 'No paid invoice is for goods that never came',
    sayWhy: 'Say why the money will not come back',
    settleFirst: '{{reason}} Record a credit note and the refund, or ask a final approver to accept the loss',
  },
  withoutHeld: '{{reason}} A further {{held, money}} is on hold, and is not counted.',
  recordedByAbsent: 'The person you stand in for recorded an invoice on this request',
  nothingToAsk: 'There is no early payment or loss to ask about',
  sayWhy: 'Say why',
  kindValues: 'Use overrun, early or loss',
  invoiced: {
    noneYet: '{{total, money}} is invoiced, but nothing has arrived yet.',
    none: '{{total, money}} is invoiced, but nothing arrived.',
    partSoFar: '{{total, money}} is invoiced, but what has arrived so far is worth {{value, money}}.',
    unvaluedSoFar:
      '{{total, money}} is invoiced, but what has arrived so far cannot be valued, because a line is estimated at 0.',
    short: '{{total, money}} is invoiced, but the delivery was short, and what arrived is worth {{value, money}}.',
    unvaluedShort:
      '{{total, money}} is invoiced, but the delivery was short, and what arrived cannot be valued, because a line is estimated at 0.',
    aboveAccepted: '{{total, money}} is invoiced, but {{accepted, money}} was accepted.',
    aboveApproved: '{{total, money}} is invoiced, but {{approved, money}} was approved.',
    returned: '{{total, money}} is invoiced, but goods were returned, and what is left is worth {{value, money}}.',
  },
  paid: {
    none: '{{total, money}} is invoiced and paid, but nothing arrived.',
    short:
      '{{total, money}} is invoiced and paid, but the delivery was short, and what arrived is worth {{value, money}}.',
    unvaluedShort:
      '{{total, money}} is invoiced and paid, but the delivery was short, and what arrived cannot be valued, because a line is estimated at 0.',
    aboveApproved: '{{total, money}} is invoiced and paid, but {{covered, money}} was approved.',
    reduced: '{{total, money}} is invoiced and paid, but after returns or changes only {{covered, money}} is covered.',
  },
} as const;
