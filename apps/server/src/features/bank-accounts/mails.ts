import {
  holds,
  mayConfirmAccount,
  shortIban,
  whyNobodyConfirms,
  type AccountStatus,
  type Person,
  type Supplier,
  type SupplierAccount,
} from '@countersign/core';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor, type Translator } from '../../platform/messages';
import type { EditContext } from '../administration/administer';

const MAX_LISTED = 50;

export interface AccountNews {
  supplier: Supplier;
  account: SupplierAccount;
  /** For a new account: the one that it took the place of, and the addresses that the supplier has lost lately. */
  replaced?: SupplierAccount;
  formerAddresses?: readonly string[];
}

type NewStatus = Exclude<AccountStatus, 'replaced'>;
type MailContext = EditContext & { actor: Person };

function describe(
  t: Translator,
  { supplier, account, replaced, formerAddresses = [] }: AccountNews,
  roleHolders: readonly Person[],
) {
  const about = { supplier: supplier.name, iban: shortIban(account.iban), holder: account.holder };
  const sentences = [
    replaced
      ? t('accountMail.replacing', { ...about, former: shortIban(replaced.iban) })
      : t('accountMail.account', about),
  ];
  if (account.comment) sentences.push(t('accountMail.reason', { reason: account.comment }));
  if (account.status !== 'waiting') return sentences.join(' ');

  if (formerAddresses.length > 0) sentences.push(t('accountMail.newAddress'));
  else if (!supplier.email) sentences.push(t('accountMail.notTold'));
  const stuck = whyNobodyConfirms(account, roleHolders);
  return [...sentences, ...(stuck ? [t(stuck)] : [])].join(' ');
}

/** One mail for each person, however many accounts an import entered. Finance hears even of its own entries. */
export function* staffMails(
  { actor, company, services }: MailContext,
  status: NewStatus,
  news: readonly AccountNews[],
): Generator<Mail> {
  for (const person of company.roleHolders) {
    const confirms = ({ account }: AccountNews) => status === 'waiting' && mayConfirmAccount(person, account);
    const entered = ({ account }: AccountNews) => person.id !== actor.id && account.enteredByIds.includes(person.id);
    const theirs = holds(person, 'finance') ? news : news.filter((each) => confirms(each) || entered(each));
    if (theirs.length === 0) continue;

    const t = translatorFor(person, company);
    const isAsked = theirs.every(confirms);
    const heading = t(`accountMail.heading.${isAsked ? 'toConfirm' : status}`, { count: theirs.length });
    yield {
      to: { name: person.name, email: person.email },
      locale: t.locale,
      subject: heading,
      sender: company.name,
      heading,
      paragraphs: [
        t(`accountMail.lead.${status}`, { name: actor.name }),
        ...theirs.slice(0, MAX_LISTED).map((each) => describe(t, each, company.roleHolders)),
        ...(theirs.length > MAX_LISTED ? [t('accountMail.more')] : []),
      ],
      link: { label: t('accountMail.open'), url: `${services.publicUrl}/${isAsked ? 'app' : 'console'}/bank-accounts` },
      footnote: t('accountMail.footnote'),
    };
  }
}

/** It has no reply address, since an objection must not go to whoever entered the account. */
export function* supplierMails(context: MailContext, news: readonly AccountNews[]): Generator<Mail> {
  const company = context.company.name;
  for (const { supplier, account, formerAddresses = [] } of news) {
    const t = translatorFor(supplier, context.company);
    const heading = t('accountMail.supplier.heading', { company });
    const about = { company, supplier: supplier.name, iban: shortIban(account.iban), holder: account.holder };
    for (const email of new Set([supplier.email ?? [], formerAddresses].flat()))
      yield {
        to: { name: supplier.name, email },
        locale: t.locale,
        subject: heading,
        sender: company,
        heading,
        paragraphs: [
          t('accountMail.supplier.entered', about),
          t('accountMail.supplier.ifRight'),
          t('accountMail.supplier.ifWrong', { company }),
        ],
        footnote: t('accountMail.supplier.footnote'),
      };
  }
}
