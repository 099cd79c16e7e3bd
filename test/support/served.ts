import { onTestFinished } from 'vitest';
import { openCommandFolder } from './command';
import { FOUNDING, staffCompany } from './company';
import { eventually } from './mailbox';
import { newDatabaseUrl } from './server';
import { clientFor } from './signing-in';

/** A staffed company on the built server, which is a process of its own. It lasts as long as the test. */
export async function serveCompany(settings = {}, now = Date.now) {
  const command = await openCommandFolder({
    ...settings,
    DATABASE_URL: settings.DATABASE_URL ?? (await newDatabaseUrl()),
  });
  onTestFinished(command.close);
  const server = await command.serve();
  const [, secret] = await eventually('the set-up link', () => /setup#(\S+)\n/.exec(server.output.stdout));
  await clientFor(command.url).setUp({ ...FOUNDING, secret });
  return { ...command, server, ...(await staffCompany(command, now)) };
}

export const logOf = ({ output }) => (output.stdout.match(/^{.*}(?=\n)/gm) ?? []).map((line) => JSON.parse(line));
