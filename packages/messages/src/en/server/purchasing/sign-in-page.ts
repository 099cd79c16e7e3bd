export const signInPage = {
  notAnEmail: 'This is not an e-mail address.',
  tooManyCodes: 'Too many codes were asked for. Try again in an hour.',
  wrongCode: 'That is not the code. Check the newest one and try again.',
  title: 'Sign in to {{company}}',
  introWithProvider: 'Use the account that you have at work.',
  introWithCode: 'Enter your work e-mail address, and we will send you a code.',
  useProvider: 'Continue with company sign-in',
  orCode: 'or get a code',
  email: 'E-mail address',
  sendCode: 'Send me a code',
  noAccount: 'No account yet? Ask your administrator.',
  back: 'Back to sign-in',
  sendNewCode: 'Send a new code',
  mailInstead: 'No text? Get a code by mail',
  code: 'Code',
  submit: 'Sign in',
  sent: {
    mail: {
      title: 'Check your mail',
      first:
        'If {{email}} has an account, a code of {{digits}} digits is on its way. It works for {{minutes}} minutes, on this page only.',
      again:
        'If {{email}} has an account, a new code of {{digits}} digits is on its way. It works for {{minutes}} minutes, on this page only. The one before it still works too.',
    },
    text: {
      title: 'Check your phone',
      first:
        'If {{email}} has an account, a code of {{digits}} digits is on its way by text, provided that the account has a phone number. It works for {{minutes}} minutes, on this page only.',
      again:
        'If {{email}} has an account, a new code of {{digits}} digits is on its way by text, provided that the account has a phone number. It works for {{minutes}} minutes, on this page only. The one before it still works too.',
    },
    text_or_mail: {
      title: 'Check your phone or mail',
      first:
        'If {{email}} has an account, a code of {{digits}} digits is on its way: by text if the account has a phone number, or else by mail. It works for {{minutes}} minutes, on this page only.',
      again:
        'If {{email}} has an account, a new code of {{digits}} digits is on its way: by text if the account has a phone number, or else by mail. It works for {{minutes}} minutes, on this page only. The one before it still works too.',
    },
  },
  linking: {
    sent: 'If {{email}} has an account, a code of {{digits}} digits is on its way by mail. It works for {{minutes}} minutes, on this page only.',
    title: 'Confirm your address, once',
    noMail: 'No mail? Ask your administrator whether you have an account, or {{link}}.',
    startAgain: 'start again',
  },
  wrongAddress: 'Wrong address? {{link}}',
  useAnotherAddress: 'Use another one',
  noMoreCodes: {
    title: 'No new code was sent',
    text: 'Too many codes were asked for. Type the newest one that you have for {{email}}, or try again in an hour.',
  },
  spentCode: {
    title: 'That code no longer works',
    text: 'It has expired, was already used or was mistyped too often.',
  },
  useAnotherAccount: 'Use another company account',
} as const;
