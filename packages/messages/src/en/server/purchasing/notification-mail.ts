export const notificationMail = {
  footnote: {
    needed: 'You get this mail because the request needs you. On Profile you can choose one mail a day instead.',
    requester: 'You get this mail because you raised the request. On Profile you can choose one mail a day instead.',
    involved:
      'You get this mail because you have a part in the request. On Profile you can choose one mail a day instead.',
  },
  subject: '{{title}}: {{number}} {{request}}',
  open: 'Open the request',
  openConsole: 'Answer in the console',
} as const;
