import { checkMayRead, type CheckResult, type Person, type Role } from '@countersign/core';
import type { onRequestHookHandler } from 'fastify';
import { enforce } from '../platform/http/refused';

/** A route hook that refuses a caller who fails the check. */
export const onlyIf =
  (check: (person: Person) => CheckResult): onRequestHookHandler =>
  ({ caller }, _, done) => {
    enforce(check(caller.person));
    done();
  };

/** A route hook that lets these roles through, and auditors. */
export const readableBy = (roles: readonly Role[]) => onlyIf((person) => checkMayRead(person, roles));
