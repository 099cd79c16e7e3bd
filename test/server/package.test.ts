import { mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import server from '../../apps/server/package.json';
import root from '../../package.json';
import { CHECKOUT, run, tryInstalled } from '../support/package';
import { testOnce } from '../support/databases';

const read = (...path) => readFile(join(CHECKOUT, ...path), 'utf8');

testOnce('the package depends on exactly what the server’s bundle leaves out', async () => {
  const external = /external: \[(.*?)\]/s.exec(await read('apps/server/build.ts'))[1].match(/(?<=')[\w@][^']*(?=')/g);
  const built = (await readdir(join(CHECKOUT, 'apps/server/dist'))).filter((name) => name.endsWith('.js'));
  const code = (await Promise.all(built.map((name) => read('apps/server/dist', name)))).join().replace(/\\?\n/g, '');
  const required = Array.from(code.matchAll(/createRequire\d*\(import\.meta\.url\)\("(.+?)"\)/g), ([, name]) => name);
  const needed = [...external, ...required];

  expect(root.dependencies).toStrictEqual(Object.fromEntries(needed.map((name) => [name, server.dependencies[name]])));
  expect(root.version).toBe(server.version);
});

testOnce('the tarball holds only built files, and serves everything with only its dependencies', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'countersign-package-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await run(process.execPath, ['scripts/licences.mjs'], { cwd: CHECKOUT });
  await run('npm', ['pack', '--silent', '--ignore-scripts', '--pack-destination', folder], { cwd: CHECKOUT });
  await run('tar', ['-xzf', `countersign-${root.version}.tgz`], { cwd: folder });

  const unpacked = join(folder, 'package');
  const shipped =
    /^(apps(\/(server|mobile|console)(\/dist.*)?)?|apps\/server\/assets.*|docs.*|dist.*|README\.md|package\.json)$/;
  expect((await readdir(unpacked, { recursive: true })).filter((path) => !shipped.test(path))).toEqual([]);
  for (const built of ['apps/server/dist', 'apps/mobile/dist', 'apps/console/dist']) {
    const list = async (base) =>
      (await readdir(join(base, built), { recursive: true })).filter((name) => name !== '.made-from').sort();
    expect(await list(unpacked)).toEqual(await list(CHECKOUT));
  }
  const licences = await readFile(join(unpacked, 'dist/third-party-licences.txt'), 'utf8');
  for (const name of ['fastify', 'kysely', 'react-native-web', '@mantine/core'])
    expect(licences).toContain(`\n${name} `);

  for (const name of Object.keys(root.dependencies)) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(join(CHECKOUT, 'node_modules', name), link);
  }
  await tryInstalled(join(unpacked, root.bin.countersign), folder);
});
