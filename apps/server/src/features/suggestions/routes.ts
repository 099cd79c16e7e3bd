import { checkMayRead, LastLeadTime, LineSuggestionQuery, LineSuggestions } from '@countersign/core';
import { prepared, type Given } from '../../platform/database/prepared';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { suggestLines } from './earlier-lines';

const lastLeadTimeOf = prepared((query, supplierId: Given<string>) =>
  query
    .selectFrom('suppliers')
    .select(
      query
        .selectFrom('offers')
        .select('leadTimeDays')
        .where('supplierId', '=', supplierId)
        .orderBy('createdAt', 'desc')
        .limit(1)
        .as('leadTimeDays'),
    )
    .where('id', '=', supplierId),
);

/** What earlier purchases can fill in on a form. */
export function suggestionRoutes(app: Http, { db }: Services): void {
  app.get(
    '/line-suggestions',
    { schema: { querystring: LineSuggestionQuery, response: { 200: LineSuggestions } } },
    async ({ caller, query }) => ({ items: await suggestLines(db, caller, query.q ?? '') }),
  );

  app.get(
    '/suppliers/:id/lead-time',
    { schema: { params: ById, response: { 200: LastLeadTime } } },
    async ({ caller, params }) => {
      enforce(checkMayRead(caller.person, ['buyer', 'admin']));
      return found((await lastLeadTimeOf(db, params.id))[0]);
    },
  );
}
