import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {cpSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {before, describe, test} from 'node:test';
import {promisify} from 'node:util';
import {scratchFolder, spawnBackend} from '../support/backend.js';
import {untilCarsMove} from '../support/demo.js';
import {ROOT} from '../support/needs.js';

const NOT_A_SOURCE = /^(node_modules|\.git|\.cache|Pods|\.gradle)$/;
// A test's own settings must not turn an installed program into a part of the test run.
const env = {...process.env, NODE_TEST_CONTEXT: undefined, npm_config_prefer_offline: 'true'};
const runIn = (cwd, program, ...args) => promisify(execFile)(program, args, {cwd, env});

/** A new repository with one commit: the checkout's files as they are now. */
const commitCheckout = async () => {
  const folder = scratchFolder();
  cpSync(ROOT, folder, {recursive: true, filter: path => !NOT_A_SOURCE.test(basename(path))});
  const settings = ['user.name=f1c', 'user.email=f1c@example.com', 'commit.gpgsign=false'];
  const git = (...args) => runIn(folder, 'git', ...settings.flatMap(each => ['-c', each]), ...args);
  await git('init');
  await git('add', '.');
  await git('commit', '--quiet', '--message=Release');
  return folder;
};

const packedFrom = async repository => {
  const [clone, out] = [scratchFolder(), scratchFolder()];
  await runIn(clone, 'git', 'clone', repository, '.');
  await runIn(clone, 'npm', 'pack', '--pack-destination', out);
  return join(out, readdirSync(out)[0]);
};

const SOURCES = {'npm pack': packedFrom, 'a git URL': repository => `git+file://${repository}`};

describe('the package', {concurrency: true}, () => {
  let repository;
  before(async () => (repository = await commitCheckout()));

  for (const [name, sourceOf] of Object.entries(SOURCES)) {
    describe(`installed from ${name}`, {concurrency: false}, () => {
      const project = scratchFolder();
      const home = join(project, 'node_modules/formula-one-companion');
      const filesIn = folder => readdirSync(join(home, folder), {recursive: true});
      before(async () => {
        await runIn(project, 'npm', 'install', '--prefix', project, await sourceOf(repository));
      });

      test('has all that its modules import, and no tests or phone libraries', async () => {
        const modules = filesIn('server').filter(file => /(?<!Worker|f1c)\.js$/.test(file));
        assert.ok(modules.includes('backend.js'));
        assert.equal(filesIn('systemd').length, 3);
        assert.ok(!modules.some(file => file.endsWith('.test.js')));
        assert.ok(!readdirSync(join(project, 'node_modules')).includes('react-native'));
        const imports = modules.map(file => `import './server/${file}';`).join('');
        await runIn(home, process.execPath, '--input-type=module', '--eval', imports);
      });

      test('f1c demo runs the race and serves the preview', async t => {
        const program = [join(project, 'node_modules/.bin/f1c')];
        const args = ['demo', '--store', scratchFolder()];
        const demo = await spawnBackend(args, {program, cwd: project});
        t.after(() => demo.stop());
        assert.equal((await untilCarsMove(demo)).cars.length, 22);

        const page = await demo.request('/');
        assert.equal(page.url, `${demo.url}/preview/`);
        const [, script] = /<script[^>]* src="([^"]+)"/.exec(await page.text());
        assert.ok(filesIn('app/preview/dist').some(file => file.endsWith('.ttf')));
        assert.match(await (await fetch(new URL(script, page.url))).text(), /No session running/);
        assert.equal(demo.output.stderr, '');
      });
    });
  }
});
