import { rebuildEverything } from '../../apps/server/src/operations/rebuild';
import { verifyEverything } from '../../apps/server/src/operations/verify';
import { everyRow } from './stored-company';

const progress = () => undefined;

export const rebuild = (services) => rebuildEverything({ ...services, progress });

/** What `verify` finds in an installation that this process serves. */
export async function findingsIn(services) {
  const findings = [];
  await verifyEverything({ ...services, progress, report: (place, fault) => findings.push(`${place}: ${fault}`) });
  return findings;
}

/** Every row, except the note of the last mail, which the server writes in the background. */
export const storedRows = async (db) => ({ ...(await everyRow(db)), mailHealth: [] });
