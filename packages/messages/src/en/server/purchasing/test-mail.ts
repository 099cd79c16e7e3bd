export const testMail = {
  noMailServer: 'No mail server is named. Set SMTP_URL and MAIL_FROM on the server, then restart it',
  subject: 'Mail from Countersign works',
  heading: 'Mail works',
  fromConsole: {
    text: 'Sign-in codes and notifications will reach people in the same way as this message.',
    footnote: 'You asked for this test in the console.',
  },
  fromDoctor: {
    text: 'The mail server took this message, and it has reached you.',
    footnote: 'Someone ran “countersign doctor” on the server.',
  },
} as const;
