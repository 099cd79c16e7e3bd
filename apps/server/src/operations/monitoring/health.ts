import { companyName } from '../../company/snapshot';
import { NEVER_SHED } from '../../platform/http/overload';
import type { Http } from '../../platform/http/server';
import { Outage } from '../../platform/outages';
import type { Services } from '../../purchases/services';

const TIMEOUT_MS = 2000;

export function healthRoute(app: Http, { db, log }: Services): void {
  app.get('/health', NEVER_SHED, async () => {
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_, giveUp) => {
      timer = setTimeout(() => giveUp(new Error(`No answer within ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
    });
    try {
      const company = await Promise.race([companyName(db), timeout]);
      return { status: 'ok', setUp: company !== undefined };
    } catch (err) {
      log.error({ err }, 'The database failed a health check');
      throw new Outage('database_unavailable');
    } finally {
      clearTimeout(timer);
    }
  });
}
