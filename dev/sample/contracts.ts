import type { World } from './plot';

/** The oldest contract is left to end, and any others that are due wait for an answer. */
export async function letOneEnd({ as, administratorId }: World): Promise<void> {
  const [oldest] = (await (await as(administratorId)).reports.renewals()).items;
  if (!oldest?.people[0]) return;
  const { requests } = await as(oldest.people[0].id);
  await requests.letEnd(await requests.get(oldest.id), { comment: 'These seats are no longer used.' });
}
