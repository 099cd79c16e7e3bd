/** Where the provider sends people back. */
export const CALLBACK_PATH = '/auth/company/callback';

/** What ties the provider's answer to one attempt. */
export interface Proofs {
  state: string;
  nonce: string;
  codeVerifier: string;
}
