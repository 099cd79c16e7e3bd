import { startStory } from './stories';

/** Mona owns Marketing, and software above €500 needs Ines or Ivo. None of them has a role beyond Requester. */
export async function startReviews() {
  const company = await startStory();
  const { admin, hire } = company;
  const [mona, ines, ivo] = await Promise.all(
    ['Mona Marketing', 'Ines It', 'Ivo It'].map((name) => hire(name, ['requester'], { department: 'Elsewhere' })),
  );
  const centre = await admin.costCentres.create({ code: 'MKT', name: 'Marketing', ownerId: mona.id, budget: '20000' });
  await admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  const software = await admin.categories.create({ name: 'Software' });
  const terms = { name: 'Software', reviewerIds: [ines.id, ivo.id], categoryId: software.id, above: '500' };
  const rule = await admin.reviewRules.create(terms);
  const licences = { request: { costCentre: 'mkt', categoryId: software.id } };
  return { ...company, mona, ines, ivo, centre, software, rule, licences };
}
