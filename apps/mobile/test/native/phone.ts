import { EventEmitter } from 'node:events';

const asNew = () => ({
  /** The only server that the network leads to. */
  server: '',
  connected: true,
  calls: [],
  appState: 'active',
  launchLink: null,
  builtFor: undefined,
  keychain: new Map(),
  folder: 'file:///mock/document/first-install/',
  allows: { camera: true, photos: true, notifications: true },
  /** What the person does in the system's browser. Returns the address that they are sent back to. */
  browse: async () => null,
  /** What the person chooses in the next picker. Null closes it. */
  choice: null,
  calendar: null,
  savedImages: [],
  shared: [],
  printed: [],
  alerts: [],
  tappedAlert: null,
  backgroundTasks: new Set(),
});

/** What the native modules share, and a test sets and reads. It outlives the app, as a phone does. */
export const phone = asNew();

const events = new EventEmitter().setMaxListeners(0);
const cleaners = [];

export function listen(event, listener) {
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

export const announce = (event, detail) => events.emit(event, detail);
export const listenersTo = (event) => events.listeners(event);
export const onReset = (clean) => cleaners.push(clean);

export async function resetPhone() {
  Object.assign(phone, asNew());
  for (const clean of cleaners) await clean();
}

export async function permission(kind) {
  const granted = phone.allows[kind];
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
}
