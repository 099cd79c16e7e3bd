import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { filesIn } from './native/files';
import { phone } from './native/phone';
import { company, launchAs, openRequest, signOut } from './support/app';
import { control, seeNo, sheetsClosed, tap } from './support/interactions';

const described = ({ name, content }) => `${name}: ${content.subarray(0, 5).toString()}`;

test('the order prints, the dossier is shared, and signing out leaves neither on the phone', async () => {
  const request = await company.approved();
  await launchAs(company.buyer);
  await openRequest(request);

  await tap('More actions');
  await tap(/^Purchase order/);
  await tap('Preview and print');
  await waitFor(() => expect(phone.printed.map(described)).toEqual([`Purchase order ${request.number}.pdf: %PDF-`]));
  await control('Preview and print', 'button', { busy: false });
  await seeNo(/could not be printed/);
  await tap('Close');
  await sheetsClosed();

  await tap('More actions');
  await tap(/^Dossier/);
  await tap('Share');
  await waitFor(() => expect(phone.shared.map(described)).toEqual([`Dossier ${request.number}.pdf: %PDF-`]));
  await tap('Close');
  await sheetsClosed();

  expect(filesIn(Paths.cache)).toHaveLength(2);
  await signOut();
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
});
