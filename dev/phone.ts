import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { readSettings, type Settings } from '../apps/server/src/platform/installation/settings';
import { isLoopback } from '../apps/server/src/platform/loopback';
import { OperatorError, usingSetting } from '../apps/server/src/platform/operator-error';
import { buildApp } from '../apps/server/src/wiring/app';
import { openInstallation } from '../apps/server/src/wiring/installation';
import { freePort } from './free-port';
import { smtpMailer } from './same-thread-mailer';
import { sampleSettings } from './sample-settings';
import { welcome } from './welcome';

const APP = join(import.meta.dirname, '../apps/mobile');
const EXPO = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');

function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? []);
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new OperatorError('This computer is on no network. Join the one that the phone is on.');
  return found.address;
}

/** No setting lets sign-in hand back to Expo Go, so the server is put together here. */
async function serve(settings: Settings, expoRedirect: string): Promise<void> {
  const installation = await openInstallation(settings, pino({ level: 'error' }));
  const app = buildApp({
    ...installation,
    mailer: settings.smtp && smtpMailer(settings.smtp, console.error),
    signInRedirects: [...installation.signInRedirects, expoRedirect],
  });
  await usingSetting('PORT', () => app.listen({ host: settings.host, port: settings.port }));
}

try {
  const host = process.env.PHONE_HOST ?? networkAddress();
  const port = process.env.PORT ?? '4000';
  // Chosen here, since the server must know beforehand the exact address that sign-in returns to.
  const expoPort = process.env.EXPO_PORT ?? String(await freePort());

  const publicUrl = `http://${host}:${port}`;
  const settings = readSettings({ ...(await sampleSettings()), HOST: host, PORT: port, PUBLIC_URL: publicUrl });
  await serve(settings, `exp://${host}:${expoPort}/--/signed-in`);
  console.log(welcome(publicUrl));
  console.log(`Scan the QR code below with a phone that has Expo Go and is on the same network as ${host}.`);
  console.log('If that is the wrong one of this computer’s addresses, set PHONE_HOST.\n');

  const reach = isLoopback(host) ? '--localhost' : '--lan';
  const expo = spawn(process.execPath, [EXPO, 'start', '--go', reach, '--port', expoPort], {
    cwd: APP,
    stdio: 'inherit',
    env: {
      ...process.env,
      COUNTERSIGN_SERVER_URL: publicUrl,
      EXPO_PACKAGER_PROXY_URL: `http://${host}:${expoPort}`,
      EXPO_NO_TELEMETRY: '1',
    },
  });
  process.on('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
  process.exit(expo.exitCode);
} catch (failure) {
  console.error(failure instanceof OperatorError ? failure.message : failure);
  process.exit(1);
}
