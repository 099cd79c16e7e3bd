import type { Me } from '@countersign/core';
import type { Standing } from '../company/standing';
import type { Row } from '../platform/database/tables';
import { toUser } from './users';

export function toMe(user: Row<'users'>, { name, currency, timeZone, today }: Standing): Me {
  return { ...toUser(user), company: { name, currency, timeZone, today } };
}
