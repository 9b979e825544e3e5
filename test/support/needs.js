import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const DATA = fileURLToPath(new URL('../../../shared/data', import.meta.url));

export const FIRST_RELEASE = '358552a';

const hasCommit = commit => spawnSync('git', ['cat-file', '-e', commit], {cwd: ROOT}).status === 0;

const findProgram = (...names) => {
  for (const name of names) {
    try {
      return execFileSync('which', [name], {encoding: 'utf8'}).trim();
    } catch {
      continue;
    }
  }
  return null;
};

export const chromiumPath = () =>
  process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** Debian keeps the server's programs off PATH, in a folder for each version. */
export const postgresProgram = name => {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const newestFirst = versions.sort((a, b) => b - a);
  return findProgram(...newestFirst.map(each => join(DEBIAN_POSTGRES, each, 'bin', name)), name);
};

const canMount = () =>
  spawnSync('unshare', ['-rm', 'mount', '-t', 'tmpfs', 'none', tmpdir()]).status === 0;

const NEEDS = {
  data: ['the real recordings in ../shared/data', () => existsSync(DATA)],
  history: ["the first release in git's history", () => hasCommit(FIRST_RELEASE)],
  chromium: ['Chromium on PATH or in CHROMIUM', chromiumPath],
  ffmpeg: ['ffmpeg on PATH', () => findProgram('ffmpeg')],
  nginx: ['nginx and openssl on PATH', () => findProgram('nginx') && findProgram('openssl')],
  mounts: ['a private tmpfs, by unshare', canMount],
  systemd: ['systemd-analyze on PATH', () => findProgram('systemd-analyze')],
  strace: ['strace on PATH', () => findProgram('strace')],
  postgres: ["PostgreSQL's server programs", () => postgresProgram('initdb')],
};

/** Options for `test` or `describe` that skip it, with the reason, or throw in CI. */
export const needs = (...names) => {
  const missing = names.map(name => NEEDS[name]).filter(([, found]) => !found());
  if (missing.length === 0) return {};
  const reason = `needs ${missing.map(([what]) => what).join(' and ')}`;
  if (process.env.CI) throw new Error(`This test ${reason}`);
  return {skip: reason};
};
