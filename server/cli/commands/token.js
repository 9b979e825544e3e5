import {existsSync} from 'node:fs';
import {Refusal} from '../../errors.js';
import {storeCommand, withOperator} from '../operator.js';

const printToken = operation => async options => {
  if (!options.server && !process.env.DATABASE_URL && !existsSync(options.store)) {
    throw new Refusal(`There is no store at ${options.store}; f1c serve makes one`);
  }
  console.log(await withOperator(options, operate => operate(operation), {offline: true}));
};

export const addTokenCommands = program => {
  const token = program.command('token').description('the token that --server needs in F1C_TOKEN');
  storeCommand(token, 'show', 'print the token').action(printToken('token.show'));
  storeCommand(token, 'rotate', 'replace the token on every backend, and print it').action(
    printToken('token.rotate'),
  );
};
