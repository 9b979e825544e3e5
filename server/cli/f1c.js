#!/usr/bin/env node
import {createRequire} from 'node:module';
import {Command} from 'commander';
import {checkLimitSettings} from '../limits.js';
import {addBackendCommands} from './commands/backend.js';
import {addContentCommands} from './commands/content.js';
import {addDemoCommand} from './commands/demo.js';
import {addFeedCommands} from './commands/feed.js';
import {addLiveCommands} from './commands/live.js';
import {addSeasonCommands} from './commands/season.js';
import {addServeCommand} from './commands/serve.js';
import {addTokenCommands} from './commands/token.js';

const {version} = createRequire(import.meta.url)('../../package.json');
// A message may quote a file, whose line breaks and escape codes must not reach the terminal.
const report = message =>
  process.stderr.write(`f1c: ${message.replace(/\p{Cc}[\p{Cc}\s]*/gu, ' ').trim()}\n`);

const program = new Command('f1c')
  .description('The backend and operator tools of Formula One Companion')
  .version(version)
  .configureOutput({outputError: text => report(text.replace(/^error: /, ''))});

addServeCommand(program);
addBackendCommands(program);
addDemoCommand(program);
addFeedCommands(program);
addLiveCommands(program);
addSeasonCommands(program);
addContentCommands(program);
addTokenCommands(program);

try {
  checkLimitSettings();
  await program.parseAsync();
} catch (error) {
  report(error.message);
  if (process.env.F1C_DEBUG) console.error(error);
  process.exit(1);
}
