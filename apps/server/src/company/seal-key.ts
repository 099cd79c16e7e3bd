import type { Database } from '../platform/database/database';
import { t } from '../platform/english';
import type { Settings } from '../platform/installation/settings';
import { OperatorError } from '../platform/operator-error';
import { keyFileIn } from '../platform/secrets';
import { ADMINISTRATION_CHAIN, sealOf, type Link } from './seal-chain';

/** Several are tried, so that one altered entry is not taken for a wrong key. */
const LINKS_TRIED = 20;

/** Whether this key sealed the audit log that starts with these entries. Any key fits an empty log. */
export function keyFits(key: string | undefined, links: readonly Link[]): boolean {
  if (links.length === 0) return true;
  return (
    key !== undefined &&
    links.some(({ text, seal }, index) => seal === sealOf(key, ADMINISTRATION_CHAIN, links[index - 1], text))
  );
}

export async function keyProblem(db: Database, settings: Settings, key: string | undefined) {
  const links = await db.query.selectFrom('audit').selectAll().orderBy('position').limit(LINKS_TRIED).execute();
  if (keyFits(key, links)) return undefined;
  const source = settings.secretKey ? 'SECRET_KEY' : keyFileIn(settings.dataDir);
  return key ? t('storedData.wrongKey', { source }) : t('storedData.missingKey');
}

/** Sealing new entries with another key would break every chain of seals for good. */
export async function requireFittingKey(db: Database, settings: Settings, key: string | undefined): Promise<void> {
  const problem = await keyProblem(db, settings, key);
  if (problem) throw new OperatorError(problem);
}
