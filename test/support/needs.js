import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const DATA = fileURLToPath(new URL('../../../shared/data', import.meta.url));

export const findProgram = (...names) => {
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

const NEEDS = {
  data: ['the real recordings in ../shared/data', () => existsSync(DATA)],
  chromium: ['Chromium on PATH or in CHROMIUM', chromiumPath],
  ffmpeg: ['ffmpeg on PATH', () => findProgram('ffmpeg')],
  strace: ['strace on PATH', () => findProgram('strace')],
  postgres: ['a PostgreSQL server in F1C_TEST_POSTGRES', () => process.env.F1C_TEST_POSTGRES],
};

/** Options for `test` or `describe` that skip it, with the reason, or throw in CI. */
export const needs = (...names) => {
  const missing = names.map(name => NEEDS[name]).filter(([, found]) => !found());
  if (missing.length === 0) return {};
  const reason = `needs ${missing.map(([what]) => what).join(' and ')}`;
  if (process.env.CI) throw new Error(`This test ${reason}`);
  return {skip: reason};
};
