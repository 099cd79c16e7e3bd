import { Me, pageOf, User, UserChange, UserInput, UserQuery } from '@countersign/core';
import { administer } from '../company/administration';
import { listed, toListedPage } from '../company/records';
import { contains } from '../platform/database/dialect';
import { ById } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { toMe } from './me';
import { changeUser, createUser } from './saving';
import { userSeenBy } from './users';

export function peopleRoutes(app: Http, services: Services): void {
  app.get('/me', { schema: { response: { 200: Me } } }, ({ caller }) => toMe(caller.user, caller.company));

  app.get(
    '/users',
    { schema: { querystring: UserQuery, response: { 200: pageOf(User) } } },
    async ({ caller, query }) => {
      const users = services.db.query.selectFrom('users').selectAll().$call(listed(query));
      const rows = await (query.role ? users.where(contains('roles', query.role)) : users).execute();
      return toListedPage(rows, query, (row) => userSeenBy(caller.person, row));
    },
  );

  app.post('/users', { schema: { body: UserInput, response: { 200: User } } }, ({ caller, body }) =>
    administer(services, caller, (administration) => createUser(administration, body)),
  );

  app.patch(
    '/users/:id',
    { schema: { params: ById, body: UserChange, response: { 200: User } } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeUser(administration, params.id, body)),
  );
}
