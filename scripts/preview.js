import {hash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const SOURCES = ['app', 'core', 'package-lock.json'];
const NOT_A_SOURCE = /^(\..*|node_modules|android|ios|dist|test|.*\.test\.js)$/;
// Inside the build, so that it goes when the build does.
const STAMP = join(ROOT, 'app/preview/dist/.sources');

export const VITE_CONFIG = join(ROOT, 'app/preview/vite.config.mjs');

const describe = path => {
  const stats = statSync(path);
  if (!stats.isDirectory()) return [path, stats.size, stats.mtimeMs];
  return readdirSync(path)
    .filter(name => !NOT_A_SOURCE.test(name))
    .map(name => describe(join(path, name)));
};

const digestOfSources = () =>
  hash('sha1', JSON.stringify(SOURCES.map(source => describe(join(ROOT, source)))));

export const isPreviewCurrent = () =>
  existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digestOfSources();

export const buildPreview = async () => {
  const digest = digestOfSources();
  const {build} = await import('vite');
  // Vite would otherwise follow the shell's NODE_ENV, and might bundle React's slow debug build.
  process.env.NODE_ENV = 'production';
  await build({configFile: VITE_CONFIG, logLevel: 'warn'});
  writeFileSync(STAMP, digest);
};
