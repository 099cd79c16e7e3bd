import { palette, RADII, TOUCH_AREA, TYPE_SCALE } from '@countersign/design';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { company, launch, launchAs, linkTo, openLink, openRequest } from './support/app';
import { control, pressBack, see, sheetsClosed, tap, type } from './support/interactions';

const page = () => screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === 'main').at(-1);

test('12. Theme: dark applies at once through the classes, and is kept after a restart', async () => {
  await launchAs(company.requester);
  await openLink(linkTo('theme'));
  await tap('Light', 'radio');
  expect(page()).toHaveStyle({ flexGrow: 1, backgroundColor: palette('light').page });

  for (const choice of ['Dark', 'Teal', 'Large']) await tap(choice, 'radio');
  const colours = palette('dark', 'teal');
  expect(page()).toHaveStyle({ backgroundColor: colours.page });

  launch();
  expect(await see('Waiting for me')).toHaveStyle({ color: colours.ink, fontSize: TYPE_SCALE.section.large[0] });
  expect(page()).toHaveStyle({ backgroundColor: colours.page });
  expect(await control('New request')).toHaveStyle({ minHeight: TOUCH_AREA });

  await tap('New request');
  expect(await control('Add line')).toHaveStyle({ borderColor: colours.ink, borderRadius: RADII.card, padding: 8 });
});

test('every screen that needs no request opens by its link', async () => {
  await launchAs(company.admin);
  const screens = {
    requests: 'No requests yet',
    notifications: 'No notifications yet',
    profile: 'ada@aldergate.test',
    company: 'Rita Requester',
    files: 'No files yet',
    sessions: 'Test handset',
    theme: 'Accent colour',
  };
  for (const [path, text] of Object.entries(screens)) {
    await openLink(linkTo(path));
    expect(await see(text)).toBeVisible();
  }
});

if (Platform.OS === 'android') {
  test('Back closes a sheet, then asks before dropping what was typed', async () => {
    const request = await company.preApproved();
    await launchAs(company.buyer);
    await openRequest(request);
    await tap('Add offer');
    await type('Amount', '900');
    await tap('Supplier');
    await pressBack();
    await sheetsClosed();

    await pressBack();
    await tap('Discard');
    await sheetsClosed();
    await see('Timeline');
    await pressBack();
    await see('Waiting for me');
  });
}
