/*
 * Runs `f1c demo` with the arguments given, and in front of it Vite's dev server, which reloads
 * the preview when a source changes.
 */
import {spawn} from 'node:child_process';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {createServer} from 'vite';
import {VITE_CONFIG} from './preview.js';

const F1C = join(import.meta.dirname, '../server/cli/f1c.js');

const addressPrintedBy = child =>
  new Promise(resolve => {
    createInterface(child.stdout).on('line', line => {
      console.log(line);
      const address = /http:\/\/\S+:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
  });

const demo = spawn(process.execPath, [F1C, 'demo', ...process.argv.slice(2)], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
demo.on('exit', code => process.exit(code ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => demo.kill());
process.on('exit', () => demo.kill());

process.env.F1C_SERVER = await addressPrintedBy(demo);
const vite = await createServer({configFile: VITE_CONFIG, clearScreen: false});
await vite.listen();
console.log(`\nThe preview that reloads as you edit is at ${vite.resolvedUrls.local[0]}`);
