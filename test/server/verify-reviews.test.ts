import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { verifyAuditLog } from '../../apps/server/src/operations/verify/audit-log';
import { verifyRequests } from '../../apps/server/src/operations/verify/requests';
import { findingsIn } from '../support/rebuilding';
import { startReviews } from '../support/review-story';
import { APPROVE, RETURN } from '../support/stories';

const ADA = `(select id from users where name like 'Ada%')`;
const PRE_APPROVAL = '(select "preApproval" from requests where seq = 1)';

/** 0001 has one review given and one open, and 0002 was split off it. 0003 was returned. */
const TAMPERINGS = {
  'update requests set reviews = null': '0001: its reviews are not those of its timeline',
  [`update requests set reviews = replace(reviews, '100000', '900000') where seq = 2`]: '0002: its reviews are not',
  [`update requests set reviews = replace(reviews, '"approval":null', '"approval":' || "preApproval")`]:
    '0001: its reviews are not',
  [`update requests set "preApproval" = replace("preApproval", '100000', '900000') where seq = 1`]:
    '0001: its pre-approval is not that of its timeline',
  [`update requests set "preApproval" = replace("preApproval", '100000', '900000') where seq = 2`]:
    '0002: its pre-approval is not',
  [`update requests set "preApproval" = ${PRE_APPROVAL} where seq = 3`]: '0003: its pre-approval is not',
  'update requests set "categoryId" = null where seq = 2': '0002: its category is not that of its timeline',
  'update "costCentres" set "ownerId" = null': 'MKT Marketing: the audit log has no entry for a change of owner',
  [`update "costCentres" set "ownerId" = ${ADA}`]: 'WS Workshop: the audit log has no entry for a change of owner',
  [`update categories set name = 'Toys'`]: 'Toys: the audit log has no entry for a change of name',
  [`update "reviewRules" set above = 99999999, "costCentre" = 'WS', "categoryId" = null`]:
    'Software: the audit log has no entry for a change of category, cost centre, amount',
  [`update "ruleReviewers" set "userId" = ${ADA} where position = 1`]: 'no entry for a change of reviewers',
  'delete from "ruleReviewers"; delete from "reviewRules"': 'no entry for the removal of this review rule',
};

test('verify names an altered review, pre-approval, category, owner or rule', async () => {
  const { admin, buyer, mona, ines, services, preApproved, licences } = await startReviews();
  const { db } = services;
  const reviewed = await mona.requests.review(await preApproved(licences), APPROVE);
  const split = await buyer.requests.split(reviewed, { parts: [{ lineIds: [reviewed.lines[1].id] }] });
  await buyer.requests.correctCategory(split, { categoryId: (await admin.categories.create({ name: 'Books' })).id });
  await ines.requests.review(await preApproved(licences), RETURN);
  await admin.reviewRules.remove((await admin.reviewRules.create({ name: 'All', reviewerIds: [mona.id] })).id);
  await admin.users.update(mona.id, { name: 'Mona Married' });
  expect(await findingsIn(services)).toEqual([]);

  for (const [tampering, expected] of Object.entries(TAMPERINGS)) {
    const faults = [];
    const context = { ...services, progress: () => undefined, report: (...parts) => faults.push(parts.join(': ')) };
    const trial = db.write(async () => {
      for (const statement of tampering.split(';')) await sql.raw(statement).execute(db.query);
      await verifyAuditLog(context);
      await verifyRequests(context, []);
      throw new Error('Undo');
    });
    await expect(trial).rejects.toThrow('Undo');
    expect.soft(faults.join('\n'), tampering).toContain(expected);
  }
});
