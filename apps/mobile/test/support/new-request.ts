import { screen, waitFor } from '@testing-library/react-native';
import { phone } from '../native/phone';
import { company } from './app';
import { pickDay, see, sheetsClosed, tap, type } from './interactions';

export const QUOTATION = { name: 'Ölçü 100% #1.pdf', content: host.SAMPLES.pdf };

/** Fills in a new request, and leaves it unsent. */
export async function writeRequest(title) {
  await tap('New request');
  await type('Title', title);
  await pickDay('Needed by', company.day(20));
  await type('Cost centre', 'WS');
  await type('Justification', 'The old ones slip');
  await tap('Add line');
  await type('Description', 'Vice');
  await type('Quantity', '3');
  await type('Estimated unit price', '250');
  await tap('Save line');
  await sheetsClosed();
}

/** Opens the sheet of sources with `button`, and makes that choice in the system's picker. */
export async function attach(button, source, choice) {
  phone.choice = choice;
  await tap(button);
  await tap(source);
  await sheetsClosed();
}

/** A file has a Remove button for as long as it is on its way. */
export async function uploaded(name) {
  await see(name);
  await waitFor(() => expect(screen.queryAllByLabelText(`Remove ${name}`).length).toBe(0));
}
