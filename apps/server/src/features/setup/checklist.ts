import { caseless, checkMayRead, CompanySummary, unstaffedRoles } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import { mailHealth } from '../../company/mail-health';
import type { Database } from '../../platform/database/database';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { isLoopback } from '../../platform/loopback';
import type { Services } from '../../purchases/services';
import { countWelcomes } from '../people/welcome-mail';

const MAX_SUGGESTIONS = 500;

function count(db: Database, table: 'users' | 'suppliers' | 'costCentres') {
  return db.query
    .selectFrom(table)
    .select([sql<number>`count(*)`.as('total'), sql<number>`coalesce(sum(active), 0)`.as('active')])
    .executeTakeFirstOrThrow();
}

async function wordsInUse(db: Database, table: 'users' | 'suppliers', column: 'department' | 'category') {
  const rows = await db.query
    .selectFrom(table)
    .select(sql.ref<string>(column).as('word'))
    .distinct()
    .limit(MAX_SUGGESTIONS)
    .execute();
  const spellings = new Map(rows.filter(({ word }) => word).map(({ word }) => [caseless(word), word]));
  return [...spellings.values()].sort((one, other) => one.localeCompare(other));
}

async function summarise(services: Services, caller: Caller): Promise<CompanySummary> {
  const { company } = caller;
  const { roleHolders, reviewRules, categories, ownerIds } = company;
  const { db, publicUrl } = services;
  return {
    mail: await mailHealth(services, caller),
    users: { ...(await count(db, 'users')), ...(await countWelcomes(services)) },
    suppliers: await count(db, 'suppliers'),
    costCentres: await count(db, 'costCentres'),
    reviews: { rules: reviewRules.length, categories: categories.size, owners: ownerIds.size },
    unstaffedRoles: unstaffedRoles(roleHolders),
    hasRequests: (await db.query.selectFrom('requests').select('seq').limit(1).execute()).length > 0,
    departments: await wordsInUse(db, 'users', 'department'),
    categories: await wordsInUse(db, 'suppliers', 'category'),
    appUrl: `${publicUrl}/app/`,
    appUrlIsLocal: isLoopback(new URL(publicUrl).hostname),
  };
}

export function checklistRoute(app: Http, services: Services): void {
  app.get('/company/summary', { schema: { response: { 200: CompanySummary } } }, ({ caller }) => {
    enforce(checkMayRead(caller.person, ['admin']));
    return summarise(services, caller);
  });
}
