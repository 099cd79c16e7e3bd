import { caseless, financialYearOf, toDecimal, type CostCentre, type RequestContent } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Row } from '../platform/database/tables';
import type { CompanySnapshot } from './snapshot';

export const budgetYear = ({ today, financialYearStartMonth }: CompanySnapshot) =>
  financialYearOf(today, financialYearStartMonth);

export function withBudgets(db: Database, company: CompanySnapshot, year = budgetYear(company)) {
  return db.query
    .selectFrom('costCentres')
    .leftJoin('budgets', (join) => join.onRef('costCentreId', '=', 'id').on('year', '=', year))
    .selectAll('costCentres')
    .select('amount as budget');
}

export function toCostCentre(
  row: Row<'costCentres'> & { budget: number | null },
  company: CompanySnapshot,
  year = budgetYear(company),
): CostCentre {
  const { currency, reviewers } = company;
  const { id, code, name, department, ownerId, version } = row;
  const owner = (ownerId && reviewers.get(ownerId)) || null;
  const budget = row.budget === null ? null : toDecimal({ minor: row.budget, currency });
  return { id, code, name, department, ownerId, owner, year, budget, active: row.active === 1, version };
}

const centreByKey = prepared((query, codeKey: Given<string>) =>
  query.selectFrom('costCentres').selectAll().where('codeKey', '=', codeKey),
);
const anyCentre = prepared((query) => query.selectFrom('costCentres').select('id').limit(1));

const findByCode = async (db: Database, code: string) => (await centreByKey(db, caseless(code)))[0];

export async function lookUpCostCentre(db: Database, code: string): Promise<RequestContent['costCentres']> {
  const match = await findByCode(db, code);
  const any = match ?? (await anyCentre(db))[0];
  return { listed: any !== undefined, activeCode: match?.active ? match.code : undefined };
}
