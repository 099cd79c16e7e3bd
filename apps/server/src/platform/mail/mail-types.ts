import type { Message } from '@countersign/messages';

/** What a mail says. Every part is plain text; the layout is added when it is sent. */
export interface Mail {
  to: { name: string; email: string };
  /** The language tag of what it says, which is the translator's `locale`. */
  locale: string;
  subject: string;
  /** Who it comes from, shown beside the logo. */
  sender: string;
  heading: string;
  paragraphs: string[];
  /** A sign-in code. Such mails go ahead of all others. */
  code?: string;
  link?: { label: string; url: string };
  /** Lists below the paragraphs, each item a link with a line under it. */
  sections?: { heading: string; items: { label: string; url: string; note: string }[] }[];
  replyTo?: { name: string; email: string };
  attachment?: { filename: string; contentType: string; content: Uint8Array };
  footnote: string;
}

/** `Reason` is a message inside the mail queue, and text everywhere else. */
export interface MailFailure<Reason = string> {
  /** `unconfirmed` means that the whole message went out and no answer came, so it may have arrived. */
  state: 'failed' | 'unconfirmed';
  reason: Reason;
  /** Beside a reason in English text: the same as a message, unless it is in the mail server's own words. */
  wording?: Message;
  /** It certainly did not arrive, and a later try may succeed. */
  temporary?: boolean;
  /** The mail server refused this address or this message, which says nothing about other mail. */
  onlyThisMail?: boolean;
}

export type MailOutcome<Reason = string> = { state: 'sent' } | MailFailure<Reason>;

export interface DeliveryOptions {
  /** Goes ahead of everything but sign-in codes. */
  urgent?: boolean;
  /** Leaves any further try to the caller. */
  once?: boolean;
  /** For a test mail: it goes the way of a sign-in code, and has its outcome after this long at the latest. */
  withinMs?: number;
}

export interface CloseOptions {
  /** Also waits for mail that the per-minute limit holds back, which a server that is restarting cannot afford. */
  waitForLimit?: boolean;
}

/** Called with the reason why mail is not going out, or with null when it is. */
export type MailWatcher<Reason> = (problem: Reason | null, wording?: Message) => void;

export interface Mailer<Reason = string> {
  /** Returns at once and never throws: mail must not fail or slow what caused it. */
  send(mail: Mail): void;
  /** Sends likewise, and says how it ended. It never rejects. */
  deliver(mail: Mail, options?: DeliveryOptions): Promise<MailOutcome<Reason>>;
  /** Left out by a mailer that cannot tell. */
  watch?(watcher: MailWatcher<Reason>): void;
  /** Sends what still waits, for as long as the mail server keeps taking it. A later mail opens it again. */
  close(options?: CloseOptions): Promise<void>;
}

export interface OAuthSettings {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  scope: string;
}

export interface SmtpSettings {
  url: string;
  from: string;
  /** The host in `PUBLIC_URL`. */
  publicHost?: string;
  mailsPerMinute?: number;
  oauth?: OAuthSettings;
}

/** Called for each try that fails. */
export type MailFailureReport<Reason = string> = (reason: Reason) => void;
