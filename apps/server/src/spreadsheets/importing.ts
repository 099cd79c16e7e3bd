import {
  problemAt,
  type ImportChoices,
  type ImportKind,
  type ImportQuery,
  type Person,
  type PreviewedImport,
  type RowOutcome,
} from '@countersign/core';
import { currentStanding } from '../company/standing';
import { announce } from '../notifications/announcements';
import { accepted } from '../platform/http/refused';
import { unpack, unpackInTurns } from '../platform/packing';
import type { Services } from '../services';
import { enterRows, type PackedSheet, type Tally } from './entering';

const LARGE_FILE_BYTES = 256 * 1024;

interface ImportOrder extends Omit<ImportQuery, 'preview'> {
  kind: ImportKind;
  bytes: Uint8Array;
  choices: ImportChoices;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

function resultOf(sheet: PackedSheet, { rows, outcomes, rejected, notes }: Tally, saved = false): PreviewedImport {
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

async function onlyRead(sheet: PackedSheet): Promise<Tally> {
  const rows = await unpack(sheet.rows);
  return {
    rows: rows.flatMap((row) => ('values' in row ? [row.values] : [])),
    outcomes: [],
    notes: [],
    rejected: rows.filter((row) => 'problems' in row),
  };
}

/** The one way in which a file is imported. The actor is null for the server's own command. */
export async function importFile(
  services: Services,
  actor: Person | null,
  order: ImportOrder,
): Promise<PreviewedImport> {
  const { kind, bytes, choices, dryRun, skipProblems, onProgress } = order;
  const { stepDown } = choices;
  const { currency, today, financialYearStartMonth } = await currentStanding(services);
  const reading = {
    ...choices,
    kind,
    bytes,
    currency: order.currency,
    company: { currency, today, financialYearStartMonth },
  };
  const size = { large: bytes.length > LARGE_FILE_BYTES };
  const sheet = accepted(await services.heavyWork.run('readSpreadsheet', reading, size));
  if (kind === 'lines' || sheet.problem) return resultOf(sheet, await onlyRead(sheet));

  let batchesDone = 0;
  const onBatch = onProgress && (() => onProgress(Math.min(++batchesDone / sheet.rows.batches.length, 1)));

  if (dryRun) {
    const { register, tally, batches } = enterRows(
      { services, actor, company: await currentStanding(services) },
      { kind, sheet, stepDown },
    );
    while (!(await batches.next()).done) onBatch?.();
    const result = resultOf(sheet, tally);
    return { ...result, preview: { ...result.preview, stranded: await register.stranded?.() } };
  }

  const { db, mailer, secretKey, publicUrl } = services;
  const saving = { kind, sheet, stepDown, actor, skipProblems, onBatch, secretKey, publicUrl, at: services.now() };
  const { saved, tally, letters } = accepted(await services.heavyWork.run('saveSpreadsheet', saving, size));
  if (saved) announce(db, { type: 'everything' });
  for await (const batch of unpackInTurns(letters)) for (const letter of batch) mailer?.send(letter);
  const { rows, outcomes, rejected, notes } = tally;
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
