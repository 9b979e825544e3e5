import {InvalidArgumentError, Option} from 'commander';
import {storeOption} from '../operator.js';

const DEFAULT_PORT = 4600;

/** A commander parser for a whole number within bounds. */
const wholeNumber = (least, most) => text => {
  if (/^\d+$/.test(text) && text >= least && text <= most) return Number(text);
  throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
};

// Node takes an empty host to mean every address, which an unset shell variable must not do.
const hostName = text => {
  if (text) return text;
  throw new InvalidArgumentError('It must not be empty.');
};

/** Adds the options that `startBackend` reads. */
export const withListenOptions = command =>
  command
    .addOption(
      new Option('--port <n>', 'the port to listen on; 0 for any free one')
        .default(DEFAULT_PORT)
        .argParser(wholeNumber(0, 65535)),
    )
    .option('--host <address>', 'the address to listen on', hostName, '127.0.0.1');

/** Resolves when the operator asks the process to stop. */
export const untilStopped = () =>
  new Promise(resolve => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });

export const addServeCommand = program =>
  withListenOptions(program.command('serve'))
    .description('run the backend; DATABASE_URL names a PostgreSQL server to use')
    .addOption(storeOption())
    .option('--proxies <n>', 'how many proxies stand in front of it', wholeNumber(0, 9), 0)
    .action(async options => {
      const {startBackend} = await import('../../backend.js');
      const databaseUrl = process.env.DATABASE_URL;
      const backend = await startBackend({...options, databaseUrl});
      const stopped = untilStopped();
      const source = databaseUrl ? 'the database in DATABASE_URL' : options.store;
      console.log(`Serving ${source} at ${backend.url}`);
      await stopped;
      await backend.close();
    });
