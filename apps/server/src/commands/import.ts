import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import {
  formatNumber,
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
import { longJson } from '../features/spreadsheets/long-json';
import { Refused } from '../platform/http/refused';
import { readSettings } from '../platform/installation/settings';
import { commandLog } from '../platform/installation/stored-data';
import { threadedMailer } from '../platform/mail/threaded';
import { t } from '../platform/messages';
import { OperatorError, usingSetting } from '../platform/operator-error';
import { openInstallation } from '../wiring/installation';
import { SETUP_EXAMPLE } from './setup';
import { clearProgress, say, showProgress } from './terminal';

interface Options {
  dryRun?: boolean;
  skipProblems?: boolean;
  json?: boolean;
}

const EXAMPLES = `
Examples:
  countersign import users staff.xlsx --dry-run
  countersign import suppliers vendors.csv --columns '{"name": "Creditor"}'
  countersign import cost-centres plan.xlsx --sheet Budgets
  countersign import exchange-rates eurofxref.zip --json

The exit code is 1 when there are problems.`;

const MOST_PROBLEMS_SHOWN = 50;

const counted = (count: number) => formatNumber(String(count));

const optionFor = (choice: PropertyKey = '') => `--${String(choice).replace(/[A-Z]/g, '-$&').toLowerCase()}`;

async function readAtMost(path: string): Promise<Buffer> {
  // `end` is inclusive, so a file that is too large shows itself by one byte.
  const bytes = await usingSetting(path, () => buffer(createReadStream(path, { end: MAX_FILE_BYTES })));
  if (bytes.length > MAX_FILE_BYTES) throw new OperatorError(`${t('refusal.file_too_large')}.`);
  return bytes;
}

function* report(result: ImportResult, { headers, columns, choices }: ImportPreview, { dryRun }: Options) {
  const { saved, created, updated, unchanged, problems, notes } = result;
  const ignored = headers.filter((header) => !Object.values(columns).includes(header));
  if (ignored.length > 0 && ignored.length < headers.length) yield `Columns left out: ${ignored.join(', ')}.`;
  for (const { code, row, message } of notes)
    yield code === 'total_left_out' ? `${message}. To keep it, add --keep-rows ${String(row)}.` : `${message}.`;
  for (const { row, column, message } of problems.slice(0, MOST_PROBLEMS_SHOWN))
    yield `Row ${row}${column ? `, ${column}` : ''}: ${message}.`;
  if (problems.length > MOST_PROBLEMS_SHOWN) yield 'Add --json to see the other problems.';
  for (const { name, options } of choices.filter(({ value }) => value === null))
    yield `Choose with ${optionFor(name)}: ${options.map(({ value }) => `'${value}'`).join(' or ')}.`;

  const problemCount = `${counted(problems.length)} problem${problems.length === 1 ? '' : 's'}`;
  yield `${counted(created)} new, ${counted(updated)} updated, ${counted(unchanged)} unchanged, ${problemCount}.`;
  if (saved) yield problems.length > 0 ? 'Saved, without the rows that have problems.' : 'Saved.';
  else yield dryRun ? 'Nothing was saved, because this is a dry run.' : 'Nothing was saved.';
}

export const importList = new Command('import')
  .description('add or update people, suppliers, cost centres or exchange rates from a spreadsheet')
  .addArgument(new Argument('<kind>', 'what the file lists').choices(LIST_KINDS))
  .argument('<file>', 'a CSV or XLSX file, or a ZIP of CSV files')
  .option('--dry-run', 'check the file and count the changes, but save nothing')
  .option('--skip-problems', 'save the good rows even if others have problems')
  .option('--columns <json>', 'match fields to headers that are not recognised')
  .option('--sheet <name>', 'the sheet of a workbook, or the file in a ZIP')
  .option('--encoding <name>', 'for text that is not Unicode, such as windows-1250')
  .option('--decimal-mark <mark>', 'a point or a comma, for numbers like 1,234')
  .option('--date-order <order>', 'day-first or month-first, for dates like 01/02/2027')
  .option('--budget-year <year>', 'the year in which the budgets’ financial year starts')
  .option('--keep-rows <rows>', 'keep these rows although they look like totals, such as 5,9')
  .option('--json', 'print the result as JSON')
  .addHelpText('after', EXAMPLES)
  .action(async (kind: ListKind, path: string, options: Options) => {
    const { data: choices, error } = ImportChoices.safeParse(options);
    if (error)
      throw new OperatorError(
        error.issues
          .map(({ path: [choice], message }) => `${optionFor(choice)}: ${t(fromFieldError(message))}.`)
          .join('\n'),
      );
    const bytes = await readAtMost(path);

    const settings = readSettings(process.env);
    const mailer =
      settings.smtp && threadedMailer(settings.smtp, (reason) => console.error(`A mail could not be sent: ${reason}`));
    const services = { ...(await openInstallation(settings, commandLog())), mailer };
    try {
      if (!(await companyName(services.db)))
        throw new OperatorError(`This installation is empty. Create the company first:\n\n  ${SETUP_EXAMPLE}`);
      showProgress('Reading the file');
      const { preview, ...result } = await importFile(services, null, {
        ...options,
        kind,
        bytes,
        choices,
        onProgress: (share) => showProgress(options.dryRun ? 'Checking' : 'Importing', share),
      }).finally(clearProgress);

      if (options.json) await pipeline(longJson(result), process.stdout, { end: false });
      const lines = options.json ? [''] : report(result, preview, options);
      for (const line of lines) say(line);
      if (result.problems.length > 0) process.exitCode = 1;
    } catch (failure) {
      throw failure instanceof Refused ? new OperatorError(`${failure.message}.`) : failure;
    } finally {
      await mailer?.close({ waitForLimit: true });
      await services.db.close();
    }
  });
