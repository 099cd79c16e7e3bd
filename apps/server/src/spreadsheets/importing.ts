import {
  problemAt,
  type ColumnChoices,
  type ImportKind,
  type ImportQuery,
  type Person,
  type PreviewedImport,
  type RowOutcome,
} from '@countersign/core';
import { administer } from '../company/administration';
import { currentStanding } from '../company/standing';
import { accepted } from '../platform/http/refused';
import type { Services } from '../services';
import { enterRows, type Tally } from './entering';
import { unpack, type PackedSheet } from './jobs';

const LARGE_FILE_BYTES = 256 * 1024;

interface ImportOrder extends Omit<ImportQuery, 'preview'> {
  kind: ImportKind;
  bytes: Uint8Array;
  columns?: ColumnChoices;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Leaves the transaction, which undoes the rows that were saved before the first problem showed. */
class NothingSaved extends Error {
  constructor(readonly tally: Tally) {
    super('The file has problems');
  }
}

function resultOf(sheet: PackedSheet, { rows, outcomes, rejected }: Tally, saved = false): PreviewedImport {
  const { headers, samples, columns, problem } = sheet;
  const count = (wanted: RowOutcome['outcome']) => outcomes.filter(({ outcome }) => outcome === wanted).length;
  rejected.sort((a, b) => a.row - b.row);
  return {
    saved,
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    problems: problem ? [problemAt(sheet, problem)] : rejected.flatMap(({ problems }) => problems),
    rows,
    preview: { headers, samples, columns, outcomes, rejected },
  };
}

function onlyRead({ batches }: PackedSheet): Tally {
  const rows = batches.flatMap(unpack);
  return {
    rows: rows.flatMap((row) => ('values' in row ? [row.values] : [])),
    outcomes: [],
    rejected: rows.filter((row) => 'problems' in row),
  };
}

/** The one way in which a file is imported. The actor is null for the server's own command. */
export async function importFile(
  services: Services,
  actor: Person | null,
  order: ImportOrder,
): Promise<PreviewedImport> {
  const { kind, bytes, columns, dryRun, skipProblems, onProgress } = order;
  const { currency } = await currentStanding(services);
  const size = { large: bytes.length > LARGE_FILE_BYTES };
  const sheet = accepted(await services.heavyWork.run('readSpreadsheet', { kind, bytes, columns, currency }, size));
  if (kind === 'lines' || sheet.problem) return resultOf(sheet, onlyRead(sheet));

  let batchesDone = 0;
  const advance = () => onProgress?.(Math.min(++batchesDone / sheet.batches.length, 1));

  if (dryRun) {
    const { tally, batches } = enterRows({ services, actor, company: await currentStanding(services) }, kind, sheet);
    while (!(await batches.next()).done) advance();
    return resultOf(sheet, tally);
  }

  try {
    const saved = await administer(services, actor && { person: actor }, async (administration) => {
      const { register, tally, batches } = enterRows(administration, kind, sheet);
      const stopped = () => tally.rejected.length > 0 && !skipProblems;
      for await (const edits of batches) {
        if (edits.length > 0 && !stopped()) await register.save(administration, edits);
        advance();
      }
      if (stopped()) throw new NothingSaved(tally);
      return tally;
    });
    return resultOf(sheet, saved, true);
  } catch (failure) {
    if (failure instanceof NothingSaved) return resultOf(sheet, failure.tally);
    throw failure;
  }
}
