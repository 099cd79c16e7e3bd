import { AuditEntry, checkAdministrator, pageOf, PageQuery } from '@countersign/core';
import { readCursor, sequence, toPage } from '../platform/http/paging';
import { enforce } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';

export function auditRoutes(app: Http, { db }: Services): void {
  app.get(
    '/audit',
    { schema: { querystring: PageQuery, response: { 200: pageOf(AuditEntry) } } },
    async ({ caller, query }) => {
      enforce(checkAdministrator(caller.person));
      const rows = await db.query
        .selectFrom('audit')
        .selectAll()
        .where('position', '<', readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER)
        .orderBy('position', 'desc')
        .limit(query.limit + 1)
        .execute();
      return toPage(
        rows,
        query,
        ({ position }) => position,
        ({ text }) => JSON.parse(text) as AuditEntry,
      );
    },
  );
}
