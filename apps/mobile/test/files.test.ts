import { ApiError } from '@countersign/client';
import { MAX_FILE_BYTES, refuse } from '@countersign/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { transfers } from '@/device/transfers';
import { showMessage } from '@/i18n';
import { contentOf, filesIn } from './native/files';
import { setConnected } from './native/network';
import { phone } from './native/phone';
import { company, launchAs } from './support/app';
import { control, inReach, see, sheetsClosed, tap } from './support/interactions';
import { attach, QUOTATION, uploaded } from './support/new-request';

const onServer = async () => (await company.requester.files.list()).items;

beforeEach(async () => {
  await launchAs(company.requester);
  await tap('Files');
  await see('No files yet');
});

test('a document whose upload fails is sent by Retry, and can then be shared, downloaded twice and deleted', async () => {
  await attach('Upload', 'Pick a file', null);
  await attach('Upload', 'Pick a file', [
    { ...QUOTATION, name: 'Catalogue.pdf', size: MAX_FILE_BYTES + 1 },
    { ...QUOTATION, name: 'Setup.exe' },
  ]);
  await see(/Catalogue\.pdf: .*25 MB.*Setup\.exe: /);
  expect(phone.calls).not.toContain(`${company.url}/files`);

  await tap('Upload');
  setConnected(false);
  phone.choice = [QUOTATION];
  await tap('Pick a file');
  await see('Upload failed');
  setConnected(true);
  await tap(`Retry ${QUOTATION.name}`);
  await uploaded(QUOTATION.name);

  await tap(QUOTATION.name);
  await tap('Share');
  await sheetsClosed();
  expect(phone.shared).toEqual([{ name: expect.stringMatching(/^Ölçü.*\.pdf$/), content: QUOTATION.content }]);

  const folder = new Directory(Paths.document, 'Chosen');
  folder.create();
  for (const choice of [folder, null, folder]) {
    phone.choice = choice;
    await tap(QUOTATION.name);
    await tap('Download');
    await sheetsClosed();
  }
  expect(filesIn(folder).map(contentOf)).toEqual([QUOTATION.content, QUOTATION.content]);

  await tap(QUOTATION.name);
  await tap('Delete');
  await see('Delete this file?');
  await tap('Delete');
  await see('No files yet');
  expect(await onServer()).toEqual([]);
});

test('an upload that meets a limit says which', async () => {
  const upload = jest.spyOn(transfers, 'upload');
  for (const code of ['too_many_calls', 'daily_upload_limit'])
    upload.mockRejectedValueOnce(new ApiError({ status: 429, code, detail: showMessage(refuse(code).message) }));

  await attach('Upload', 'Pick a file', [QUOTATION]);
  await see(/Upload failed.*too much under way/);
  await tap(`Retry ${QUOTATION.name}`);
  await see(/Upload failed.*500 MB in 24 hours/);
  upload.mockRestore();
});

test('photos from the library and the camera are shrunk, never enlarged, and can be previewed', async () => {
  await attach('Upload', 'Choose a photo', [
    { width: 8000, height: 6000, fileName: 'Pallet.HEIC' },
    { width: 640, height: 480, fileName: 'Label.png' },
  ]);
  for (const button of ['Close', 'Take the photo']) {
    await tap('Upload');
    await tap('Take photo');
    await control('Take the photo');
    await tap(button);
    await sheetsClosed();
  }
  await waitFor(async () => expect(await onServer()).toHaveLength(3));
  expect(phone.savedImages).toEqual([
    { width: 2000, height: 1500, format: 'jpeg' },
    { width: 640, height: 480, format: 'png' },
    { width: 1500, height: 2000, format: 'jpeg' },
  ]);

  await uploaded('Pallet.jpg');
  await tap('Pallet.jpg');
  await tap('Preview');
  const { source } = (await waitFor(() => inReach().UNSAFE_getByType('Image'))).props;
  expect(contentOf(new File(source.uri))).toEqual(host.SAMPLES.jpg);
  await tap('Close');
  await sheetsClosed();
});

test('with the camera and photos denied, a file can still be picked', async () => {
  Object.assign(phone.allows, { camera: false, photos: false });
  await attach('Upload', 'Take photo');
  await see(/The camera is off .* You can still pick a file/);
  await attach('Upload', 'Choose a photo');
  await see('Your photos cannot be opened. You can still pick a file.');

  await attach('Upload', 'Pick a file', [QUOTATION]);
  await uploaded(QUOTATION.name);
  expect(screen.queryByText(/You can still pick/)).toBeNull();
  expect(await onServer()).toMatchObject([{ name: QUOTATION.name }]);
});
