import {
  bookingsIn,
  statementsIn,
  type Booking,
  type StatedFile,
  type Statement,
  type StatementSummary,
} from '@countersign/core';
import type { Message } from '@countersign/messages';
import { msg } from '../../platform/messages';
import type { NamedFile } from '../../platform/named-file';
import { problemOf, Unreadable } from '../invoice-reading/unreadable';
import { collect, isXml, type XmlRules } from '../invoice-reading/xml/collect';
import { pathTree } from '../invoice-reading/xml/path-table';
import { filesInZip, isZip } from '../invoice-reading/zip';
import { CAMT } from './camt';

export interface ReadStatements {
  statements: StatementSummary[];
  bookings: Booking[];
  /** The files of a ZIP that could not be read. */
  leftOut: { name: string; problem: Message }[];
}

/** Over all the files of a ZIP. */
const MOST_TRANSACTIONS = 50_000;

const TREE = pathTree(CAMT);

const tooMuch = () => msg('statementFile.tooMuch');

const RULES: XmlRules = {
  maxRecords: 10 * MOST_TRANSACTIONS,
  problems: {
    damaged: (line) => msg('statementFile.damaged', { line }),
    encoding: (encoding) => msg('statementFile.encoding', { encoding }),
    doctype: () => msg('statementFile.doctype'),
    tooDeep: () => msg('statementFile.noStatement'),
    tooManyEntries: tooMuch,
  },
};

function statementsInXml(bytes: Buffer): Statement[] {
  if (bytes.length === 0) throw new Unreadable(msg('invoiceFile.empty'));
  if (!isXml(bytes)) throw new Unreadable(msg('statementFile.otherType'));
  const stated = collect(bytes, RULES, () => TREE);
  const statements = statementsIn(stated as StatedFile);
  if (statements.length === 0) throw new Unreadable(msg('statementFile.noStatement'));
  return statements;
}

/** Throws `Unreadable` unless it finds a statement. */
export async function readStatements(file: NamedFile): Promise<ReadStatements> {
  const files = isZip(file)
    ? await filesInZip(file.bytes)
    : [{ name: file.name, unpack: () => Promise.resolve(file.bytes) }];
  const statements: Statement[] = [];
  const leftOut: ReadStatements['leftOut'] = [];
  let transactions = 0;
  for (const { name, unpack } of files) {
    const read = await unpack().then(statementsInXml).catch(problemOf);
    if ('problem' in read) leftOut.push({ name, ...read });
    else
      for (const statement of read) {
        statements.push(statement);
        transactions += statement.unreadable;
        for (const { stated } of statement.entries) transactions += stated.details.length || 1;
      }
    if (transactions > MOST_TRANSACTIONS) throw new Unreadable(tooMuch());
  }
  if (statements.length === 0) throw new Unreadable(leftOut[0]?.problem ?? msg('statementFile.noStatement'));
  return {
    statements: statements.map((each) => ({ ...each, entries: undefined })),
    bookings: bookingsIn(statements),
    leftOut,
  };
}
