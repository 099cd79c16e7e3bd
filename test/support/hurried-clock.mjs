// Loaded into a served process with `--import`. Its clock is off by CLOCK_OFFSET, its recurring jobs run five times a
// second, and SIGUSR2 moves it on by CLOCK_LEAP.
const { now } = Date;
const { setInterval } = globalThis;
let offset = Number(process.env.CLOCK_OFFSET);

Date.now = () => now() + offset;
globalThis.setInterval = (job, everyMs) => setInterval(job, Math.min(everyMs, 200));
process.on('SIGUSR2', () => (offset += Number(process.env.CLOCK_LEAP)));
