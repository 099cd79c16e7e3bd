import { AuditEntry, AuditQuery, checkMayRead, pageOf } from '@countersign/core';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { listAudit } from './list';

export function auditRoutes(app: Http, { db }: Services): void {
  app.get(
    '/audit',
    { schema: { querystring: AuditQuery, response: { 200: pageOf(AuditEntry) } } },
    ({ caller, query }) => {
      enforce(checkMayRead(caller.person, ['admin']));
      return listAudit(db, caller, query);
    },
  );
}
