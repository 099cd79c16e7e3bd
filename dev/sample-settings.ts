import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { startSmsCatcher, type CaughtText } from './sms-catcher';

const DATA_DIR = resolve(process.env.SAMPLE_DIR ?? join(import.meta.dirname, '.sample'), 'sample-company');

const codeLine = (to: string, code: string) => `\n  Sign-in code for ${to}:  ${code}\n`;

function printMail({ to, subject, code }: CaughtMail): void {
  console.log(code ? codeLine(to, code) : `Mail to ${to}: ${subject}`);
}

function printText({ to, text, code }: CaughtText): void {
  console.log(code ? codeLine(to, code) : `Text to ${to}: ${text}`);
}

/** Gets the sample company and its catchers ready. A server with only these settings reaches no real data or mail. */
export async function sampleSettings() {
  if (process.argv.includes('--reset')) await rm(DATA_DIR, { recursive: true, force: true });
  if (!existsSync(DATA_DIR)) {
    console.log('\nCreating the sample company, with a year of purchases (about 15 seconds)…');
    // This loads the server from its source, which takes longer than all the rest of a start.
    const { installSample } = await import('./sample/install');
    await installSample(DATA_DIR);
  }
  const mail = await startMailCatcher(printMail);
  const sms = await startSmsCatcher(printText);
  return {
    DATA_DIR,
    SMTP_URL: mail.url,
    MAIL_FROM: 'purchasing@halden.example',
    SMS_URL: sms.url,
    SMS_TOKEN: sms.token,
  };
}
