import { DelegationInput, DelegationQuery, DelegationView, pageOf, refuse, type Person } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { IdempotencyHeader } from '../../company/idempotency';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer, type Administration } from '../administration/administer';
import { delegate, endDelegation, listDelegations, toDelegationView } from './deputies';

export function delegationRoutes(app: Http, services: Services): void {
  /** Unlike other changes to the company, this one is open to everyone. */
  const arrange = <Result>(caller: Caller, work: (administration: Administration, actor: Person) => Promise<Result>) =>
    administer(
      services,
      caller,
      (administration) => work(administration, administration.actor ?? caller.person),
      ({ active }) => (active ? undefined : refuse('not_signed_in')),
    );

  app.get(
    '/delegations',
    { schema: { querystring: DelegationQuery, response: { 200: pageOf(DelegationView) } } },
    ({ caller, query }) => {
      const skipped = readCursor(query, sequence) ?? 0;
      const rest = listDelegations(caller, query.userId).slice(skipped);
      return toPage(
        rest,
        query,
        () => skipped + query.limit,
        (delegation) => delegation,
      );
    },
  );

  app.post(
    '/delegations',
    { schema: { headers: IdempotencyHeader, body: DelegationInput, response: { 200: DelegationView } } },
    (call) =>
      arrange(call.caller, (administration, actor) =>
        addOnce(services.db, call, {
          operation: 'add deputy',
          add: () => delegate(administration, actor, call.body),
          find: (id) => administration.company.delegations.find((each) => each.id === id),
        }),
      ).then((delegation) => toDelegationView(delegation, call.caller.company)),
  );

  app.delete('/delegations/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await arrange(caller, (administration, actor) => endDelegation(administration, actor, params.id));
    return reply.code(204).send();
  });
}
