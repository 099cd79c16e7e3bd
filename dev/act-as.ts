import { createApi, type Api } from '@countersign/client';
import type { Services } from '../apps/server/src/services';
import { openSession } from '../apps/server/src/sign-in/sessions';

/** A client signed in as someone, without a mailed code. It takes the server's own database handle. */
export async function actAs(services: Services, url: string, userId: string): Promise<Api> {
  const { token } = await openSession(services, { userId, deviceName: 'Script', platform: 'node', inBrowser: 0 });
  return createApi({ serverUrl: () => url, token: () => token });
}
