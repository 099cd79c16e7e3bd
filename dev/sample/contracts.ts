import type { World } from './plot';

/** The first contract that is not due yet is left to end. Those that are due wait for an answer. */
export async function letOneEnd({ as, administratorId }: World): Promise<void> {
  const [next] = (await (await as(administratorId)).reports.renewals({ status: 'upcoming' })).items;
  if (!next?.people[0]) return;
  const { requests } = await as(next.people[0].id);
  await requests.letEnd(await requests.get(next.id), { comment: 'These seats are no longer used.' });
}
