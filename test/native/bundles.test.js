import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {before, describe, test} from 'node:test';
import {scratchFolder} from '../support/backend.js';
import {reactNative, runInApp} from '../support/native.js';
import {ROOT} from '../support/needs.js';

const SYSTEM = {linux: 'linux64', darwin: 'osx', win32: 'win64'}[process.platform];
const HERMESC = join(ROOT, `node_modules/hermes-compiler/hermesc/${SYSTEM}-bin/hermesc`);
const NOT_FOR_PHONES = /^(server|test|app\/(preview|test))\/|^app\/.*\.web\.js$|react-native-web\//;

for (const platform of ['android', 'ios']) {
  describe(`the release bundle for ${platform}`, () => {
    const bundle = join(scratchFolder(), 'main.js');

    before(() =>
      reactNative(
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        // As in a release build, where Hermes does the shrinking.
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundle}`,
        `--sourcemap-output=${bundle}.map`,
      ),
    );

    test('compiles to Hermes bytecode', async () => {
      await runInApp(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
      assert.ok(statSync(`${bundle}.hbc`).size > 1_000_000);
    });

    test("holds the phone's modules, and none of the preview, the tests or the backend", () => {
      const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
      const files = sources.map(source => relative(ROOT, source));
      assert.ok(files.includes('app/src/services/push/notifier.js'));
      assert.deepEqual(
        files.filter(file => NOT_FOR_PHONES.test(file)),
        [],
      );
    });
  });
}
