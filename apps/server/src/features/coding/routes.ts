import * as core from '@countersign/core';
import type * as z from 'zod';
import type { Caller } from '../../company/caller';
import { IdempotencyHeader } from '../../company/idempotency';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { actionRouter, onItem, version } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer, type Administration } from '../administration/administer';
import { saveOne } from '../administration/list-editor';
import { checkVersion } from '../administration/list-records';
import { changeSupplier } from '../suppliers/save';
import { editorOf, LEDGER_ACCOUNTS, TAX_CODES, type CodingList } from './lists';

interface Schemas<Input> {
  item: z.ZodObject;
  input: z.ZodType<Input>;
  change: z.ZodType<Partial<Input> & { version?: number }>;
}

function listsReadBy({ person, company }: Caller): core.CodingLists {
  enforce(core.checkMayRead(person, core.CODING_ROLES));
  return company;
}

export function codingRoutes(app: Http, services: Services): void {
  const { db } = services;
  const changeBy = <Result>(caller: Caller, work: (administration: Administration) => Promise<Result>) =>
    administer(services, caller, work, core.checkMayKeepCodingLists);

  /** Nothing is deleted from these lists, because invoices refer to them. */
  function listRoutes<Input extends core.LedgerAccountInput, Item extends core.LedgerAccount & Input>(
    path: string,
    list: CodingList<Item, Input>,
    { item, input, change }: Schemas<Input>,
  ) {
    const response = { 200: item };
    const listing = { querystring: core.CodingListQuery, response: { 200: core.countedPageOf(item) } };
    app.get(path, { schema: listing }, ({ caller, query }) => {
      listsReadBy(caller);
      return list.page(db, query);
    });
    app.get(`${path}/:id`, { schema: { params: ById, response } }, ({ caller, params }): core.LedgerAccount =>
      found(list.stored(listsReadBy(caller)).get(params.id)),
    );
    app.post(path, { schema: { headers: IdempotencyHeader, body: input, response } }, (call) =>
      changeBy<core.LedgerAccount>(call.caller, (administration) =>
        addOnce(db, call, {
          operation: `add ${list.subject}`,
          add: () => saveOne(administration, editorOf(list), null, call.body as Input),
          find: (id) => list.stored(administration.company).get(id),
        }),
      ),
    );
    app.patch(`${path}/:id`, { schema: { params: ById, body: change, response } }, (call) =>
      changeBy<core.LedgerAccount>(call.caller, (administration) => {
        const body = call.body as z.infer<typeof change>;
        const before = found(list.stored(administration.company).get(call.params.id));
        enforce(checkVersion(before, body));
        return saveOne(administration, editorOf(list), before, { ...before, ...body });
      }),
    );
  }

  listRoutes('/ledger-accounts', LEDGER_ACCOUNTS, {
    item: core.LedgerAccount,
    input: core.LedgerAccountInput,
    change: core.LedgerAccountChange,
  });
  listRoutes('/tax-codes', TAX_CODES, { item: core.TaxCode, input: core.TaxCodeInput, change: core.TaxCodeChange });

  app.get('/coding-choices', { schema: { response: { 200: core.CodingChoices } } }, ({ caller }) => {
    const { ledgerAccounts, taxCodes } = listsReadBy(caller);
    return { ledgerAccounts: [...ledgerAccounts.values()], taxCodes: [...taxCodes.values()] };
  });

  app.put(
    '/suppliers/:id/creditor-number',
    { schema: { params: ById, body: core.CreditorNumberInput, response: { 200: core.Supplier } } },
    ({ caller, params, body }) => changeBy(caller, (administration) => changeSupplier(administration, params.id, body)),
  );

  const route = actionRouter(app, services);
  route('PUT', '/invoices/:itemId/coding', core.CodingCorrection.extend(version), onItem('correct_coding'));
}
