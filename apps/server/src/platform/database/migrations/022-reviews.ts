import { sql, type Kysely } from 'kysely';
import type { Migration } from './tools';

interface PreApproved {
  seq: number;
  minor: number;
  currency: string;
  entry: string | null;
}

/** A pre-approval counts as that person's review, so requests that still wait for final approval get theirs. */
async function keepPreApprovals(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<PreApproved>`
    select seq, "estimatedTotal" as minor, currency, (select text from timeline
        where "requestSeq" = seq and text like '%"kind":"pre_approved"%' order by position desc limit 1) as entry
      from requests where status = 'pending' and stage in ('offer', 'final_approval')`.execute(db);
  for (const { seq, minor, currency, entry } of rows) {
    if (!entry) continue;
    const { actor, onBehalfOf } = JSON.parse(entry) as { actor: object; onBehalfOf?: object };
    const preApproval = { by: { ...actor, onBehalfOf }, amount: { minor, currency }, isPreApproval: true };
    await sql`update requests set "preApproval" = ${JSON.stringify(preApproval)} where seq = ${seq}`.execute(db);
  }
}

const listed = { id: 'text', name: 'text', sortKey: 'text', search: 'text', version: 'number' } as const;

export const reviews: Migration = async ({ addColumn, createTable, rebuildTable, convert }) => {
  await createTable('categories', { columns: { ...listed, active: 'bit' }, key: ['id'] });
  await createTable('reviewRules', {
    columns: { ...listed, categoryId: 'text? -> categories.id', costCentre: 'text?', above: 'number?' },
    key: ['id'],
  });
  await createTable('ruleReviewers', {
    columns: { ruleId: 'text -> reviewRules.id', userId: 'text -> users.id', position: 'number' },
    key: ['ruleId', 'userId'],
  });
  await addColumn('costCentres', 'ownerId', 'text? -> users.id');

  await addColumn('requests', 'categoryId', 'text? -> categories.id');
  await addColumn('requests', 'suggestedSupplierId', 'text? -> suppliers.id');
  for (const column of ['preApproval', 'reviews', 'renewsOn']) await addColumn('requests', column, 'text?');
  await addColumn('requests', 'noticeDays', 'number?');
  await addColumn('requestLines', 'link', 'text?');
  await convert(keepPreApprovals);

  await addColumn('routings', 'forReview', 'bit', 0);
  await addColumn('tasks', 'ruleId', 'text?');
  await rebuildTable(
    'waitingSince',
    {
      columns: { requestSeq: 'number -> requests.seq', action: 'text', ruleId: 'text', since: 'number' },
      key: ['requestSeq', 'action', 'ruleId'],
    },
    { ruleId: `''` },
  );
};
