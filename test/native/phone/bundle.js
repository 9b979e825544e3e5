import {readFileSync, statSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {join, relative} from 'node:path';
import {fingerprintOf} from '../../../server/demo/fingerprint.js';
import {scratchFolder} from '../../support/backend.js';
import {withKept} from '../../support/kept.js';
import {APP, reactNative, runInApp} from '../../support/native.js';
import {ROOT} from '../../support/needs.js';
import {ownersIn} from './owners.js';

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

/** A bundle that Metro has made, with the `files` in it and ways to trace what runs back to them. */
export const readBundle = (platform, path) => {
  const payload = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  let map;

  /** The file and line in the project that a place in the bundle came from. Lines count from 1. */
  const placeOf = (line, column = Infinity) => {
    map ??= new SourceMap(payload);
    const {originalSource = ROOT, originalLine} = map.findEntry(line - 1, column - 1);
    return {file: relative(ROOT, originalSource), line: originalLine + 1};
  };
  const traced = stack =>
    stack.replace(/index\.bundle:(\d+):(\d+)/g, (_, line, column) =>
      Object.values(placeOf(Number(line), Number(column))).join(':'),
    );

  const files = payload.sources.map(source => relative(ROOT, source));
  const code = readFileSync(path, 'utf8');
  return {platform, path, code, files, placeOf, traced, filesAround: ownersIn({code, placeOf})};
};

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
