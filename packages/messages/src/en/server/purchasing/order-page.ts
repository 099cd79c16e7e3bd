export const orderPage = {
  item: '{{position}}. {{description}}',
  download: 'Download the order as a PDF',
  confirmed: {
    title: 'Thank you. The order is confirmed',
    text: 'You have promised delivery on {{deliveryOn, day}}.',
  },
  reported: { title: 'Thank you. We have passed on your message' },
  answerAgain: 'Has something changed? {{link}}',
  changeAnswer: 'Change your answer',
  confirm: { title: 'Confirm this order', submit: 'Confirm order', again: 'Send new confirmation' },
  report: { open: 'Report a problem', submit: 'Send the problem to the buyer' },
  label: { deliveryOn: 'Delivery date', comment: 'Note', problem: 'What is the problem?' },
  hint: {
    deliveryOn: 'The day by which all of the goods will have reached us.',
    comment: 'Such as your own order number.',
    problem: 'Such as a wrong price, or an item that you cannot supply.',
  },
  deadLink: {
    title: 'This link does not work',
    why: 'The order may have been changed, delivered or ended, or the link may be incomplete.',
    advice: 'Use the link in our latest mail about this order, or reply to that mail.',
  },
} as const;
