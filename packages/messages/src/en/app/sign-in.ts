export const signIn = {
  tagline: 'Every purchase, from request to paid.',
  title: 'Sign in to your company',
  text: 'Your company’s sign-in page opens in the browser, then brings you back here.',
  yourCompany: 'Your company',
  expired: 'Your session has ended. Sign in again.',
  button: 'Sign in',
  noAccount: 'No account yet? Ask your administrator.',
  mismatch: 'The sign-in could not be confirmed. Please try again.',
} as const;
