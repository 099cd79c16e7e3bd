export const sessionField = {
  namePlatform: 'Name the platform',
  sendCode: 'Send the code from the redirect',
  sendVerifier: 'Send the PKCE verifier',
  verifierFormat: 'Use 43 to 128 URL-safe characters',
  nameDevice: 'Name the device',
  sendToken: 'Send the token',
} as const;
