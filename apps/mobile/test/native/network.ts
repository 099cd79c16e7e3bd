import { DeviceEventEmitter, NativeModules } from 'react-native';
import { onReset, phone } from './phone';

const { Request, Response, Headers, AbortController, AbortSignal } = host.web;

const underWay = new Set();

/** Real HTTP, to the test's own server and nowhere else. */
export async function fetch(resource, options) {
  const request = new Request(resource, options);
  phone.calls.push(request.url);
  if (!phone.connected || !request.url.startsWith(`${phone.server}/`)) throw new TypeError('fetch failed');

  const call = new AbortController();
  const signal = options?.signal ?? resource.signal;
  signal?.throwIfAborted();
  signal?.addEventListener('abort', () => call.abort(signal.reason));
  underWay.add(call);
  return host.web.fetch(request, { signal: call.signal });
}

export function dropCalls() {
  for (const call of underWay) call.abort(new TypeError('fetch failed'));
  underWay.clear();
}

Object.assign(globalThis, { fetch, Request, Response, Headers, AbortController, AbortSignal });
onReset(dropCalls);

// With no word on whether the internet is reachable, as on iOS, netinfo's own code would go and ask Google.
const networkState = () => ({ type: phone.connected ? 'wifi' : 'none', isConnected: phone.connected });

Object.assign(NativeModules.RNCNetInfo, { configure: jest.fn(), getCurrentState: async () => networkState() });

export function setConnected(connected) {
  phone.connected = connected;
  if (!connected) dropCalls();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState());
}
