import { Home, NextRequest, NextRequestQuery, toTimestamp } from '@countersign/core';
import type { Http } from '../../platform/http/server';
import { listedRequest, listRequests } from '../../purchases/listing/list-requests';
import type { Services } from '../../purchases/services';
import { longestWaiting } from '../../purchases/tasks/longest-waiting';
import { countWaiting } from '../../purchases/tasks/waiting-counts';
import { countOf, groupsToConfirm } from '../bank-accounts/waiting';
import { departmentBudget } from '../budgets/load-budgets';
import { countUnread } from '../notifications/unread-counts';
import { renewalsDueFor } from '../renewals/list';

const RECENT_REQUESTS = 5;

export function homeRoutes(app: Http, { db }: Services): void {
  app.get('/home', { schema: { response: { 200: Home } } }, async ({ caller }) => {
    const { now, today } = caller.company;
    const counts = await countWaiting(db, caller);
    const oldest = counts.waitingTotal > 0 ? await longestWaiting(db, caller) : undefined;
    return {
      ...counts,
      oldestWaitingSince: oldest ? toTimestamp(Math.min(oldest.since, now)) : null,
      oldestWaiting: oldest ? await listedRequest(db, oldest.requestSeq, today) : null,
      renewals: await renewalsDueFor(db, caller),
      accountsToConfirm: countOf(await groupsToConfirm(db, caller)),
      recent: (await listRequests(db, caller, { mine: true, limit: RECENT_REQUESTS })).items,
      unread: await countUnread(db, caller.person.id),
      budget: await departmentBudget(db, caller),
    };
  });

  app.get(
    '/home/next',
    { schema: { querystring: NextRequestQuery, response: { 200: NextRequest } } },
    async ({ caller, query }) => {
      const next = await longestWaiting(db, caller, query.skip);
      return { request: next ? await listedRequest(db, next.requestSeq, caller.company.today) : null };
    },
  );
}
