import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { ApiError, createApi, withStallTimeout } from '.';
import { freePort } from '../../../dev/free-port';

const TIMED_OUT = { status: 0, code: 'timeout' };
const UNREACHABLE = { status: 0, code: 'unreachable' };

afterEach(() => vi.useRealTimers());
const holdTime = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

async function connectTo(answer) {
  const server = createServer(answer).listen(await freePort(), '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const [url, onOutcome] = [`http://127.0.0.1:${server.address().port}`, vi.fn()];
  return { server, onOutcome, api: createApi({ serverUrl: () => url, token: () => 'token', onOutcome }) };
}

const answering = (status, type, body) => (_, reply) => reply.writeHead(status, { 'content-type': type }).end(body);

function formWithFile() {
  const form = new FormData();
  form.append('file', new Blob(['Quotation']), 'offer.txt');
  return form;
}

test('a write carries the token, the version and its key', async () => {
  const { api, onOutcome } = await connectTo(async (call, reply) => {
    const heard = { url: call.url, headers: call.headers, body: await json(call) };
    answering(200, 'application/json', JSON.stringify(heard))(call, reply);
  });

  expect(await api.requests.decide({ id: 'a/b', version: 3, key: 'once' }, { outcome: 'approved' })).toMatchObject({
    url: '/requests/a%2Fb/decisions',
    headers: { authorization: 'Bearer token', 'idempotency-key': 'once', 'x-requested-with': 'countersign' },
    body: { outcome: 'approved', version: 3 },
  });
  expect(onOutcome.mock.calls).toEqual([[]]);
});

test('a refusal arrives with the server’s own words and fields', async () => {
  const problem = { status: 422, code: 'invalid', errors: [{ path: 'title', message: 'Enter a title' }] };
  const body = JSON.stringify({ ...problem, detail: 'Check it' });
  const { api, onOutcome } = await connectTo(answering(422, 'application/problem+json', body));

  await expect(api.me()).rejects.toMatchObject({ ...problem, message: 'Check it' });
  expect(onOutcome.mock.calls).toEqual([[expect.any(ApiError)]]);
});

test.each([
  ['a proxy’s error page', answering(502, 'text/html', '<h1>Bad gateway</h1>')],
  ['a proxy’s own 401, which must not sign anyone out,', answering(401, 'application/json', '{"error":"denied"}')],
  ['a guest network’s welcome page', answering(200, 'text/html', '<h1>Welcome</h1>')],
  ['a dropped connection', (call) => call.destroy()],
])('%s means that the server was not reached', async (_, answer) => {
  await expect((await connectTo(answer)).api.me()).rejects.toMatchObject(UNREACHABLE);
});

test('a server that is down is unreachable', async () => {
  const { api, server, onOutcome } = await connectTo();
  await once(server.close(), 'close');

  await expect(api.me()).rejects.toMatchObject(UNREACHABLE);
  expect(onOutcome.mock.calls).toMatchObject([[UNREACHABLE]]);
});

test.each([
  ['a call', (api) => api.me()],
  ['an upload', (api) => api.files.upload(formWithFile())],
])('%s that stalls times out after 15 seconds', async (_, send) => {
  const { api, server } = await connectTo();
  const failed = vi.fn();
  holdTime();
  const call = send(api).catch(failed);
  const [heard] = await once(server, 'request');
  await once(heard.resume(), 'end');

  await vi.advanceTimersByTimeAsync(14_900);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  await call;
  expect(failed.mock.calls).toMatchObject([[TIMED_OUT]]);
});

test('an upload may take minutes while it makes progress', async () => {
  holdTime();
  const shares = [];

  const aborted = await withStallTimeout(
    { onProgress: (share) => shares.push(share) },
    async ({ signal, onProgress }) => {
      for (let tenths = 1; tenths <= 10; tenths++) {
        await vi.advanceTimersByTimeAsync(14_000);
        onProgress(tenths / 10);
      }
      return signal.aborted;
    },
  );

  expect([aborted, shares.at(-1), vi.getTimerCount()]).toEqual([false, 1, 0]);
});

test('an upload that its sender cancels is not blamed on the server', async () => {
  const cancel = new AbortController();
  const { api, onOutcome } = await connectTo(() => cancel.abort());

  await expect(api.files.upload(formWithFile(), { signal: cancel.signal })).rejects.not.toBeInstanceOf(ApiError);
  expect(onOutcome).not.toHaveBeenCalled();
});

test('a call that asked for a file is refused in the server’s own words too', async () => {
  const body = JSON.stringify({ status: 429, code: 'too_many_calls', detail: 'Try again in a moment' });
  const { api } = await connectTo(answering(429, 'application/problem+json', body));

  await expect(api.spreadsheets.problemRows('users', 'csv', formWithFile())).rejects.toMatchObject({
    status: 429,
    message: 'Try again in a moment',
  });
});
