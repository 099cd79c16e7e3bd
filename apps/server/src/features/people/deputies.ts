import {
  actingName,
  checkDelegation,
  checkLoosening,
  checkManagesDeputies,
  coveredRoles,
  coversReviews,
  deputyLoosening,
  invalid,
  readsEverything,
  type Delegation,
  type DelegationInput,
  type DelegationView,
  type DeputySchedule,
  type Person,
} from '@countersign/core';
import type { Audited } from '../../company/audit-log';
import type { Caller } from '../../company/caller';
import { findUser, toPerson } from '../../company/people';
import { bit } from '../../platform/database/tables';
import { enforce, found, Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg, translatorFor } from '../../platform/messages';
import type { Administration } from '../administration/administer';

export function toDelegationView(delegation: Delegation, schedule: DeputySchedule): DelegationView {
  const { from, to } = delegation;
  const people = { fromUserId: from.id, from: actingName(from), toUserId: to.id, to: actingName(to) };
  return {
    ...delegation,
    ...people,
    roles: coveredRoles(delegation),
    coversReviews: coversReviews(delegation, schedule),
  };
}

const involves = ({ from, to }: Delegation, userId: string) => from.id === userId || to.id === userId;

const isSeenBy = (person: Person, delegation: Delegation) => readsEverything(person) || involves(delegation, person.id);

/** Those in force or planned that the caller may see, or only one person's. */
export function listDelegations({ person, company }: Caller, userId?: string): DelegationView[] {
  return company.delegations
    .filter((each) => each.endsOn >= company.today && isSeenBy(person, each) && (!userId || involves(each, userId)))
    .map((delegation) => toDelegationView(delegation, company));
}

function audited({ id, from, to, startsOn, endsOn, lendsAuthority }: Delegation, ended: boolean): Audited {
  const terms = { deputy: to.name, startsOn, endsOn, lendsAuthority };
  const about = { subject: 'delegation', subjectId: id, subjectName: from.name } as const;
  return { ...about, before: ended ? terms : null, after: ended ? { ...terms, deputy: null } : terms };
}

/** Mails the absent person and the deputy, except the one who made the change. */
function mailBoth({ services, actor, company }: Administration, delegation: Delegation, ended: boolean): void {
  const { from, to, startsOn, endsOn, lendsAuthority } = delegation;
  const params = { deputy: to.name, absent: from.name, startsOn, endsOn };
  const heading = msg(ended ? 'deputyMail.endedHeading' : 'deputyMail.heading', params);
  const sentence = ended
    ? msg('deputyMail.ended', params)
    : msg(lendsAuthority ? 'deputyMail.withLentAuthority' : 'deputyMail.withOwnAuthority', params);
  for (const person of [from, to].filter(({ id }) => id !== actor?.id)) {
    const t = translatorFor(person, company);
    services.db.afterCommit(() =>
      services.mailer?.send({
        to: { name: person.name, email: person.email },
        locale: t.locale,
        subject: t(heading),
        sender: company.name,
        heading: t(heading),
        paragraphs: [t(sentence)],
        link: { label: t('deputyMail.open'), url: `${services.publicUrl}/app/` },
        footnote: actor ? t('deputyMail.changedBy', { name: actor.name }) : t('deputyMail.changedOnServer'),
      }),
    );
  }
}

export async function delegate(
  administration: Administration,
  actor: Person,
  input: DelegationInput,
): Promise<Delegation> {
  const { services, company, loosenedControls } = administration;
  const { db } = services;
  const { fromUserId = actor.id, toUserId, startsOn, endsOn, lendsAuthority = false } = input;
  async function named(path: string, id: string): Promise<Person> {
    const user = await findUser(db, 'id', id);
    if (!user) throw new Refused(invalid(path, msg('companyEdit.choosePerson')));
    return toPerson(user);
  }

  const terms = { id: newId(), startsOn, endsOn, lendsAuthority };
  const delegation = { ...terms, from: await named('fromUserId', fromUserId), to: await named('toUserId', toUserId) };
  const loosening = deputyLoosening(delegation, actor, company);
  enforce(checkDelegation(actor, delegation, company) ?? checkLoosening(actor, loosening, company));
  if (loosening) loosenedControls.push(loosening.announcement);
  await db.query
    .insertInto('delegations')
    .values({ ...terms, fromUserId, toUserId, lendsAuthority: bit(lendsAuthority) })
    .execute();
  await administration.audit(audited(delegation, false));
  mailBoth(administration, delegation, false);
  return delegation;
}

async function remove({ services, audit }: Administration, delegation: Delegation): Promise<void> {
  await services.db.query.deleteFrom('delegations').where('id', '=', delegation.id).execute();
  await audit(audited(delegation, true));
}

export async function endDelegation(administration: Administration, actor: Person, id: string): Promise<void> {
  const delegation = found(administration.company.delegations.find((each) => each.id === id && isSeenBy(actor, each)));
  enforce(checkManagesDeputies(actor, delegation.from.id));
  await remove(administration, delegation);
  mailBoth(administration, delegation, true);
}

export async function endDelegationsOf(administration: Administration, leaverIds: readonly string[]): Promise<void> {
  for (const delegation of administration.company.delegations)
    if (leaverIds.some((id) => involves(delegation, id))) await remove(administration, delegation);
}
