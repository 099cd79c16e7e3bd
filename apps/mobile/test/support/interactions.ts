import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { listenersTo, phone } from '../native/phone';

/** Only the topmost sheet is a dialog. */
const dialog = () => screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === 'dialog')[0];

/** What a finger can reach: the topmost sheet, or else the screen. */
export function inReach() {
  const front = dialog();
  return front ? within(front) : screen;
}

/** A failed `getBy` prints the whole tree, which is too slow to do at every look. */
function find(what, query) {
  function look() {
    const found = query(inReach());
    if (!found) throw new Error('Not yet');
    return found;
  }
  function onTimeout(error) {
    const words = inReach().queryAllByText(/./);
    error.message += `: ${what}. In reach: ${words.map(({ children }) => children.join('')).join(' | ')}`;
    return error;
  }
  return waitFor(look, { onTimeout });
}

export const see = (text) => find(text, (area) => area.queryAllByText(text)[0]);
export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
export const sheetsClosed = () => waitFor(() => expect(dialog()?.props['aria-label']).toBeUndefined());
export const field = (label) => find(label, (area) => area.queryByLabelText(label));

export const control = (name, role = 'button', state = {}) =>
  find(`${role} ${name}`, (area) => area.queryByRole(role, { name, ...state }));

export async function tap(name, role = 'button') {
  const ready = { disabled: false, busy: false };
  await control(name, role, ready);
  // The screen may have been redrawn since it was found, and a press on what is gone does nothing.
  const target = inReach().queryByRole(role, { name, ...ready });
  return target ? fireEvent.press(target) : tap(name, role);
}

export async function type(label, text) {
  await userEvent.paste(await field(label), text);
}

/** Returns the properties that the system's calendar was opened with. */
export async function pickDay(label, day) {
  await tap(label);
  const calendar = Platform.OS === 'ios' ? screen.getByTestId('calendar').props : phone.calendar;
  await act(async () => calendar.onValueChange({}, parseISO(day)));
  if (Platform.OS === 'ios') await tap('Done');
  return calendar;
}

/** Android gives its Back button to the newest listener that takes it. */
export function pressBack() {
  return act(async () => void listenersTo('hardwareBackPress').findLast((listener) => listener()));
}

export function pullToRefresh() {
  const list = screen.UNSAFE_root.findAll(({ type, props }) => type === 'RCTScrollView' && props.refreshControl).at(-1);
  return act(async () => list.props.refreshControl.props.onRefresh());
}
