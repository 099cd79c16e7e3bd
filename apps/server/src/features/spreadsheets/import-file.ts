import {
  problemAt,
  type ImportChoices,
  type ImportKind,
  type ImportQuery,
  type Person,
  type PreviewedImport,
  type RowOutcome,
} from '@countersign/core';
import { announce } from '../../company/announcements';
import { currentSnapshot } from '../../company/snapshot';
import { accepted } from '../../platform/http/refused';
import type { Reader } from '../../platform/messages';
import { unpack, unpackInTurns } from '../../platform/packed-lists';
import type { Services } from '../../purchases/services';
import { checkRows, type PackedSheet, type RowResults } from './import-rows';
import { readSpreadsheet, saveSpreadsheet } from './jobs';

const LARGE_FILE_BYTES = 256 * 1024;

interface ImportJob extends Omit<ImportQuery, 'preview'>, Reader {
  kind: ImportKind;
  /** They move to the thread that reads them, so they must share their buffer with nothing else. */
  bytes: Uint8Array<ArrayBuffer>;
  choices: ImportChoices;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

function resultOf(sheet: PackedSheet, { rows, outcomes, rejected, notes }: RowResults, saved = false): PreviewedImport {
  const { headers, samples, columns, choices, problem } = sheet;
  const count = (wanted: RowOutcome['outcome']) => outcomes.filter(({ outcome }) => outcome === wanted).length;
  rejected.sort((a, b) => a.row - b.row);
  return {
    saved,
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    problems: problem ? [problemAt(sheet, problem)] : rejected.flatMap(({ problems }) => problems),
    notes: [...sheet.notes, ...notes],
    rows,
    preview: { headers, samples, columns, choices, outcomes, rejected },
  };
}

async function unsavedResults(sheet: PackedSheet): Promise<RowResults> {
  const rows = await unpack(sheet.rows);
  return {
    rows: rows.flatMap((row) => ('values' in row ? [row.values] : [])),
    outcomes: [],
    notes: [],
    rejected: rows.filter((row) => 'problems' in row),
  };
}

/** The one way in which a file is imported. The actor is null for the server's own command. */
export async function importFile(services: Services, actor: Person | null, job: ImportJob): Promise<PreviewedImport> {
  const { kind, bytes, choices, dryRun, skipProblems, onProgress, language } = job;
  const { stepDown } = choices;
  const { currency, today, financialYearStartMonth } = await currentSnapshot(services);
  const reading = {
    ...choices,
    kind,
    bytes,
    language,
    currency: job.currency,
    company: { currency, today, financialYearStartMonth },
  };
  const size = { large: bytes.length > LARGE_FILE_BYTES };
  const sheet = accepted(
    await services.workers.run(readSpreadsheet, reading, { ...size, transferList: [bytes.buffer] }),
  );
  if (kind === 'lines' || sheet.problem) return resultOf(sheet, await unsavedResults(sheet));

  let batchesDone = 0;
  const onBatch = onProgress && (() => onProgress(Math.min(++batchesDone / sheet.rows.batches.length, 1)));

  if (dryRun) {
    const { editor, results, batches } = checkRows(
      { services, actor, language, company: await currentSnapshot(services) },
      { kind, sheet, stepDown },
    );
    while (!(await batches.next()).done) onBatch?.();
    const result = resultOf(sheet, results);
    return { ...result, preview: { ...result.preview, stranded: await editor.stranded?.() } };
  }

  const { db, mailer, secretKey, publicUrl } = services;
  const saving = {
    kind,
    sheet,
    stepDown,
    actor,
    language,
    skipProblems,
    onBatch,
    secretKey,
    publicUrl,
    at: services.now(),
  };
  const { saved, results, mails } = accepted(await services.workers.run(saveSpreadsheet, saving, size));
  if (saved) announce(db, { type: 'everything' });
  for await (const batch of unpackInTurns(mails)) for (const mail of batch) mailer?.send(mail);
  const { rows, outcomes, rejected, notes } = results;
  return resultOf(
    sheet,
    {
      rows: await unpack(rows),
      outcomes: await unpack(outcomes),
      rejected: await unpack(rejected),
      notes: await unpack(notes),
    },
    saved,
  );
}
