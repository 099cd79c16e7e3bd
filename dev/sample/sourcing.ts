import { addDays, convert, money, toDecimal, type RequestDetail } from '@countersign/core';
import { COMPANY, RATES } from './company';
import { sampleDocument } from './document';
import type { Chapter, Plot, World } from './plot';

const candidatesFor = ({ suppliers }: World, { need }: Plot) =>
  suppliers.filter(({ category }) => category === need.category);

export async function* inviteSuppliers(world: World, request: RequestDetail, plot: Plot): Chapter {
  yield 0.5;
  return (await world.as(plot.buyerId)).requests.inviteSuppliers(request, {
    supplierIds: candidatesFor(world, plot).map(({ id }) => id),
    replyBy: addDays(world.today(), 10),
    message: 'Please include travel and parts in your price.',
  });
}

export async function* collectOffers(world: World, start: RequestDetail, plot: Plot): Chapter {
  const { chance, today } = world;
  const candidates = candidatesFor(world, plot);
  const rivals = candidates.filter(({ name }) => name !== plot.cheapest);
  const absent = candidates.length > 2 && (candidates.length > 3 || chance.oneIn(2)) ? chance.pick(rivals) : undefined;
  let request = start;
  for (const { id, name, currency } of candidates.filter((supplier) => supplier !== absent)) {
    yield chance.between(0.2, 0.8);
    const ofEstimate = name === plot.cheapest ? 0.96 : chance.between(plot.cheapest ? 0.98 : 0.88, 1.09);
    const euros = money(String(Number(request.estimatedTotal) * ofEstimate), COMPANY.currency);
    const amount = Math.round(Number(toDecimal(convert(euros, currency, { ...RATES, EUR: '1' }) ?? euros)) / 2) * 2;
    const reference = `Q-${Math.floor(chance.between(10_000, 99_999))}`;
    const buyer = await world.as(plot.buyerId);
    const quotation = await buyer.files.upload(
      sampleDocument(`${name} quotation`, [reference, request.title, `Total: ${amount} ${currency}`]),
    );
    request = await buyer.requests.addOffer(request, {
      supplierId: id,
      amount,
      currency,
      reference,
      leadTimeDays: plot.leadTimeDays ?? chance.pick([5, 7, 10, 14, 21]),
      validUntil: addDays(today(), chance.pick([30, 45, 60])),
      fileIds: [quotation.id],
    });
  }
  return request;
}
