import {
  answerInvitation,
  Declining,
  isRepeatedAnswer,
  itemOf,
  ownQuotation,
  quoteFor,
  type Answer,
} from '@countersign/core';
import type { FileStore, SavedContent } from '../../platform/file-store';
import { found } from '../../platform/http/refused';
import { commitChange, writeOn } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { checkedUpload, type ReceivedForm } from '../files/upload';
import { openLink, type OpenLink } from './quote-links';

async function readAnswer(store: FileStore, { purchase }: OpenLink, { fields, file }: ReceivedForm): Promise<Answer> {
  if (fields.decline) return { declines: true, ...Declining.parse(fields) };
  return { quote: quoteFor(purchase.lines).parse(fields), file: file && (await checkedUpload(store, file)) };
}

/** Gives the supplier's file as it was before the answer, and as it is after. */
function recordAnswer(services: Services, { token, purchase: { id } }: OpenLink, answer: Answer) {
  const { db } = services;
  return writeOn(db, id, async () => {
    // An upload takes long enough for the link to end meanwhile.
    const link = found(await openLink(services, token));
    const earlier = ownQuotation(link);
    if (isRepeatedAnswer(link, link.lastQuote, answer)) return { earlier, current: earlier };

    const { data, invitation } = link;
    const { purchase } = await commitChange(services, link, answerInvitation(link, answer));
    if ('quote' in answer) {
      const terms = JSON.stringify(answer.quote);
      await db.query
        .insertInto('sentQuotes')
        .values({ invitationId: invitation.id, terms })
        .onConflict((conflict) => conflict.column('invitationId').doUpdateSet({ terms }))
        .execute();
    }
    return {
      earlier,
      current: ownQuotation({ purchase, data, invitation: itemOf(purchase.invitations, invitation.id) }),
    };
  });
}

/** Records what a supplier sent, or throws why not. Either way only the file that the offer has stays on disk. */
export async function saveAnswer(services: Services, link: OpenLink, form: ReceivedForm): Promise<void> {
  const { fileStore } = services;
  let unused: (SavedContent | undefined)[] = [form.file];
  try {
    const answer = await readAnswer(fileStore, link, form);
    const { earlier, current } = await fileStore.confirmAfter(form.file, recordAnswer(services, link, answer));
    unused = [form.file, earlier].filter((file) => file?.storagePath !== current?.storagePath);
  } finally {
    for (const file of unused) if (file) await fileStore.remove(file.storagePath);
  }
}
