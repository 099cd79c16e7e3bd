import { BECAUSE } from '../stories';

export const ACCESS = `
  req oth pre buy app fin adm
  404 404 403 ok  403 404 403  POST /requests/:id/supplier-proposals
  404 404 404 ok  404 404 404  PUT /requests/:id/supplier-proposals/:itemId
  404 404 404 ok  404 404 404  DELETE /requests/:id/supplier-proposals/:itemId
  403 403 403 403 403 403 ok   GET /supplier-proposals
  403 403 403 403 403 403 ok   POST /supplier-proposals/:id/{accept,decline}
`;

export function goodCalls({ buyer, preApproved }) {
  let serial = 0;
  const details = () => ({ name: `Proposed ${++serial}` });
  const draft = { offer: { amount: '950', notes: 'Ex works' } };
  async function onOwn(body) {
    const { id, supplierProposals } = await buyer.supplierProposals.send(await preApproved(), details());
    return { as: buyer, params: { id, itemId: supplierProposals[0].id }, body };
  }
  const answer = async (body) => ({ params: { id: (await onOwn()).params.itemId }, body });

  return {
    'POST /requests/:id/supplier-proposals': async () => ({
      as: buyer,
      params: await preApproved(),
      body: { ...details(), ...draft },
    }),
    'PUT /requests/:id/supplier-proposals/:itemId': () => onOwn(draft),
    'DELETE /requests/:id/supplier-proposals/:itemId': () => onOwn(),
    'POST /supplier-proposals/:id/accept': () => answer({ supplier: details() }),
    'POST /supplier-proposals/:id/decline': () => answer(BECAUSE),
  };
}
