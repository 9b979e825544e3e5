import {statSync} from 'node:fs';
import {join} from 'node:path';
import {fingerprintOf} from '../../../server/demo/fingerprint.js';
import {scratchFolder} from '../../support/backend.js';
import {withKept} from '../../support/kept.js';
import {APP, reactNative, runInApp} from '../../support/native.js';
import {ROOT} from '../../support/needs.js';
import {readBundle} from './readBundle.js';

const SYSTEM = {linux: 'linux64', darwin: 'osx', win32: 'win64'}[process.platform];
const HERMESC = join(ROOT, `node_modules/hermes-compiler/hermesc/${SYSTEM}-bin/hermesc`);
const SOURCES = ['core', 'package-lock.json'].map(path => join(ROOT, path));
const APP_SOURCES = ['src', 'App.js', 'index.js', 'app.json', 'babel.config.js', 'metro.config.js'];

const makeBundle = (platform, path) =>
  reactNative(
    'bundle',
    `--config=${join(APP, 'test/metro.config.js')}`,
    `--platform=${platform}`,
    '--dev=false',
    // As in a release build, where Hermes does the shrinking.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  );

/** The release bundle of `android` or `ios`, which is made again only when its sources change. */
export const releaseBundle = platform =>
  withKept(`bundle-${platform}`, {
    stamp: fingerprintOf([...SOURCES, ...APP_SOURCES.map(path => join(APP, path))]),
    make: folder => makeBundle(platform, join(folder, 'index.bundle')),
    use: folder => readBundle(platform, join(folder, 'index.bundle')),
  });

/** Compiles a bundle as a release build does, and gives the bytecode's size in bytes. */
export const bytecodeSizeOf = async ({path}) => {
  const bytecode = join(scratchFolder(), 'index.hbc');
  await runInApp(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    path,
  ]);
  return statSync(bytecode).size;
};
