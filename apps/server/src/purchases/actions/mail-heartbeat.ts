import type { Services } from '../services';
import { writeOn } from './transactions';

/** Notes that this process is sending the request's order or invitations. `findLostMail` notices when that stops. */
export async function noteMailing({ db, now }: Services, requestId: string): Promise<void> {
  await db.query.updateTable('requests').set({ mailingAt: now() }).where('id', '=', requestId).execute();
}

export const mailHeartbeat = (services: Services, requestId: string) => () =>
  writeOn(services.db, requestId, () => noteMailing(services, requestId));
