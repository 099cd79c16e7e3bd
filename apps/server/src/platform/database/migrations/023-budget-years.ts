import { sql } from 'kysely';
import type { Migration } from './tools';

export const budgetYears: Migration = async ({ addColumn, convert }) => {
  await addColumn('requests', 'countsWhenNeeded', 'bit', 0);
  await addColumn('figures', 'budgetDay', 'text', '');
  await convert(async (db) => {
    await sql`update figures set "budgetDay" =
      coalesce("approvedOn", (select "neededBy" from requests where seq = "requestSeq"))`.execute(db);

    // Pending amounts were kept under an empty month. They move to the month in which they are needed.
    await sql`delete from "budgetTotals" where month = ''`.execute(db);
    await sql`insert into "budgetTotals" ("costCentreKey", month, currency, spent, committed, pending)
      select "costCentreKey", substr("budgetDay", 1, 7), currency, 0, 0, sum("ownPending")
      from figures where "ownPending" <> 0 group by 1, 2, 3
      on conflict ("costCentreKey", month, currency) do update set pending = excluded.pending`.execute(db);
  });
};
