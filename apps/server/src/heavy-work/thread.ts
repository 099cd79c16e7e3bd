import { pino } from 'pino';
import { workerData } from 'piscina';
import { connect, type Location } from '../platform/database/connect';
import { inThisThread, type JobInput, type JobName } from './jobs';

const work = inThisThread(await connect(workerData as Location, pino({ level: 'warn' })));

export default function runJob<Name extends JobName>({ name, input }: { name: Name; input: JobInput<Name> }) {
  return work.run(name, input);
}
