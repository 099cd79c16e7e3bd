export const welcomeBanner = {
  sent_one: 'The welcome mail is on its way to {{count, number}} person',
  sent_other: 'The welcome mail is on its way to {{count, number}} people',
  confirmTitle_one: 'Welcome {{count, number}} person?',
  confirmTitle_other: 'Welcome {{count, number}} people?',
  failedForMany_one:
    'Sending failed for {{addresses, list}} and {{count, number}} other. Their record under Users says why.',
  failedForMany_other:
    'Sending failed for {{addresses, list}} and {{count, number}} others. Their record under Users says why.',
  failedFor_one: 'Sending failed for {{addresses, list}}. Their record under Users says why.',
  failedFor_other: 'Sending failed for {{addresses, list}}. Their records under Users say why.',
  notWelcomed_one: '{{count, number}} new person has not had a welcome mail.',
  notWelcomed_other: '{{count, number}} new people have not had a welcome mail.',
  confirmBody: 'Each gets one mail with their roles, the app’s address and how to sign in.',
  confirm: 'Send',
  send: 'Send welcome mail',
} as const;
