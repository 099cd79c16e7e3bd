export const statementFile = {
  otherType: 'This is not a camt.053 or camt.054 file. In your online banking, download the statement as XML.',
  noStatement: 'This XML file holds no statement (camt.053) and no notification (camt.054).',
  damaged: 'The XML is damaged or cut off at line {{line, number}}. Download the statement again.',
  encoding: 'The XML cannot be read in its encoding, {{encoding}}. Download the statement again, and do not edit it.',
  doctype: 'The XML has a DOCTYPE, which no statement needs and which is unsafe to read.',
  tooMuch: 'This file holds too much to read at once. Download the statement for fewer days.',
  leftOut: '{{name}} was left out. {{problem}}',
} as const;

export const bankAlert = {
  cancelled_file:
    'On {{bookedOn, day}} the bank paid {{amount, money}} of file {{file}}, although that was cancelled or marked as failed. Check that no invoice is paid twice.',
  unknown_file:
    'On {{bookedOn, day}} the bank paid {{amount, money}} under the id {{file}}, which no transfer here has. A restored backup may have lost that file. Record its payments, so that no invoice is paid twice.',
  other_payee:
    'On {{bookedOn, day}} the bank paid {{amount, money}} of file {{file}} to another account than the file names. Someone may have changed the file. Call the bank at once.',
  paid_twice:
    'On {{bookedOn, day}} the bank paid {{amount, money}} of file {{file}} a second time. Ask the bank to recall it.',
  alsoIn: 'The same invoices are in {{files, and}}, which the bank has not confirmed. Stop that payment.',
  heading: 'The bank made a payment that needs checking',
  open: 'Open the alerts',
  footnote: 'From a bank statement that {{name}} read.',
} as const;

export const returnedMoney = {
  heading_one: 'The money of {{count, number}} transfer came back',
  heading_other: 'The money of {{count, number}} transfers came back',
  intro: 'These invoices are open again. Check the supplier’s bank account before you pay them again.',
  item: '{{supplier}}, {{amount, money}}, for {{numbers, and}}. {{reason}}',
  open: 'Open invoices',
  plain: 'The bank gave the money back on {{bookedOn, day}}.',
  because: 'The bank gave the money back on {{bookedOn, day}} ({{reason}}).',
  recordedAgain:
    'Its payment had been voided, and another has been recorded since. If that is the same money, void it too, or the invoice will still show as paid.',
  code: {
    AC01: 'the account number is wrong',
    AC04: 'the account is closed',
    AC06: 'the account is blocked',
  },
} as const;
