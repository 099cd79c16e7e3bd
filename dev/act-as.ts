import { createApi, type Api } from '@countersign/client';
import { openSession } from '../apps/server/src/features/sign-in/sessions';
import type { Services } from '../apps/server/src/purchases/services';

/** A client signed in as someone, without a mailed code. It takes the server's own database handle. */
export async function actAs(services: Services, url: string, userId: string): Promise<Api> {
  const device = { userId, deviceName: 'Script', platform: 'node', inBrowser: 0 } as const;
  const { token } = await services.db.write(() => openSession(services, device));
  return createApi({ serverUrl: () => url, token: () => token });
}
