import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {ROOT} from './needs.js';

export const APP = join(ROOT, 'app');
export const FONTS = readdirSync(join(APP, 'src/assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

export const readAppFile = path => readFileSync(join(APP, path), 'utf8');

export const runInApp = async (program, args) =>
  (await promisify(execFile)(program, args, {cwd: APP, maxBuffer: 2 ** 26})).stdout;

/** React Native's own command, which is plain Node and needs no SDK for what the tests ask. */
export const reactNative = (...args) =>
  runInApp(process.execPath, [join(ROOT, 'node_modules/react-native/cli.js'), ...args]);
