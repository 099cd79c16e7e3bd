import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { buildApp } from '../apps/server/src/app';
import { openInstallation } from '../apps/server/src/installation';
import { smtpMailer } from '../apps/server/src/platform/mail/smtp';
import { usingSetting } from '../apps/server/src/platform/operator-error';
import { gatewayTexter } from '../apps/server/src/platform/sms';
import { readSettings } from '../apps/server/src/settings';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { createSampleCompany } from './sample/create';
import { startSmsCatcher, type CaughtText } from './sms-catcher';

interface Options {
  /** Only where to listen. The settings that name real data or a real mail server are never read. */
  address: Partial<Record<'PORT' | 'HOST' | 'PUBLIC_URL', string>>;
  reset?: boolean;
  moreRedirects?: string[];
}

const HOME = process.env.SAMPLE_DIR ?? join(import.meta.dirname, '.sample');

const codeLine = (to: string, code: string) => `\n  Sign-in code for ${to}:  ${code}\n`;

function printMail({ to, subject, code }: CaughtMail): void {
  console.log(code ? codeLine(to, code) : `Mail to ${to}: ${subject}`);
}

function printText({ to, text, code }: CaughtText): void {
  console.log(code ? codeLine(to, code) : `Text to ${to}: ${text}`);
}

export async function startSampleServer({ address, reset, moreRedirects = [] }: Options) {
  const log = pino({ level: 'error' });
  const settings = readSettings({ ...address, DATA_DIR: join(HOME, 'sample-company') });

  if (reset) await rm(settings.dataDir, { recursive: true, force: true });
  if (!existsSync(settings.dataDir)) {
    console.log('\nCreating the sample company, with a year of purchases (about 15 seconds)…');
    // Made aside and then moved, so that an interrupted start leaves no half a company.
    const dataDir = `${settings.dataDir}-unfinished`;
    await rm(dataDir, { recursive: true, force: true });
    await createSampleCompany(await openInstallation({ ...settings, dataDir }, log));
    await rename(dataDir, settings.dataDir);
  }

  const catcher = await startMailCatcher(printMail);
  const gateway = await startSmsCatcher(printText);
  const installation = await openInstallation(settings, log);
  const app = buildApp({
    ...installation,
    mailer: smtpMailer({ url: catcher.url, from: 'purchasing@halden.example' }, console.error),
    texter: gatewayTexter(gateway, log),
    signInRedirects: [...installation.signInRedirects, ...moreRedirects],
  });
  await usingSetting('PORT', () => app.listen({ host: settings.host, port: settings.port }));
  return { publicUrl: settings.publicUrl };
}
