import type { Services } from '../../purchases/services';
import { openConnection, type WebhookConnection } from './connection';
import { claimWebhooks, endTurn, findUnattended, readDue, WEBHOOKS_LOCK, type Claim, type Tried } from './queue';

/** What happens within this time shares one write. */
const GATHER_MS = 200;
/** After this a turn begins no further message, so it ends well within its claim. */
const TURN_MS = 1000;

/** One process's go at one webhook's due messages. */
interface Turn {
  claim: Claim;
  connection: WebhookConnection;
  tried: Tried[];
  ended: boolean;
}

/** Each webhook takes its turns by itself, so one that hangs holds up no other. */
export class WebhookSender {
  private readonly turns = new Map<Turn, Promise<void>>();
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

  /** Stores the turns that have ended and begins those that are due. After a failure the next call makes up for it. */
  dispatch(): Promise<void> {
    return (this.dispatching = this.dispatching.then(() => this.changeTurns()).catch(this.report));
  }

  /** A message that is broken off stays due, for the next start or another process. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.waking);
    await this.dispatching;
    for (const { connection } of this.turns.keys()) connection.close();
    await Promise.all(this.turns.values());
    await this.dispatch();
  }

  private readonly report = (err: unknown) => this.services.log.warn({ err }, 'Webhooks have to wait for the database');

  private async findWanted(): Promise<string[]> {
    if (this.stopped) return [];
    const busy = [...this.turns.keys()].filter(({ ended }) => !ended).map(({ claim }) => claim.id);
    return (await findUnattended(this.services)).filter((id) => !busy.includes(id));
  }

  private async changeTurns(): Promise<void> {
    const { db } = this.services;
    const ended = [...this.turns.keys()].filter((turn) => turn.ended);
    if (ended.length === 0 && (await this.findWanted()).length === 0) return;

    const claims = await db.write(async () => {
      await db.lock(WEBHOOKS_LOCK);
      for (const { claim, tried } of ended) await endTurn(this.services, claim, tried);
      return claimWebhooks(this.services, await this.findWanted());
    });
    for (const turn of ended) this.turns.delete(turn);
    for (const claim of claims) {
      const turn = { claim, connection: openConnection(this.services, claim), tried: [], ended: false };
      this.turns.set(turn, this.take(turn).catch(this.report));
    }
  }

  private async take(turn: Turn): Promise<void> {
    const { claim, connection, tried } = turn;
    try {
      const due = await readDue(this.services, claim.id);
      const until = performance.now() + TURN_MS;
      for (const { body, ...delivery } of due) {
        if (connection.isClosed() || performance.now() > until) break;
        const result = await connection.send({ id: delivery.id, body });
        if (result.delivered || !connection.isClosed()) tried.push({ ...delivery, ...result });
      }
    } finally {
      connection.close();
      turn.ended = true;
      this.wake();
    }
  }
}
