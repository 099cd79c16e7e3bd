/** What a mail says. Every part is plain text; the layout is added when it is sent. */
export interface Letter {
  to: { name: string; email: string };
  subject: string;
  /** Who it comes from, shown beside the logo. */
  sender: string;
  heading: string;
  paragraphs: string[];
  /** A sign-in code. Such letters go ahead of all others. */
  code?: string;
  link?: { label: string; url: string };
  /** Lists below the paragraphs, each item a link with a line under it. */
  sections?: { heading: string; items: { label: string; url: string; note: string }[] }[];
  replyTo?: { name: string; email: string };
  attachment?: { filename: string; contentType: string; content: Uint8Array };
  footnote: string;
}

/** The mail server's complaint, or null if it took the letter. */
export type MailOutcome = string | null;

export interface Mailer {
  /** Returns at once and never throws: mail must not fail or slow what caused it. */
  send(letter: Letter): void;
  /** Tries once, ahead of the queue, for someone who waits to hear how it went. */
  sendNow(letter: Letter): Promise<MailOutcome>;
  /** Names who hears how each try ends. Left out by a mailer that cannot tell. */
  watch?(hear: (outcome: MailOutcome) => void): void;
  /** Sends what still waits, for as long as the mail server keeps taking it. */
  close(): Promise<void>;
}

export interface SmtpSettings {
  url: string;
  from: string;
}

/** Hears of each try that fails. */
export type MailFailureReport = (reason: string) => void;
