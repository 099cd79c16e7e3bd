export const statement = {
  otherAccount: 'This statement is of the account {{account}}, which is not the company’s account in Settings.',
  noAccount: 'This statement does not say which account it belongs to.',
  missingPage: 'Statement {{id}} has more pages than this file holds. Read the other pages too.',
  unbalanced: 'The entries of statement {{id}} do not add up to its closing balance, so some may be missing.',
  unreadableEntries_one: '{{count, number}} entry was left out, because its amount or its date cannot be read.',
  unreadableEntries_other: '{{count, number}} entries were left out, because their amounts or dates cannot be read.',
  closedMonth:
    'This statement has payments of a closed month. They keep their dates, and count on {{firstOpen, day}} in the books.',
  otherAmount:
    'The transfer to {{supplier}} was for {{amount, money}}, but the bank booked {{booked, money}}. Check it with the bank, then confirm the file by hand.',
  otherAmountBack:
    '{{booked, money}} came back from {{supplier}}, but the transfer was for {{amount, money}}. If it failed, mark it as “Came back” in its file.',
  otherTotal:
    'The bank booked {{booked, money}} for transfers of {{total, money}} in file {{file}}, and does not say which it paid. Read its details (camt.054), or confirm the file by hand.',
  otherCount:
    'The bank booked the total of file {{file}}, but with a different number of transfers. Check it with the bank, then confirm the file by hand.',
  otherPayee: 'The transfer to {{supplier}} went to {{iban}}, which is not the account in the bank file.',
  otherPayer:
    'File {{file}} was made for another account than this statement’s. Check it with the bank, then confirm the file by hand.',
  notBooked: 'The bank has not yet booked all of file {{file}}. A later statement will show it.',
  reversingDebit:
    'A reversal of {{booked, money}} names the transfer to {{supplier}}, but takes money from the account. Ask the bank whether the transfer was paid.',
  plainCredit:
    '{{booked, money}} came in with the id of the transfer to {{supplier}}. If the transfer failed, mark it as “Came back” in its file. Otherwise record a refund.',
  changedSince: 'What this would pay has changed since the statement was read. Read the statement again',
  alreadyAccepted: 'Someone has already accepted another match for this entry',
  unknownSuggestion: 'Send the suggestions as a statement made them',
  tooManySuggestions: 'Accept at most {{max}} suggestions at once',
  sayWhatWasDone: 'Say what was done about it',
} as const;
