export const invitationMail = {
  subject: {
    first: '{{company}} asks for your quote ({{number}})',
    reminder: 'Reminder: {{company}} asks for your quote ({{number}})',
    extension: 'More time: {{company}} asks for your quote ({{number}})',
  },
  heading: {
    first: 'Please quote by {{replyBy, day}}',
    again: 'There is time to quote until {{replyBy, day}}',
    quoted: 'There is time to change your quote until {{replyBy, day}}',
  },
  intro: {
    first: '{{buyer}} of {{company}} asks for your price for:',
    again: '{{buyer}} of {{company}} would still like your price for:',
    quoted: '{{buyer}} of {{company}} already has your price for:',
  },
  line: '• {{description}}: {{quantity}}',
  moreLines: 'The page has the whole list.',
  message: '“{{message}}”',
  messageOnPage: '{{buyer}} has left you a message on the page.',
  seeQuote: 'See your quote',
  sendQuote: 'Send your quote',
  footnote:
    'You need no account, and can also decline on that page. Anyone who has the link can answer in your name. To ask {{buyer}} a question, reply to this mail.',
  noMailServer:
    'Invitations go by mail, and no mail server is set up. Tell your administrator, or add the offers yourself',
} as const;
