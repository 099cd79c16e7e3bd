import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { smtpMailer } from '../../../../../dev/same-thread-mailer';
import { refusal, startSmtpMock } from '../../../../../test/support/smtp-mock';

const WORDS = { subject: 'Hello', sender: 'Us', heading: 'Hello', paragraphs: [], footnote: '' };
const SENT = { state: 'sent' };

/** Moves the clock on, and lets both ends of every connection say all that they have to say in each second. */
async function pass(seconds, done = () => false) {
  for (let second = 0; second < seconds && !done(); second++) {
    for (let turn = 0; turn < 150; turn++) await nextTurn();
    vi.advanceTimersByTime(1000);
  }
}

/** A mailer and a mail server on a clock that the test moves. A rule gives an error, or a promise to make it wait. */
async function start(settings = {}) {
  const rules = {};
  const seen = { offered: [], taken: [], greetings: new Set(), mostConnections: 0, problems: [], reports: [] };
  const ask = async (rule, ...args) => rules[rule]?.(...args);
  const { url, server } = await startSmtpMock({
    onConnect(_session, done) {
      seen.mostConnections = Math.max(seen.mostConnections, server.connections.size);
      void ask('connect').then(done);
    },
    onMailFrom(_from, { hostNameAppearsAs }, done) {
      seen.greetings.add(hostNameAppearsAs);
      void ask('sender').then(done);
    },
    onRcptTo: ({ address }, _session, done) => void ask('recipient', address).then(done),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0].address;
      stream.resume().on('end', async () => {
        seen.offered.push(to);
        const error = await ask('message', to);
        if (!error) seen.taken.push({ to, at: performance.now() });
        done(error);
      });
    },
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance'] });
  const mailer = smtpMailer({ from: 'us@firm.test', ...settings, url: url + (settings.query ?? '') }, (reason) =>
    seen.reports.push(reason),
  );
  mailer.watch((problem) => seen.problems.push(problem));
  onTestFinished(async () => {
    let closed = false;
    void mailer.close().then(() => (closed = true));
    await pass(60, () => closed);
    vi.useRealTimers();
  });

  /** Gives an object that is filled with the outcome once there is one. */
  function post(name, { code, ...options } = {}) {
    const outcome = {};
    void mailer
      .deliver({ ...WORDS, code, to: { name, email: `${name}@firm.test` } }, options)
      .then((known) => Object.assign(outcome, known));
    return outcome;
  }
  const postMany = (count) => Array.from({ length: count }, (_, index) => post(`person${index}`));
  const dropConnections = () => server.connections.forEach((connection) => connection.close());
  return { rules, seen, mailer, dropConnections, post, postMany, postCode: (name) => post(name, { code: '12345678' }) };
}

const never = () => new Promise(() => undefined);
const after = (seconds) => () => new Promise((resolve) => setTimeout(resolve, seconds * 1000));
const statesOf = (outcomes) => [...new Set(outcomes.map(({ state }) => state))];
const allSettled = (outcomes) => () => outcomes.every(({ state }) => state);

function perMinute(limit, error) {
  const times = [];
  return () => {
    if (times.filter((at) => at > performance.now() - 60_000).length >= limit) return error;
    times.push(performance.now());
  };
}
const TOO_FAST = refusal(421, '4.4.2 Message submission rate for this client has exceeded the configured limit');

test('under Microsoft’s limits nothing is refused, and codes pass a queue of 100 at once', async () => {
  const { rules, seen, post, postMany, postCode } = await start({ mailsPerMinute: 30 });
  rules.sender = perMinute(30, TOO_FAST);
  const queue = postMany(100);
  await pass(20);
  expect(seen.taken).toHaveLength(24);

  const order = post('supplier', { urgent: true });
  const codes = [...'abcdef'].map(postCode);
  await pass(5);
  expect(statesOf(codes)).toEqual(['sent']);
  await pass(70);
  expect(order).toEqual(SENT);

  await pass(300, allSettled(queue));
  expect(statesOf(queue)).toEqual(['sent']);
  expect(seen).toMatchObject({ mostConnections: 3, reports: [] });
});

test.each([
  ['sender', TOO_FAST],
  ['recipient', refusal(451, 'Try again later')],
  ['message', refusal(452, '4.7.0 Throttled')],
])(
  'a limit that nobody stated is learnt from 4xx answers to the %s, and a long queue outlasts it',
  async (rule, error) => {
    const { rules, seen, postMany, postCode } = await start();
    rules[rule] = perMinute(6, error);
    const queue = postMany(60);
    for (let minute = 0; minute < 5; minute++) {
      await pass(minute === 0 ? 130 : 67);
      const code = postCode('kim');
      await pass(3);
      expect(code).toEqual(SENT);
    }

    await pass(1200, allSettled(queue));
    expect(statesOf(queue)).toEqual(['sent']);
    expect(seen.taken).toHaveLength(65);
    expect(seen.taken.at(-1).at - seen.taken[0].at).toBeGreaterThan(11 * 60_000);
    expect(seen.reports.length).toBeLessThan(35);
    expect(seen.problems.filter(Boolean)).toEqual([]);
  },
);

