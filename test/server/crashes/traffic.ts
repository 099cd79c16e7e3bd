import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { banking } from '../../support/bank-files';
import { fileForm, SAMPLES } from '../../support/sample-files';
import { APPROVE, SCORES } from '../../support/stories';

const BUYERS = 6;
const UPLOAD_BYTES = [2000, 150_000, 1_500_000];

export const hashOf = (content) => createHash('sha256').update(content).digest('hex');

/** Takes purchases from request to evaluation until told to finish, sending each call again until it is answered. */
export async function startTraffic(company) {
  const { requester, head, buyer, approver, finance } = company;
  const bank = banking(company);
  await bank.open();
  /** All that the server has acknowledged: each purchase as last seen, and each file. */
  const told = { purchases: [], files: [], bankFiles: new Map(), writes: 0 };
  const retried = { writes: 0, uploads: 0, alreadySaved: 0 };
  let finishing = false;

  async function insist(call, beforeRetry) {
    const deadline = Date.now() + 60_000;
    for (let tries = 0; ; tries++) {
      try {
        return await call();
      } catch (failure) {
        const passing = ['unreachable', 'timeout', 'database_unavailable'].includes(failure.code);
        if (!passing || Date.now() > deadline) throw failure;
        if (tries === 0) await beforeRetry?.();
        await sleep(50);
      }
    }
  }

  async function step(before, write) {
    const target = { ...before, key: randomUUID() };
    const after = await insist(
      () => write(target),
      async () => {
        retried.writes++;
        // Few kills fall between a commit and its answer, so the write before is repeated as if that one had.
        if (before.repeat) await insist(before.repeat);
        const { items } = await insist(() => requester.requests.list({ q: before.title }));
        if (items.some(({ version }) => version !== before.version)) retried.alreadySaved++;
      },
    );
    told.writes++;
    const added = after.timeline.slice(before.timeline.length).filter(({ kind }) => !kind.startsWith('file'));
    const history = ({ timeline }) => timeline.slice(0, before.timeline.length).map(({ kind, at }) => [kind, at]);
    expect(history(after)).toEqual(history(before));
    expect(added).toHaveLength(1);
    return { ...after, repeat: () => write(target) };
  }

  /** The name says what the content must be. An upload has no key, so one whose answer was lost may be there twice. */
  async function upload({ id }, bytes) {
    const content = Buffer.concat([SAMPLES.pdf, randomBytes(bytes)]);
    const form = fileForm({ requestId: id, name: `${hashOf(content)}.pdf`, content });
    const file = await insist(
      () => requester.files.upload(form),
      () => retried.uploads++,
    );
    told.files.push(file);
  }

  async function sendToBank(request) {
    const file = await finance.bankFiles.make(bank.inputFor(request), request.key);
    const xml = await bank.xmlOf(file);
    expect(told.bankFiles.get(request.id) ?? { id: file.id, xml }).toEqual({ id: file.id, xml });
    told.bankFiles.set(request.id, { id: file.id, xml });
    return finance.requests.get(request.id);
  }

  async function confirmPaid({ id, key }) {
    await finance.bankFiles.confirm(told.bankFiles.get(id).id, { paidOn: company.day() }, { key });
    return finance.requests.get(id);
  }

  async function buy(index) {
    const title = `Purchase ${index}.`;
    const steps = [
      ({ key }) => requester.requests.submit(company.draft({ title }), key),
      (request) => head.requests.decide(request, APPROVE),
      (request) => company.offer(request),
      (request) => approver.requests.selectOffer(request, { offerId: request.offers[0].id }),
      (request) => approver.requests.decide(request, APPROVE),
      (request) => company.deliver(request),
      (request) => company.invoice(request, '1000', { invoiceNumber: `R-${index}` }),
      ...['300', '300'].map((amount) => (request) => company.pay(request, amount)),
      sendToBank,
      confirmPaid,
      (request) => buyer.requests.evaluate(request, SCORES),
    ];
    told.purchases[index] = { title, timeline: [] };
    for (const [position, write] of steps.entries()) {
      told.purchases[index] = await step(told.purchases[index], write);
      if (position % 5 === 0) await upload(told.purchases[index], UPLOAD_BYTES[(index + position) % 3]);
    }
  }

  const ended = Promise.all(
    Array.from({ length: BUYERS }, async () => {
      while (!finishing) await buy(told.purchases.length);
    }),
  );
  ended.catch(() => (finishing = true));

  return {
    told,
    retried,
    async afterWrites(count) {
      for (const goal = told.writes + count; told.writes < goal;) await Promise.race([ended, sleep(3)]);
    },
    finish: () => ((finishing = true), ended),
  };
}
