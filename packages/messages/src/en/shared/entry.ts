export const entry = {
  limitReached: {
    offers:
      'A request can have at most {{max}} offers. Correct one of them to the new offer’s supplier and terms instead',
    invitations: 'A request can have at most {{max}} invitations. Ask the supplier yourself, and add its offer',
    deliveries:
      'A request can have at most {{max}} deliveries. There is still room for the last one: record all the rest as one complete delivery',
    invoices:
      'A request can have at most {{max}} invoices. There is still room for credit notes, and for one invoice that covers the rest of the order',
    payments:
      'A request can have at most {{max}} payments. There is still room for one that settles all that can be paid or refunded now',
    returns:
      'A request can have at most {{max}} returns. Ask the supplier for a credit note, and note the goods in a comment',
  },
  noRoomToCorrect: {
    deliveries:
      'This request has no room left to correct its deliveries. Finish it as it stands, note the difference in a comment, and raise a new request for any rest',
    invoices:
      'This request has no room left to correct its invoices. Finish it as it stands, note the difference in a comment, and raise a new request for any rest',
    payments:
      'This request has no room left to correct its payments. Finish it as it stands, note the difference in a comment, and raise a new request for any rest',
  },
  sayWhyWrong: 'Say why this entry is wrong',
} as const;
