import * as core from '@countersign/core';
import * as z from 'zod';
import { FingerprintedHeaders, IdempotencyHeader, claimKey, onceOf } from '../../company/idempotency';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { onePage } from '../../platform/http/paging';
import { ById, pathId } from '../../platform/http/params';
import { enforce, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer, type Administration } from '../administration/administer';
import { answerGroup } from './answer-proposals';
import { waitingGroups, type ProposalGroup } from './proposal-store';
import { waitingSuppliers } from './proposal-views';
import { discardProposal, saveOfferDraft, sendProposal } from './propose';
import { createSupplier } from './save';

const OnProposal = z.object({ id: pathId, itemId: pathId });

async function groupWith(db: Database, proposalId: string): Promise<ProposalGroup> {
  const group = (await waitingGroups(db)).find(({ proposals }) => proposals.some(({ id }) => id === proposalId));
  if (!group) throw new Refused(core.refuse('not_found', { message: msg('proposal.noLongerWaits') }));
  return group;
}

async function activeSupplier(db: Database, id: string): Promise<core.Supplier> {
  const suppliers = await loadSuppliers(db, [id]);
  enforce(core.checkSupplier(id, { suppliers }));
  return core.itemOf(suppliers, id);
}

async function accept(administration: Administration, proposalId: string, input: core.ProposalAcceptance) {
  const { db } = administration.services;
  const group = await groupWith(db, proposalId);
  const supplier = input.supplierId
    ? await activeSupplier(db, input.supplierId)
    : await createSupplier(administration, input.supplier ?? group.details);
  await answerGroup(administration, group, { supplier });
  return supplier;
}

export function supplierProposalRoutes(app: Http, services: Services): void {
  const { db } = services;
  const response = { 200: core.RequestDetail };

  app.post(
    '/requests/:id/supplier-proposals',
    { schema: { params: ById, headers: FingerprintedHeaders, body: core.SupplierProposalInput, response } },
    ({ caller, params: { id }, body, headers }) =>
      sendProposal(services, caller, { requestId: id, ...onceOf(headers, `${id}/supplier-proposals`) }, body),
  );

  app.put(
    '/requests/:id/supplier-proposals/:itemId',
    { schema: { params: OnProposal, body: core.OfferDraftInput, response } },
    ({ caller, params, body }) =>
      saveOfferDraft(services, caller, { requestId: params.id, proposalId: params.itemId }, body),
  );

  app.delete(
    '/requests/:id/supplier-proposals/:itemId',
    { schema: { params: OnProposal, response } },
    ({ caller, params }) => discardProposal(services, caller, { requestId: params.id, proposalId: params.itemId }),
  );

  app.get(
    '/supplier-proposals',
    { schema: { response: { 200: core.pageOf(core.WaitingSupplier) } } },
    async ({ caller }) => {
      enforce(core.checkMayRead(caller.person, ['admin']));
      return onePage(await waitingSuppliers(db));
    },
  );

  app.post(
    '/supplier-proposals/:id/accept',
    {
      schema: {
        params: ById,
        headers: IdempotencyHeader,
        body: core.ProposalAcceptance,
        response: { 200: core.Supplier },
      },
    },
    (call) =>
      administer(services, call.caller, (administration) =>
        addOnce(db, call, {
          operation: `accept proposal ${call.params.id}`,
          add: () => accept(administration, call.params.id, call.body),
          find: async (id) => (await loadSuppliers(db, [id]))[0],
        }),
      ),
  );

  app.post(
    '/supplier-proposals/:id/decline',
    { schema: { params: ById, headers: IdempotencyHeader, body: core.CommentInput } },
    async ({ caller, params: { id }, body, headers }, reply) => {
      await administer(services, caller, async (administration) => {
        if (await claimKey(db, caller, onceOf(headers, `decline proposal ${id} ${body.comment ?? ''}`), id)) return;
        enforce(core.checkDeclineReason(body));
        await answerGroup(administration, await groupWith(db, id), body);
      });
      return reply.code(204).send();
    },
  );
}
