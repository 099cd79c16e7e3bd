import type { Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { company } from './001-company';
import { signIn } from './002-sign-in';
import { requests } from './003-requests';
import { work } from './004-work';
import { reports } from './005-reports';
import { quotes } from './006-quotes';
import { reminders } from './007-reminders';
import { integrations } from './008-integrations';
import { schemaTools, type SchemaStep } from './tools';

const STEPS: Record<string, SchemaStep> = {
  '001-company': company,
  '002-sign-in': signIn,
  '003-requests': requests,
  '004-work': work,
  '005-reports': reports,
  '006-quotes': quotes,
  '007-reminders': reminders,
  '008-integrations': integrations,
};

export function migrations(dialect: Dialect): Record<string, Migration> {
  return Object.fromEntries(
    Object.entries(STEPS).map(([name, step]): [string, Migration] => [
      name,
      { up: (db) => step(schemaTools(db, dialect)) },
    ]),
  );
}
