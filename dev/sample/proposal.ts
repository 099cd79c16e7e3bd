import { addDays } from '@countersign/core';
import type { World } from './plot';

/** A buyer has a quotation from a supplier that is not listed. */
export async function proposeSupplier({ as, buyerIds: [buyerId = ''], today }: World): Promise<void> {
  const buyer = await as(buyerId);
  const [request] = (await buyer.requests.list({ q: 'Resin', stage: 'offer', status: 'pending' })).items;
  if (!request) return;
  await buyer.supplierProposals.send(request, {
    name: 'Polyform Resins',
    taxNumber: 'NL859302417B01',
    email: 'sales@polyform.example',
    offer: { amount: '1240', leadTimeDays: '5', validUntil: addDays(today(), 21) },
  });
}
