import { AuditEntry, AuditQuery, checkMayRead, CODING_ROLES, pageOf } from '@countersign/core';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { listAudit } from './list';

export function auditRoutes(app: Http, { db }: Services): void {
  app.get(
    '/audit',
    { schema: { querystring: AuditQuery, response: { 200: pageOf(AuditEntry) } } },
    ({ caller, query }) => {
      const { ledgerAccounts, taxCodes } = caller.company;
      // Finance edits these too, and its form says who else has changed one meanwhile.
      const isOnCodingList = [ledgerAccounts, taxCodes].some((list) => list.has(query.subjectId ?? ''));
      enforce(checkMayRead(caller.person, isOnCodingList ? CODING_ROLES : ['admin']));
      return listAudit(db, caller, query);
    },
  );
}
