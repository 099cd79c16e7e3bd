export const signInProblem = {
  bad_link: {
    title: 'You cannot sign in here',
    text: 'This sign-in link is not valid. Go back to Countersign and start again.',
  },
  other_browser: {
    title: 'You cannot sign in here',
    text: 'This sign-in did not begin in this browser, or cookies are blocked. Go back to Countersign and start again.',
  },
  no_way_in: {
    title: 'You cannot sign in here',
    text: 'Nobody can sign in until SMTP_URL and MAIL_FROM are set on the server, because codes go by mail.',
  },
  no_company: {
    title: 'You cannot sign in here',
    text: 'This installation has no company yet. Whoever runs the server creates it by opening the link that it prints when it starts.',
  },
  codes_off: {
    title: 'Use company sign-in',
    text: 'Sign-in codes are not in use here. Go back and continue with company sign-in.',
  },
  flooded: {
    title: 'Too many tries',
    text: 'Too many sign-ins were begun. Try again in an hour.',
  },
  expired: {
    title: 'That sign-in has ended',
    text: 'It took too long or was already used. Go back and try again.',
  },
  cancelled: {
    title: 'You were not signed in',
    text: 'Company sign-in was cancelled, or your company account may not use Countersign.',
  },
  provider_failed: {
    title: 'Company sign-in is not working',
    text: 'Your company’s sign-in service did not answer as it should. Try again in a moment. If it goes on, tell your administrator.',
  },
  no_email: {
    title: 'We cannot tell who you are',
    text: 'Your company account came without an e-mail address. Ask your administrator to add it there.',
  },
  cannot_confirm: {
    title: 'We cannot confirm your address',
    text: 'Your company account’s e-mail address is not verified, and this server cannot mail you a code. Tell your administrator.',
  },
  stranger: {
    title: 'You have no account here',
    text: 'Nobody in Countersign has your company account’s e-mail address. Ask your administrator to add you.',
  },
  leaver: {
    title: 'Your account is deactivated',
    text: 'If you still need Countersign, ask your administrator to activate it again.',
  },
  other_account: {
    title: 'This is another company account',
    text: 'Your e-mail address is already linked to a different company account. If yours was created anew, ask your administrator to unlink the old one in Settings.',
  },
} as const;
