import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../support/backend.js';
import {reactNative, readAppFile} from '../support/native.js';
import {ROOT} from '../support/needs.js';

const {dependencies} = JSON.parse(await reactNative('config'));
const hasNativeCode = name =>
  name !== 'react-native' && existsSync(join(ROOT, 'node_modules', name, 'android'));

test('autolinking finds every library with native code, for both phones', () => {
  const wanted = Object.keys(JSON.parse(readAppFile('package.json')).dependencies);
  assert.deepEqual(Object.keys(dependencies), wanted.filter(hasNativeCode));
  for (const {name, platforms} of Object.values(dependencies)) {
    assert.ok(existsSync(platforms.android.sourceDir), name);
    assert.ok(existsSync(platforms.ios.podspecPath), name);
  }
});

for (const platform of ['android', 'ios']) {
  test(`codegen makes the ${platform} glue for every library with a spec`, async () => {
    const output = scratchFolder();
    await reactNative('codegen', `--platform=${platform}`, `--outputPath=${output}`);
    const made = readdirSync(output, {recursive: true}).join('\n');
    const specs = Object.values(dependencies).map(each => each.platforms.android.libraryName);
    assert.deepEqual(
      specs.filter(spec => spec && !made.includes(spec)),
      [],
    );
  });
}
