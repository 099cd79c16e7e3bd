import { sendReminders } from '../../apps/server/src/features/reminders/send-reminders';

export async function roundOf(services, { state = 'sent' } = {}) {
  const mails = [];
  const underWay = [];
  const send = (mail) => (mails.push(mail), { state });
  await sendReminders({ ...services, mailer: { send, deliver: send } }, (mail) => underWay.push(mail.send()));
  await Promise.all(underWay);
  return mails;
}

/** By first name, the lines of each mail that is sent so many days on. */
export async function mailsAfter({ passDays, services }, days) {
  await passDays(days);
  const linesOf = ({ heading, items }) =>
    items.map(({ label, note }) => [heading, label.replace(/^PR-\S+ · /, ''), note].join(' | '));
  const mails = await roundOf(services);
  return Object.fromEntries(mails.map(({ to, sections }) => [to.name.split(' ')[0], sections.flatMap(linesOf)]));
}
