import { expect, test } from 'vitest';
import { startCompanyWithRoutes, SUBJECTS } from '../support/routes';
import { clientFor } from '../support/signing-in';

const PUBLIC = SUBJECTS.flatMap((subject) => subject.PUBLIC ?? []);
const ACCESS = SUBJECTS.map((subject) => subject.ACCESS ?? '').join('');

function withBracesExpanded(route) {
  const [group, choices] = /{(.+?)}/.exec(route) ?? [];
  return group ? choices.split(',').flatMap((choice) => withBracesExpanded(route.replace(group, choice))) : [route];
}

const DECLARED = Object.fromEntries(
  [...ACCESS.matchAll(/^ +(.+?) +([A-Z]+ \S+)$/gm)].flatMap(([, answers, routes]) =>
    withBracesExpanded(routes).map((route) => [route, answers.replace(/ +/g, ' ')]),
  ),
);

test('every route is declared, and only the public ones answer without a session', async () => {
  const { routes, url } = await startCompanyWithRoutes();
  expect(routes.map(({ name }) => name).sort()).toEqual([...PUBLIC, ...Object.keys(DECLARED)].sort());

  for (const { name, send } of routes)
    for (const as of [clientFor(url), clientFor(url, 'a'.repeat(43))]) {
      const { status } = await send({ as, params: new Proxy({}, { get: () => 'x' }) });
      expect.soft(status === 401, name).toBe(!PUBLIC.includes(name));
    }
});

test('each role gets what the table says, and an entry is reached only through its own request', async () => {
  const { routes, hire, buyer, approver, finance } = await startCompanyWithRoutes();
  const people = await Promise.all([
    hire('Remy Requester', ['requester']),
    hire('Olga Other', ['pre_approver'], { department: 'Sales' }),
    hire('Pia Pre-approver', ['pre_approver']),
    ...[buyer, approver, finance],
    hire('Abe Admin', ['admin']),
  ]);

  for (const { name, url, prepare, send } of routes.filter((route) => route.name in DECLARED)) {
    const answers = [];
    let call = await prepare();
    for (const as of people) {
      const { status } = await send({ ...call, as });
      answers.push(status < 300 ? 'ok' : status);
      if (status < 300 && !name.startsWith('GET')) call = await prepare();
    }
    expect.soft(answers.join(' '), name).toBe(DECLARED[name]);

    if (url.includes(':itemId')) {
      const params = { ...call.params, itemId: (await prepare()).params.itemId };
      expect.soft(await send({ ...call, params }), name).toMatchObject({ status: 404 });
    }
  }
});
