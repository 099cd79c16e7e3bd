import type { Person } from '@countersign/core';
import type { Language } from '@countersign/messages';
import type { Row } from '../platform/database/tables';
import type { CompanySnapshot } from './snapshot';

/** Who is calling, and the company's snapshot at that moment. */
export interface Caller {
  person: Person;
  company: CompanySnapshot;
  /** Of the answer, which the call asks for. Mail follows `person.language` instead. */
  language: Language;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireSession`. */
    caller: Caller & { user: Row<'users'>; sessionId: string; token: string };
  }
}
