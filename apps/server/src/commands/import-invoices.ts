import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_FILE_BYTES, type AddedInvoices } from '@countersign/core';
import { Command } from 'commander';
import { companyName, currentSnapshot } from '../company/snapshot';
import { InvoiceIntake } from '../features/incoming-invoices/intake';
import { t } from '../platform/english';
import { reasonOf } from '../platform/failure-reason';
import { readSettings } from '../platform/installation/settings';
import { commandLog } from '../platform/installation/stored-data';
import { OperatorError } from '../platform/operator-error';
import { inOtherThreads } from '../platform/workers/threaded';
import type { Services } from '../purchases/services';
import { openInstallation } from '../wiring/installation';
import { clearProgress, say, showProgress } from './terminal';

function* report({ items, added, repeated, problems }: AddedInvoices, dryRun = false) {
  for (const {
    file: { name },
    status,
    findings,
  } of items) {
    if (status === 'recorded' || status === 'dismissed') yield t(`importCommand.invoices.status.${status}`, { name });
    else if (findings.length === 0) yield t('importCommand.invoices.noFinding', { name });
    for (const { message } of findings) yield t('importCommand.invoices.problem', { name, message });
  }
  for (const problem of problems) yield t('importCommand.invoices.problem', problem);
  yield t('importCommand.invoices.summary', { added, repeated, unreadable: problems.length });
  if (dryRun) yield t('importCommand.dryRun');
}

/** A folder stands for the files in it, apart from hidden ones. Anything else is tried as a file. */
async function filesAt(path: string): Promise<string[]> {
  const entries = await readdir(path, { withFileTypes: true }).catch(() => undefined);
  const files = entries?.filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'));
  return files?.map(({ name }) => join(path, name)) ?? [path];
}

async function addFiles(services: Services, given: string[], dryRun?: boolean): Promise<AddedInvoices> {
  const paths = (await Promise.all(given.map(filesAt))).flat();
  const intake = new InvoiceIntake(services, { company: await currentSnapshot(services), dryRun, language: 'en' });
  const unopened = [];
  for (const [index, path] of paths.entries()) {
    showProgress(t('importCommand.importing'), index / paths.length);
    // `end` is inclusive, so a file that is too large is one byte over the limit.
    const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch(reasonOf);
    if (Buffer.isBuffer(bytes)) await intake.add({ name: basename(path), bytes });
    else unopened.push({ name: path, message: bytes });
  }
  const result = await intake.result();
  return { ...result, problems: [...unopened, ...result.problems] };
}

export const importInvoicesCommand = () =>
  new Command('invoices')
    .description(t('importCommand.invoices.description'))
    .argument('<file...>', t('importCommand.invoices.files'))
    .addHelpText('after', t('importCommand.invoices.options'))
    .action(async (paths: string[], _, command: Command) => {
      const { dryRun, json } = command.optsWithGlobals<{ dryRun?: boolean; json?: boolean }>();
      const settings = readSettings(process.env);
      const services: Services = {
        ...(await openInstallation(settings, commandLog())),
        workers: inOtherThreads(settings),
      };
      try {
        if (!(await companyName(services.db)))
          throw new OperatorError(t('importCommand.noCompany', { example: t('setupCommand.example') }));
        const result = await addFiles(services, paths, dryRun).finally(clearProgress);
        // A supplier's text must not be able to send commands to the terminal.
        for (const line of json ? [JSON.stringify(result)] : report(result, dryRun)) say(line.replace(/\p{Cc}/gu, ' '));
        if (result.problems.length > 0) process.exitCode = 1;
      } finally {
        await services.workers.close();
        await services.db.close();
      }
    });
