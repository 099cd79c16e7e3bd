import { isReviewer, type Me } from '@countersign/core';
import type { Row } from '../platform/database/tables';
import { toUser } from './people';
import type { CompanySnapshot } from './snapshot';

export function toMe(
  user: Row<'users'>,
  { name, currency, timeZone, today, language, closedThrough, reviewers }: CompanySnapshot,
): Me {
  return {
    ...toUser(user),
    isReviewer: isReviewer(user.id, { reviewers }),
    language: user.language,
    company: { name, currency, timeZone, today, language, closedThrough: closedThrough ?? undefined },
  };
}
