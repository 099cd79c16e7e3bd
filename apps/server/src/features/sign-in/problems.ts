export interface Explanation {
  status: number;
  title: string;
  text: string;
  /** Another company account may do better, and the provider would not offer one by itself. */
  ofTheAccount?: boolean;
}

/** Every reason for which a page does not let someone in, with what they read. */
export const SIGN_IN_PROBLEMS = {
  bad_link: {
    status: 400,
    title: 'You cannot sign in here',
    text: 'This sign-in link is not valid. Go back to Countersign and start again.',
  },
  other_browser: {
    status: 400,
    title: 'You cannot sign in here',
    text: 'This sign-in did not begin in this browser, or cookies are blocked. Go back to Countersign and start again.',
  },
  no_way_in: {
    status: 503,
    title: 'You cannot sign in here',
    text: 'Nobody can sign in until SMTP_URL and MAIL_FROM are set on the server, because codes go by mail.',
  },
  no_company: {
    status: 503,
    title: 'You cannot sign in here',
    text: 'This installation has no company yet. Whoever runs the server creates it by opening the link that it prints when it starts.',
  },
  codes_off: {
    status: 403,
    title: 'Use company sign-in',
    text: 'Sign-in codes are not in use here. Go back and continue with company sign-in.',
  },
  flooded: { status: 429, title: 'Too many tries', text: 'Too many sign-ins were begun. Try again in an hour.' },
  expired: {
    status: 422,
    title: 'That sign-in has ended',
    text: 'It took too long or was already used. Go back and try again.',
  },
  cancelled: {
    status: 403,
    title: 'You were not signed in',
    text: 'Company sign-in was cancelled, or your company account may not use Countersign.',
  },
  provider_failed: {
    status: 503,
    title: 'Company sign-in is not working',
    text: 'Your company’s sign-in service did not answer as it should. Try again in a moment. If it goes on, tell your administrator.',
  },
  no_email: {
    status: 403,
    title: 'We cannot tell who you are',
    text: 'Your company account came without an e-mail address. Ask your administrator to add it there.',
    ofTheAccount: true,
  },
  cannot_confirm: {
    status: 503,
    title: 'We cannot confirm your address',
    text: 'Your company account’s e-mail address is not verified, and this server cannot mail you a code. Tell your administrator.',
  },
  stranger: {
    status: 403,
    title: 'You have no account here',
    text: 'Nobody in Countersign has your company account’s e-mail address. Ask your administrator to add you.',
    ofTheAccount: true,
  },
  leaver: {
    status: 403,
    title: 'Your account is deactivated',
    text: 'If you still need Countersign, ask your administrator to activate it again.',
    ofTheAccount: true,
  },
  other_account: {
    status: 403,
    title: 'This is another company account',
    text: 'Your e-mail address is already linked to a different company account. If yours was created anew, ask your administrator to unlink the old one in Settings.',
    ofTheAccount: true,
  },
} satisfies Record<string, Explanation>;

export type SignInProblem = keyof typeof SIGN_IN_PROBLEMS;
