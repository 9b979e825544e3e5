/* The first release, taken from git's history, to write the stores that migrations are tried on. */
import {execFileSync} from 'node:child_process';
import {hash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtemp, rename} from 'node:fs/promises';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {emptyPostgres, runF1c, scratchFolder} from './backend.js';
import {FIRST_RELEASE, ROOT} from './needs.js';

// Inside the checkout, so that its imports find our packages.
const KEPT = join(ROOT, '.cache', 'first-release');

/** The folder of that name, which `fill(folder)` makes once for all test files. */
const keptFolder = async (name, fill) => {
  const folder = join(KEPT, name);
  if (existsSync(folder)) return folder;
  await mkdir(KEPT, {recursive: true});
  const draft = await mkdtemp(`${folder}.`);
  await fill(draft);
  // Another test file may have got there first, with the same thing.
  await rename(draft, folder).catch(() => {});
  return folder;
};

const checkout = () =>
  keptFolder('code', folder => {
    const paths = ['package.json', 'core', 'server'];
    const input = execFileSync('git', ['archive', FIRST_RELEASE, ...paths], {
      cwd: ROOT,
      maxBuffer: Infinity,
    });
    execFileSync('tar', ['-x', '-C', folder], {input});
  });

/** One of the first release's modules, such as `core/frameCodec.js`. */
export const firstReleaseModule = async path => import(pathToFileURL(join(await checkout(), path)));

/** The `program` that `runF1c` and `spawnBackend` take to run the first release. */
export const firstReleaseProgram = async () => [
  process.execPath,
  join(await checkout(), 'server/cli/f1c.js'),
];

const runAll = async (commands, {store, databaseUrl}) => {
  const program = await firstReleaseProgram();
  for (const args of commands) {
    const {code, stderr} = await runF1c([...args, '--store', store], {program, databaseUrl});
    if (code !== 0) throw new Error(stderr);
  }
};

/**
 * A store of the kind under test, as `startTestBackend` takes it, on which the first release ran
 * these commands, such as `['import', path]`. A test that uses it `needs('history')`.
 */
export const firstReleaseStore = async (...commands) => {
  const store = scratchFolder();
  if (process.env.F1C_TEST_DATABASE === 'postgres') {
    const place = {store, databaseUrl: await emptyPostgres()};
    await runAll(commands, place);
    return place;
  }
  const name = `store-${hash('sha1', JSON.stringify(commands))}`;
  await cp(await keptFolder(name, draft => runAll(commands, {store: draft})), store, {
    recursive: true,
  });
  return {store};
};
