import {
  MAX_FILE_BYTES,
  MOST_QUOTE_FIELDS,
  readTypedAnswer,
  refuse,
  sharedFiles,
  toTypedAnswer,
  TypedAnswer,
} from '@countersign/core';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { formProblems } from '../../platform/http/form-problems';
import { translatorForCall } from '../../platform/http/language';
import { Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import { sendPage } from '../../platform/pages/page';
import { admitPost, keepAddressSecret } from '../../platform/pages/secret-links';
import type { Services } from '../../purchases/services';
import { sendStoredFile } from '../files/download';
import { receiveForm, type ReceivedForm } from '../files/upload';
import type { QuoteFormState } from './quote-forms';
import { openLink, quotePath, type OpenLink } from './quote-links';
import { deadLinkPage, quotePage } from './quote-page';
import { saveAnswer } from './save-answer';

const PAGE = quotePath(':token');
const ByToken = z.object({ token: z.string() });
const ByFile = ByToken.extend({ fileId: z.string() });

/** A file that is too large is still read to its end, up to this, so that what was typed beside it can be shown again. */
const MOST_READ_BYTES = 10 * MAX_FILE_BYTES;

/** A file's name, and a sum of lines that is too large, have no field of their own. */
const BLAMED_FIELDS = { name: 'file', lines: 'amount' };

const sendDeadLink = (reply: FastifyReply, unsent?: TypedAnswer) =>
  sendPage(reply, 404, deadLinkPage(translatorForCall(reply.request), unsent));

function initialFormState(link: OpenLink): QuoteFormState {
  const { lastQuote, purchase } = link;
  const { currency } = purchase.estimatedTotal;
  return {
    typed: lastQuote
      ? toTypedAnswer(lastQuote, purchase.lines, translatorFor(link).decimal)
      : TypedAnswer.parse({ currency }),
  };
}

async function readPost(
  { fileStore }: Services,
  request: FastifyRequest,
  isWanted: (fileName: string) => boolean,
): Promise<ReceivedForm & { fields: TypedAnswer }> {
  if (Number(request.headers['content-length']) > MOST_READ_BYTES)
    throw new Refused(refuse('file_too_large', { path: 'file' }));
  const form = request.isMultipart()
    ? await receiveForm(request, fileStore, isWanted, MOST_QUOTE_FIELDS)
    : { fields: request.body ?? {} };
  return { ...form, fields: readTypedAnswer(form.fields) };
}

/** A link can end while its form is being filled in. */
async function answerLatePost(services: Services, request: FastifyRequest, reply: FastifyReply) {
  const form = await readPost(services, request, () => false).catch(() => undefined);
  return sendDeadLink(reply, form?.fields);
}

async function answerPost(services: Services, link: OpenLink, request: FastifyRequest, reply: FastifyReply) {
  const t = translatorFor(link);
  const admitted = await admitPost(services.db, 'quotePosts', link.invitation.id, services.now());
  const formState = initialFormState(link);

  // A file field that was left empty still sends a part, without a name.
  function isWanted(name: string) {
    formState.fileDropped = name !== '';
    return admitted && name !== '';
  }

  try {
    const form = await readPost(services, request, isWanted);
    const { decline, reason } = form.fields;
    formState.typed = decline ? { ...formState.typed, decline, reason } : form.fields;
    if (!admitted) {
      request.log.warn({ ip: request.ip, invitationId: link.invitation.id }, 'Too many posts to a quote page');
      const formProblem = t('supplierForm.sentTooOften');
      return await sendPage(reply, 429, quotePage(link, { ...formState, formProblem }));
    }
    await saveAnswer(services, link, form);
  } catch (failure) {
    if (failure instanceof Refused && failure.refusal.code === 'not_found') return sendDeadLink(reply, formState.typed);
    const { status, ...faults } = formProblems(t, failure, BLAMED_FIELDS);
    return sendPage(reply, status, quotePage(link, { ...formState, ...faults }));
  }
  return reply.redirect(services.publicUrl + quotePath(link.token), 303);
}

export function quotePageRoutes(app: Http, services: Services): void {
  app.register(formBody);
  app.register(multipart);
  app.addHook('onRequest', keepAddressSecret);

  app.get(PAGE, { schema: { params: ByToken } }, async ({ params }, reply) => {
    const link = await openLink(services, params.token);
    return link ? sendPage(reply, 200, quotePage(link, initialFormState(link))) : sendDeadLink(reply);
  });

  app.post(PAGE, { schema: { params: ByToken } }, async (request, reply) => {
    const link = await openLink(services, request.params.token);
    return link ? answerPost(services, link, request, reply) : answerLatePost(services, request, reply);
  });

  app.get(`${PAGE}/files/:fileId`, { schema: { params: ByFile } }, async ({ params }, reply) => {
    const link = await openLink(services, params.token);
    const file = link && sharedFiles(link).find(({ id }) => id === params.fileId);
    return file ? sendStoredFile(reply, services.fileStore, file) : sendDeadLink(reply);
  });
}
