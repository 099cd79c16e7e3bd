import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import {
  ImportChoices,
  LIST_KINDS,
  MAX_FILE_BYTES,
  type ImportPreview,
  type ImportResult,
  type ListKind,
} from '@countersign/core';
import { fromFieldError } from '@countersign/messages';
import { Argument, Command } from 'commander';
import { companyName } from '../company/snapshot';
import { importFile } from '../features/spreadsheets/import-file';
import { jsonStream } from '../features/spreadsheets/json-stream';
import { t } from '../platform/english';
import { Refused } from '../platform/http/refused';
import { readSettings } from '../platform/installation/settings';
import { commandLog } from '../platform/installation/stored-data';
import { threadedMailer } from '../platform/mail/threaded-mailer';
import { OperatorError, usingSetting } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';
import { importInvoicesCommand } from './import-invoices';
import { clearProgress, say, showProgress } from './terminal';

/** A bank account is entered under someone's name, so that they cannot also confirm it. */
const KINDS = LIST_KINDS.filter((kind) => kind !== 'bank-accounts');

interface Options {
  dryRun?: boolean;
  skipProblems?: boolean;
  json?: boolean;
}

const MAX_PROBLEMS_SHOWN = 50;

const sentence = (text: string) => t('importCommand.sentence', { text });

const optionFor = (choice: PropertyKey = '') => `--${String(choice).replace(/[A-Z]/g, '-$&').toLowerCase()}`;

async function readAtMost(path: string): Promise<Buffer<ArrayBuffer>> {
  // `end` is inclusive, so this reads one byte more than the limit if the file is too large.
  const bytes = await usingSetting(path, () => buffer(createReadStream(path, { end: MAX_FILE_BYTES })));
  if (bytes.length > MAX_FILE_BYTES) throw new OperatorError(sentence(t('refusal.file_too_large')));
  return bytes;
}

function* report(result: ImportResult, { headers, columns, choices }: ImportPreview, { dryRun }: Options) {
  const { saved, created, updated, unchanged, problems, notes } = result;
  const ignored = headers.filter((header) => !Object.values(columns).includes(header));
  if (ignored.length > 0 && ignored.length < headers.length)
    yield t('importCommand.columnsLeftOut', { headers: ignored });
  for (const { code, row, message } of notes)
    yield code === 'total_left_out' ? t('importCommand.keepRow', { message, row: String(row) }) : sentence(message);
  for (const { row, column, message } of problems.slice(0, MAX_PROBLEMS_SHOWN))
    yield column
      ? t('importCommand.cellProblem', { row, column, message })
      : t('importCommand.rowProblem', { row, message });
  if (problems.length > MAX_PROBLEMS_SHOWN) yield t('importCommand.moreProblems');
  for (const { name, options } of choices.filter(({ value }) => value === null))
    yield t('importCommand.choose', { option: optionFor(name), values: options.map(({ value }) => `'${value}'`) });

  yield t('importCommand.summary', { created, updated, unchanged, count: problems.length });
  if (saved) yield problems.length > 0 ? t('importCommand.savedGoodRows') : t('importCommand.saved');
  else yield dryRun ? t('importCommand.dryRun') : t('importCommand.notSaved');
}

export const importCommand = () =>
  new Command('import')
    .description(t('importCommand.help.description'))
    .addArgument(new Argument('<kind>', t('importCommand.help.kind')).choices(KINDS))
    .argument('<file>', t('importCommand.help.file'))
    .option('--dry-run', t('importCommand.help.dryRun'))
    .option('--skip-problems', t('importCommand.help.skipProblems'))
    .option('--columns <json>', t('importCommand.help.columns'))
    .option('--sheet <name>', t('importCommand.help.sheet'))
    .option('--encoding <name>', t('importCommand.help.encoding'))
    .option('--decimal-mark <mark>', t('importCommand.help.decimalMark'))
    .option('--date-order <order>', t('importCommand.help.dateOrder'))
    .option('--budget-year <year>', t('importCommand.help.budgetYear'))
    .option('--keep-rows <rows>', t('importCommand.help.keepRows'))
    .option('--json', t('importCommand.help.json'))
    .addHelpText('after', t('importCommand.help.examples'))
    .addCommand(importInvoicesCommand())
    .action(async (kind: ListKind, path: string, options: Options) => {
      const { data: choices, error } = ImportChoices.safeParse(options);
      if (error)
        throw new OperatorError(
          error.issues
            .map(({ path: [choice], message }) =>
              t('importCommand.invalidOption', { option: optionFor(choice), problem: fromFieldError(message) }),
            )
            .join('\n'),
        );
      const bytes = await readAtMost(path);

      const settings = readSettings(process.env);
      const mailer =
        settings.smtp &&
        threadedMailer(settings.smtp, (reason) => console.error(t('importCommand.mailFailed', { reason })));
      const services = { ...(await openInstallation(settings, commandLog())), mailer };
      try {
        if (!(await companyName(services.db)))
          throw new OperatorError(t('importCommand.noCompany', { example: t('setupCommand.example') }));
        showProgress(t('importCommand.reading'));
        const { preview, ...result } = await importFile(services, null, {
          language: 'en',
          ...options,
          kind,
          bytes,
          choices,
          onProgress: (share) =>
            showProgress(options.dryRun ? t('importCommand.checking') : t('importCommand.importing'), share),
        }).finally(clearProgress);

        if (options.json) await pipeline(jsonStream(result), process.stdout, { end: false });
        const lines = options.json ? [''] : report(result, preview, options);
        for (const line of lines) say(line);
        if (result.problems.length > 0) process.exitCode = 1;
      } catch (failure) {
        throw failure instanceof Refused ? new OperatorError(sentence(t(failure.refusal.message))) : failure;
      } finally {
        await mailer?.close({ waitForLimit: true });
        await services.db.close();
      }
    });
