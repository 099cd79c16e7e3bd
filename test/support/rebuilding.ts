import { rebuildEverything } from '../../apps/server/src/operations/rebuild';
import { verifyEverything } from '../../apps/server/src/operations/verify';

const progress = () => undefined;

export const rebuild = (services) => rebuildEverything({ ...services, progress });

/** What `verify` finds in an installation that this process serves. */
export async function findingsIn(services) {
  const findings = [];
  await verifyEverything({ ...services, progress, report: (place, fault) => findings.push(`${place}: ${fault}`) });
  return findings;
}
