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
  noMailServer: 'No mail server is set up',
  serverError: 'Something went wrong on the server',
} as const;
