import { expect, test } from 'vitest';
import { startReviews } from '../../../../../test/support/review-story';
import { importing } from '../../../../../test/support/spreadsheets';

const problemsOf = ({ problems }) => problems.map(({ row, column, message }) => `${row} ${column}: ${message}`);

test('a cost centre’s owner is found by address or name, and is never guessed', async () => {
  const { admin, ines, ivo, hire } = await startReviews();
  await hire('Ulla Auditor', ['auditor']);
  await admin.users.create({ name: 'Ivo It', email: 'other@aldergate.test' });
  const file = [
    'Code;Name;Budget owner',
    'MKT;Marketing;',
    'WS;Workshop;ines  it',
    `A;Archive;Ivo It <${ivo.email.toUpperCase()}>`,
    'B;Bakery;Ivo It',
    'C;Canteen;Nemo',
    'D;Depot;Ulla Auditor',
  ].join('\n');
  expect(problemsOf(await importing(admin, 'cost-centres', file, { skipProblems: true }))).toEqual([
    '5 Budget owner: Several users are called Ivo It. Write the e-mail address',
    '6 Budget owner: No user has the name or e-mail address “Nemo”',
    '7 Budget owner: Ulla Auditor is only an auditor, and so cannot decide anything',
  ]);
  await importing(admin, 'cost-centres', 'Code,Name\nWS,Works');
  expect((await admin.costCentres.list()).items.map(({ ownerId }) => ownerId)).toEqual([ivo.id, null, ines.id]);
});

test('rules are matched by name, category and cost centre, and no amount is taken for a total', async () => {
  const { admin, mona, ines, ivo, rule, preApproved } = await startReviews();
  const request = await preApproved();
  const file = [
    'Rule,Reviewers,Category,Cost center,Threshold',
    `software,"Ines It, ${mona.email}",SOFTWARE,,500`,
    'IT,Ivo It,,ws,€500',
    'IT,Ivo It; Ines It,,MKT,"1,000"',
    'IT,Ivo It,,MKT,2000',
    'Legal,Ivo It,Contracts,,',
    'Legal,Ivo It,,XX,',
  ].join('\n');
  const result = await importing(admin, 'review-rules', file, { skipProblems: true });
  expect(result).toMatchObject({ created: 2, updated: 1 });
  expect(result.problems.map(({ row, field }) => `${row} ${field}`)).toEqual(['5 name', '6 category', '7 costCentre']);
  expect((await admin.reviewRules.get(rule.id)).reviewerIds).toEqual([ines.id, mona.id]);
  expect((await ivo.requests.get(request.id)).reviews).toMatchObject([{ name: 'IT', status: 'open' }]);
  expect(problemsOf(await importing(admin, 'review-rules', 'Name,Reviewers\nIT,Ines It'))).toEqual([
    expect.stringContaining('Several rules match'),
  ]);
});

test('a line takes its link, and is kept without one that is no web address', async () => {
  const { requester } = await startReviews();
  const file = 'Item,Qty,Price,URL\nVice,1,250,shop.example/vice\nSaw,2,30,View\nFile,3,7,javascript:void(0)\nRag,4,1,';
  const { rows, notes } = await importing(requester, 'lines', file);
  expect(rows.map(({ link }) => link ?? null)).toEqual(['https://shop.example/vice', null, null, null]);
  expect(notes).toMatchObject([{ code: 'links_left_out', message: expect.stringContaining('2 links') }]);
});
