export const finding = {
  recordedBefore:
    'Invoice {{number}} from this supplier, for {{amount, money}}, is already recorded on {{requests, and}}.',
  addedBefore: 'Invoice {{number}} from this supplier came in before, in the file “{{name}}”.',
  otherBuyer: {
    name: 'It is addressed to {{stated}}, not to {{own}}.',
    taxNumber: 'It is addressed to a company with the tax number {{stated}}. Ours is {{own}}.',
  },
  noOrder: 'It names no order of ours.',
  noOrderChosen: 'No order has been chosen for it yet.',
  unknownOrder: 'It names the order “{{reference}}”, but no approved order has that number.',
  started: {
    waiting: '{{number}} was started for it, and is not approved yet.',
    rejected: '{{number}} was started for it, and was rejected.',
    cancelled: '{{number}} was started for it, and was cancelled.',
  },
  severalOrders: 'It names several orders: {{requests, and}}. Record each order’s share in turn.',
  alsoUnknownOrders: 'It also names {{requests, and}}, for which there is no approved order.',
  partlyRecorded:
    '{{recorded, money}} of its {{total, money}} is recorded on {{requests, and}}. The rest is still open.',
  otherSupplier: 'It is from {{seller}}, but {{number}} was ordered from {{name}}.',
  otherAccount:
    'It asks for payment to {{stated}}, but the confirmed account of {{name}} is {{known}}. This is how payment fraud often begins.',
  unconfirmedAccount: 'It asks for payment to {{stated}}, but {{name}} has a new account that is not confirmed yet.',
  formerAccount: 'It asks for payment to {{stated}}, but the last confirmed account of {{name}} was {{known}}.',
  refusedAccount: 'It asks for payment to {{stated}}, which was refused as the account of {{name}}.',
  otherTaxNumber: 'It states the seller’s tax number as {{stated}}, but {{name}} has {{known}}.',
  otherCurrency: 'It is in {{stated}}, but {{number}} was ordered in {{currency}}. Enter its amount in {{currency}}.',
  priceAbove: '“{{item}}” is billed at {{price, money}} each, but was ordered at {{agreed, money}}.',
  quantityAbove: 'It bills {{quantity, number}} of “{{item}}”, but the order is for {{ordered, number}}.',
  quantityNotReceived: 'It bills {{quantity, number}} of “{{item}}”, but we have received {{received, number}}.',
  totalAbove:
    'With this invoice, {{invoiced, money}} is billed on {{number}}, but the order is for {{ordered, money}}.',
  received: {
    none: 'With this invoice, {{invoiced, money}} is billed on {{number}}, but nothing has been received.',
    part: 'With this invoice, {{invoiced, money}} is billed on {{number}}, but the goods received are worth {{value, money}}.',
    unvalued: 'With this invoice, {{invoiced, money}} is billed on {{number}}, but only part of the order has arrived.',
  },
  withWaiting_one: '{{finding}} That includes invoice {{waiting, and}}, which is also waiting here.',
  withWaiting_other: '{{finding}} That includes invoices {{waiting, and}}, which are also waiting here.',
  replaces:
    'It corrects invoice {{number}}, which is recorded at {{amount, money}}. If it replaces that one, void it first.',
  replacesUnrecorded:
    'It corrects invoice {{number}}, which is not recorded on this order. If it replaces that one, record only this one.',
  replacesUnnamed:
    'It corrects an earlier invoice without naming it. If it replaces that one, only this one may be recorded.',
  creditsUnrecorded:
    'It credits invoice {{number}}, which is not recorded on this order. Record that one first, or dismiss both.',
  voided: 'It was recorded on {{request}} at {{amount, money}}, and then voided. Correct it, or dismiss it.',
  advanceCounted:
    'Invoice {{number}} is recorded with {{prepaid, money}} paid in advance. If this invoice is for that advance, it is counted already, so dismiss it.',
  advanceNotRecorded:
    'It deducts {{prepaid, money}} as paid in advance, which is not recorded on this order. Record the advance invoice first, or confirm here that this part was paid.',
  advanceAssumed:
    'It deducts an advance without naming a recorded invoice. {{deducted, money}} is taken to be invoiced on this order already, and is left out of the amount.',
  alreadyPaid: 'The supplier says that it is already paid. Recording it that way records the payment too.',
  otherSums: 'It asks for {{extra, money}} more than its total, which is included in the amount.',
  taxCode: {
    several: 'Several tax codes fit it: {{codes, list}}. Choose one, and this supplier’s next invoices get the same.',
    rate: 'No tax code was found for its tax of {{rate, number}}%. Check its recoverable tax and its coding.',
    reverseCharge: 'It says that you owe the tax, but no reverse-charge code was found for it.',
  },
  coveredByAdvances: 'The recorded advances of {{deducted, money}} cover all of it, so there is nothing to record.',
  zeroTotal: 'Its total is 0, so there is nothing to record.',
  refused: {
    invoiceNumber: 'Its number cannot be recorded as it stands. {{reason}}.',
    issuedOn: 'Its date cannot be recorded as it stands. {{reason}}.',
    dueDate: 'Its due date cannot be recorded as it stands. {{reason}}.',
    other: 'It cannot be recorded as it stands. {{reason}}.',
  },
  scan: 'This is a scan or a photo, so nothing could be read from it.',
  embeddedProblem:
    'The e-invoice inside this PDF could not be used, so check each field against its pages. {{problem}}',
  incomplete: {
    number: 'Its number could not be read.',
    date: 'Its date could not be read.',
    total: 'Its total could not be read.',
    number_date: 'Its number and date could not be read.',
    number_total: 'Its number and total could not be read.',
    date_total: 'Its date and total could not be read.',
    number_date_total: 'Its number, date and total could not be read.',
  },
} as const;
