import { sql, type Kysely } from 'kysely';
import type { Migration } from './tools';

const requestSeq = 'number -> requests.seq';

/** Copies to the purchase what only the derived tables knew, and has those tables checked by today's rules. */
async function moveToPurchases(db: Kysely<unknown>): Promise<void> {
  const statements = [
    sql`update requests set "createdOn" = figures."submittedOn", "settledOn" = figures."settledOn",
      "approvedAt" = (select "leftAt" from "stageStays" as stays
        where stays."requestSeq" = seq and stays.stage = 'final_approval' and reach = 'approved'
        order by stays.version desc limit 1)
      from figures where figures."requestSeq" = seq`,
    sql`insert into "waitingSince" select "requestSeq", action, min(since)
      from tasks join requests on seq = "requestSeq" where since <> "stageSince" group by "requestSeq", action`,
    sql`delete from "outdatedRequests"`,
    sql`insert into "outdatedRequests" select seq from requests`,
  ];
  for (const statement of statements) await statement.execute(db);
}

export const derivedTables: Migration = async ({ addColumn, createTable, rebuildTable, convert }) => {
  await addColumn('requests', 'createdOn', 'text', '');
  await addColumn('requests', 'approvedAt', 'number?');
  await addColumn('requests', 'settledOn', 'text?');
  await createTable('waitingSince', {
    columns: { requestSeq, action: 'text', since: 'number' },
    key: ['requestSeq', 'action'],
  });
  await convert(moveToPurchases);

  // The timeline gives the order of a request's stays, but not the versions by which they were keyed.
  await rebuildTable(
    'stageStays',
    {
      columns: { requestSeq, position: 'number', stage: 'text', leftAt: 'number', leftOn: 'text', tenths: 'number' },
      key: ['requestSeq', 'position'],
      indexes: ['stage, tenths, leftOn, requestSeq'],
    },
    { position: 'row_number() over (partition by "requestSeq" order by version) - 1' },
  );
};
