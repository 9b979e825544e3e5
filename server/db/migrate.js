import {readdir, readFile} from 'node:fs/promises';
import {Refusal} from '../errors.js';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 461_001;

/** A migration is SQL or, where SQL cannot do the job, a module that exports `apply(tx)`. */
const apply = async (tx, name) => {
  const file = new URL(name, FOLDER);
  if (name.endsWith('.js')) await (await import(file)).apply(tx);
  else await tx.script(await readFile(file, 'utf8'));
};

/** Applies the numbered files not yet applied, under a lock that other backends wait for. */
export const migrate = async db => {
  const names = (await readdir(FOLDER)).sort();
  await db.transaction(async tx => {
    await tx.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await tx.script('create table if not exists migrations (name text primary key)');
    const applied = (await tx.query('select name from migrations')).map(row => row.name);
    const unknown = applied.find(name => !names.includes(name));
    if (unknown) {
      throw new Refusal(`The database is from a newer release (migration ${unknown}); upgrade f1c`);
    }
    for (const name of names.filter(each => !applied.includes(each))) {
      await apply(tx, name);
      await tx.query('insert into migrations values ($1)', [name]);
    }
  });
};
