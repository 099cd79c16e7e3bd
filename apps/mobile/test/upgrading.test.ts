import { File, Paths } from 'expo-file-system';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { updateApp } from './native/files';
import { company, launchAs } from './support/app';
import { see, tap } from './support/interactions';
import { QUOTATION } from './support/new-request';

/** Where and how release 0.1.0 stored a draft. Phones have this, so it must not follow changes to the app. */
async function storeOldDraft(author) {
  const { name, content } = QUOTATION;
  const copy = new File(Paths.document, 'drafts', 'old-file');
  copy.create({ intermediates: true });
  copy.write(content);
  const draft = {
    id: 'old-draft-0123456789abcd',
    savedAt: Date.now(),
    values: {
      title: 'Pillar drill',
      neededBy: company.day(20),
      costCentre: 'WS',
      currency: 'EUR',
      justification: 'The old one wobbles',
      lines: [{ description: 'Drill', quantity: '2', unit: 'pcs', estUnitPrice: '250' }],
    },
    files: [{ id: 'old-file', uri: 'file:///gone', name, mimeType: 'application/pdf', sizeBytes: content.length }],
  };
  await new SQLiteStorage('countersign.db').setItem(`draft/${author.id}/${draft.id}`, JSON.stringify(draft));
}

test('a draft that 0.1.0 stored is still there after the update, and is sent with its attachment', async () => {
  await storeOldDraft(company.requester);
  updateApp();
  await launchAs(company.requester);
  await tap(/Pillar drill/);
  await see(QUOTATION.name);
  await tap('Submit');
  await see('Timeline');

  const [{ id }] = (await company.requester.requests.list()).items;
  expect(await company.requester.requests.get(id)).toMatchObject({
    estimatedTotal: '500.00',
    files: [{ name: QUOTATION.name, sizeBytes: QUOTATION.content.length }],
  });
});
