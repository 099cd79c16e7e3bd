import { setTimeout as sleep } from 'node:timers/promises';
import { startMailCatcher } from '../../dev/mail-catcher';

/** Polls until the probe gives something. The limit only ends a wait for what will never come. */
export async function eventually(what, probe) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await sleep(10)) {
    const found = await probe();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

export async function openMailbox() {
  const all = [];
  const catcher = await startMailCatcher((mail) => all.push(mail));
  const to = (address) => all.filter((mail) => mail.to === address);
  const waitFor = (address, matches = () => true) =>
    eventually(`a mail to ${address}`, () => to(address).find(matches));
  return { ...catcher, all, to, waitFor };
}
