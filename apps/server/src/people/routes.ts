import { countedPageOf, Me, User, UserChange, UserInput, UserQuery } from '@countersign/core';
import { addOnce } from '../company/adding-once';
import { administer } from '../company/administration';
import { ById } from '../platform/http/params';
import { found } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import { IdempotencyHeader } from '../requests/idempotency';
import type { Services } from '../services';
import { listUsers } from './listing';
import { toMe } from './me';
import { changeUser, createUser } from './saving';
import { findUser, toUser, userSeenBy } from './users';

export function peopleRoutes(app: Http, services: Services): void {
  app.get('/me', { schema: { response: { 200: Me } } }, ({ caller }) => toMe(caller.user, caller.company));

  app.get(
    '/users',
    { schema: { querystring: UserQuery, response: { 200: countedPageOf(User) } } },
    ({ caller, query }) => listUsers(services.db, caller, query),
  );

  app.get('/users/:id', { schema: { params: ById, response: { 200: User } } }, async ({ caller, params }) =>
    userSeenBy(caller.person, found(await findUser(services.db, 'id', params.id))),
  );

  app.post('/users', { schema: { headers: IdempotencyHeader, body: UserInput, response: { 200: User } } }, (call) =>
    administer(services, call.caller, (administration) =>
      addOnce(services.db, call, {
        operation: 'add user',
        add: () => createUser(administration, call.body),
        find: async (id) => toUser(found(await findUser(services.db, 'id', id))),
      }),
    ),
  );

  app.patch(
    '/users/:id',
    { schema: { params: ById, body: UserChange, response: { 200: User } } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeUser(administration, params.id, body)),
  );
}
