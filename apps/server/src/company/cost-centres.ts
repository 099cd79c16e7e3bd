import {
  caseless,
  checkAmount,
  financialYearOf,
  money,
  refuse,
  toDecimal,
  type CostCentre,
  type CostCentreChange,
  type CostCentreInput,
  type CostCentreQuery,
  type Page,
  type RequestContent,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import type { Administration } from './administration';
import { checkVersion, listed, listedColumns, toListedPage } from './records';
import type { Standing } from './standing';

const budgetYear = ({ today, financialYearStartMonth }: Standing) => financialYearOf(today, financialYearStartMonth);

function withBudgets(db: Database, company: Standing) {
  return db.query
    .selectFrom('costCentres')
    .leftJoin('budgets', (join) => join.onRef('costCentreId', '=', 'id').on('year', '=', budgetYear(company)))
    .selectAll('costCentres')
    .select('amount as budget');
}

function toCostCentre(row: Row<'costCentres'> & { budget: number | null }, { currency }: Standing): CostCentre {
  const { id, code, name, department, version } = row;
  const budget = row.budget === null ? null : toDecimal({ minor: row.budget, currency });
  return { id, code, name, department, budget, active: row.active === 1, version };
}

async function loadCostCentre({ services, company }: Administration, id: string): Promise<CostCentre> {
  return toCostCentre(found(await withBudgets(services.db, company).where('id', '=', id).executeTakeFirst()), company);
}

export async function listCostCentres(
  db: Database,
  company: Standing,
  query: CostCentreQuery,
): Promise<Page<CostCentre>> {
  return toListedPage(await withBudgets(db, company).$call(listed(query)).execute(), query, (row) =>
    toCostCentre(row, company),
  );
}

const findByCode = (db: Database, code: string) =>
  db.query.selectFrom('costCentres').selectAll().where('codeKey', '=', caseless(code)).executeTakeFirst();

export async function lookUpCostCentre(db: Database, code: string): Promise<RequestContent['costCentres']> {
  const match = await findByCode(db, code);
  const any = match ?? (await db.query.selectFrom('costCentres').select('id').limit(1).executeTakeFirst());
  return { listed: any !== undefined, activeCode: match?.active ? match.code : undefined };
}

async function save(
  administration: Administration,
  before: CostCentre | null,
  wanted: CostCentre,
): Promise<CostCentre> {
  const { services, company, audit } = administration;
  const { query } = services.db;
  const { id, code, name, department, budget } = wanted;
  enforce(checkAmount('budget', budget ?? '0', company.currency));
  const holder = await findByCode(services.db, code);
  if (holder && holder.id !== id)
    enforce(refuse('already_exists', { path: 'code', message: `${holder.name} already has this code` }));

  const row = { ...listedColumns(wanted, [code, name]), code, codeKey: caseless(code), department };
  await query
    .insertInto('costCentres')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  const thisYear = { costCentreId: id, year: budgetYear(company) };
  await query
    .deleteFrom('budgets')
    .where((eb) => eb.and(thisYear))
    .execute();
  if (budget !== null)
    await query
      .insertInto('budgets')
      .values({ ...thisYear, amount: money(budget, company.currency).minor })
      .execute();

  const after = await loadCostCentre(administration, id);
  await audit({ subject: 'cost_centre', subjectId: id, subjectName: `${code} ${name}`, before, after });
  return after;
}

export function createCostCentre(administration: Administration, input: CostCentreInput): Promise<CostCentre> {
  return save(administration, null, {
    id: newId(),
    department: null,
    budget: null,
    active: true,
    version: 1,
    ...input,
  });
}

export async function changeCostCentre(
  administration: Administration,
  id: string,
  change: CostCentreChange,
): Promise<CostCentre> {
  const before = await loadCostCentre(administration, id);
  enforce(checkVersion(before, change));
  return save(administration, before, { ...before, ...change, version: before.version + 1 });
}
