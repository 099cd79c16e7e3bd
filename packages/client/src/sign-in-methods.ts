import type { SignInMethods, SignInMethodsChange } from '@countersign/core';
import type { Transport } from './transport';

export function signInMethodCalls({ call }: Transport) {
  return {
    get: () => call<SignInMethods>('GET', '/sign-in-methods'),
    update: (data: SignInMethodsChange) => call<SignInMethods>('PATCH', '/sign-in-methods', { data }),
    sendTestText: () => call<SignInMethods>('POST', '/sign-in-methods/test-text', { data: {} }),
    unlink: (userId: string) => call<undefined>('DELETE', `/sign-in-methods/links/${encodeURIComponent(userId)}`),
  };
}
