import { MailChoice } from '@countersign/core';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { chooseMail, mailChoiceOf } from './mail-choice';

export function mailChoiceRoutes(app: Http, { db }: Services): void {
  const response = { 200: MailChoice };

  app.get('/me/mail', { schema: { response } }, ({ caller }) => mailChoiceOf(db, caller.person.id));

  app.put('/me/mail', { schema: { body: MailChoice, response } }, ({ caller, body }) =>
    chooseMail(db, caller.person.id, body),
  );
}
