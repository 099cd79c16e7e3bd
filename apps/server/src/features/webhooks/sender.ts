import type { Services } from '../../purchases/services';
import { openConnection, type WebhookConnection } from './connection';
import { claimWebhooks, endBatch, findUnclaimed, readDue, WEBHOOKS_LOCK, type Claim, type Tried } from './queue';

/** What happens within this time shares one write. */
const GATHER_MS = 200;
/** After this a batch begins no further message, so it ends well within its claim. */
const BATCH_MS = 1000;

/** The due messages of one webhook that this process sends under one claim. */
interface Batch {
  claim: Claim;
  connection: WebhookConnection;
  tried: Tried[];
  ended: boolean;
}

/** Each webhook has batches of its own, so one that hangs holds up no other. */
export class WebhookSender {
  private readonly batches = new Map<Batch, Promise<void>>();
  private dispatching = Promise.resolve();
  private waking: NodeJS.Timeout | undefined;
  private stopped = false;

  constructor(private readonly services: Services) {}

  wake(): void {
    if (this.stopped) return;
    this.waking ??= setTimeout(() => {
      this.waking = undefined;
      void this.dispatch();
    }, GATHER_MS).unref();
  }

  /** Stores the batches that have ended and begins those that are due. If it fails, the next call does the work. */
  dispatch(): Promise<void> {
    return (this.dispatching = this.dispatching.then(() => this.rotateBatches()).catch(this.report));
  }

  /** A message that is broken off stays due, for the next start or another process. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.waking);
    await this.dispatching;
    for (const { connection } of this.batches.keys()) connection.close();
    await Promise.all(this.batches.values());
    await this.dispatch();
  }

  private readonly report = (err: unknown) => this.services.log.warn({ err }, 'Webhooks have to wait for the database');

  private async findDueWebhooks(): Promise<string[]> {
    if (this.stopped) return [];
    const busy = [...this.batches.keys()].filter(({ ended }) => !ended).map(({ claim }) => claim.id);
    return (await findUnclaimed(this.services)).filter((id) => !busy.includes(id));
  }

  private async rotateBatches(): Promise<void> {
    const { db } = this.services;
    const ended = [...this.batches.keys()].filter((batch) => batch.ended);
    if (ended.length === 0 && (await this.findDueWebhooks()).length === 0) return;

    const claims = await db.write(async () => {
      await db.lock(WEBHOOKS_LOCK);
      for (const { claim, tried } of ended) await endBatch(this.services, claim, tried);
      return claimWebhooks(this.services, await this.findDueWebhooks());
    });
    for (const batch of ended) this.batches.delete(batch);
    for (const claim of claims) {
      const batch = { claim, connection: openConnection(this.services, claim), tried: [], ended: false };
      this.batches.set(batch, this.sendBatch(batch).catch(this.report));
    }
  }

  private async sendBatch(batch: Batch): Promise<void> {
    const { claim, connection, tried } = batch;
    try {
      const due = await readDue(this.services, claim.id);
      const until = performance.now() + BATCH_MS;
      for (const { body, ...delivery } of due) {
        if (connection.isClosed() || performance.now() > until) break;
        const result = await connection.send({ id: delivery.id, body });
        if (result.delivered || !connection.isClosed()) tried.push({ ...delivery, ...result });
      }
    } finally {
      connection.close();
      batch.ended = true;
      this.wake();
    }
  }
}
