import { ApprovalQuery, ApprovalsInput, ApprovalsResult, pageOf, WaitingApproval } from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { approveTogether } from './approve-together';
import { listApprovals } from './list';

export function batchApprovalRoutes(app: Http, services: Services): void {
  app.get(
    '/approvals',
    { schema: { querystring: ApprovalQuery, response: { 200: pageOf(WaitingApproval) } } },
    ({ caller, query }) => listApprovals(services, caller, query),
  );

  app.post(
    '/approvals',
    { schema: { headers: IdempotencyHeader, body: ApprovalsInput, response: { 200: ApprovalsResult } } },
    ({ caller, body, headers }) => approveTogether(services, caller, body, headers['idempotency-key']),
  );
}
