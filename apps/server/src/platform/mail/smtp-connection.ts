import type { Message } from '@countersign/messages';
import type MimeNode from 'nodemailer/lib/mime-node';
import SMTPConnection, { type SMTPConnectionOptions } from 'nodemailer/lib/smtp-connection';
import XOAuth2 from 'nodemailer/lib/xoauth2';
import type { AccessTokens } from './access-tokens';
import { classify, MailError, type FailedTry } from './failures';

/** Servers limit how many messages one connection may carry. */
const MOST_MESSAGES = 100;

export interface MailServer {
  options: SMTPConnectionOptions;
  login?: { user: string; pass: string; method?: string };
  tokens?: AccessTokens;
}

type Done = (error?: Error | null) => void;

/**
 * One connection to the mail server, opened when a message needs it. Nodemailer's own pool cannot say whether a
 * connection failed before or after the message, which decides whether it is safe to send it again.
 */
export class Connection {
  /** The whole message has gone out, and the answer to it has not come. */
  messageSent = false;
  private smtp: SMTPConnection | undefined;
  private messages = 0;
  private activeAt = 0;
  private failExchange: ((error: Error) => void) | undefined;

  constructor(private readonly server: MailServer) {}

  get silentMs(): number {
    return performance.now() - this.activeAt;
  }

  /** Gives nothing if the mail server took the message. */
  async send(compose: () => MimeNode): Promise<FailedTry | undefined> {
    try {
      if (this.messages >= MOST_MESSAGES) this.quit();
      const smtp = this.smtp && !this.smtp.destroyed ? this.smtp : await this.open();
      const message = compose();
      const content = message.createReadStream().once('end', () => {
        if (smtp.destroyed) return;
        this.messageSent = true;
        this.activeAt = performance.now();
      });
      this.messages++;
      await this.exchange((done) => smtp.send(message.getEnvelope(), content, done));
      return undefined;
    } catch (error) {
      this.smtp?.close();
      return classify(error, this.messageSent);
    } finally {
      this.messageSent = false;
      this.activeAt = performance.now();
    }
  }

  /** Ends the try that is under way. */
  abandon(reason: Message): void {
    this.failExchange?.(new MailError(reason));
  }

  quit(): void {
    this.smtp?.quit();
    this.smtp?.close();
    this.smtp = undefined;
  }

  private exchange(start: (done: Done) => void): Promise<void> {
    this.activeAt = performance.now();
    return new Promise((resolve, reject) => {
      this.failExchange = reject;
      start((error) => (error ? reject(error) : resolve()));
    });
  }

  private async open(): Promise<SMTPConnection> {
    const { options, login, tokens } = this.server;
    let oauth2: XOAuth2 | undefined;
    if (tokens)
      await this.exchange((done) => {
        tokens.current().then((accessToken) => {
          oauth2 = new XOAuth2({ user: login?.user, accessToken });
          done();
        }, done);
      });

    const smtp = new SMTPConnection(options).on('error', (error: Error) => this.failExchange?.(error));
    this.smtp = smtp;
    this.messages = 0;
    await this.exchange((done) => smtp.connect(done));
    try {
      if (login && smtp.allowsAuth) await this.exchange((done) => smtp.login(oauth2 ? { oauth2 } : { ...login }, done));
    } catch (error) {
      tokens?.forget();
      throw error;
    }
    return smtp;
  }
}
