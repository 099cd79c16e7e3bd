import * as core from '@countersign/core';
import type { Http } from '../../platform/http/server';
import { actionRouter, onItem, onRequest, version, versionAndWarnings } from '../../purchases/actions/action-route';
import { prepareLinking } from '../../purchases/actions/linking';
import type { Services } from '../../purchases/services';
import { removeProposal } from '../suppliers/propose';
import { invitationMailing } from './invitation-mail';

export function sourcingRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);
  const mailInvitations = invitationMailing(app, services);

  route('POST', '/quote-invitations', core.InvitationInput.extend(version), onRequest('invite_suppliers'), {
    followUp: mailInvitations,
  });
  route('POST', '/quote-invitations/:itemId/remind', core.Versioned, onItem('remind_supplier'), {
    followUp: mailInvitations,
  });
  route('POST', '/quote-invitations/:itemId/revoke', core.Versioned, onItem('revoke_invitation'));

  route(
    'POST',
    '/offers',
    core.OfferInput.safeExtend({ ...version, ...core.FinishedProposal.shape }),
    onRequest('add_offer'),
    {
      followUp: (request, { proposalId }) => removeProposal(services, request, proposalId),
    },
  );
  route('PATCH', '/offers/:itemId', core.OfferChange.extend(version), (input, itemId, request) => ({
    name: core.offerAction(request, itemId, input),
    input,
    itemId,
  }));
  route(
    'POST',
    '/split',
    core.SplitInput.extend(version),
    async (input, _, request) => ({
      name: 'split',
      input: { ...input, ...(await prepareLinking(services.db, request, input.parts.length)) },
    }),
    { startsRequests: true },
  );
  route('POST', '/select-offer', core.SelectionInput.extend(versionAndWarnings), (input) => ({
    name: 'select_offer',
    input,
    itemId: input.offerId,
    thenApprove: input.approve ? input : undefined,
  }));
}
