import { rename, rm } from 'node:fs/promises';
import { pino } from 'pino';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { readSettings } from '../../apps/server/src/platform/installation/settings';
import { createSampleCompany } from './create';

/** It is made aside and then moved, so that an interrupted start leaves no half a company. */
export async function installSample(dataDir: string): Promise<void> {
  const aside = `${dataDir}-unfinished`;
  await rm(aside, { recursive: true, force: true });
  await createSampleCompany(await openInstallation(readSettings({ DATA_DIR: aside }), pino({ level: 'error' })));
  await rename(aside, dataDir);
}
