import { addDays, groupByBestPrice, linesTotal, money, sum, toDecimal, type RequestDetail } from '@countersign/core';
import { COMPANY } from './company';
import { QUOTED_BY_LINE, type Need } from './needs';
import { NOOR, PIET } from './people';
import { approverOf, raise, type Chapter, type World } from './plot';
import { giveReviews } from './reviews';

// These stories leave nothing to chance, since dev/README.md describes them.

/** By supplier, a unit price for each line. */
type Quotes = Record<string, number[]>;

const FREIGHT = money('24', COMPANY.currency);
const LEAD_TIME_DAYS = 21;

const asBuyer = async ({ as, idOf }: World) => (await as(idOf(NOOR.name))).requests;

async function* quoted(world: World, requester: string, need: Need, quotes: Quotes): Chapter {
  const { as, idOf, today } = world;
  const { currency } = COMPANY;
  let request = await raise(world, idOf(requester), need, 50);
  yield 0.3;
  const head = await as(String(request.waitingFor.people[0]?.id));
  request = await head.requests.decide(request, { outcome: 'approved' });

  for (const [supplier, prices] of Object.entries(quotes)) {
    yield 0.4;
    const lines = request.lines.map(({ id, quantity }, index) => ({
      lineId: id,
      quantity,
      unitPrice: String(prices[index]),
    }));
    const buyer = await asBuyer(world);
    request = await buyer.addOffer(request, {
      supplierId: idOf(supplier),
      amount: toDecimal(sum([linesTotal(lines, currency), FREIGHT], currency)),
      currency,
      lines,
      leadTimeDays: LEAD_TIME_DAYS,
      validUntil: addDays(today(), 60),
    });
  }
  return request;
}

async function* selectCheapest(world: World, { id }: { id: string }): Chapter {
  yield 0.4;
  const request = await (await asBuyer(world)).get(id);
  const offerId = String(request.offers.find(({ cheapest }) => cheapest)?.id);
  return giveReviews(world, await (await approverOf(world, request)).requests.selectOffer(request, { offerId }));
}

async function* orderCheapest(world: World, offered: { id: string }): Chapter {
  const selected = yield* selectCheapest(world, offered);
  yield 0.3;
  const approved = await (await approverOf(world, selected)).requests.decide(selected, { outcome: 'approved' });
  yield 0.2;
  return (await asBuyer(world)).markOrdered(approved, {});
}

/** A partial delivery brings all of the first line. The receiver is not shown the request, so the buyer loads it anew. */
async function* receive(world: World, request: RequestDetail, status: 'partial' | 'complete'): Chapter {
  yield 5;
  const lines = request.lines
    .slice(0, status === 'partial' ? 1 : undefined)
    .map(({ id, outstandingQty }) => ({ lineId: id, receivedQty: outstandingQty }));
  const { goodsIn } = await world.as(world.idOf(PIET.name));
  const noteNumber = `DN-7${request.number.slice(-4)}`;
  await goodsIn.recordDelivery(request, { deliveredOn: world.today(), noteNumber, status, lines });
  return (await asBuyer(world)).get(request.id);
}

const readyToSplit = (world: World) =>
  quoted(world, 'Jonas Weber', QUOTED_BY_LINE.handTools, {
    'Calloway Tools': [21.5, 17.9, 96, 49, 13.2, 66],
    'Feinwerk Solingen': [24, 19.5, 79, 38.5, 12.8, 64],
    'Officine Brescia': [23.4, 21, 92, 46, 9.9, 52],
  });

async function* splitUnderWay(world: World): Chapter<void> {
  const request = yield* quoted(world, 'Lena Fischer', QUOTED_BY_LINE.labWear, {
    'Marlow Safety': [27.5, 6.4, 11.9, 148],
    'Schutzwerk Kassel': [33, 7.8, 8.6, 119],
  });
  yield 0.5;
  const parts = groupByBestPrice(request.lines, request.offers).map(({ lineIds }) => ({ lineIds }));
  const split = await (await asBuyer(world)).split(request, { parts: parts.slice(1) });
  yield* orderCheapest(world, split);
  for (const part of split.linked) yield* selectCheapest(world, part);
}

async function* confirmedOrder(world: World): Chapter {
  const offered = yield* quoted(world, 'Emre Yıldız', QUOTED_BY_LINE.acousticPanels, { 'Formo Office': [84, 118] });
  const request = yield* orderCheapest(world, offered);
  yield 1;
  const deliveryOn = addDays(world.today(), LEAD_TIME_DAYS - 5);
  return (await asBuyer(world)).confirmOrder(request, { deliveryOn, comment: 'Confirmed by phone.' });
}

async function* waitingChange(world: World): Chapter {
  const offered = yield* quoted(world, 'Owen Pryce', QUOTED_BY_LINE.cartons, { 'Verpakt BV': [0.85, 1.4] });
  const request = yield* orderCheapest(world, offered);
  yield 2;
  const lines = request.lines.slice(0, 1).map(({ id, quantity }) => ({ lineId: id, quantity, unitPrice: '0.92' }));
  const comment = 'Board has gone up, and they will not hold the price of the cartons.';
  return (await asBuyer(world)).changeOrder(request, { amount: '2564', lines, comment });
}

async function* endedOrder(world: World): Chapter {
  const offered = yield* quoted(world, 'Iris Calder', QUOTED_BY_LINE.backupPower, { Nordbyte: [610, 225] });
  const request = yield* receive(world, yield* orderCheapest(world, offered), 'partial');
  yield 2;
  const buyer = await asBuyer(world);
  return buyer.reorder(await buyer.endOrder(request, { comment: 'They can no longer get the battery packs.' }));
}

async function* awaitedReplacement(world: World): Chapter<unknown> {
  const offered = yield* quoted(world, 'Emre Yıldız', QUOTED_BY_LINE.monitors, { 'Kestrel IT': [249, 11.5] });
  const request = yield* receive(world, yield* orderCheapest(world, offered), 'complete');
  yield 1;
  return (await world.as(world.idOf(PIET.name))).goodsIn.returnGoods(request, {
    returnedOn: world.today(),
    lines: request.lines.slice(0, 1).map(({ id }) => ({ lineId: id, quantity: '2' })),
    replacement: true,
    comment: 'Two screens are cracked.',
  });
}

export const ORDER_STORIES = [
  { daysAgo: 17, tell: endedOrder },
  { daysAgo: 14, tell: awaitedReplacement },
  { daysAgo: 10, tell: waitingChange },
  { daysAgo: 9.5, tell: splitUnderWay },
  { daysAgo: 6.8, tell: confirmedOrder },
  { daysAgo: 4.5, tell: readyToSplit },
];
