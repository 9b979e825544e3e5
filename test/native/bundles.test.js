import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {before, describe, test} from 'node:test';
import {APP} from '../support/native.js';
import {bytecodeSizeOf, releaseBundle} from './phone/bundle.js';

const NOT_FOR_PHONES = /^(server|test|app\/(preview|test))\/|^app\/.*\.web\.js$|react-native-web\//;
const NOT_NEEDED = /node_modules.+node_modules\/@tanstack|zod\/v4\/locales\/(?!en\.)|\/PieChart\//;

for (const platform of ['android', 'ios']) {
  describe(`the release bundle for ${platform}`, () => {
    let bundle;
    before(async () => (bundle = await releaseBundle(platform)));

    test('compiles to Hermes bytecode', async () => {
      assert.ok((await bytecodeSizeOf(bundle)) > 1_000_000);
    });

    test("holds the phone's modules, and none of the preview, the tests or the backend", () => {
      const {files} = bundle;
      assert.ok(files.includes('app/src/services/push/notifier.js'));
      assert.deepEqual(
        files.filter(file => NOT_FOR_PHONES.test(file)),
        [],
      );
    });

    test('holds one query library, and no unused part of zod or the charts', () => {
      assert.deepEqual(
        bundle.files.filter(file => NOT_NEEDED.test(file)),
        [],
      );
    });
  });
}

test('a release is bundled only for a backend that has HTTPS', async () => {
  const require = createRequire(`${APP}/`);
  const bundleFor = async (backendUrl, dev) => {
    require('./app.json').backendUrl = backendUrl;
    delete require.cache[require.resolve('./metro.config.js')];
    return require('./metro.config.js').transformer.getTransformOptions([], {dev});
  };
  await assert.rejects(bundleFor('http://localhost:4600', false), /needs an https:\/\/ address/);
  assert.ok((await bundleFor('https://f1c.example', false)).transform.inlineRequires);
  assert.ok((await bundleFor('http://localhost:4600', true)).transform.inlineRequires);
});
