import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {test} from 'node:test';
import {XMLParser} from 'fast-xml-parser';
import {APP, FONTS, readAppFile} from '../support/native.js';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''});
const readXml = path => parser.parse(readAppFile(join(MAIN, path)), true);
const matchesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

const {manifest} = readXml('AndroidManifest.xml');
const resources = readdirSync(join(APP, MAIN, 'res'), {recursive: true})
  .filter(path => path.endsWith('.xml'))
  .map(path => join('res', path));

test('every path in the Gradle files exists in the workspace', () => {
  for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
    const paths = matchesIn(readAppFile(file), /["'](\.\.\/[^"']+)["']/g);
    assert.ok(paths.length > 0);
    for (const path of paths) {
      assert.ok(
        existsSync(join(APP, dirname(file), path.replace('%OS-BIN%', 'linux64-bin'))),
        path,
      );
    }
  }
});

test('the manifest asks only for the network and what alerts need', () => {
  const asked = manifest['uses-permission']
    .filter(permission => permission['tools:node'] !== 'remove')
    .map(permission => permission['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('nothing is backed up or carried to another phone', () => {
  assert.equal(manifest.application['android:allowBackup'], 'false');
  assert.equal(manifest.application['android:dataExtractionRules'], '@xml/no_backup');
  const rules = readXml('res/xml/no_backup.xml')['data-extraction-rules'];
  assert.ok(rules['device-transfer'].exclude.some(({domain}) => domain === 'database'));
});

test('every resource that is named exists, the icons of the app and its alerts too', () => {
  const defined = resources.flatMap(path => {
    const {resources: values} = readXml(path);
    if (!values) return path.replace(/^res\/([a-z]+)[^/]*\/(\w+)\.xml$/, '$1/$2');
    return Object.entries(values).flatMap(([kind, each]) =>
      [each].flat().map(({name}) => `${kind}/${name}`),
    );
  });
  const named = ['AndroidManifest.xml', ...resources].flatMap(path =>
    matchesIn(readAppFile(join(MAIN, path)), /@(\w+\/\w+)/g),
  );
  const [alertIcon] = matchesIn(
    readAppFile('src/services/push/notifier.js'),
    /smallIcon: '(\w+)'/g,
  );
  assert.ok(named.includes('mipmap/ic_launcher'));
  assert.deepEqual(
    [...named, `drawable/${alertIcon}`].filter(name => !defined.includes(name)),
    [],
  );
});

test("the theme's fonts are where Android looks for them", () => {
  const [assets] = matchesIn(readAppFile('android/app/build.gradle'), /assets\.srcDir.*"(.+)"/g);
  const families = matchesIn(readAppFile('src/theme/index.js'), /font\('([\w-]+)'/g);
  assert.deepEqual(families.map(family => `${family}.ttf`).sort(), FONTS);
  for (const font of FONTS) assert.ok(existsSync(join(APP, 'android/app', assets, 'fonts', font)));
});

test('the activity starts the component that the app registers, under its name', () => {
  const {name, displayName} = JSON.parse(readAppFile('app.json'));
  assert.ok(readAppFile(`${MAIN}/java/app/f1companion/MainActivity.kt`).includes(`"${name}"`));
  assert.equal(readXml('res/values/strings.xml').resources.string['#text'], displayName);
});
