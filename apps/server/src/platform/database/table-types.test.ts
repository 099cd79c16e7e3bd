import { join } from 'node:path';
import ts from 'typescript';
import { expect } from 'vitest';
import { testOnce } from '../../../../../test/support/databases';
import { MIGRATIONS } from './migrations';
import { outlineOf } from './migrations/outline';

const mapped = (entries, change) => Object.fromEntries([...entries].map(([name, value]) => [name, change(value)]));

/** The columns of `Tables` as the compiler sees them: `text` or `number`, with `?` if it may be null. */
function declaredColumns() {
  const path = join(import.meta.dirname, 'tables/index.ts');
  const program = ts.createProgram([path], { strict: true, module: ts.ModuleKind.Preserve, types: [] });
  const checker = program.getTypeChecker();
  const exported = checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(path)));
  const membersOf = (type) => type.getProperties().map((each) => [each.name, checker.getTypeOfSymbol(each)]);

  function describe(column) {
    // Kysely's `Generated` wraps the type that is read.
    const type = new Map(membersOf(column)).get('__select__') ?? column;
    const is = (other) => checker.isTypeAssignableTo(type.getNonNullableType(), other);
    const kinds = [is(checker.getStringType()) && 'text', is(checker.getNumberType()) && 'number'];
    return kinds.filter(Boolean).join() + (checker.isTypeAssignableTo(checker.getNullType(), type) ? '?' : '');
  }

  const tables = checker.getDeclaredTypeOfSymbol(exported.find(({ name }) => name === 'Tables'));
  return mapped(membersOf(tables), (table) => mapped(membersOf(table), describe));
}

testOnce('the table types have the tables, columns, kinds and nulls that the migrations make', async () => {
  const { tables } = await outlineOf(MIGRATIONS);
  const describe = (column) => column.split(' ')[0].replace(/bit|serial/, 'number');
  expect(declaredColumns()).toEqual({
    ...mapped(tables, ({ columns }) => mapped(Object.entries(columns), describe)),
    // The outline has only the names of the search tables, since backups leave them out.
    requestSearchTexts: { seq: 'number', text: 'text' },
  });
});