test('connections that hang after the message hold up no code, show as failing, and are given ten minutes', async () => {
  const { rules, seen, postMany, postCode } = await start();
  rules.message = never;
  const [first, second, third] = postMany(3);
  const hungCode = postCode('lee');
  await pass(35);
  expect(seen.problems.at(-1)).toMatch(/no answer for 3\d seconds/);

  delete rules.message;
  const code = postCode('kim');
  await pass(4);
  expect([code.state, hungCode.state]).toEqual(['sent', 'unconfirmed']);
  expect(seen.problems).not.toContain(null);

  await pass(555);
  expect([first, second]).toEqual([{}, {}]);
  await pass(60);
  expect([first, second, third].map(({ state }) => state)).toEqual(['unconfirmed', 'unconfirmed', 'sent']);
  expect(seen.offered).toHaveLength(5);
  expect(seen.problems.at(-1)).toBeNull();
  expect(seen.mostConnections).toBe(3);
});

test.each(['connect', 'sender', 'recipient'])(
  'a code that hangs at the %s is sent on a new connection',
  async (rule) => {
    const { rules, seen, postMany, postCode } = await start();
    rules[rule] = never;
    const queue = postMany(5);
    const code = postCode('kim');
    await pass(3);
    delete rules[rule];
    await pass(14);
    expect(code).toEqual(SENT);
    expect(seen.problems[0]).toMatch(/no answer for 10 seconds/);
    await pass(70);
    expect(statesOf(queue)).toEqual(['sent']);
    expect(seen.offered).toHaveLength(6);
  },
);

test('an answer 12 seconds after the message is waited for, and a connection that drops instead is not tried again', async () => {
  const { rules, seen, post, postCode, dropConnections } = await start();
  rules.message = after(12);
  const slow = [post('supplier', { urgent: true, once: true }), postCode('kim')];
  await pass(20);
  expect(slow).toEqual([SENT, SENT]);
  expect(seen.reports).toEqual([]);

  rules.message = never;
  const dropped = post('lee');
  await pass(3);
  dropConnections();
  await pass(60);
  expect(dropped.state).toBe('unconfirmed');
  expect(seen.offered).toHaveLength(3);
});

test('a bad or busy address fails alone, and holds nobody up', async () => {
  const { rules, seen, post, postMany } = await start();
  rules.recipient = (to) => {
    if (to.startsWith('person')) return refusal(550, `5.1.1 <${to}>: User unknown in relay recipient table`);
    if (to.startsWith('sender')) return refusal(550, `<${to}>: Mailbox unavailable`);
    if (to.startsWith('busy')) return refusal(450, 'Mailbox busy');
  };
  const busy = post('busy');
  const bad = [...postMany(8), post('sender')];
  const good = post('kim');
  await pass(15);
  expect([statesOf(bad), good, busy]).toEqual([['failed'], SENT, {}]);
  await pass(700, allSettled([busy]));
  expect(busy).toMatchObject({ state: 'failed', reason: expect.stringContaining('Mailbox busy') });
  expect(seen.problems).toEqual([null]);
});

test.each([
  [1, 'recipient', refusal(554, '5.7.1 Relay access denied')],
  [1, 'message', refusal(554, '5.2.252 SendAsDenied')],
  [5, 'message', refusal(554, 'No')],
])('mail is failing after %i refusals of the %s with “%s”', async (count, rule, error) => {
  const { rules, seen, postMany } = await start();
  rules[rule] = () => error;
  const queue = postMany(count);
  await pass(20, allSettled(queue));
  expect(seen.problems).toEqual([expect.stringContaining(error.message)]);
});

test('a queue is given up once the mail server has taken nothing for ten minutes', async () => {
  const { rules, seen, postMany } = await start();
  rules.connect = () => refusal(421, 'Down for repairs');
  const queue = postMany(200);
  await pass(590);
  expect(statesOf(queue)).toEqual([undefined]);
  await pass(50);
  expect(statesOf(queue)).toEqual(['failed']);
  expect(seen.reports.length).toBeLessThan(60);
});

test('closing sends what waits for as long as the mail server takes it, and gives every other mail its outcome', async () => {
  const { rules, seen, mailer, postMany } = await start();
  rules.message = () => (seen.offered.length <= 6 ? after(7)() : never());
  const queue = postMany(9);
  const closed = vi.fn();
  void mailer.close().then(closed);
  await pass(25);
  expect(closed).not.toHaveBeenCalled();
  await pass(15);
  expect(closed).toHaveBeenCalled();
  expect(queue.map(({ state }) => state)).toEqual([...Array(6).fill('sent'), 'unconfirmed', 'unconfirmed', 'failed']);
  expect(seen.reports[0]).toContain('3 unsent');
});

test('closing cuts a long pause short, and a command also waits for the per-minute limit', async () => {
  const { rules, mailer, post, postMany } = await start({ mailsPerMinute: 5 });
  rules.recipient = () => refusal(451, 'Later');
  const putOff = post('kim');
  await pass(55);
  delete rules.recipient;
  void mailer.close({ waitForLimit: true });
  await pass(4);
  expect(putOff).toEqual(SENT);

  const queue = postMany(6);
  void mailer.close({ waitForLimit: true });
  await pass(70);
  expect(statesOf(queue)).toEqual(['sent']);
});

test.each([
  [{ publicHost: 'purchasing.firm.test' }, 'purchasing.firm.test'],
  [{ publicHost: 'localhost' }, 'firm.test'],
  [{ publicHost: '127.0.0.1', from: 'Us <us@mail.firm.test>' }, 'mail.firm.test'],
  [{ publicHost: 'purchasing.firm.test', query: '?name=out.firm.test' }, 'out.firm.test'],
])('with %o the mail server is greeted as %s', async (settings, name) => {
  const { seen, post } = await start(settings);
  await pass(5, allSettled([post('kim')]));
  expect([...seen.greetings]).toEqual([name]);
});
