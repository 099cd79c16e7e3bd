import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { company, launchAs, openRequest } from './support/app';
import { control, field, pressBack, see, sheetsClosed, tap, type } from './support/interactions';

test('a question lies over its sheet inside the app, and Discard uncovers the screen', async () => {
  await launchAs(company.requester);
  await tap('New request');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tap('Add line');
  await type('Description', 'Anvil');
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();

  if (Platform.OS === 'android') {
    await pressBack();
    await see('Discard what you entered?');
    await pressBack();
    expect(await field('Description')).toHaveDisplayValue('Anvil');
  }

  await tap('Go back');
  await see('Discard what you entered?');
  expect(screen.queryAllByRole('button')).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType('Modal')).toHaveLength(0);
  await tap('Discard');
  await sheetsClosed();
  expect(await control('Submit')).toBeVisible();
});

test('the second tap of a double tap decides nothing, even if it reaches the sheet’s button', async () => {
  const request = await company.submitted();
  await launchAs(company.head);
  await openRequest(request);
  const touch = { nativeEvent: { pageX: 320, pageY: 800 } };
  fireEvent.press(await control('Pre-approve', 'button', { disabled: false }), touch);
  expect(screen.queryByText('Pre-approve this request?')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Pre-approve' }), touch);

  await tap('Go back');
  await sheetsClosed();
  await tap('Reject');
  await type(/^Comment/, 'Not this year');
  await tap('Reject');
  await sheetsClosed();
  expect(await company.head.requests.get(request.id)).toMatchObject({ stage: 'pre_approval', status: 'rejected' });
});
