import { countedPageOf, LanguageChoice, Me, User, UserChange, UserInput, UserQuery } from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import { toMe } from '../../company/me';
import { findUser, toUser, userSeenBy } from '../../company/people';
import { ById } from '../../platform/http/params';
import { found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer } from '../administration/administer';
import { chooseLanguage } from './language';
import { listUsers } from './list';
import { changeUser, createUser } from './save';

export function peopleRoutes(app: Http, services: Services): void {
  app.get('/me', { schema: { response: { 200: Me } } }, ({ caller }) => toMe(caller.user, caller.company));

  app.put('/me/language', { schema: { body: LanguageChoice, response: { 200: Me } } }, ({ caller, body }) =>
    chooseLanguage(services, caller.user.id, body),
  );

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
