export const orderMail = {
  subject: 'Purchase order {{number}} from {{company}}',
  heading: 'Purchase order {{number}}',
  attached: 'Our order for “{{title}}” is attached.',
  quotation: 'Your quotation: {{reference}}',
  total: 'Agreed total: {{total, money}}, tax and freight included',
  advance: 'Advance: {{advance}}',
  deliverBy: 'Deliver by: {{deliverBy, day}}',
  confirm: 'Please reply to confirm, and quote {{number}} on your delivery notes and invoices.',
  footnote: 'This replaces any earlier copy of {{number}}. It is one order, however often you receive it.',
  confirmByLink:
    'Please confirm your delivery date with the link below, or reply to this mail. Quote {{number}} on your delivery notes and invoices.',
  link: 'Confirm the order or report a problem',
  revised: {
    subject: 'Purchase order {{number}} from {{company}}: revision {{revision}}',
    heading: 'Purchase order {{number}} has changed',
    attached: 'Revision {{revision}} of our order for “{{title}}” is attached.',
    changes: '{{heading}}:',
  },
  listItem: '• {{text}}',
  cancellation: {
    all: {
      subject: 'Purchase order {{number}} from {{company}} is cancelled',
      heading: 'Purchase order {{number}} is cancelled',
    },
    rest: {
      subject: 'The rest of purchase order {{number}} from {{company}} is cancelled',
      heading: 'The rest of purchase order {{number}} is cancelled',
    },
    intro: 'We have ended our order for “{{title}}”. Please do not deliver the following:',
    wholeLine: '{{description}}: {{quantity}}',
    partOfLine: '{{description}}: {{quantity}} of the {{ordered}} ordered',
    reason: 'Reason: {{reason}}',
    footnote: 'Please reply to this mail if any of this is already on its way.',
  },
  noMailServer: 'No mail server is set up',
  serverError: 'Something went wrong on the server',
} as const;
