import type { LanguageChoice, Me } from '@countersign/core';
import { announce } from '../../company/announcements';
import { toMe } from '../../company/me';
import { findUser } from '../../company/people';
import { COMPANY_LOCK, currentSnapshot } from '../../company/snapshot';
import { found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Services } from '../../purchases/services';

export function chooseLanguage(services: Services, userId: string, { language, ifUnset }: LanguageChoice): Promise<Me> {
  const { db } = services;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const user = found(await findUser(db, 'id', userId));
    const stays = user.language === language || (ifUnset === true && user.language !== null);
    if (stays) return toMe(user, await currentSnapshot(services));

    await db.query.updateTable('users').set({ language }).where('id', '=', userId).execute();
    // Role holders, reviewers and deputies are mailed from the company's snapshot.
    await db.query.updateTable('company').set({ revision: newId() }).execute();
    if (!ifUnset) announce(db, { type: 'language', userId });
    return toMe({ ...user, language }, await currentSnapshot(services));
  });
}
