import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../support/backend.js';
import {reactNative, readAppFile} from '../support/native.js';
import {ROOT} from '../support/needs.js';

const IOS_ONLY = ['@react-native-community/blur'];

const {dependencies} = JSON.parse(await reactNative('config'));
const hasNativeCode = name =>
  name !== 'react-native' && existsSync(join(ROOT, 'node_modules', name, 'android'));

test('autolinking finds every library with native code, on each phone that uses it', () => {
  const wanted = Object.keys(JSON.parse(readAppFile('package.json')).dependencies);
  assert.deepEqual(Object.keys(dependencies).sort(), wanted.filter(hasNativeCode).sort());
  for (const {name, platforms} of Object.values(dependencies)) {
    if (IOS_ONLY.includes(name)) assert.equal(platforms.android, null);
    else assert.ok(existsSync(platforms.android.sourceDir), name);
    assert.ok(existsSync(platforms.ios.podspecPath), name);
  }
});

test('no library that is linked on Android needs JitPack, which the build leaves out', () => {
  for (const {name, platforms} of Object.values(dependencies).filter(
    each => each.platforms.android,
  )) {
    const {sourceDir} = platforms.android;
    const file = readdirSync(sourceDir).find(each => each.startsWith('build.gradle'));
    const script = readFileSync(join(sourceDir, file), 'utf8');
    assert.doesNotMatch(script, /jitpack|["']com\.github\./i, name);
  }
});

for (const platform of ['android', 'ios']) {
  test(`codegen makes the ${platform} glue for every library with a spec`, async () => {
    const output = scratchFolder();
    await reactNative('codegen', `--platform=${platform}`, `--outputPath=${output}`);
    const made = readdirSync(output, {recursive: true}).join('\n');
    const specs = Object.values(dependencies).map(each => each.platforms.android?.libraryName);
    assert.deepEqual(
      specs.filter(spec => spec && !made.includes(spec)),
      [],
    );
  });
}
