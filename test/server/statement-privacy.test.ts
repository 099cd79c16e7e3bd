import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ibanOf } from '../support/bank-files';
import { statements } from '../support/bank-statements';
import { debitOf, statementForm } from '../support/camt';
import { zip } from '../support/sample-files';
import { serveCompany } from '../support/served';
import { outcome } from '../support/stories';

