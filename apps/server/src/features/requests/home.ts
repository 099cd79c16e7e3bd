import { Home } from '@countersign/core';
import type { Http } from '../../platform/http/server';
import { listRequests } from '../../purchases/listing/list-requests';
import type { Services } from '../../purchases/services';
import { countWaiting } from '../../purchases/tasks/waiting-counts';
import { departmentBudget } from '../budgets/load-budgets';
import { countUnread } from '../notifications/unread-counts';

const RECENT_REQUESTS = 5;

export function homeRoute(app: Http, { db }: Services): void {
  app.get('/home', { schema: { response: { 200: Home } } }, async ({ caller }) => ({
    ...(await countWaiting(db, caller)),
    recent: (await listRequests(db, caller, { mine: true, limit: RECENT_REQUESTS })).items,
    unread: await countUnread(db, caller.person.id),
    budget: await departmentBudget(db, caller),
  }));
}
